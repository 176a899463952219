export function createFakeKeychain(deviceState) {
  function assertUnlocked() {
    if (deviceState.getValues().isKeychainLocked) {
      const error = new Error('User interaction is not allowed.');
      error.code = 'E_AUTH_INTERACTION_NOT_ALLOWED';
      throw error;
    }
  }

  async function setRefreshToken(refreshToken) {
    assertUnlocked();
    deviceState.setValues({ refreshToken });
  }

  return {
    service: {
      async getRefreshToken() {
        assertUnlocked();
        return deviceState.getValues().refreshToken;
      },
      setRefreshToken,
      clearRefreshToken: () => setRefreshToken(null),
    },
    controls: {
      setKeychainLocked: isKeychainLocked => deviceState.setValues({ isKeychainLocked }),
    },
  };
}
