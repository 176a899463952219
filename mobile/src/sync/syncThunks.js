import { selectOrgId } from './recordSelectors.js';

/** Resolves when the sync has ended, also if it failed: the outcome is in selectSyncStatus. */
export function syncOrganization(orgId) {
  return async (dispatch, getState, { replicas }) => {
    await replicas.get(selectOrgId(getState(), orgId))?.requestSync();
  };
}

export function syncAllOrganizations() {
  return async (dispatch, getState, { replicas }) => {
    await Promise.all(Array.from(replicas.values(), replica => replica.requestSync()));
  };
}
