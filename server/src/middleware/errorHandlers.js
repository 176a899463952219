import { ApiError } from '../apiError.js';
import { renderPage } from '../views/renderPage.js';

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (operator intervention), deadlock, lock
// timeout, and Node's socket errors.
const TRANSIENT_ERROR_CODE = /^(08|53|57|40P01|55P03|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
// The pg driver's own connection errors have no code.
const TRANSIENT_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

function isTransientDatabaseError({ severity, code, message }) {
  // PostgreSQL refuses or ends a connection with the severity FATAL.
  return (
    severity === 'FATAL' || TRANSIENT_ERROR_CODE.test(code) || TRANSIENT_ERROR_MESSAGE.test(message)
  );
}

export function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError(413, 'payload_too_large', 'The request body exceeds the size limit');
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'malformed_request', 'The URL or body cannot be parsed');
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unavailable or busy');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

function createErrorHandler(logger, sendBody) {
  return async (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      // The stack only: the other properties of a PostgreSQL error can contain row values.
      logger.error(`Request ${request.id} failed: ${error.stack}`);
    }
    if (apiError.details?.retryAfterSeconds) {
      response.set('Retry-After', String(apiError.details.retryAfterSeconds));
    }
    await sendBody(apiError, request, response.status(apiError.status));
  };
}

export function createApiErrorHandler({ logger }) {
  return createErrorHandler(logger, ({ code, message, details }, request, response) =>
    response.json({ error: { code, message, details, requestId: request.id } }),
  );
}

/** For routes that a browser opens: renders the error as a page. */
export function createPageErrorHandler({ logger }) {
  return createErrorHandler(logger, ({ status }, request, response) =>
    renderPage(
      response,
      'message',
      status === 429
        ? { title: 'Too many attempts', message: 'Please wait a few minutes, then try again.' }
        : { title: 'Something went wrong', message: 'Please go back and try again.' },
    ),
  );
}

export function rejectUnknownRoute(request) {
  throw new ApiError(404, 'route_not_found', `No ${request.method} route matches this path`);
}
