import { createFakeAppState } from './appState.js';
import { createFakeBackgroundFetch } from './backgroundFetch.js';
import { createFakeClipboard } from './clipboard.js';
import { createFakeDateTimePicker } from './dateTimePicker.js';
import { createDeviceState } from './deviceState.js';
import { createFakeDocumentPicker } from './documentPicker.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeHttpAdapter } from './httpAdapter.js';
import { createInMemorySocketConnector } from './inMemorySocket.js';
import { createFakeKeychain } from './keychain.js';
import { createFakeLinking } from './linking.js';
import { createFakeNetwork } from './network.js';
import { createNetworkSocketConnector } from './networkSocket.js';
import { createFakeNotifications } from './notifications.js';
import { createFakePushGateway } from './pushGateway.js';
import { createFakeShare } from './share.js';
import { createFakeSplashScreen } from './splashScreen.js';
import { createFakeStorage } from './storage.js';

/**
 * Creates one fake phone. The app receives `services`; `controls` performs the actions of the user
 * and of the operating system.
 *
 * @param options.server An in-memory server. Without one, requests use the real network.
 * @param options.deviceState The result of `createDeviceState`, to start from other values.
 * @param options.storageBackend Replaces the Maps that hold the stored values.
 */
export function createFakeServices({
  server,
  deviceState = createDeviceState(),
  storageBackend,
} = {}) {
  const appState = createFakeAppState(deviceState);
  const fakes = {
    appState,
    backgroundFetch: createFakeBackgroundFetch(),
    clipboard: createFakeClipboard(deviceState),
    connectSocket: server
      ? createInMemorySocketConnector()
      : createNetworkSocketConnector(deviceState),
    createPushGateway: createFakePushGateway(deviceState),
    dateTimePicker: createFakeDateTimePicker(),
    documentPicker: createFakeDocumentPicker(),
    haptics: createFakeHaptics(),
    httpAdapter: createFakeHttpAdapter(deviceState, server?.httpAdapter),
    keychain: createFakeKeychain(deviceState),
    linking: createFakeLinking(deviceState, appState.controls),
    network: createFakeNetwork(deviceState),
    notifications: createFakeNotifications(deviceState, appState.controls),
    share: createFakeShare(deviceState),
    splashScreen: createFakeSplashScreen(),
    storage: createFakeStorage(deviceState, storageBackend),
  };

  /** Removes the process's listeners and sockets. Storage and `deviceState` remain. */
  function terminateApp() {
    Object.values(fakes).forEach(fake => fake.resetProcessState?.());
    deviceState.setValues({ appStatus: 'terminated' });
  }

  const services = {};
  const controls = { terminateApp };
  for (const [name, fake] of Object.entries(fakes)) {
    services[name] = fake.service;
    Object.assign(controls, fake.controls);
  }
  return { services, controls };
}
