import { refreshReminders } from '../notifications/reminderThunks.js';
import { syncOrganization } from '../sync/syncThunks.js';
import { appStateChanged, connectivityChanged } from './deviceSlice.js';
import { refreshFromServer } from './lifecycleThunks.js';

const SYNC_EVENT_NAMES = ['connect', 'lead:changed', 'lead:assigned', 'member:deactivated'];

/** Android stops timers in the background, so the socket is open only in the foreground. */
function selectRealtimeOrgId({ device, session }) {
  return device.isOnline && device.appState !== 'background' ? session.activeOrgId : null;
}

/** Connects device and server events to the store. Returns the function that disconnects them. */
export function subscribeToEvents(store, { services, realtime }) {
  function handleConnectivityChange(isOnline) {
    const wasOnline = store.getState().device.isOnline;
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline && !wasOnline) {
      store.dispatch(refreshFromServer());
    }
  }

  function handleAppStateChange(appState) {
    store.dispatch(appStateChanged(appState));
    if (appState === 'active') {
      store.dispatch(refreshReminders());
      store.dispatch(refreshFromServer());
    }
  }

  store.dispatch(appStateChanged(services.appState.getState()));
  const unsubscribeFunctions = [
    services.network.subscribe(handleConnectivityChange),
    services.appState.subscribe(handleAppStateChange),
    store.subscribe(() => realtime.setOrganization(selectRealtimeOrgId(store.getState()))),
    ...SYNC_EVENT_NAMES.map(eventName =>
      realtime.subscribe(eventName, orgId => store.dispatch(syncOrganization(orgId))),
    ),
  ];

  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    realtime.setOrganization(null);
  };
}
