import { startTemporaryBackend } from '../../dev/backend/startBackend.js';
import { createFakePushSender } from '../../dev/fakes/pushSender.js';
import { test } from './fixtures.js';

/** Like `test`, but on its own server, whose fake PushSender delivers to each fake PushGateway. */
export const testWithFakePush = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async pushSender({}, provide) {
    await provide(createFakePushSender());
  },

  async backend({ pushSender }, provide) {
    const backend = await startTemporaryBackend({ pushSender });
    await provide(backend);
    await backend.close();
  },

  apiUrl: ({ backend }, provide) => provide(backend.apiUrl),

  async openDevice({ openDevice, apiUrl, pushSender }, provide) {
    await provide(async deviceOptions => {
      const environment = { apiUrl, hasFakePushGateway: true };
      const device = await openDevice({ ...deviceOptions, environment });
      pushSender.subscribe(async ({ userId, message }) => {
        if (userId === deviceOptions.user.userId) {
          await device.deliverPushMessage(message);
        }
      });
      return device;
    });
  },
});
