import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { documentPicker } from './documentPicker.js';

jest.mock('@react-native-documents/picker', () => {
  // The library requires its native module on import.
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
  };
});

const PICKED_FILE = { uri: 'content://files/1', name: 'leads.csv', type: 'text/csv', size: 120 };

test('requests a copy of one file of any type', async () => {
  pick.mockResolvedValue([PICKED_FILE]);

  await documentPicker.pickFile();

  expect(pick).toHaveBeenLastCalledWith({
    mode: 'import',
    type: [Platform.select({ android: '*/*', ios: 'public.item' })],
  });
});

test('returns the file with its FormData part', async () => {
  pick.mockResolvedValue([PICKED_FILE]);

  await expect(documentPicker.pickFile()).resolves.toEqual({
    name: 'leads.csv',
    size: 120,
    formDataPart: { uri: 'content://files/1', name: 'leads.csv', type: 'text/csv' },
  });
});

test('uses defaults when the provider omits the name and type', async () => {
  pick.mockResolvedValue([{ ...PICKED_FILE, name: null, type: null }]);

  const file = await documentPicker.pickFile();

  expect(file.formDataPart).toEqual({
    uri: 'content://files/1',
    name: 'import',
    type: 'application/octet-stream',
  });
});

test('moves a file that is read later to the caches directory on iOS only', async () => {
  pick.mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }], destination }) => [
    { status: 'success', localUri: `file:///${destination}/${fileName}` },
  ]);

  const file = await documentPicker.pickFile({ isReadLater: true });

  expect(file.formDataPart.uri).toBe(
    Platform.select({ android: 'content://files/1', ios: 'file:///cachesDirectory/leads.csv' }),
  );
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pickFile()).resolves.toBeNull();
});

test('rejects with any other error', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(documentPicker.pickFile()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
