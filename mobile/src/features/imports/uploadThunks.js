import { MAX_UPLOAD_BYTES } from '@leadlark/domain/limits';
import { ApiError } from '../../api/ApiError.js';
import { getDeviceTimeZone } from '../../formatting/timeZone.js';

/** Android applies the timeout to the whole call. This allows the largest file at 200 kbit/s. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export function addTimeZone(options) {
  return { ...options, timeZone: getDeviceTimeZone() };
}

/** Posts a picked file. requestConfig holds axios's `signal` and `onUploadProgress`. */
export function uploadFile(path, { file, options, requestConfig }) {
  return async (dispatch, getState, { apiClient }) => {
    // size is null when the file's provider omits it. The server then applies the limit.
    if (file.size > MAX_UPLOAD_BYTES) {
      const message = `file.size must be at most ${MAX_UPLOAD_BYTES}, received ${file.size}`;
      throw new ApiError({ status: 413, code: 'file_too_large', message });
    }
    const body = new FormData();
    body.append('options', JSON.stringify(addTimeZone(options)));
    body.append('file', file.formDataPart);

    const response = await apiClient.post(path, body, {
      // Android refuses a form body with any other type. Both platforms add the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      ...requestConfig,
    });
    return response.data;
  };
}
