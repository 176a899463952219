import { configureStore } from '@reduxjs/toolkit';
import { sessionReducer } from '../features/auth/sessionSlice.js';
import { leadListReducer } from '../features/lead-list/leadListSlice.js';
import { preferencesReducer } from '../features/settings/preferencesSlice.js';
import { navigationReducer } from '../navigation/navigationSlice.js';
import { notificationsReducer } from '../notifications/notificationsSlice.js';
import { replicasReducer } from '../sync/replicasSlice.js';
import { deviceReducer } from './deviceSlice.js';

/** Thunks receive dependencies as their third argument. */
export function createStore(dependencies) {
  return configureStore({
    reducer: {
      device: deviceReducer,
      leadList: leadListReducer,
      navigation: navigationReducer,
      notifications: notificationsReducer,
      preferences: preferencesReducer,
      replicas: replicasReducer,
      session: sessionReducer,
    },
    // Records are held in Maps, because Hermes limits an object to about 196,000 properties. The two
    // development checks would refuse those Maps and visit every record on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
