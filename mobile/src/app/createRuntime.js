import { createApi } from '../api/createApi.js';
import { expireSession } from '../features/auth/signOutThunks.js';
import {
  createNotificationDependencies,
  startNotifications,
} from '../notifications/notificationRuntime.js';
import { createRealtimeClient } from '../realtime/createRealtimeClient.js';
import { createDeviceStore } from '../storage/deviceStore.js';
import { closeAllReplicas } from '../sync/replicaThunks.js';
import { createStore } from './createStore.js';
import { handleSyncError, loadStoredState, runBackgroundFetch } from './lifecycleThunks.js';
import { subscribeToEvents } from './subscribeToEvents.js';

/** Creates everything that runs without a screen, so that background tasks share the one store. */
export function createRuntime({ services, apiUrl }) {
  const api = createApi({
    apiUrl,
    services,
    getActiveOrgId: () => store.getState().session.activeOrgId,
    onSessionExpired: () => store.dispatch(expireSession()),
  });
  const coreDependencies = {
    ...api,
    apiUrl,
    services,
    deviceStore: createDeviceStore(services.storage),
    realtime: createRealtimeClient({
      apiUrl,
      connectSocket: services.connectSocket,
      tokenManager: api.tokenManager,
    }),
    /** The open replicas of the signed-in user, by organization id. */
    replicas: new Map(),
    sessionEnd: { isInProgress: false },
    onSyncError: (error, orgId) => store.dispatch(handleSyncError(error, orgId)),
  };
  const dependencies = {
    ...coreDependencies,
    ...createNotificationDependencies(
      { dispatch: action => store.dispatch(action), getState: () => store.getState() },
      coreDependencies,
    ),
  };
  const store = createStore(dependencies);
  let unsubscribeFromEvents = null;
  let stopNotifications = null;

  /** Resolves once the stored state is loaded. Syncing continues in the background. */
  function start() {
    unsubscribeFromEvents = subscribeToEvents(store, dependencies);
    const loading = store.dispatch(loadStoredState());
    stopNotifications = startNotifications(store, dependencies, loading);
    services.backgroundFetch.registerTask(async () => {
      await loading;
      await store.dispatch(runBackgroundFetch());
    });
    return loading;
  }

  async function stop() {
    unsubscribeFromEvents?.();
    await Promise.all([stopNotifications?.(), store.dispatch(closeAllReplicas())]);
    await dependencies.deviceStore.close();
  }

  return { store, services, apiUrl, start, stop };
}
