import { openReplica } from '../storage/replica.js';
import { publishReplica, replicaClosed } from './replicasSlice.js';
import { createSyncScheduler } from './syncScheduler.js';

/** Loads the replicas that are not open yet, and adds each to the store and to `replicas`. */
export function loadReplicas(userId, organizations) {
  return async (dispatch, getState, { services, apiClient, replicas, onSyncError }) => {
    for (const { id: orgId } of organizations.filter(({ id }) => !replicas.has(id))) {
      const replica = await openReplica(services.storage, { userId, orgId });
      // A concurrent call may have loaded the same replica in the meantime.
      if (!replicas.has(orgId)) {
        const onError = error => onSyncError(error, orgId);
        const scheduler = createSyncScheduler({ apiClient, dispatch, getState, onError }, replica);
        replicas.set(orgId, { ...replica, requestSync: scheduler.requestSync });
        dispatch(publishReplica(replica));
      }
    }
  };
}

export function closeReplica(orgId) {
  return async (dispatch, getState, { replicas }) => {
    const closing = replicas.get(orgId)?.close();
    replicas.delete(orgId);
    dispatch(replicaClosed(orgId));
    await closing;
  };
}

export function closeAllReplicas() {
  return async (dispatch, getState, { replicas }) => {
    await Promise.all(Array.from(replicas.keys()).map(orgId => dispatch(closeReplica(orgId))));
  };
}
