import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.leadlark.app.session';
const ACCOUNT_NAME = 'refreshToken';

export const keychain = {
  /** Resolves to null when no token is stored, and rejects while the keychain is inaccessible. */
  async getRefreshToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setRefreshToken(token) {
    const result = await setGenericPassword(ACCOUNT_NAME, token, {
      service: SERVICE,
      // Background fetch reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${SERVICE}`);
    }
  },

  async clearRefreshToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
