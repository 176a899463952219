const TEMPORARY_CLIENT_STATUSES = [408, 429];

export class ApiError extends Error {
  /** status is null when no response arrived. */
  constructor({ status, code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function convertAxiosError(error) {
  if (!error.isAxiosError) {
    return error;
  }
  if (!error.response) {
    return new ApiError({ status: null, code: 'network_error', message: error.message });
  }
  const { status, data } = error.response;
  return new ApiError({
    status,
    code: data?.error?.code ?? 'unexpected_response',
    message: data?.error?.message ?? error.message,
    details: data?.error?.details,
  });
}

/** Whether the server has refused the request, so that sending it again unchanged cannot help. */
export function isRefusal(error) {
  return (
    error.status >= 400 && error.status < 500 && !TEMPORARY_CLIENT_STATUSES.includes(error.status)
  );
}
