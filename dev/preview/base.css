:root {
  color-scheme: light dark;
  --background: light-dark(#eeedf2, #131217);
  --surface: light-dark(#ffffff, #201e27);
  --border: light-dark(#d9d7e0, #3a3745);
  --text: light-dark(#0f1117, #f4f2f9);
  --text-secondary: light-dark(#4b5263, #b3aec4);
  --accent: light-dark(#6d29d9, #b9a3fb);
  --primary: #6d29d9;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font-family: 'PlusJakartaSans-Regular', system-ui, sans-serif;
  font-size: 13px;
}

.title {
  margin: 0;
  font-family: 'PlusJakartaSans-SemiBold', system-ui, sans-serif;
  font-weight: normal;
}

.detail {
  margin: 0;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button,
.input {
  box-sizing: border-box;
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

.button {
  cursor: pointer;
  text-decoration: none;
  white-space: nowrap;
}

.button:hover:not(:disabled) {
  border-color: var(--accent);
}

.button:disabled {
  cursor: default;
  opacity: 0.5;
}

.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: #ffffff;
}
