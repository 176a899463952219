import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import {
  ANDROID_CHANNELS,
  buildNotificationOptions,
  IOS_CATEGORIES,
} from './notificationOptions.js';

const PRESS_EVENT_TYPES = [EventType.PRESS, EventType.ACTION_PRESS];

function isAuthorized(settings) {
  return settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

/** Android drops a notification on a blocked channel and reports no error. */
async function canUseChannel(settings, channel) {
  return isAuthorized(settings) && !(await notifee.isChannelBlocked(ANDROID_CHANNELS[channel].id));
}

function canScheduleExactAlarms(settings) {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function buildTrigger(timestamp) {
  const trigger = { type: TriggerType.TIMESTAMP, timestamp };
  if (Platform.OS === 'ios') {
    return trigger;
  }
  // Without the permission, notifee discards an exact alarm and reports no error.
  const alarmType = canScheduleExactAlarms(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { ...trigger, alarmManager: { type: alarmType } };
}

function buildEvent({ notification, pressAction }) {
  const actionId = pressAction?.id ?? 'default';
  return {
    action: actionId === 'default' ? 'open' : actionId,
    notificationId: notification.id,
    data: notification.data ?? {},
  };
}

export const notifications = {
  async initialize() {
    if (Platform.OS === 'android') {
      await notifee.createChannels(Object.values(ANDROID_CHANNELS));
    } else {
      await notifee.setNotificationCategories(IOS_CATEGORIES);
    }
  },

  async getPermissions() {
    const [settings, isBatteryOptimized, powerManager] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isBatteryOptimizationEnabled(),
      notifee.getPowerManagerInfo(),
    ]);
    return {
      canNotify: await canUseChannel(settings, 'reminders'),
      canShowAssignmentAlerts: await canUseChannel(settings, 'assignments'),
      canScheduleExactAlarms: canScheduleExactAlarms(settings),
      isBatteryOptimized,
      hasPowerManagerSettings: Boolean(powerManager.activity),
    };
  },

  requestPermission: async () => isAuthorized(await notifee.requestPermission()),

  /** Replaces a scheduled notification with the same id. Rejects unless triggerAt is in the future. */
  async scheduleNotification({ triggerAt, ...notification }) {
    const trigger = await buildTrigger(triggerAt);
    await notifee.createTriggerNotification(buildNotificationOptions(notification), trigger);
  },

  async displayNotification(notification) {
    await notifee.displayNotification(buildNotificationOptions(notification));
  },

  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  getScheduledIds: () => notifee.getTriggerNotificationIds(),

  /** Supports one subscriber: notifee keeps only the last background handler. */
  subscribe(handler) {
    async function handleEvent({ type, detail }) {
      if (!PRESS_EVENT_TYPES.includes(type)) {
        return;
      }
      try {
        await handler(buildEvent(detail));
      } catch (error) {
        // A rejected headless task would keep Android's service running until its timeout.
        console.error(`Event handler failed for notification ${detail.notification?.id}`, error);
      }
    }

    notifee.onBackgroundEvent(handleEvent);
    const removeForegroundListener = notifee.onForegroundEvent(handleEvent);
    return () => {
      removeForegroundListener();
      notifee.onBackgroundEvent(async () => {});
    };
  },

  /** The subscriber can receive the same press, so the caller must deduplicate. */
  async getInitialEvent() {
    const initialNotification = await notifee.getInitialNotification();
    return initialNotification ? buildEvent(initialNotification) : null;
  },

  // notifee's method does nothing on iOS.
  openNotificationSettings: () =>
    Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  openPowerManagerSettings: () => notifee.openPowerManagerSettings(),
};
