import { createEmitter } from './emitter.js';

const DEFAULT_STATE = {
  /** 'active', 'background' or 'terminated'. */
  appStatus: 'active',
  isAirplaneMode: false,
  refreshToken: null,
  isKeychainLocked: false,
  isStorageFull: false,
  isStorageUnreadable: false,
  isWhatsAppInstalled: true,
  isSmsInstalled: true,
  isDialerInstalled: true,
  openedUrls: [],
  /** The URL that another app is showing while this one is not active. */
  foregroundUrl: null,
  clipboardText: '',
  sharedFiles: [],
  sharedTexts: [],
  /** 'granted', 'denied' or 'notDetermined'. */
  notificationPermission: 'granted',
  canScheduleExactAlarms: true,
  isBatteryOptimized: false,
  hasPowerManagerSettings: false,
  notificationChannels: [],
  blockedChannels: [],
  scheduledNotifications: [],
  displayedNotifications: [],
  openedSettings: [],
  pushToken: null,
  isPushRegistrationFailing: false,
};

/**
 * The state that the operating system holds, which outlives the app's process. It is
 * JSON-serializable, so the preview can restore it after a page load.
 */
export function createDeviceState(initialValues = {}) {
  const changes = createEmitter();
  let values = { ...DEFAULT_STATE, ...initialValues };

  function setValues(changedValues) {
    values = { ...values, ...changedValues };
    changes.emit(values);
  }

  return {
    getValues: () => values,
    setValues,
    appendValue: (key, value) => setValues({ [key]: [...values[key], value] }),
    subscribe: changes.subscribe,
  };
}
