import { io } from 'socket.io-client';
import { createInboxPushGateway } from '../notifications/inboxPushGateway.js';
import { appState } from './appState.js';
import { backgroundFetch } from './backgroundFetch.js';
import { clipboard } from './clipboard.js';
import { dateTimePicker } from './dateTimePicker.js';
import { documentPicker } from './documentPicker.js';
import { haptics } from './haptics.js';
import { keychain } from './keychain.js';
import { linking } from './linking.js';
import { createNetwork } from './network.js';
import { notifications } from './notifications.js';
import { share } from './share.js';
import { splashScreen } from './splashScreen.js';
import { storage } from './storage.js';

export function createNativeServices() {
  return {
    appState,
    backgroundFetch,
    clipboard,
    connectSocket: io,
    createPushGateway: createInboxPushGateway,
    dateTimePicker,
    documentPicker,
    haptics,
    httpAdapter: 'xhr',
    keychain,
    linking,
    network: createNetwork(),
    notifications,
    share,
    splashScreen,
    storage,
  };
}
