import { calculateBackoffDelay } from '../sync/backoff.js';

/** Keeps one Socket.IO connection to the room of the organization given to setOrganization. */
export function createRealtimeClient({ apiUrl, connectSocket, tokenManager }) {
  const subscriptions = new Set();
  let connection = null;

  function emit(eventName, orgId) {
    for (const subscription of subscriptions) {
      if (subscription.eventName === eventName) {
        subscription.listener(orgId);
      }
    }
  }

  function openConnection(orgId) {
    let accessToken = null;
    let failureCount = 0;
    let reconnectTimer = null;
    let isClosed = false;

    // Socket.IO waits for the callback, so it is called even when there is no token.
    async function provideCredentials(callback) {
      accessToken = await tokenManager.getAccessToken().catch(() => null);
      callback({ token: accessToken, orgId });
    }

    const socket = connectSocket(apiUrl, {
      transports: ['websocket'],
      forceNew: true,
      auth: provideCredentials,
    });

    // Socket.IO reconnects after a lost transport, but not after the server refuses or ends a socket.
    function reconnectIfRefused() {
      if (isClosed || socket.active) {
        return;
      }
      tokenManager.invalidateAccessToken(accessToken);
      failureCount += 1;
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => socket.connect(), calculateBackoffDelay(failureCount));
    }

    socket.on('connect', () => {
      failureCount = 0;
      emit('connect', orgId);
    });
    socket.on('connect_error', reconnectIfRefused);
    socket.on('disconnect', reconnectIfRefused);
    socket.onAny(eventName => emit(eventName, orgId));

    function close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      socket.disconnect();
    }

    return { orgId, close };
  }

  /** A null orgId disconnects. */
  function setOrganization(orgId) {
    if (orgId !== (connection?.orgId ?? null)) {
      connection?.close();
      connection = orgId === null ? null : openConnection(orgId);
    }
  }

  /** Calls listener(orgId) on a server event or on `connect`. Returns the unsubscribe function. */
  function subscribe(eventName, listener) {
    const subscription = { eventName, listener };
    subscriptions.add(subscription);
    return () => subscriptions.delete(subscription);
  }

  return { setOrganization, subscribe };
}
