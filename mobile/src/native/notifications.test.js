import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { notifications } from './notifications.js';

jest.mock('@notifee/react-native', () =>
  require('./testing/notifeeWithSpies.js').createNotifeeWithSpies(),
);

const TRIGGER_AT = Date.parse('2099-01-08T04:30:00.000Z');
const CONTENT = { id: 'reminder-1', title: 'Call Asha', body: '10:00', data: { leadId: 'lead-1' } };
const REMINDER = { ...CONTENT, channel: 'reminders', hasFollowUpActions: true };

function buildSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  return { authorizationStatus, android: { alarm } };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getNotificationSettings.mockResolvedValue(buildSettings());
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.isBatteryOptimizationEnabled.mockResolvedValue(false);
  notifee.getPowerManagerInfo.mockResolvedValue({ activity: null });
});

describe('initialize', () => {
  test('creates channels with sound on Android only', async () => {
    const { HIGH, DEFAULT } = AndroidImportance;
    const expectedChannels = [
      { id: 'reminders-v1', name: 'Follow-up reminders', importance: HIGH, sound: 'default' },
      { id: 'assignments-v1', name: 'Assignment alerts', importance: HIGH, sound: 'default' },
      { id: 'summary-v1', name: 'Daily summary', importance: DEFAULT, sound: 'default' },
    ];

    await notifications.initialize();

    expect(notifee.createChannels.mock.calls).toEqual(
      Platform.select({ android: [[expectedChannels]], ios: [] }),
    );
  });

  test('registers Done and Snooze as foreground actions on iOS only', async () => {
    const expectedCategories = [
      {
        id: 'follow-up',
        actions: [
          { id: 'done', title: 'Done', foreground: true },
          { id: 'snooze', title: 'Snooze 1 hour', foreground: true },
        ],
      },
    ];

    await notifications.initialize();

    expect(notifee.setNotificationCategories.mock.calls).toEqual(
      Platform.select({ android: [], ios: [[expectedCategories]] }),
    );
  });
});

describe('scheduleNotification', () => {
  test('passes a reminder with sound and its actions', async () => {
    const android = {
      channelId: 'reminders-v1',
      importance: AndroidImportance.HIGH,
      sound: 'default',
      smallIcon: 'ic_notification',
      color: '#6D29D9',
      pressAction: { id: 'default' },
      actions: [
        { title: 'Done', pressAction: { id: 'done' } },
        { title: 'Snooze 1 hour', pressAction: { id: 'snooze' } },
      ],
      style: { type: AndroidStyle.BIGTEXT, text: '10:00' },
    };
    const ios = { sound: 'default', threadId: 'reminders', categoryId: 'follow-up' };

    await notifications.scheduleNotification({ ...REMINDER, triggerAt: TRIGGER_AT });

    const [options] = notifee.createTriggerNotification.mock.lastCall;
    expect(options).toEqual(
      Platform.select({ android: { ...CONTENT, android }, ios: { ...CONTENT, ios } }),
    );
  });

  test.each([
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 'ENABLED'],
    ['SET_AND_ALLOW_WHILE_IDLE', 'DISABLED'],
  ])('uses %s on Android when the alarm permission is %s', async (expectedType, permission) => {
    notifee.getNotificationSettings.mockResolvedValue(
      buildSettings({ alarm: AndroidNotificationSetting[permission] }),
    );

    await notifications.scheduleNotification({ ...REMINDER, triggerAt: TRIGGER_AT });

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: TRIGGER_AT,
      alarmManager: Platform.select({ android: { type: AlarmType[expectedType] }, ios: undefined }),
    });
  });

  test('rejects a triggerAt in the past', async () => {
    await expect(
      notifications.scheduleNotification({ ...REMINDER, triggerAt: 1000 }),
    ).rejects.toThrow('must be in the future');
  });
});

