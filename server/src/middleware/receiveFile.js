import { MAX_UPLOAD_BYTES } from '@leadlark/domain/limits';
import multer from 'multer';
import { ApiError } from '../apiError.js';

const parseMultipartBody = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 1 },
}).single('file');

function convertUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const message = `file must be at most ${MAX_UPLOAD_BYTES} bytes`;
    return new ApiError(413, 'file_too_large', message, { maxBytes: MAX_UPLOAD_BYTES });
  }
  return new ApiError(400, 'malformed_request', `Invalid multipart body: ${error.message}`);
}

/** React Native percent-encodes the name. Other clients can send a literal `%`, as in `50%.csv`. */
function decodeFileName(fileName) {
  try {
    return decodeURIComponent(fileName);
  } catch {
    return fileName;
  }
}

/** Reads the multipart part `file` into request.file and one text field into request.body. */
export function receiveFile(request, response, next) {
  parseMultipartBody(request, response, error => {
    if (error) {
      next(convertUploadError(error));
    } else if (request.file) {
      request.file.originalname = decodeFileName(request.file.originalname);
      next();
    } else {
      next(new ApiError(400, 'file_missing', 'The multipart part "file" is required'));
    }
  });
}
