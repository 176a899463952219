import { verifyAccessToken } from '../services/accessTokens.js';

/** Sets request.user and request.sessionId from the bearer token. */
export function authenticate(dependencies) {
  return async (request, response, next) => {
    const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    const { user, sessionId } = await verifyAccessToken(dependencies, accessToken);
    request.user = user;
    request.sessionId = sessionId;
    next();
  };
}
