import { ApiError } from '../apiError.js';
import { convertToApiError } from '../middleware/errorHandlers.js';
import { verifyAccessToken } from '../services/accessTokens.js';
import { getActiveMembership } from '../services/membershipAccess.js';

// WebSocket upgrades bypass Express, so the requireHttps middleware does not see them.
function assertHttps({ allowHttp, trustProxy }, request) {
  const forwardedProtocol = request.headers['x-forwarded-proto']?.split(',')[0].trim();
  const isForwardedSecurely = trustProxy && ['https', 'wss'].includes(forwardedProtocol);
  if (!allowHttp && !request.socket.encrypted && !isForwardedSecurely) {
    throw new ApiError(403, 'https_required', 'Connections must use HTTPS');
  }
}

/** Socket.IO middleware that sets socket.data to { orgId, userId, expiresAt }. */
export function authenticateSocket(dependencies) {
  const { config, pool, logger } = dependencies;
  return async (socket, next) => {
    try {
      assertHttps(config, socket.request);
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
