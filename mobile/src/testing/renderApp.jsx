import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../app/App.jsx';
import { navigationRequested } from '../navigation/navigationSlice.js';
import { createTestDevice } from './createTestDevice.js';

/** Renders the whole app of device, optionally at route, which is `{ name, params }`. */
export async function renderDevice(device, route) {
  if (route) {
    device.dispatch(navigationRequested(route));
  }
  render(
    <SafeAreaProvider>
      <App runtime={device.runtime} />
    </SafeAreaProvider>,
  );
  // Lets the effects that read storage finish.
  await act(async () => {});
}

/** Creates a device with the options of createTestDevice, renders it, and returns it. */
export async function renderApp({ route, ...deviceOptions } = {}) {
  const device = await createTestDevice(deviceOptions);
  await renderDevice(device, route);
  return device;
}
