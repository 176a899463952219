// These call the server directly and reject when it cannot be reached; none uses the outbox.
import { selectOrgId } from '../../sync/recordSelectors.js';
import { syncAllOrganizations, syncOrganization } from '../../sync/syncThunks.js';
import { updateSession } from '../auth/sessionStorage.js';
import { signOut } from '../auth/signOutThunks.js';
import { removeOrganization } from '../organizations/organizationThunks.js';

export function changeDisplayName({ displayName }) {
  return async (dispatch, getState, { apiClient }) => {
    const { data } = await apiClient.patch('/account', { displayName });
    await dispatch(updateSession({ user: data.user }));
    await dispatch(syncAllOrganizations());
  };
}

export function changePassword({ currentPassword, newPassword }) {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient.post('/account/password', { currentPassword, newPassword });
  };
}

export function deleteAccount({ password }) {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient.delete('/account', { data: { password } });
    await dispatch(signOut());
  };
}

export function transferOwnership(membershipId) {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient.post('/organization/transfer', { membershipId });
    await dispatch(syncOrganization());
  };
}

function exitOrganization(request) {
  return async (dispatch, getState, { apiClient }) => {
    const orgId = selectOrgId(getState());
    await apiClient.request(request);
    await dispatch(removeOrganization(orgId));
  };
}

export function leaveOrganization() {
  return exitOrganization({ method: 'post', url: '/organization/leave' });
}

export function deleteOrganization() {
  return exitOrganization({ method: 'delete', url: '/organization' });
}
