import { createSlice } from '@reduxjs/toolkit';

const PREFERENCES_KEY = 'preferences';

/** Preferences belong to the device, so they also apply while signed out. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' },
  reducers: {
    preferencesChanged(state, { payload }) {
      return { ...state, ...payload };
    },
  },
});

const { preferencesChanged } = preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;

export function loadPreferences() {
  return async (dispatch, getState, { deviceStore }) => {
    dispatch(preferencesChanged(await deviceStore.readValue(PREFERENCES_KEY)));
  };
}

export function savePreferences(values) {
  return async (dispatch, getState, { deviceStore }) => {
    const preferences = await deviceStore.updateValue(PREFERENCES_KEY, stored => ({
      ...stored,
      ...values,
    }));
    dispatch(preferencesChanged(preferences));
  };
}
