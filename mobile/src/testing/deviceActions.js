import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderDevice } from './renderApp.jsx';

export async function returnToApp(device) {
  await act(async () => device.controls.returnToApp());
}

/** The process ends in the background without unmounting, as it does on a phone. */
export async function restartApp(device, route) {
  await act(async () => device.controls.leaveApp());
  await act(() => device.terminate());
  screen.unmount();
  device.controls.returnToApp();
  await device.start();
  await renderDevice(device, route);
}

/** Returns the server's records of entity after device has synced. */
export async function getSyncedRecords(device, entity) {
  await act(() => device.sync());
  return device.server.getRecords(entity);
}

/** Call it before rendering. It lasts for one test. */
export function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

export async function openDeepLink(device, url) {
  await act(() => device.controls.openDeepLink(url));
}
