// Team changes call the server directly. Each resolves after the pull that brings its result.
import { syncOrganization } from '../../sync/syncThunks.js';

export function createInviteCode() {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient.post('/invite-codes');
    await dispatch(syncOrganization());
  };
}

/** values is `{ role }` or `{ active }`. */
export function updateMembership(membershipId, values) {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient.patch(`/memberships/${membershipId}`, values);
    await dispatch(syncOrganization());
  };
}
