import { ApiError } from '../apiError.js';

export function requireHttps(request, response, next) {
  // No redirect: the request has already sent its credentials unencrypted, and must fail visibly.
  if (!request.secure) {
    throw new ApiError(403, 'https_required', 'Requests must use HTTPS');
  }
  next();
}
