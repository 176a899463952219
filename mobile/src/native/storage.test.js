import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storage } from './storage.js';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

test('openDatabase returns the named AsyncStorage instance', () => {
  const instance = {};
  createAsyncStorage.mockReturnValue(instance);

  expect(storage.openDatabase('session')).toBe(instance);
  expect(createAsyncStorage).toHaveBeenCalledWith('session');
});
