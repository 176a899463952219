import { startTemporaryBackend } from '../../dev/backend/startBackend.js';
import { startPreviewServer } from '../../dev/preview/previewServer.js';
import { startWithCleanup } from '../../dev/startWithCleanup.js';

/** Starts the real server on a temporary database, and serves a new build of the preview. */
export function startTestStack({ command = 'build' } = {}) {
  return startWithCleanup(async defer => {
    const backend = await startTemporaryBackend();
    defer(backend.close);
    const preview = await startPreviewServer({ backend, command });
    defer(preview.close);
    return { apiUrl: backend.apiUrl, databaseUrl: backend.databaseUrl, previewUrl: preview.url };
  });
}
