import { createSlice } from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, appState: 'active' },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    appStateChanged(state, { payload: appState }) {
      state.appState = appState;
    },
  },
});

export const { connectivityChanged, appStateChanged } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;

export function selectIsAppActive(state) {
  return state.device.appState === 'active';
}

/** Unlike selectIsOffline, this ignores a failed sync, after which a request may still succeed. */
export function selectIsDeviceOnline(state) {
  return state.device.isOnline;
}
