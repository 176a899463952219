import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { createFakeServices } from '../fakes/createFakeServices.js';

const START_TIME = Date.parse('2027-01-04T10:00:00.000Z');
const ONE_MINUTE_MS = 60_000;

function buildReminder(fields) {
  return {
    id: 'reminder-1',
    channel: 'reminders',
    title: 'Call Priya Sharma',
    body: 'Today, 15:31',
    data: { leadId: 'lead-1' },
    hasFollowUpActions: true,
    triggerAt: START_TIME + ONE_MINUTE_MS,
    ...fields,
  };
}

async function createInitializedDevice() {
  const { services, controls } = createFakeServices();
  await services.notifications.initialize();
  return { ...services, controls };
}

const getDisplayedIds = controls => controls.getDisplayedNotifications().map(({ id }) => id);

beforeEach(() => mock.timers.enable({ apis: ['Date'], now: START_TIME }));
afterEach(() => mock.timers.reset());

test('displays a notification at triggerAt while the app is terminated', async () => {
  const { notifications, controls } = await createInitializedDevice();
  await notifications.scheduleNotification(buildReminder());
  controls.terminateApp();

  mock.timers.tick(ONE_MINUTE_MS);

  assert.deepEqual(getDisplayedIds(controls), ['reminder-1']);
});

test('refuses a triggerAt that is not in the future', async () => {
  const { notifications } = await createInitializedDevice();

  await assert.rejects(
    notifications.scheduleNotification(buildReminder({ triggerAt: START_TIME })),
    /triggerAt must be a future/,
  );
});

test('refuses the 51st trigger', async () => {
  const { notifications } = await createInitializedDevice();
  for (let index = 0; index < 50; index++) {
    await notifications.scheduleNotification(buildReminder({ id: `other-${index}` }));
  }

  await assert.rejects(notifications.scheduleNotification(buildReminder()), /at most 50/);
});

test('replaces a trigger that has the same id', async () => {
  const { notifications } = await createInitializedDevice();
  await notifications.scheduleNotification(buildReminder());

  await notifications.scheduleNotification(buildReminder());

  assert.deepEqual(await notifications.getScheduledIds(), ['reminder-1']);
});

test('refuses a null data value', async () => {
  const { notifications } = await createInitializedDevice();

  await assert.rejects(
    notifications.displayNotification(buildReminder({ data: { leadId: null } })),
    /data.leadId must be a string/,
  );
});

test('displays nothing before the channels exist', async () => {
  const { services, controls } = createFakeServices();

  await services.notifications.displayNotification(buildReminder());

  assert.deepEqual(getDisplayedIds(controls), []);
});

test('displays nothing when the permission is denied', async () => {
  const { notifications, controls } = await createInitializedDevice();
  controls.setNotificationPermission('denied');

  await notifications.displayNotification(buildReminder());

  assert.deepEqual(getDisplayedIds(controls), []);
});

test('lists but never displays a trigger after the exact-alarm permission is revoked', async () => {
  const { notifications, controls } = await createInitializedDevice();
  await notifications.scheduleNotification(buildReminder());
  controls.setExactAlarmsAllowed(false);

  mock.timers.tick(ONE_MINUTE_MS);

  assert.deepEqual(await notifications.getScheduledIds(), ['reminder-1']);
  assert.deepEqual(getDisplayedIds(controls), []);
});

test('gives a tap to a terminated app as its initial event', async () => {
  const { notifications, controls } = await createInitializedDevice();
  await notifications.displayNotification(buildReminder());
  controls.terminateApp();

  await controls.tapNotification('reminder-1');

  assert.deepEqual(await notifications.getInitialEvent(), {
    action: 'open',
    notificationId: 'reminder-1',
    data: { leadId: 'lead-1' },
  });
});

test('handles an action with the app in the background', async () => {
  const { notifications, appState, controls } = await createInitializedDevice();
  await notifications.displayNotification(buildReminder());
  controls.terminateApp();
  const handledActions = [];
  notifications.subscribe(async ({ action }) => handledActions.push([action, appState.getState()]));

  await controls.pressNotificationAction('reminder-1', 'snooze');

  assert.deepEqual(handledActions, [['snooze', 'background']]);
});