describe('displayNotification', () => {
  test('omits the actions without hasFollowUpActions', async () => {
    await notifications.displayNotification({ ...CONTENT, channel: 'assignments' });

    const [options] = notifee.displayNotification.mock.lastCall;
    expect(options[Platform.OS]).toEqual(
      Platform.select({
        android: expect.objectContaining({ channelId: 'assignments-v1', actions: [] }),
        ios: { sound: 'default', threadId: 'assignments' },
      }),
    );
  });

  test('escapes markup on Android, which parses the text as HTML', async () => {
    await notifications.displayNotification({ ...REMINDER, title: '<b>R&D', body: '<5 kW\nRoof' });

    const [options] = notifee.displayNotification.mock.lastCall;
    expect(options).toMatchObject(
      Platform.select({
        android: { title: '&lt;b&gt;R&amp;D', body: '&lt;5 kW<br>Roof' },
        ios: { title: '<b>R&D', body: '<5 kW\nRoof' },
      }),
    );
  });

  test('accepts a notification without body and data', async () => {
    const notification = { id: 'summary-1', channel: 'summary', title: '3 follow-ups today' };

    await expect(notifications.displayNotification(notification)).resolves.toBeUndefined();
  });
});

describe('getPermissions', () => {
  test('reports a phone without restrictions', async () => {
    await expect(notifications.getPermissions()).resolves.toEqual({
      canNotify: true,
      canShowAssignmentAlerts: true,
      canScheduleExactAlarms: true,
      isBatteryOptimized: false,
      hasPowerManagerSettings: false,
    });
  });

  test('reports a phone with alarm and power restrictions', async () => {
    notifee.getNotificationSettings.mockResolvedValue(
      buildSettings({ alarm: AndroidNotificationSetting.DISABLED }),
    );
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);
    notifee.getPowerManagerInfo.mockResolvedValue({ activity: 'AutoStartManagementActivity' });

    await expect(notifications.getPermissions()).resolves.toEqual({
      canNotify: true,
      canShowAssignmentAlerts: true,
      canScheduleExactAlarms: false,
      isBatteryOptimized: true,
      hasPowerManagerSettings: true,
    });
  });

  test.each(['DENIED', 'NOT_DETERMINED'])('canNotify is false for %s', async status => {
    notifee.getNotificationSettings.mockResolvedValue(
      buildSettings({ authorizationStatus: AuthorizationStatus[status] }),
    );

    await expect(notifications.getPermissions()).resolves.toMatchObject({ canNotify: false });
  });

  test('only canShowAssignmentAlerts is false when the assignments channel is blocked', async () => {
    notifee.isChannelBlocked.mockImplementation(async channelId => channelId === 'assignments-v1');

    await expect(notifications.getPermissions()).resolves.toMatchObject({
      canNotify: true,
      canShowAssignmentAlerts: false,
    });
  });

  test('canNotify is false when the reminders channel is blocked', async () => {
    notifee.isChannelBlocked.mockImplementation(async channelId => channelId === 'reminders-v1');

    await expect(notifications.getPermissions()).resolves.toMatchObject({ canNotify: false });
  });
});

test.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
])('requestPermission maps %s to %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValueOnce(
    buildSettings({ authorizationStatus: AuthorizationStatus[status] }),
  );

  await expect(notifications.requestPermission()).resolves.toBe(expected);
});

test('getScheduledIds returns the trigger notification ids', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['reminder-1']);

  await expect(notifications.getScheduledIds()).resolves.toEqual(['reminder-1']);
});

test('cancelNotification passes the id', async () => {
  await notifications.cancelNotification('reminder-1');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('reminder-1');
});

test.each([
  ['cancelAllNotifications', 'cancelAllNotifications'],
  ['openAlarmSettings', 'openAlarmPermissionSettings'],
  ['openBatterySettings', 'openBatteryOptimizationSettings'],
  ['openPowerManagerSettings', 'openPowerManagerSettings'],
])('%s calls notifee.%s', async (methodName, expectedLibraryMethodName) => {
  await notifications[methodName]();

  expect(notifee[expectedLibraryMethodName]).toHaveBeenCalledWith();
});

test("openNotificationSettings opens the platform's settings for the app", async () => {
  await notifications.openNotificationSettings();

  expect(
    Platform.select({ android: notifee.openNotificationSettings, ios: Linking.openSettings }),
  ).toHaveBeenCalledWith();
});
