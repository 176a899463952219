import { fireEvent, screen } from '@testing-library/react-native';
import * as followUpSelectors from '../features/follow-ups/followUpSelectors.js';
import { createTestDevice } from '../testing/createTestDevice.js';
import { renderApp, renderDevice } from '../testing/renderApp.jsx';

async function renderWithUnreadableStorage() {
  const device = await createTestDevice();
  device.controls.setStorageUnreadable(true);
  await device.restart();
  await renderDevice(device);
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('explains unreadable storage instead of showing an empty app', async () => {
  await renderWithUnreadableStorage();

  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
});

test('opens the stored session on "Try again" once storage is readable', async () => {
  const { controls } = await renderWithUnreadableStorage();
  controls.setStorageUnreadable(false);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Leads' })).toBeOnTheScreen();
});

test('shows the recovery screen when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(followUpSelectors, 'selectOwnOverdueCount').mockImplementation(() => {
    throw new Error('render failed');
  });

  await renderApp();

  expect(await screen.findByText('Everything you saved is still on this phone.')).toBeOnTheScreen();
});
