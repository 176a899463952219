import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { ApiError } from '../apiError.js';
import { findUserBySessionId } from '../repositories/userRepository.js';

const ALGORITHM = 'HS256';

/** Given a string, jsonwebtoken first tries to parse it as a public key, which is slow. */
function getSigningKey({ jwtSecret }) {
  return createSecretKey(jwtSecret, 'utf8');
}

export function signAccessToken(config, { userId, sessionId }) {
  return jwt.sign({ sid: sessionId }, getSigningKey(config), {
    algorithm: ALGORITHM,
    subject: userId,
    expiresIn: config.accessTokenTtlSeconds,
  });
}

function decodeClaims(config, accessToken) {
  try {
    return jwt.verify(accessToken, getSigningKey(config), { algorithms: [ALGORITHM] });
  } catch {
    throw new ApiError(401, 'invalid_token', 'The access token is missing, invalid or expired');
  }
}

/** Returns { user, sessionId, expiresAt }, or throws a 401 ApiError. */
export async function verifyAccessToken({ config, pool }, accessToken) {
  const claims = decodeClaims(config, accessToken);
  const user = await findUserBySessionId(pool, claims.sid);
  if (!user) {
    throw new ApiError(401, 'invalid_token', 'The session of the access token has ended');
  }
  return { user, sessionId: claims.sid, expiresAt: new Date(claims.exp * 1000) };
}
