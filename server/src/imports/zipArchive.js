import { buffer as readStream } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { ImportFileError } from './importFileError.js';

const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');

export function isZipArchive(buffer) {
  return buffer.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

function throwUnreadableArchive(error) {
  throw new ImportFileError('file_unreadable', `ZIP archive is damaged: ${error.message}`);
}

async function readCentralDirectory(buffer) {
  const archive = await yauzl.fromBufferPromise(buffer);
  const entries = [];
  for await (const entry of archive.eachEntry()) {
    entries.push({
      path: entry.fileName,
      uncompressedSize: entry.uncompressedSize,
      // yauzl fails the stream when an entry inflates beyond its declared size.
      readContent: () =>
        archive.openReadStreamPromise(entry).then(readStream).catch(throwUnreadableArchive),
    });
  }
  return entries;
}

/** Returns `[{ path, uncompressedSize, readContent() }]` without inflating any entry. */
export function listZipEntries(buffer) {
  return readCentralDirectory(buffer).catch(throwUnreadableArchive);
}

export function assertUncompressedSize(entries, maxBytes) {
  const totalBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (totalBytes > maxBytes) {
    throw new ImportFileError(
      'file_expands_too_large',
      `uncompressed size must be at most ${maxBytes} bytes, received ${totalBytes}`,
      { maxBytes },
    );
  }
}
