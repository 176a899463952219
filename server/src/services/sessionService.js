import { ApiError } from '../apiError.js';
import { withTransaction } from '../database/withTransaction.js';
import {
  deleteSessionByTokenHash,
  insertRefreshToken,
  insertSession,
  lockSessionByTokenHash,
  recordTokenUse,
} from '../repositories/sessionRepository.js';
import { signAccessToken } from './accessTokens.js';
import { generateToken, hashToken } from './randomTokens.js';

const REFRESH_TOKEN_TTL_DAYS = 60;

async function issueTokens(client, config, { userId, sessionId, parentTokenHash }) {
  const refreshToken = generateToken();
  await insertRefreshToken(client, {
    sessionId,
    tokenHash: hashToken(refreshToken),
    parentTokenHash,
    ttlDays: REFRESH_TOKEN_TTL_DAYS,
  });
  return { accessToken: signAccessToken(config, { userId, sessionId }), refreshToken };
}

/** Returns { accessToken, refreshToken, user }. `client` must be in a transaction. */
export async function createSession(client, config, { user, passwordHash }) {
  const userId = user.id;
  const sessionId = await insertSession(client, { userId, passwordHash });
  if (!sessionId) {
    throw new ApiError(401, 'invalid_credentials', 'The password changed during the login');
  }
  const tokens = await issueTokens(client, config, { userId, sessionId, parentTokenHash: null });
  return { ...tokens, user };
}

/**
 * Rotates a refresh token. A token stays valid until one of its successors is used, because the
 * response that carried the successor can be lost. Any other reuse means that the token was
 * copied, and ends the session.
 */
export async function refreshSession({ config, pool }, refreshToken) {
  const tokenHash = hashToken(refreshToken);

  const tokens = await withTransaction(pool, async client => {
    const session = await lockSessionByTokenHash(client, tokenHash);
    if (!session) {
      return null;
    }
    const { sessionId, userId, lastUsedTokenHash, parentTokenHash } = session;
    const isRetry = tokenHash === lastUsedTokenHash;
    const isSuccessor = parentTokenHash === lastUsedTokenHash;
    if (!isRetry && !isSuccessor) {
      // Throwing here would roll the revocation back.
      await deleteSessionByTokenHash(client, tokenHash);
      return null;
    }
    await recordTokenUse(client, { sessionId, tokenHash });
    return issueTokens(client, config, { userId, sessionId, parentTokenHash: tokenHash });
  });

  if (!tokens) {
    throw new ApiError(401, 'invalid_refresh_token', 'refreshToken is unknown, expired or revoked');
  }
  return tokens;
}

export async function endSession({ pool }, refreshToken) {
  await deleteSessionByTokenHash(pool, hashToken(refreshToken));
}
