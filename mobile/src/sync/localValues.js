// Local values are small JSON values that belong to one user and organization and are never synced,
// such as form drafts. They survive a restart and are deleted at sign-out.
import { selectOrgId, selectReplicaContents } from './recordSelectors.js';
import { publishReplica } from './replicasSlice.js';

export function selectLocalValue(state, key, orgId) {
  return selectReplicaContents(state, orgId).localValues.get(key)?.value ?? null;
}

/** A null value removes the key. */
export function saveLocalValue(key, value, orgId) {
  return async (dispatch, getState, { replicas }) => {
    const replica = replicas.get(selectOrgId(getState(), orgId));
    if (!replica) {
      // A screen may clear its draft while it unmounts after sign-out.
      return;
    }
    await replica.localValues.commit(
      value === null ? { removedIds: [key] } : { rows: [{ id: key, value }] },
    );
    dispatch(publishReplica(replica));
  };
}
