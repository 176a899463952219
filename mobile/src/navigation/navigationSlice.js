import { createSlice } from '@reduxjs/toolkit';

/** Holds the target of a link or a notification until its screen can be shown. */
const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { pendingTarget: null },
  reducers: {
    /** payload is `{ name, params, orgId? }`, where name is one of ROUTES. */
    navigationRequested(state, { payload }) {
      state.pendingTarget = payload;
    },
    navigationHandled(state) {
      state.pendingTarget = null;
    },
  },
});

export const { navigationRequested, navigationHandled } = navigationSlice.actions;
export const navigationReducer = navigationSlice.reducer;
