// A user's session outlives an expired login, so that their replicas are found at the next sign-in.
import { sessionChanged } from './sessionSlice.js';

export const SIGNED_IN_USER_KEY = 'signedInUserId';

export function getSessionKey(userId) {
  return `session/${userId}`;
}

/** Changes `user`, `organizations`, `activeOrgId` or `notice` of the signed-in session. */
export function updateSession(values) {
  return async (dispatch, getState, { deviceStore }) => {
    if (getState().session.status !== 'signedIn') {
      return;
    }
    dispatch(sessionChanged(values));
    const { user, organizations, activeOrgId } = getState().session;
    await deviceStore.writeValue(getSessionKey(user.id), { user, organizations, activeOrgId });
  };
}
