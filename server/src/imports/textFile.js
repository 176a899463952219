import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { ImportFileError } from './importFileError.js';

// Unrestricted detection takes short Windows-1252 files for other single-byte encodings.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

// `copy *.vcf all.vcf` on Windows appends this character.
const END_OF_FILE_MARKER = 0x1a;

/** Returns the file's text with `\n` line endings. */
export function decodeTextFile(buffer) {
  if (buffer.length === 0) {
    throw new ImportFileError('file_empty', 'file has 0 bytes');
  }
  const sample = buffer.at(-1) === END_OF_FILE_MARKER ? buffer.subarray(0, -1) : buffer;
  const { encoding } = chardet.detect(sample, {
    includeEncodings: ENCODINGS,
    maxBytes: buffer.length,
  });
  if (encoding === null) {
    throw new ImportFileError('file_format_unsupported', 'file is neither text nor a ZIP archive');
  }
  return iconv
    .decode(buffer, encoding)
    .replaceAll(String.fromCharCode(END_OF_FILE_MARKER), '')
    .replace(/\r\n?/g, '\n');
}
