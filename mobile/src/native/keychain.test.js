import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from './keychain.js';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('setRefreshToken stores a device-only item that is readable while the phone is locked', async () => {
  setGenericPassword.mockResolvedValue({ service: 'com.leadlark.app.session' });

  await keychain.setRefreshToken('token-1');

  expect(setGenericPassword).toHaveBeenCalledWith('refreshToken', 'token-1', {
    service: 'com.leadlark.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('setRefreshToken rejects when the library reports a failed write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setRefreshToken('token-1')).rejects.toThrow('returned false');
});

test('getRefreshToken returns the password of the session item', async () => {
  getGenericPassword.mockResolvedValue({ username: 'refreshToken', password: 'token-1' });

  await expect(keychain.getRefreshToken()).resolves.toBe('token-1');
  expect(getGenericPassword).toHaveBeenCalledWith({ service: 'com.leadlark.app.session' });
});

test('getRefreshToken returns null when no item exists', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(keychain.getRefreshToken()).resolves.toBeNull();
});

test('getRefreshToken rejects while the keychain is inaccessible', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keychain.getRefreshToken()).rejects.toThrow('User interaction is not allowed.');
});

test('clearRefreshToken resets the session item', async () => {
  await keychain.clearRefreshToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'com.leadlark.app.session' });
});
