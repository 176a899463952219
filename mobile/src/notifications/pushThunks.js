import { refreshOrganizations } from '../features/organizations/organizationThunks.js';
import { selectListedOrganization } from '../sync/recordSelectors.js';
import { syncOrganization } from '../sync/syncThunks.js';
import { buildPushNotification, SUMMARY_KIND } from './notificationContent.js';
import {
  selectCanReachServer,
  selectNotificationSettings,
  selectPermissions,
  selectPushStatus,
} from './notificationSelectors.js';
import { pushStatusChanged } from './notificationsSlice.js';
import { refreshReminders } from './reminderThunks.js';

function registerPushToken() {
  return async (dispatch, getState, { pushGateway }) => {
    const userId = getState().session.user.id;
    let pushStatus = 'failed';
    try {
      await pushGateway.register();
      pushStatus = 'registered';
    } finally {
      if (getState().session.user?.id === userId) {
        dispatch(pushStatusChanged(pushStatus));
      }
    }
  };
}

/**
 * Registers this device and fetches its messages. One token covers all of the user's organizations, so
 * it is removed with the last of them.
 */
export function syncPushMessages() {
  return async (dispatch, getState, { pushGateway }) => {
    if (!selectCanReachServer(getState())) {
      return;
    }
    if (getState().session.organizations.length > 0) {
      await dispatch(registerPushToken());
      await pushGateway.fetchMessages();
    } else if (selectPushStatus(getState()) !== 'unregistered') {
      await pushGateway.unregister();
      dispatch(pushStatusChanged('unregistered'));
    }
  };
}

/** Starts the pull of an alert's lead. The socket covers only the active organization. */
function prepareOrganization(orgId) {
  return async (dispatch, getState) => {
    if (selectListedOrganization(getState(), orgId)) {
      dispatch(syncOrganization(orgId));
    } else {
      await dispatch(refreshOrganizations());
    }
  };
}

/**
 * Resolves to whether message counts as delivered. One that the system would drop does not, so that
 * the server emails the alert.
 */
export function receivePushMessage(message) {
  return async (dispatch, getState, { reconciler }) => {
    await dispatch(refreshReminders());
    const settings = selectNotificationSettings(getState());
    const { canNotify, canShowAssignmentAlerts } = selectPermissions(getState());
    const isSummary = message.kind === SUMMARY_KIND;
    const canDisplay = isSummary ? canNotify : canShowAssignmentAlerts;
    if (!settings || !canDisplay) {
      return false;
    }
    const isEnabled = isSummary ? settings.dailySummaryEnabled : settings.assignmentAlertsEnabled;
    if (!isEnabled) {
      return true;
    }
    const notification = buildPushNotification(message, getState().session.user.id);
    if (!isSummary) {
      await dispatch(prepareOrganization(message.data.orgId));
    }
    return reconciler.displayPushNotification(notification);
  };
}
