import { closeAllReplicas, loadReplicas } from '../../sync/replicaThunks.js';
import { syncAllOrganizations } from '../../sync/syncThunks.js';
import { mergeOrganizations } from '../organizations/organizationThunks.js';
import { signedIn, signedOut } from './sessionSlice.js';
import { getSessionKey, SIGNED_IN_USER_KEY } from './sessionStorage.js';

function openSession(session) {
  return async dispatch => {
    // No replica of an earlier user may stay open, even one that was loading while they signed out.
    await dispatch(closeAllReplicas());
    await dispatch(loadReplicas(session.user.id, session.organizations));
    dispatch(signedIn(session));
  };
}

/** Restores the stored session without using the network. */
export function restoreSession() {
  return async (dispatch, getState, { deviceStore }) => {
    const userId = await deviceStore.readValue(SIGNED_IN_USER_KEY);
    const session = userId && (await deviceStore.readValue(getSessionKey(userId)));
    await dispatch(session ? openSession(session) : signedOut());
  };
}

function authenticate(path, credentials) {
  return async (dispatch, getState, { publicClient, apiClient, tokenManager, deviceStore }) => {
    const { user, ...tokens } = (await publicClient.post(path, credentials)).data;
    await tokenManager.saveTokens(tokens);
    const { organizations } = (await apiClient.get('/organizations')).data;
    const storedSession = await deviceStore.readValue(getSessionKey(user.id));
    const session = {
      user,
      organizations: mergeOrganizations(storedSession?.organizations ?? [], organizations),
      activeOrgId: null,
    };
    await deviceStore.writeValue(getSessionKey(user.id), session);
    await deviceStore.writeValue(SIGNED_IN_USER_KEY, user.id);
    await dispatch(openSession(session));
    dispatch(syncAllOrganizations());
  };
}

export function signIn({ email, password }) {
  return authenticate('/auth/login', { email, password });
}

export function signUp({ displayName, email, password }) {
  return authenticate('/auth/signup', { displayName, email, password });
}

export function requestPasswordReset({ email }) {
  return async (dispatch, getState, { publicClient }) => {
    await publicClient.post('/auth/reset', { email });
  };
}
