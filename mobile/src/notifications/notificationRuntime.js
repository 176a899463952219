import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { createReconciler } from './createReconciler.js';
import { handleNotificationEvent, routeOpenedNotification } from './eventThunks.js';
import { createNotificationEvents } from './notificationEvents.js';
import { selectScheduleInput, selectShouldRequestPermission } from './notificationSelectors.js';
import { notificationOpened, schedulingFinished } from './notificationsSlice.js';
import { requestNotificationPermission } from './permissionThunks.js';
import { receivePushMessage, syncPushMessages } from './pushThunks.js';
import { refreshReminders } from './reminderThunks.js';
import { createRetryingTask } from './retryingTask.js';
import { syncNotificationSettings } from './settingsThunks.js';

/** Returns the thunk dependencies of notifications. It calls neither dispatch nor getState yet. */
export function createNotificationDependencies({ dispatch, getState }, dependencies) {
  const { apiClient, deviceStore, realtime, services, sessionEnd } = dependencies;
  const { notifications, createPushGateway } = services;
  const notificationEvents = createNotificationEvents({ notifications, deviceStore });
  return {
    notificationEvents,
    pushGateway: createPushGateway({ apiClient, deviceStore, notificationEvents, realtime }),
    pushSync: createRetryingTask(() => dispatch(syncPushMessages())),
    settingsSync: createRetryingTask(() => dispatch(syncNotificationSettings())),
    reconciler: createReconciler({
      notifications,
      deviceStore,
      getInput: () => (sessionEnd.isInProgress ? null : selectScheduleInput(getState())),
      onFinished: result => dispatch(schedulingFinished(result)),
    }),
  };
}

/** Calls listener(value) whenever the result of selector changes to a truthy value. */
function watchSelector(store, selector, listener) {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      if (value) {
        listener(value);
      }
    }
  });
}

function selectRoutableData({ notifications, session }) {
  return session.user && notifications.openedData;
}

/** Changes at sign-in, and when the user gets a first organization or loses the last. */
function selectPushRegistrationKey({ session: { user, organizations } }) {
  return user && `${user.id}/${organizations.length > 0}`;
}

/** Connects notifications to the store. Returns the async function that disconnects them. */
export function startNotifications(store, dependencies, stateLoading) {
  const { notificationEvents, pushGateway, pushSync, reconciler, settingsSync } = dependencies;
  const { dispatch } = store;

  function handleSignIn() {
    dispatch(refreshReminders());
    settingsSync.requestRun();
  }

  const unsubscribeFunctions = [
    notificationEvents.connectService(stateLoading),
    notificationEvents.subscribe(event => dispatch(handleNotificationEvent(event))),
    pushGateway.onMessage(message => dispatch(receivePushMessage(message))),
    pushGateway.onOpen(({ kind, data }) => dispatch(notificationOpened({ ...data, kind }))),
    watchSelector(store, state => state.session.user?.id, handleSignIn),
    watchSelector(store, selectPushRegistrationKey, pushSync.requestRun),
    watchSelector(store, selectScheduleInput, reconciler.reconcileSchedule),
    watchSelector(store, selectRoutableData, data => dispatch(routeOpenedNotification(data))),
    watchSelector(store, selectShouldRequestPermission, () =>
      dispatch(requestNotificationPermission()).catch(logUnexpectedError),
    ),
  ];

  return async () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    pushSync.stop();
    settingsSync.stop();
    await reconciler.stop();
  };
}
