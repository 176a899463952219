import { MANAGER_ID, ORG_ID, OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { expireSession } from '../features/auth/signOutThunks.js';
import { switchOrganization } from '../features/organizations/organizationThunks.js';
import { navigationHandled } from '../navigation/navigationSlice.js';
import { selectUnsyncedCount } from '../sync/syncSelectors.js';
import {
  advanceMinutes,
  createNotificationDevice,
  flushPendingWork,
  installFakeClock,
  LEAD,
  listDisplayed,
  listScheduled,
  OTHER_ORG_ID,
  REMINDER_ID,
  selectPendingTarget,
} from './testing/notificationDevice.js';

const LEAD_TARGET = { name: 'LeadDetail', params: { leadId: LEAD.id }, orgId: ORG_ID };

/** The app is closed with the other organization active, and the reminder is in the tray. */
async function createClosedDeviceWithReminder() {
  const device = await createNotificationDevice();
  await device.dispatch(switchOrganization(OTHER_ORG_ID));
  await device.terminate();
  await advanceMinutes(40);
  return device;
}

/** As on Android, the press arrives before the stored state has loaded. */
async function pressActionHeadless(device, action) {
  await Promise.all([device.start(), device.controls.pressNotificationAction(REMINDER_ID, action)]);
}

async function launchFromNotification(device, notificationId) {
  await device.controls.tapNotification(notificationId);
  await device.start();
  await flushPendingWork();
}

installFakeClock();

describe('with the app closed', () => {
  test('Done reaches the server before the task ends', async () => {
    const device = await createClosedDeviceWithReminder();

    await pressActionHeadless(device, 'done');

    expect(device.server.getRecords('followUp')).toMatchObject([{ state: 'done' }]);
  });

  test('Done without a connection is sent after a later start', async () => {
    const device = await createClosedDeviceWithReminder();
    device.controls.setAirplaneMode(true);
    await pressActionHeadless(device, 'done');
    await device.terminate();
    device.controls.setAirplaneMode(false);

    await device.start();

    await flushPendingWork();
    expect(device.server.getRecords('followUp')).toMatchObject([{ state: 'done' }]);
  });

  test('Snooze without a connection schedules the reminder an hour after the press', async () => {
    const device = await createClosedDeviceWithReminder();
    device.controls.setAirplaneMode(true);

    await pressActionHeadless(device, 'snooze');

    expect(listScheduled(device)).toMatchObject([
      { id: REMINDER_ID, triggerAt: Date.parse('2026-04-20T04:10:00.000Z') },
    ]);
  });

  test.each([
    ['full', controls => controls.setStorageFull(true)],
    ['unreadable', controls => controls.setStorageUnreadable(true)],
  ])('Done reports its failure when storage is %s', async (_description, breakStorage) => {
    const device = await createClosedDeviceWithReminder();
    breakStorage(device.controls);

    await pressActionHeadless(device, 'done');

    expect(listDisplayed(device)).toMatchObject([{ title: 'Follow-up not marked as done' }]);
  });

  test('a background fetch ends after 20 seconds when the server does not answer', async () => {
    const device = await createClosedDeviceWithReminder();
    device.server.registerHandler('GET /sync', () => new Promise(() => {}));
    const onFinished = jest.fn();
    await device.start();

    device.controls.runBackgroundFetch().then(onFinished);

    await jest.advanceTimersByTimeAsync(20_000);
    expect(onFinished).toHaveBeenCalledTimes(1);
  });

  test('a tap on a reminder opens its lead in its organization', async () => {
    const device = await createClosedDeviceWithReminder();

    await launchFromNotification(device, REMINDER_ID);

    expect(device.select(selectPendingTarget)).toEqual(LEAD_TARGET);
  });

  test('a tap on a summary opens its day', async () => {
    const device = await createClosedDeviceWithReminder();
    await advanceMinutes(20);

    await launchFromNotification(device, 'summary-2026-04-20');

    expect(device.select(selectPendingTarget)).toEqual({
      name: 'Calendar',
      params: { date: '2026-04-20' },
    });
  });
});

test('a launch tap that the event handler also reports is routed once', async () => {
  const device = await createClosedDeviceWithReminder();
  const [reminder] = listDisplayed(device);
  await launchFromNotification(device, REMINDER_ID);
  device.dispatch(navigationHandled());
  await device.services.notifications.displayNotification(reminder);

  await device.controls.tapNotification(REMINDER_ID);

  expect(device.select(selectPendingTarget)).toBeNull();
});

test('a launch tap that a later process reports again is ignored', async () => {
  const device = await createClosedDeviceWithReminder();
  const { notifications } = device.services;
  await launchFromNotification(device, REMINDER_ID);
  const launchEvent = await notifications.getInitialEvent();
  jest.spyOn(notifications, 'getInitialEvent').mockResolvedValue(launchEvent);
  await advanceMinutes(10);

  await device.restart();

  await flushPendingWork();
  expect(device.select(selectPendingTarget)).toBeNull();
});

test('a second Snooze of the same reminder changes nothing', async () => {
  const device = await createClosedDeviceWithReminder();
  const [reminder] = listDisplayed(device);
  await pressActionHeadless(device, 'snooze');
  await advanceMinutes(1);
  await device.services.notifications.displayNotification(reminder);

  await device.controls.pressNotificationAction(REMINDER_ID, 'snooze');

  expect(device.server.getRecords('followUp')).toMatchObject([
    { dueAt: '2026-04-20T04:10:00.000Z' },
  ]);
});

test.each([
  ['opens the lead once the same user has signed in', OWNER_ID, LEAD_TARGET],
  ['is ignored when another user signs in', MANAGER_ID, null],
])('a tap after the session has expired %s', async (_description, userId, expectedTarget) => {
  const device = await createNotificationDevice();
  await device.dispatch(expireSession());
  await advanceMinutes(30);
  await device.controls.tapNotification(REMINDER_ID);

  await device.signIn(userId);

  expect(device.select(selectPendingTarget)).toEqual(expectedTarget);
});

test("Done on another user's reminder is ignored", async () => {
  const [reminder] = listDisplayed(await createClosedDeviceWithReminder());
  const device = await createNotificationDevice({ userId: MANAGER_ID });
  device.controls.setAirplaneMode(true);
  await device.services.notifications.displayNotification(reminder);

  await device.controls.pressNotificationAction(REMINDER_ID, 'done');

  expect(device.select(selectUnsyncedCount)).toBe(0);
});
