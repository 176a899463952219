import { getDeviceTimeZone } from '../../formatting/timeZone.js';
import { deleteReplica } from '../../storage/replica.js';
import { closeReplica, loadReplicas } from '../../sync/replicaThunks.js';
import { syncOrganization } from '../../sync/syncThunks.js';
import { updateSession } from '../auth/sessionStorage.js';

/**
 * An organization that the server no longer lists is kept: its next sync reports whether the member
 * was deactivated or has left, and those are handled differently.
 */
export function mergeOrganizations(knownOrganizations, listedOrganizations) {
  const organizations = [...knownOrganizations, ...listedOrganizations];
  return Array.from(new Map(organizations.map(entry => [entry.id, entry])).values());
}

/** requestOrganizations(apiClient) resolves to entries with a role. Returns those entries. */
function addOrganizations(requestOrganizations) {
  return async (dispatch, getState, { apiClient, replicas }) => {
    const userId = getState().session.user.id;
    const entries = await requestOrganizations(apiClient);
    if (getState().session.user?.id !== userId) {
      return entries;
    }
    const newEntries = entries.filter(({ id }) => !replicas.has(id));
    await dispatch(loadReplicas(userId, newEntries));
    const organizations = mergeOrganizations(getState().session.organizations, entries);
    await dispatch(updateSession({ organizations }));
    newEntries.forEach(({ id }) => dispatch(syncOrganization(id)));
    return entries;
  };
}

export function refreshOrganizations() {
  return addOrganizations(
    async apiClient => (await apiClient.get('/organizations')).data.organizations,
  );
}

/** Works offline. A null orgId returns to the organization picker. */
export function switchOrganization(orgId) {
  return updateSession({ activeOrgId: orgId });
}

function enterOrganization(path, body) {
  return async dispatch => {
    const [organization] = await dispatch(
      addOrganizations(async apiClient => {
        const { data } = await apiClient.post(path, body);
        return [{ ...data.organization, role: data.membership.role }];
      }),
    );
    await dispatch(switchOrganization(organization.id));
  };
}

export function createOrganization({ name }) {
  return enterOrganization('/organizations', { name, timeZone: getDeviceTimeZone() });
}

export function joinOrganization({ inviteCode }) {
  return enterOrganization('/organizations/join', { inviteCode });
}

/** Deletes an organization's data, including unsynced changes, from this device. */
export function removeOrganization(orgId) {
  return async (dispatch, getState, { services }) => {
    const userId = getState().session.user.id;
    await dispatch(closeReplica(orgId));
    await deleteReplica(services.storage, { userId, orgId });
    const { organizations, activeOrgId } = getState().session;
    await dispatch(
      updateSession({
        organizations: organizations.filter(({ id }) => id !== orgId),
        activeOrgId: activeOrgId === orgId ? null : activeOrgId,
      }),
    );
  };
}
