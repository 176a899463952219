import { ORG_ID, OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { buildErrorResponse } from '../../../dev/fakes/inMemoryServer.js';
import { signOut } from '../features/auth/signOutThunks.js';
import { createInboxPushGateway } from './inboxPushGateway.js';
import {
  createNotificationDevice,
  flushPendingWork,
  installFakeClock,
  LEAD,
  listDisplayed,
  returnToForeground,
  selectPendingTarget,
} from './testing/notificationDevice.js';
import { ALERT_MESSAGE } from './testing/pushMessages.js';

/** Serves the inbox endpoints for one installation, and returns their state. */
function registerInboxHandlers(server) {
  const inbox = { token: null, messages: [] };
  server.registerHandler('POST /push-tokens', ({ body: { token } }) => {
    inbox.token = token;
    server.registerHandler(`GET /push-tokens/${token}/messages`, () =>
      inbox.token === token
        ? { body: { messages: inbox.messages.slice(0, 100) } }
        : buildErrorResponse(404, 'push_token_not_found'),
    );
    server.registerHandler(`POST /push-tokens/${token}/acknowledgements`, ({ body }) => {
      inbox.messages = inbox.messages.filter(({ id }) => !body.messageIds.includes(id));
      return { status: 204 };
    });
    server.registerHandler(`DELETE /push-tokens/${token}`, () => {
      inbox.token = null;
      return { status: 204 };
    });
    return { status: 204 };
  });
  return inbox;
}

async function createDeviceWithInbox(messages = [ALERT_MESSAGE]) {
  const device = await createNotificationDevice({ userId: null });
  const inbox = registerInboxHandlers(device.server);
  device.services.createPushGateway = createInboxPushGateway;
  await device.restart();
  await device.signIn(OWNER_ID);
  await flushPendingWork();
  inbox.messages = messages;
  return { device, inbox };
}

installFakeClock();

test.each([
  ['push:available', device => device.controls.emitSocketEvent('push:available')],
  ['a socket connection', device => device.controls.emitSocketEvent('connect')],
  ['foregrounding', returnToForeground],
  ['a background fetch', device => device.controls.runBackgroundFetch()],
  ['a restart', device => device.restart()],
])('reads the inbox after %s', async (_name, causeRead) => {
  const { device } = await createDeviceWithInbox();

  await causeRead(device);

  await flushPendingWork();
  expect(listDisplayed(device, 'assignments')).toMatchObject([{ id: ALERT_MESSAGE.id }]);
});

test('acknowledges every page of the inbox', async () => {
  const { device, inbox } = await createDeviceWithInbox(
    Array.from({ length: 101 }, (_, index) => ({ ...ALERT_MESSAGE, id: `alert-${index}` })),
  );

  await device.controls.runBackgroundFetch();

  expect(inbox.messages).toEqual([]);
});

test('does not acknowledge an alert while notifications are denied', async () => {
  const { device, inbox } = await createDeviceWithInbox();
  device.controls.setNotificationPermission('denied');

  await device.controls.runBackgroundFetch();

  expect(inbox.messages).toEqual([ALERT_MESSAGE]);
});

test('does not acknowledge an alert while the assignments channel is blocked', async () => {
  const { device, inbox } = await createDeviceWithInbox();
  device.controls.setBlockedChannels(['assignments']);

  await device.controls.runBackgroundFetch();

  expect(inbox.messages).toEqual([ALERT_MESSAGE]);
});

test('displays an alert while only the reminders channel is blocked', async () => {
  const { device } = await createDeviceWithInbox();
  device.controls.setBlockedChannels(['reminders']);

  await device.controls.runBackgroundFetch();

  expect(device.controls.getDisplayedNotifications()).toMatchObject([{ id: ALERT_MESSAGE.id }]);
});

test('displays an alert at the next read if displaying it failed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device } = await createDeviceWithInbox();
  jest
    .spyOn(device.services.notifications, 'displayNotification')
    .mockRejectedValueOnce(new Error('display failed'));
  await device.controls.runBackgroundFetch();

  await device.controls.runBackgroundFetch();

  expect(listDisplayed(device, 'assignments')).toHaveLength(1);
});

test('registers the same token again when the server no longer has it', async () => {
  const { device, inbox } = await createDeviceWithInbox();
  const expectedToken = inbox.token;
  inbox.token = null;

  await device.controls.runBackgroundFetch();

  expect(inbox).toEqual({ token: expectedToken, messages: [] });
});

test('a tap on an alert opens its lead from a cold start', async () => {
  const { device } = await createDeviceWithInbox();
  await device.controls.runBackgroundFetch();
  await device.terminate();

  await device.controls.tapNotification(ALERT_MESSAGE.id);
  await device.start();

  await flushPendingWork();
  expect(device.select(selectPendingTarget)).toEqual({
    name: 'LeadDetail',
    params: { leadId: LEAD.id },
    orgId: ORG_ID,
  });
});

test('sign-out deletes the token on the server', async () => {
  const { device, inbox } = await createDeviceWithInbox([]);

  await device.dispatch(signOut());

  await flushPendingWork();
  expect(inbox.token).toBeNull();
});

test('receives alerts again after signing out and in', async () => {
  const { device } = await createDeviceWithInbox();
  await device.dispatch(signOut());

  await device.signIn(OWNER_ID);

  await flushPendingWork();
  expect(listDisplayed(device, 'assignments')).toHaveLength(1);
});

test('sign-out with tokens that the server refuses leaves no notice', async () => {
  const { device } = await createDeviceWithInbox([]);
  device.server.registerHandler('POST /auth/refresh', () => ({ status: 503 }));
  await device.restart();
  await flushPendingWork();
  device.server.registerHandler('POST /auth/refresh', () =>
    buildErrorResponse(401, 'invalid_refresh_token'),
  );
  const notices = new Set();
  device.runtime.store.subscribe(() => notices.add(device.select(state => state.session.notice)));

  await device.dispatch(signOut());

  await flushPendingWork();
  expect(Array.from(notices)).toEqual([null]);
});
