import { savePreferences } from '../features/settings/preferencesSlice.js';
import { getDeviceTimeZone } from '../formatting/timeZone.js';
import { selectPermissions } from './notificationSelectors.js';
import { systemSettingsRead } from './notificationsSlice.js';

/** The system reports no change of these, so they are read on each return to the foreground. */
export function readSystemSettings() {
  return async (dispatch, getState, { services }) => {
    const permissions = await services.notifications.getPermissions();
    dispatch(systemSettingsRead({ permissions, timeZone: getDeviceTimeZone() ?? null }));
  };
}

export function requestNotificationPermission() {
  return async (dispatch, getState, { services }) => {
    // Saved first: closing the dialog returns the app to the foreground, which would ask again.
    await dispatch(savePreferences({ hasRequestedNotificationPermission: true }));
    await services.notifications.requestPermission();
    await dispatch(readSystemSettings());
  };
}

/** After a denial the system shows no second dialog, so only its settings can grant the permission. */
export function enableNotifications() {
  return async (dispatch, getState, { services }) => {
    const wasRequested = getState().preferences.hasRequestedNotificationPermission;
    await dispatch(requestNotificationPermission());
    if (wasRequested && !selectPermissions(getState()).canNotify) {
      await services.notifications.openNotificationSettings();
    }
  };
}

export function openNotificationSettings() {
  return (dispatch, getState, { services }) => services.notifications.openNotificationSettings();
}

export function openAlarmSettings() {
  return (dispatch, getState, { services }) => services.notifications.openAlarmSettings();
}

export function openBatterySettings() {
  return (dispatch, getState, { services }) => services.notifications.openBatterySettings();
}

export function openPowerManagerSettings() {
  return (dispatch, getState, { services }) => services.notifications.openPowerManagerSettings();
}
