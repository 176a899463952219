.preview {
  display: flex;
  justify-content: center;
  gap: 28px;
  height: 100dvh;
  padding-inline: 24px;
  line-height: 1.45;
}

.phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100dvh - 44px);
  border: 10px solid #09080c;
  border-radius: 52px;
  box-shadow:
    0 0 0 1px var(--border),
    0 16px 48px rgb(0 0 0 / 22%);
}

.panel {
  flex: 0 1 760px;
  padding-block: 24px;
  overflow-y: auto;
}

.panel h1 {
  margin: 0 0 14px;
  font-family: 'SpaceGrotesk-Bold', system-ui, sans-serif;
  font-size: 22px;
  font-weight: normal;
}

.panel-sections {
  columns: 320px;
  column-gap: 12px;
}

.panel section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  break-inside: avoid;
}

.panel h2 {
  font-size: 15px;
}

.panel ul {
  max-height: 340px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.panel li {
  display: grid;
  justify-items: start;
  gap: 4px;
  padding-block: 8px;
  border-top: 1px solid var(--border);
}

.panel a:not(.button) {
  color: var(--accent);
}

.panel summary {
  cursor: pointer;
}

.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
}

.panel input.input {
  flex: 1;
  min-width: 0;
}

.panel input[type='checkbox'] {
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: var(--primary);
}

.panel textarea {
  resize: vertical;
}

@media (width < 800px) {
  .preview {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
