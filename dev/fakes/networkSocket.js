// In a browser build, engine.io-client exports the browser's transport under this name.
import { NodeWebSocket as WebSocketTransport } from 'engine.io-client';
import { io } from 'socket.io-client';

/** Connects to a real Socket.IO server through a transport that airplane mode interrupts. */
export function createNetworkSocketConnector(deviceState) {
  const sockets = new Set();

  class InterruptibleTransport extends WebSocketTransport {
    doOpen() {
      if (deviceState.getValues().isAirplaneMode) {
        // The client attaches its error listener after doOpen returns.
        setTimeout(() => this.onError('airplane mode is on'), 0);
        return;
      }
      this.unsubscribe = deviceState.subscribe(({ isAirplaneMode }) => {
        if (isAirplaneMode) {
          this.close();
        }
      });
      super.doOpen();
    }

    onClose(details) {
      this.unsubscribe?.();
      super.onClose(details);
    }
  }

  function connectSocket(url, options) {
    const socket = io(url, { ...options, forceNew: true, transports: [InterruptibleTransport] });
    sockets.add(socket);
    return socket;
  }

  return {
    service: connectSocket,
    resetProcessState() {
      sockets.forEach(socket => socket.off().disconnect());
      sockets.clear();
    },
  };
}
