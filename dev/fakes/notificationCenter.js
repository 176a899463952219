const MAX_TRIGGER_COUNT = 50;

const CHANNELS = ['reminders', 'assignments', 'summary'];

function omitNotification(notifications, id) {
  return notifications.filter(notification => notification.id !== id);
}

function assertValidNotification({ id, data = {} }) {
  if (typeof id !== 'string' || id === '') {
    throw new TypeError(`notification.id must be a non-empty string, received ${id}`);
  }
  for (const [key, value] of Object.entries(data)) {
    if (typeof value !== 'string') {
      throw new TypeError(`notification.data.${key} must be a string, received ${value}`);
    }
  }
}

/** The operating system's side of notifications: channels, alarms and the notification tray. */
export function createNotificationCenter({ getValues, setValues }) {
  function canUseChannel(channel) {
    const { notificationPermission, blockedChannels } = getValues();
    return notificationPermission === 'granted' && !blockedChannels.includes(channel);
  }

  /** Without permission or without its channel, a notification is dropped with no error. */
  function addToTray(notification) {
    const { notificationChannels, displayedNotifications } = getValues();
    if (
      canUseChannel(notification.channel) &&
      notificationChannels.includes(notification.channel)
    ) {
      const otherNotifications = omitNotification(displayedNotifications, notification.id);
      setValues({ displayedNotifications: [...otherNotifications, notification] });
    }
  }

  function deliverNotification(id) {
    const { scheduledNotifications } = getValues();
    const notification = scheduledNotifications.find(entry => entry.id === id);
    if (!notification) {
      throw new Error(`no notification with id "${id}" is scheduled`);
    }
    setValues({ scheduledNotifications: omitNotification(scheduledNotifications, id) });
    addToTray(notification);
  }

  /** Runs before each operation instead of on a timer, so it works with any mocked clock. */
  function deliverDueNotifications() {
    for (const { id, isArmed, triggerAt } of getValues().scheduledNotifications) {
      if (isArmed && triggerAt <= Date.now()) {
        deliverNotification(id);
      }
    }
  }

  function getScheduledNotifications() {
    deliverDueNotifications();
    return getValues().scheduledNotifications;
  }

  function getDisplayedNotifications() {
    deliverDueNotifications();
    return getValues().displayedNotifications;
  }

  function scheduleNotification(notification) {
    assertValidNotification(notification);
    const { id, triggerAt } = notification;
    if (!Number.isFinite(triggerAt) || triggerAt <= Date.now()) {
      throw new RangeError(`triggerAt must be a future epoch time in ms, received ${triggerAt}`);
    }
    const otherNotifications = omitNotification(getScheduledNotifications(), id);
    if (otherNotifications.length >= MAX_TRIGGER_COUNT) {
      throw new RangeError(`at most ${MAX_TRIGGER_COUNT} notifications can be scheduled`);
    }
    const scheduledNotifications = [...otherNotifications, { ...notification, isArmed: true }];
    scheduledNotifications.sort((first, second) => first.triggerAt - second.triggerAt);
    setValues({ scheduledNotifications });
  }

  function dismissNotification(id) {
    setValues({ displayedNotifications: omitNotification(getDisplayedNotifications(), id) });
  }

  return {
    createChannels: () => setValues({ notificationChannels: CHANNELS }),
    deliverNotification,
    deliverDueNotifications,
    getScheduledNotifications,
    getDisplayedNotifications,
    scheduleNotification,
    dismissNotification,
    canUseChannel,
    displayNotification(notification) {
      assertValidNotification(notification);
      addToTray(notification);
    },
    cancelNotification(id) {
      dismissNotification(id);
      setValues({ scheduledNotifications: omitNotification(getScheduledNotifications(), id) });
    },
    cancelAllNotifications() {
      setValues({ scheduledNotifications: [], displayedNotifications: [] });
    },
    /** Android removes the alarms, while the library still lists their ids as scheduled. */
    disarmAlarms() {
      const scheduledNotifications = getScheduledNotifications().map(notification => ({
        ...notification,
        isArmed: false,
      }));
      setValues({ scheduledNotifications });
    },
  };
}
