/** A fault of the uploaded file as a whole. `code` and `details` are part of the HTTP contract. */
export class ImportFileError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'ImportFileError';
    this.code = code;
    this.details = details;
  }
}
