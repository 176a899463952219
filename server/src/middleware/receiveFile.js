import multer from 'multer';
import { ApiError } from '../apiError.js';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

const parseMultipartBody = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 1 },
}).single('file');

function convertUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const message = `file must be at most ${MAX_FILE_BYTES} bytes`;
    return new ApiError(413, 'file_too_large', message, { maxBytes: MAX_FILE_BYTES });
  }
  return new ApiError(400, 'malformed_request', `Invalid multipart body: ${error.message}`);
}

/** Reads the multipart part `file` into request.file and one text field into request.body. */
export function receiveFile(request, response, next) {
  parseMultipartBody(request, response, error => {
    if (error) {
      next(convertUploadError(error));
    } else if (request.file) {
      next();
    } else {
      next(new ApiError(400, 'file_missing', 'The multipart part "file" is required'));
    }
  });
}
