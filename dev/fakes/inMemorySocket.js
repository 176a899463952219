import { io } from 'socket.io-client';

/** Creates Socket.IO clients that never open a connection. A test delivers their events. */
export function createInMemorySocketConnector() {
  const openSockets = new Set();

  function connectSocket(url, options = {}) {
    const socket = io(url, { ...options, forceNew: true, autoConnect: false });
    socket.connect = () => {
      openSockets.add(socket);
      return socket;
    };
    socket.disconnect = () => {
      openSockets.delete(socket);
      return socket;
    };
    return options.autoConnect === false ? socket : socket.connect();
  }

  return {
    service: connectSocket,
    controls: {
      emitSocketEvent(eventName, payload) {
        for (const socket of [...openSockets]) {
          socket.listenersAny().forEach(listener => listener(eventName, payload));
          socket.listeners(eventName).forEach(listener => listener(payload));
        }
      },
    },
    resetProcessState: () => openSockets.clear(),
  };
}
