import { ApiError } from './ApiError.js';

export function createSessionExpiredError() {
  return new ApiError({
    status: 401,
    code: 'session_expired',
    message: 'the session has no valid refresh token',
  });
}

/**
 * Keeps the access token in memory and the refresh token in the keychain. Only a missing or refused
 * refresh token calls onSessionExpired; a network or keychain error is temporary.
 */
export function createTokenManager({ keychain, publicClient, onSessionExpired }) {
  // Replaced at sign-in and sign-out, so that a refresh in flight cannot affect the next session.
  let session = { accessToken: null, pendingRefresh: null };

  async function requestTokens() {
    const refreshToken = await keychain.getRefreshToken();
    if (refreshToken === null) {
      return null;
    }
    try {
      return (await publicClient.post('/auth/refresh', { refreshToken })).data;
    } catch (error) {
      if (error.status === 401) {
        return null;
      }
      throw error;
    }
  }

  async function rotateTokens(refreshedSession) {
    const tokens = await requestTokens();
    if (session !== refreshedSession) {
      throw createSessionExpiredError();
    }
    if (tokens === null) {
      await onSessionExpired();
      throw createSessionExpiredError();
    }
    await keychain.setRefreshToken(tokens.refreshToken);
    refreshedSession.accessToken = tokens.accessToken;
    return tokens.accessToken;
  }

  /** Returns the access token, refreshing first if there is none. Callers share one refresh. */
  async function getAccessToken() {
    const currentSession = session;
    if (currentSession.accessToken) {
      return currentSession.accessToken;
    }
    currentSession.pendingRefresh ??= rotateTokens(currentSession).finally(() => {
      currentSession.pendingRefresh = null;
    });
    return currentSession.pendingRefresh;
  }

  /** Forgets a token that the server refused, unless another request has already replaced it. */
  function invalidateAccessToken(accessToken) {
    if (session.accessToken === accessToken) {
      session.accessToken = null;
    }
  }

  async function saveTokens({ accessToken, refreshToken }) {
    await keychain.setRefreshToken(refreshToken);
    session = { accessToken, pendingRefresh: null };
  }

  /** Forgets both tokens, and revokes the refresh token if the server can be reached. */
  async function revokeTokens() {
    session = { accessToken: null, pendingRefresh: null };
    const refreshToken = await keychain.getRefreshToken();
    await keychain.clearRefreshToken();
    if (refreshToken !== null) {
      // Sign-out works offline: the token no longer exists on the device, and expires by itself.
      publicClient.post('/auth/logout', { refreshToken }).catch(() => {});
    }
  }

  return { getAccessToken, invalidateAccessToken, saveTokens, revokeTokens };
}
