// Stored per user as `{ values, pendingChanges }`. Only pendingChanges is ever sent, so the defaults of
// a new device cannot overwrite what the user chose on another.
import { getDeviceTimeZone } from '../formatting/timeZone.js';
import { selectCanReachServer } from './notificationSelectors.js';
import { settingsChanged } from './notificationsSlice.js';

const SETTINGS_PATH = '/notification-settings';
const EMPTY_RECORD = { values: {}, pendingChanges: {} };

const DEFAULT_SETTINGS = {
  /** Applies to this device only. The server stores the others. */
  remindersEnabled: true,
  summaryTime: '09:00',
  dailySummaryEnabled: true,
  assignmentAlertsEnabled: true,
  assignmentEmailsEnabled: true,
};

export function getNotificationSettingsKey(userId) {
  return `notificationSettings/${userId}`;
}

async function readRecord(deviceStore, userId) {
  return (await deviceStore.readValue(getNotificationSettingsKey(userId))) ?? EMPTY_RECORD;
}

function isSignedInAs(state, userId) {
  return state.session.user?.id === userId;
}

function publishRecord(userId, { values, pendingChanges }) {
  return (dispatch, getState) => {
    if (isSignedInAs(getState(), userId)) {
      dispatch(settingsChanged({ ...DEFAULT_SETTINGS, ...values, ...pendingChanges }));
    }
  };
}

function updateRecord(userId, computeRecord) {
  return async (dispatch, getState, { deviceStore }) => {
    const record = await deviceStore.updateValue(getNotificationSettingsKey(userId), storedRecord =>
      computeRecord(storedRecord ?? EMPTY_RECORD),
    );
    dispatch(publishRecord(userId, record));
  };
}

export function loadNotificationSettings() {
  return async (dispatch, getState, { deviceStore }) => {
    const { session, notifications } = getState();
    if (session.user && !notifications.settings) {
      dispatch(publishRecord(session.user.id, await readRecord(deviceStore, session.user.id)));
    }
  };
}

/** Resolves once changes are persisted. They reach the server when it can be reached. */
export function saveNotificationSettings(changes) {
  return async (dispatch, getState, { settingsSync }) => {
    const { remindersEnabled, ...serverChanges } = changes;
    await dispatch(
      updateRecord(getState().session.user.id, ({ values, pendingChanges }) => ({
        values: { ...values, ...changes },
        pendingChanges: { ...pendingChanges, ...serverChanges },
      })),
    );
    settingsSync.requestRun();
  };
}

/** A field that the user changed again during the request stays pending. */
function omitSentChanges(pendingChanges, sentChanges) {
  return Object.fromEntries(
    Object.entries(pendingChanges).filter(([field, value]) => value !== sentChanges[field]),
  );
}

/** Sends the pending changes and the device's time zone, and adopts the server's other values. */
export function syncNotificationSettings() {
  return async (dispatch, getState, { apiClient, deviceStore }) => {
    if (!selectCanReachServer(getState())) {
      return;
    }
    const userId = getState().session.user.id;
    const { pendingChanges: sentChanges } = await readRecord(deviceStore, userId);
    const response =
      Object.keys(sentChanges).length > 0
        ? await apiClient.patch(SETTINGS_PATH, sentChanges)
        : await apiClient.get(SETTINGS_PATH);
    if (!isSignedInAs(getState(), userId)) {
      return;
    }
    const { timeZone: serverTimeZone, ...serverValues } = response.data.settings;
    await dispatch(
      updateRecord(userId, ({ values, pendingChanges }) => ({
        values: { ...values, ...serverValues },
        pendingChanges: omitSentChanges(pendingChanges, sentChanges),
      })),
    );
    // A separate request, so that a zone name which the server refuses blocks no other change.
    const timeZone = getDeviceTimeZone();
    if (timeZone && timeZone !== serverTimeZone) {
      await apiClient.patch(SETTINGS_PATH, { timeZone });
    }
  };
}
