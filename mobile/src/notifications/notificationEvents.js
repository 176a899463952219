import { logUnexpectedError } from '../app/logUnexpectedError.js';

const RECENT_EVENTS_KEY = 'recentNotificationEvents';
const MAX_RECENT_EVENT_COUNT = 20;
/** Two reports of one press arrive within this time. */
const DUPLICATE_WINDOW_MS = 5000;

function getEventKey({ action, notificationId, data }) {
  return [action, notificationId, data.dueAt].join('/');
}

/**
 * Merges the library's event handlers and its launch notification into one stream without duplicates.
 * Recent events are persisted, because Android reports the launch notification again when it restores
 * the app from Recents.
 */
export function createNotificationEvents({ notifications, deviceStore }) {
  const listeners = new Set();
  let recentEvents = [];
  let recentEventsLoading = null;

  async function loadRecentEvents() {
    recentEvents = (await deviceStore.readValue(RECENT_EVENTS_KEY)) ?? [];
  }

  /** A storage failure must not lose the press. */
  async function emitUnlessDuplicate(event, windowMs) {
    recentEventsLoading ??= loadRecentEvents().catch(logUnexpectedError);
    await recentEventsLoading;
    const key = getEventKey(event);
    if (recentEvents.some(entry => entry.key === key && Date.now() - entry.handledAt < windowMs)) {
      return;
    }
    recentEvents = [...recentEvents, { key, handledAt: Date.now() }].slice(-MAX_RECENT_EVENT_COUNT);
    await Promise.all([
      ...Array.from(listeners, listener => listener(event)),
      deviceStore.writeValue(RECENT_EVENTS_KEY, recentEvents).catch(logUnexpectedError),
    ]);
  }

  /** Holds events until stateLoading has resolved. Returns the function that disconnects. */
  function connectService(stateLoading) {
    Promise.all([notifications.getInitialEvent(), stateLoading])
      .then(([event]) => event && emitUnlessDuplicate(event, Infinity))
      .catch(logUnexpectedError);

    return notifications.subscribe(async event => {
      await stateLoading;
      await emitUnlessDuplicate(event, DUPLICATE_WINDOW_MS);
    });
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { connectService, subscribe };
}
