import { test as baseTest, expect } from '@playwright/test';
import { createApiClient } from '../../dev/api/createApiClient.js';
import { fetchJson, MAIL_PATH } from '../../dev/preview/environment.js';
import { createDevice } from './createDevice.js';

export const test = baseTest.extend({
  apiUrl: process.env.E2E_API_URL,
  databaseUrl: process.env.E2E_DATABASE_URL,
  previewUrl: process.env.E2E_PREVIEW_URL,

  async api({ apiUrl }, provide) {
    await provide(createApiClient({ apiUrl }));
  },

  async getReceivedMail({ previewUrl }, provide) {
    await provide(async address => {
      const messages = await fetchJson(previewUrl + MAIL_PATH);
      return messages.filter(message => message.to === address);
    });
  },

  /** Fails the test if a device had an uncaught exception or an unhandled rejection. */
  async openDevice({ browser, previewUrl }, provide) {
    const devices = [];
    await provide(async deviceOptions => {
      const device = await createDevice({ browser, previewUrl, ...deviceOptions });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(device => device.page.context().close()));
    expect(
      devices.flatMap(device => device.pageErrors),
      'uncaught errors in the app',
    ).toEqual([]);
  },
});

export { expect };
