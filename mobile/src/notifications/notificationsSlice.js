import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../features/auth/sessionSlice.js';

const INITIAL_USER_STATE = {
  /** Null until the signed-in user's settings have been read from storage. */
  settings: null,
  /** `unregistered`, `registered` or `failed`. */
  pushStatus: 'unregistered',
  hasSchedulingFailed: false,
};

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    ...INITIAL_USER_STATE,
    // Assumed until the first read, so that no warning appears for a moment at start-up.
    permissions: {
      canNotify: true,
      canShowAssignmentAlerts: true,
      canScheduleExactAlarms: true,
      isBatteryOptimized: false,
      hasPowerManagerSettings: false,
    },
    timeZone: null,
    /** The data of a tapped notification, held until a user is signed in. */
    openedData: null,
  },
  reducers: {
    systemSettingsRead(state, { payload: { permissions, timeZone } }) {
      Object.assign(state.permissions, permissions);
      state.timeZone = timeZone;
    },
    settingsChanged(state, { payload: settings }) {
      state.settings = Object.assign(state.settings ?? {}, settings);
    },
    pushStatusChanged(state, { payload: pushStatus }) {
      state.pushStatus = pushStatus;
    },
    schedulingFinished(state, { payload: { hasFailed } }) {
      state.hasSchedulingFailed = hasFailed;
    },
    notificationOpened(state, { payload: data }) {
      state.openedData = data;
    },
    openedNotificationHandled(state) {
      state.openedData = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => ({ ...state, ...INITIAL_USER_STATE }));
  },
});

export const {
  systemSettingsRead,
  settingsChanged,
  pushStatusChanged,
  schedulingFinished,
  notificationOpened,
  openedNotificationHandled,
} = notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;
