html,
body,
#app {
  height: 100%;
  overflow: clip;
}

#app {
  display: flex;
}

/* A phone has no scrollbars that take up width, and no focus ring inside a text field. */
* {
  scrollbar-width: none;
}

:is(input, textarea):not(.input) {
  outline: none;
}

.camera-cutout,
.home-indicator {
  position: fixed;
  left: 50%;
  z-index: 10002;
  border-radius: 16px;
  pointer-events: none;
  translate: -50%;
}

.camera-cutout {
  top: 10px;
  width: 96px;
  height: 26px;
  background: #000000;
}

.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8b8896;
}

.system-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: 16px;
  padding: 56px 24px;
  overflow-y: auto;
  background: var(--background);
  font-size: 15px;
  text-align: center;
}

.system-screen .button,
.system-dialog :is(.button, .input) {
  min-height: 44px;
  padding-inline: 20px;
}

.system-dialog {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
  font-size: 15px;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog form {
  display: grid;
  gap: 16px;
}

.system-dialog .actions {
  justify-content: flex-end;
}

.notification-banner {
  position: fixed;
  inset: 44px 8px auto;
  z-index: 10001;
  display: grid;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 30%);
}
