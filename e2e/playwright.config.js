import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.js';

// Playwright empties outputDir, so concurrent runs need their own. Workers inherit the variable.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: './tests',
  outputDir: `./test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './support/globalSetup.js',
  // Node loads the other workspaces as they are, without Playwright's Babel transform.
  build: { external: ['**/{dev,domain,server}/**'] },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
