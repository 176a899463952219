import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and waits for the save and the render that follow. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Returns the server's records of entity after device has synced. */
export async function getSyncedRecords(device, entity) {
  await act(() => device.sync());
  return device.server.getRecords(entity);
}
