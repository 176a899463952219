import { chromium } from '@playwright/test';
import { createApiClient } from '../../dev/api/createApiClient.js';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { startWithCleanup } from '../../dev/startWithCleanup.js';
import { getLaunchOptions } from './chromium.js';
import { createDevice, DEVICE_TIME_ZONE } from './createDevice.js';
import { startTestStack } from './testStack.js';

/**
 * Starts a seeded temporary stack and Chromium, for scripts that take screenshots:
 *
 *     const stack = await startSeededStack();
 *     const { page } = await stack.openDevice({ user: stack.users.owner, colorScheme: 'dark' });
 *     await page.screenshot({ path: 'leads.png' });
 *     await stack.close();
 */
export function startSeededStack(stackOptions) {
  return startWithCleanup(async defer => {
    const { apiUrl, previewUrl, close } = await startTestStack(stackOptions);
    defer(close);
    const api = createApiClient({ apiUrl });
    const users = await seedDatabase(api, { timeZone: DEVICE_TIME_ZONE });
    const browser = await chromium.launch(getLaunchOptions());
    defer(() => browser.close());

    const openDevice = deviceOptions => createDevice({ browser, previewUrl, ...deviceOptions });
    return { api, users, browser, previewUrl, openDevice };
  });
}
