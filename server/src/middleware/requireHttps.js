import { ApiError } from '../apiError.js';

export function requireHttps(request, response, next) {
  // No redirect: the request has already sent its credentials unencrypted, and must fail visibly.
  if (!request.secure) {
    throw new ApiError(403, 'https_required', 'Requests must use HTTPS');
  }
  next();
}

/** A listener for the HTTP server's 'upgrade' event, which Express never sees. */
export function requireHttpsUpgrade(request, socket) {
  // Some proxies report a secure WebSocket as wss.
  const isForwardedFromHttps = /^(https|wss)\b/.test(request.headers['x-forwarded-proto'] ?? '');
  if (!socket.encrypted && !isForwardedFromHttps) {
    socket.destroy();
  }
}
