import { createSlice } from '@reduxjs/toolkit';

/**
 * status moves from `starting` to `signedOut`, `signedIn` or `startFailed`. organizations holds the
 * entries of GET /organizations; each has an open replica before it becomes active.
 */
const initialState = {
  status: 'starting',
  user: null,
  organizations: [],
  activeOrgId: null,
  startErrorCode: null,
  /** Why access ended without the user asking: `{ reason, organizationName?, discardedCount? }`. */
  notice: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startFailed(state, { payload: startErrorCode }) {
      return { ...initialState, status: 'startFailed', startErrorCode };
    },
    signedIn(state, { payload: { user, organizations, activeOrgId } }) {
      return { ...initialState, status: 'signedIn', user, organizations, activeOrgId };
    },
    signedOut(state, { payload: notice = null }) {
      return { ...initialState, status: 'signedOut', notice };
    },
    sessionChanged(state, { payload }) {
      return { ...state, ...payload };
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
});

export const { startFailed, signedIn, signedOut, sessionChanged, noticeDismissed } =
  sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
