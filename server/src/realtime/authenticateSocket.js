import { convertToApiError } from '../middleware/errorHandlers.js';
import { verifyAccessToken } from '../services/accessTokens.js';
import { getActiveMembership } from '../services/membershipAccess.js';

/** Socket.IO middleware that sets socket.data to { orgId, userId, expiresAt }. */
export function authenticateSocket(dependencies) {
  const { pool, logger } = dependencies;
  return async (socket, next) => {
    try {
      const { token, orgId } = socket.handshake.auth;
      const { user, expiresAt } = await verifyAccessToken(dependencies, token);
      const membership = await getActiveMembership(pool, { orgId, userId: user.id });
      socket.data = { orgId: membership.orgId, userId: user.id, expiresAt };
      next();
    } catch (error) {
      const { status, code, message } = convertToApiError(error);
      if (status >= 500) {
        logger.error(`Socket handshake failed: ${error.stack}`);
      }
      next(Object.assign(new Error(message), { data: { code } }));
    }
  };
}
