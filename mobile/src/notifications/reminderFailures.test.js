import { SYNCED_ENTITIES } from '@leadlark/domain/constants';
import { buildFollowUp, buildMembership, OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { scheduleFollowUp } from '../features/follow-ups/followUpThunks.js';
import { selectHasCompletedFirstSync } from '../sync/syncSelectors.js';
import { selectHasSchedulingFailed } from './notificationSelectors.js';
import {
  advanceMinutes,
  createNotificationDevice,
  flushPendingWork,
  FOLLOW_UP,
  getTimeAfterMinutes,
  installFakeClock,
  LEAD,
  listDisplayed,
  listScheduled,
  REMINDER_ID,
  returnToForeground,
} from './testing/notificationDevice.js';

const ARMED_REMINDER = { id: REMINDER_ID, isArmed: true };

async function restartDevice(device) {
  await device.restart();
  await flushPendingWork();
}

installFakeClock();

describe('alarms that the system has removed', () => {
  test('are armed again at the next start, also on a full disk', async () => {
    const device = await createNotificationDevice();
    device.controls.disarmAlarms();
    device.controls.setStorageFull(true);

    await restartDevice(device);

    expect(listScheduled(device)).toMatchObject([ARMED_REMINDER]);
  });

  test('are armed again when the exact alarm permission has changed', async () => {
    const device = await createNotificationDevice();
    device.controls.setExactAlarmsAllowed(false);

    await returnToForeground(device);

    expect(listScheduled(device)).toMatchObject([ARMED_REMINDER]);
  });

  test('are armed again when the time zone has changed', async () => {
    const device = await createNotificationDevice();
    device.controls.disarmAlarms();
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockReturnValue({ resolvedOptions: () => ({ timeZone: 'Asia/Dubai' }) });

    await returnToForeground(device);

    expect(listScheduled(device)).toMatchObject([ARMED_REMINDER]);
  });

  test.each([
    ['are displayed at the next start if 24 hours late', 24 * 60, [{ id: REMINDER_ID }]],
    ['are discarded if over 24 hours late', 24 * 60 + 1, []],
  ])('%s', async (_title, minutesLate, expectedReminders) => {
    const device = await createNotificationDevice();
    await device.terminate();
    device.controls.disarmAlarms();
    await advanceMinutes(30 + minutesLate);

    await device.start();

    await flushPendingWork();
    expect(listDisplayed(device)).toMatchObject(expectedReminders);
    expect(listScheduled(device)).toEqual([]);
  });
});

test('a start with unreadable storage cancels nothing', async () => {
  const device = await createNotificationDevice();
  const expectedNotifications = device.controls.getScheduledNotifications();
  device.controls.setStorageUnreadable(true);

  await restartDevice(device);
  await device.controls.runBackgroundFetch();

  expect(device.controls.getScheduledNotifications()).toEqual(expectedNotifications);
});

test('an interrupted cache reset keeps the schedule, also across a restart', async () => {
  const device = await createNotificationDevice();
  const expectedNotifications = device.controls.getScheduledNotifications();
  const firstPage = {
    changes: Object.fromEntries(SYNCED_ENTITIES.map(entity => [entity, []])),
    removedLeadIds: [],
    cursor: 'second-page',
    snapshotAt: 'snapshot',
    hasMore: true,
    resetReason: 'role_changed',
  };
  device.server.registerHandler('GET /sync', ({ query }) =>
    query.since === 'second-page' ? { status: 503 } : { body: firstPage },
  );

  await device.sync();
  await restartDevice(device);

  expect(device.select(selectHasCompletedFirstSync)).toBe(false);
  expect(device.controls.getScheduledNotifications()).toEqual(expectedNotifications);
});

describe('when the system refuses one trigger', () => {
  const laterFollowUp = buildFollowUp({ leadId: LEAD.id, dueAt: getTimeAfterMinutes(45) });

  async function signInWithRefusedTrigger() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = await createNotificationDevice({
      records: { followUp: [FOLLOW_UP, laterFollowUp] },
      userId: null,
    });
    const { scheduleNotification } = device.services.notifications;
    const schedulingSpy = jest
      .spyOn(device.services.notifications, 'scheduleNotification')
      .mockImplementation(notification => {
        if (notification.id === REMINDER_ID) {
          throw new Error('trigger refused');
        }
        return scheduleNotification(notification);
      });
    await device.signIn(OWNER_ID);
    await flushPendingWork();
    return { device, schedulingSpy };
  }

  test('the others are scheduled', async () => {
    const { device } = await signInWithRefusedTrigger();

    expect(listScheduled(device)).toMatchObject([{ id: `reminder-${laterFollowUp.id}` }]);
  });

  test('the failure is reported', async () => {
    const { device } = await signInWithRefusedTrigger();

    expect(device.select(selectHasSchedulingFailed)).toBe(true);
  });

  test('it is tried again', async () => {
    const { device, schedulingSpy } = await signInWithRefusedTrigger();
    schedulingSpy.mockRestore();

    await advanceMinutes(5);

    expect(listScheduled(device)[0]).toMatchObject(ARMED_REMINDER);
  });

  test('the open app displays the reminder itself', async () => {
    const { device } = await signInWithRefusedTrigger();

    await advanceMinutes(31);

    expect(listDisplayed(device)).toMatchObject([{ id: REMINDER_ID }]);
  });
});

describe('the notification permission', () => {
  const SOLO_RECORDS = { membership: [buildMembership()], followUp: [] };

  async function signInWithPermission(permission, records) {
    const device = await createNotificationDevice({ records, userId: null });
    device.controls.setNotificationPermission(permission);
    const requestSpy = jest.spyOn(device.services.notifications, 'requestPermission');
    await device.signIn(OWNER_ID);
    await flushPendingWork();
    return { device, requestSpy };
  }

  test('is not requested from a solo user without follow-ups', async () => {
    const { requestSpy } = await signInWithPermission('notDetermined', SOLO_RECORDS);

    expect(requestSpy).not.toHaveBeenCalled();
  });

  test('is requested in time for the first follow-up', async () => {
    const { device } = await signInWithPermission('notDetermined', SOLO_RECORDS);

    await device.dispatch(scheduleFollowUp({ leadId: LEAD.id, dueAt: getTimeAfterMinutes(2) }));

    await advanceMinutes(2);
    expect(listDisplayed(device)).toHaveLength(1);
  });

  test('is requested from a member of a team', async () => {
    const { requestSpy } = await signInWithPermission('notDetermined', { followUp: [] });

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test('is not requested again after a denial', async () => {
    const { device, requestSpy } = await signInWithPermission('denied');

    await restartDevice(device);

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  test('takes effect when it is granted while the app is closed', async () => {
    const { device } = await signInWithPermission('denied');
    await device.terminate();

    device.controls.setNotificationPermission('granted');

    await advanceMinutes(30);
    expect(listDisplayed(device)).toMatchObject([{ id: REMINDER_ID }]);
  });
});
