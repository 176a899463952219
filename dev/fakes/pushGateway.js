import { v4 as createUuid } from 'uuid';
import { createEmitter } from './emitter.js';

export function createFakePushGateway(deviceState) {
  const receivedMessages = createEmitter();
  const openedMessages = createEmitter();

  const pushGateway = {
    async register() {
      const { isPushRegistrationFailing, pushToken } = deviceState.getValues();
      if (isPushRegistrationFailing) {
        throw new Error('push registration failed');
      }
      deviceState.setValues({ pushToken: pushToken ?? createUuid() });
      return deviceState.getValues().pushToken;
    },
    unregister: async () => deviceState.setValues({ pushToken: null }),
    // `deliverPushMessage` delivers immediately, so no message is ever waiting.
    fetchMessages: async () => {},
    onMessage: receivedMessages.subscribe,
    onOpen: openedMessages.subscribe,
  };

  return {
    service: () => pushGateway,
    controls: {
      getPushToken: () => deviceState.getValues().pushToken,
      setPushRegistrationFailing: isPushRegistrationFailing =>
        deviceState.setValues({ isPushRegistrationFailing }),
      deliverPushMessage: receivedMessages.emit,
      openPushMessage: openedMessages.emit,
    },
    resetProcessState() {
      receivedMessages.removeListeners();
      openedMessages.removeListeners();
    },
  };
}
