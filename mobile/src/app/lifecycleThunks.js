import { startFailed } from '../features/auth/sessionSlice.js';
import { restoreSession } from '../features/auth/signInThunks.js';
import { handleMembershipLoss } from '../features/auth/signOutThunks.js';
import { refreshOrganizations } from '../features/organizations/organizationThunks.js';
import { loadPreferences } from '../features/settings/preferencesSlice.js';
import { refreshReminders } from '../notifications/reminderThunks.js';
import { syncAllOrganizations } from '../sync/syncThunks.js';
import { waitWithBackgroundTimeout } from './backgroundTimeout.js';
import { connectivityChanged } from './deviceSlice.js';
import { logUnexpectedError } from './logUnexpectedError.js';

/** Catches up with the server after start-up, a reconnection or a return to the foreground. */
export function refreshFromServer() {
  return async (dispatch, getState, { services, pushSync, settingsSync }) => {
    // iOS reports no connectivity changes while the app is in the background.
    dispatch(connectivityChanged(await services.network.fetchIsOnline()));
    const { session, device } = getState();
    if (session.status === 'signedIn' && device.isOnline) {
      await Promise.all([
        dispatch(syncAllOrganizations()),
        dispatch(refreshOrganizations()).catch(logUnexpectedError),
        settingsSync.requestRun(),
        pushSync.requestRun(),
      ]);
    }
  };
}

/** The schedule is refilled before the network is tried, and again for what the sync has changed. */
export function runBackgroundFetch() {
  return async (dispatch, getState, { reconciler }) => {
    await dispatch(refreshReminders());
    await waitWithBackgroundTimeout(dispatch(refreshFromServer()));
    await reconciler.reconcileSchedule();
  };
}

/** Loads the stored state. A storage failure leads to the recovery screen, never to an empty app. */
export function loadStoredState() {
  return async (dispatch, getState, { services, deviceStore }) => {
    try {
      const { isNewInstallation } = await deviceStore.migrate();
      if (isNewInstallation) {
        // On iOS, keychain items survive uninstallation.
        await services.keychain.clearRefreshToken().catch(logUnexpectedError);
      }
      await dispatch(loadPreferences());
      await dispatch(restoreSession());
    } catch (error) {
      logUnexpectedError(error);
      dispatch(startFailed(error.code ?? 'unexpected_error'));
      return;
    }
    dispatch(refreshFromServer());
  };
}

export function handleSyncError(error, orgId) {
  return async dispatch => {
    if (error.code === 'membership_deactivated' || error.code === 'membership_not_found') {
      await dispatch(handleMembershipLoss(orgId, error.code)).catch(logUnexpectedError);
    } else {
      logUnexpectedError(error);
    }
  };
}
