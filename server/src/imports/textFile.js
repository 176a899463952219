import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ImportFileError } from './importFileError.js';

// Unrestricted detection takes short Windows-1252 files for other single-byte encodings.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

/** Returns the file's text with `\n` line endings. */
export function decodeTextFile(buffer) {
  if (buffer.length === 0) {
    throw new ImportFileError('file_empty', 'file has 0 bytes');
  }
  const { encoding } = chardet.detect(buffer, {
    includeEncodings: ENCODINGS,
    maxBytes: buffer.length,
  });
  if (encoding === null) {
    throw new ImportFileError('file_format_unsupported', 'file is neither text nor a ZIP archive');
  }
  return iconv.decode(buffer, encoding).replace(/\r\n?/g, '\n');
}
