import { act } from '@testing-library/react-native';

/** Returns the server's records of entity after device has synced. */
export async function getSyncedRecords(device, entity) {
  await act(() => device.sync());
  return device.server.getRecords(entity);
}
