@font-face {
  font-family: 'Space Grotesk';
  font-weight: 300 700;
  font-display: swap;
  src: url('/assets/fonts/title/space-grotesk-latin-wght-normal.woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  font-display: swap;
  src: url('/assets/fonts/body/plus-jakarta-sans-latin-wght-normal.woff2');
}

:root {
  --background: #f9f7fc;
  --surface: #ffffff;
  --border: rgb(109 41 217 / 16%);
  --primary: #6d29d9;
  --primary-dark: #4c1d95;
  --text-accent: #6d29d9;
  --text-primary: #0f1117;
  --text-secondary: #4b5263;
  --text-tertiary: #656c80;
  --error: #b91c1c;
  --error-fill: #b91c1c;
  --error-tint: rgb(185 28 28 / 7%);
  --font-title: 'Space Grotesk', system-ui, sans-serif;
  --font-body: 'Plus Jakarta Sans', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e0b15;
    --surface: #171220;
    --border: rgb(255 255 255 / 9%);
    --text-accent: #a78bfa;
    --text-primary: #f4f2f9;
    --text-secondary: #a9a3bb;
    --text-tertiary: #918ba6;
    --error: #f87171;
    --error-tint: rgb(248 113 113 / 10%);
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text-secondary);
  font: 400 0.9375rem/1.55 var(--font-body);
  overflow-wrap: anywhere;
}

h1 {
  margin: 0 0 8px;
  color: var(--text-primary);
  font: 700 1.5rem/1.3 var(--font-title);
}

h2 {
  margin: 24px 0 4px;
  color: var(--text-primary);
  font-size: 1rem;
  font-weight: 600;
}

p,
ul {
  margin: 0 0 16px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 4px;
}

strong {
  color: var(--text-primary);
  font-weight: 600;
}

a {
  color: var(--text-accent);
}

:focus-visible {
  outline: 2px solid var(--text-accent);
  outline-offset: 2px;
}

.header {
  padding: 32px 16px 72px;
  border-radius: 0 0 32px 32px;
  background: linear-gradient(150deg, var(--primary), var(--primary-dark));
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin: 0;
  color: #ffffff;
  font: 700 1.5rem/1.3 var(--font-title);
}

.brand img {
  border: 1px solid rgb(255 255 255 / 30%);
  border-radius: 12px;
}

.card {
  width: min(100% - 32px, 30rem);
  margin: -44px auto 0;
  padding: 24px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(15 17 23 / 8%);
}

.card > :last-child {
  margin-bottom: 0;
}

.footer {
  padding: 12px 16px 32px;
  text-align: center;
  font-size: 0.8125rem;
}

.footer a {
  display: inline-block;
  padding: 12px;
}

.field {
  margin-bottom: 16px;
}

.field label {
  display: block;
  margin-bottom: 4px;
  color: var(--text-primary);
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
.field textarea {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--text-tertiary);
  border-radius: 12px;
  background: var(--background);
  color: var(--text-primary);
  /* Safari on iOS zooms in on a field whose text is smaller than 16px. */
  font: 400 1rem/1.5 var(--font-body);
}

.field textarea {
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--error);
}

.hint,
.field-error {
  margin: 4px 0 0;
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}

.field-error {
  color: var(--error);
}

.alert {
  padding: 12px;
  border-radius: 12px;
  background: var(--error-tint);
  color: var(--error);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: #ffffff;
  font: 600 1rem/1.5 var(--font-body);
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.97);
}

.button-destructive {
  background: var(--error-fill);
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: transform 160ms;
  }
}
