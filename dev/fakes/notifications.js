import { createNotificationCenter } from './notificationCenter.js';

export function createFakeNotifications(deviceState, { returnToApp }) {
  const center = createNotificationCenter(deviceState);
  let eventHandler = null;
  let initialEvent = null;

  const openSettings = async screenName => deviceState.appendValue('openedSettings', screenName);

  function requireDisplayedNotification(id) {
    const notification = center.getDisplayedNotifications().find(entry => entry.id === id);
    if (!notification) {
      throw new Error(`no notification with id "${id}" is displayed`);
    }
    return notification;
  }

  const service = {
    initialize: async () => center.createChannels(),
    async getPermissions() {
      const values = deviceState.getValues();
      return {
        canNotify: center.canUseChannel('reminders'),
        canShowAssignmentAlerts: center.canUseChannel('assignments'),
        canScheduleExactAlarms: values.canScheduleExactAlarms,
        isBatteryOptimized: values.isBatteryOptimized,
        hasPowerManagerSettings: values.hasPowerManagerSettings,
      };
    },
    /** The user accepts the system dialog, which does not appear again after a denial. */
    async requestPermission() {
      if (deviceState.getValues().notificationPermission === 'notDetermined') {
        deviceState.setValues({ notificationPermission: 'granted' });
      }
      return deviceState.getValues().notificationPermission === 'granted';
    },
    scheduleNotification: async notification => center.scheduleNotification(notification),
    displayNotification: async notification => center.displayNotification(notification),
    cancelNotification: async id => center.cancelNotification(id),
    cancelAllNotifications: async () => center.cancelAllNotifications(),
    getScheduledIds: async () => center.getScheduledNotifications().map(({ id }) => id),
    /** notifee has one background handler: a second registration replaces the first. */
    subscribe(handler) {
      eventHandler = handler;
      return () => {
        if (eventHandler === handler) {
          eventHandler = null;
        }
      };
    },
    getInitialEvent: async () => initialEvent,
    openNotificationSettings: () => openSettings('notifications'),
    openAlarmSettings: () => openSettings('alarms'),
    openBatterySettings: () => openSettings('battery'),
    openPowerManagerSettings: () => openSettings('powerManager'),
  };

  const controls = {
    deliverNotification: center.deliverNotification,
    deliverDueNotifications: center.deliverDueNotifications,
    getScheduledNotifications: center.getScheduledNotifications,
    getDisplayedNotifications: center.getDisplayedNotifications,
    dismissNotification: center.dismissNotification,
    disarmAlarms: center.disarmAlarms,
    getOpenedSettings: () => deviceState.getValues().openedSettings,
    setNotificationPermission(notificationPermission) {
      center.deliverDueNotifications();
      deviceState.setValues({ notificationPermission });
    },
    setBlockedChannels: blockedChannels => deviceState.setValues({ blockedChannels }),
    setExactAlarmsAllowed(canScheduleExactAlarms) {
      if (!canScheduleExactAlarms) {
        center.disarmAlarms();
      }
      deviceState.setValues({ canScheduleExactAlarms });
    },
    setBatteryOptimized: isBatteryOptimized => deviceState.setValues({ isBatteryOptimized }),
    setHasPowerManagerSettings: hasPowerManagerSettings =>
      deviceState.setValues({ hasPowerManagerSettings }),
    /** Brings the app to the foreground. A terminated app reads the tap from `getInitialEvent`. */
    async tapNotification(id) {
      const { data } = requireDisplayedNotification(id);
      const event = { action: 'open', notificationId: id, data };
      const runningHandler = eventHandler;
      center.dismissNotification(id);
      if (deviceState.getValues().appStatus === 'terminated') {
        initialEvent = event;
      }
      returnToApp();
      await runningHandler?.(event);
    },
    /** Presses 'done' or 'snooze', which does not bring the app to the foreground. */
    async pressNotificationAction(id, action) {
      const { data, hasFollowUpActions } = requireDisplayedNotification(id);
      if (!hasFollowUpActions) {
        throw new Error(`notification "${id}" has no action "${action}"`);
      }
      if (eventHandler === null) {
        throw new Error('notifications.subscribe has not been called in this process');
      }
      center.dismissNotification(id);
      await eventHandler({ action, notificationId: id, data });
    },
  };

  function resetProcessState() {
    eventHandler = null;
    initialEvent = null;
  }

  return { service, controls, resetProcessState };
}
