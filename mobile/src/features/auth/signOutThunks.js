import { logUnexpectedError } from '../../app/logUnexpectedError.js';
import { getNotificationSettingsKey } from '../../notifications/settingsThunks.js';
import { deleteReplica, deleteReplicaCache } from '../../storage/replica.js';
import { closeAllReplicas } from '../../sync/replicaThunks.js';
import { selectUnsyncedCount } from '../../sync/syncSelectors.js';
import { selectOrganization } from '../organizations/organizationSelectors.js';
import { removeOrganization } from '../organizations/organizationThunks.js';
import { signedOut } from './sessionSlice.js';
import { getSessionKey, SIGNED_IN_USER_KEY, updateSession } from './sessionStorage.js';

/** deleteData(session, dependencies) runs once nothing writes to the replicas any more. */
function endSession({ notice = null, deleteData }) {
  return async (dispatch, getState, dependencies) => {
    const { session } = getState();
    if (session.status !== 'signedIn') {
      return;
    }
    const { deviceStore, pushGateway, reconciler, sessionEnd, tokenManager } = dependencies;
    sessionEnd.isInProgress = true;
    try {
      // Not awaited: signing out works offline, and the server also drops the token with its session.
      pushGateway.unregister().catch(logUnexpectedError);
      await dispatch(closeAllReplicas());
      if (deleteData) {
        await reconciler.removeNotifications().catch(logUnexpectedError);
        await deleteData(session, dependencies);
      }
    } finally {
      // Also after a failure above: the next start must not be signed in.
      await deviceStore.removeValue(SIGNED_IN_USER_KEY).catch(logUnexpectedError);
      await tokenManager.revokeTokens().catch(logUnexpectedError);
      sessionEnd.isInProgress = false;
      dispatch(signedOut(notice));
    }
  };
}

async function deleteAllData({ user, organizations }, { services, deviceStore }) {
  for (const { id: orgId } of organizations) {
    await deleteReplica(services.storage, { userId: user.id, orgId });
  }
  await deviceStore.removeValue(getNotificationSettingsKey(user.id));
  await deviceStore.removeValue(getSessionKey(user.id));
}

async function deleteCaches({ user, organizations }, { services }) {
  for (const { id: orgId } of organizations) {
    await deleteReplicaCache(services.storage, { userId: user.id, orgId });
  }
}

/** Deletes all of the user's data from the device, including unsynced changes. */
export function signOut() {
  return endSession({ deleteData: deleteAllData });
}

/** Keeps the user's reminders, and their data, which only their next sign-in opens. */
export function expireSession() {
  return async (dispatch, getState, { sessionEnd }) => {
    // Requests are also refused during a sign-out, as after the account has been deleted.
    if (!sessionEnd.isInProgress) {
      await dispatch(endSession({ notice: { reason: 'session_expired' } }));
    }
  };
}

/** reason is the error code `membership_deactivated` or `membership_not_found`. */
export function handleMembershipLoss(orgId, reason) {
  return async (dispatch, getState) => {
    const notice = {
      reason,
      organizationName: selectOrganization(getState(), orgId).name,
      discardedCount: selectUnsyncedCount(getState(), orgId),
    };
    await dispatch(removeOrganization(orgId));
    if (reason === 'membership_deactivated') {
      await dispatch(endSession({ notice, deleteData: deleteCaches }));
    } else {
      await dispatch(updateSession({ notice }));
    }
  };
}
