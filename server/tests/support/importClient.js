import { waitUntil } from './waitUntil.js';

export function uploadFile(server, member, { path = '/imports/preview', file, options = {} }) {
  return server
    .request('POST', path, member)
    .field('options', JSON.stringify(options))
    .attach('file', file, 'leads.csv');
}

/** Returns the id of the started import. */
export async function startImport(server, member, file, options = {}) {
  const { body } = await uploadFile(server, member, { file }).expect(200);
  await server.request('POST', `/imports/${body.importId}/start`, member).send(options).expect(202);
  return body.importId;
}

export function waitForImportStatus(server, member, importId, status) {
  return waitUntil(async () => {
    const { body } = await server.request('GET', `/imports/${importId}`, member).expect(200);
    return body.leadImport.status === status && body.leadImport;
  });
}

export async function completeImport(server, member, file, options) {
  const importId = await startImport(server, member, file, options);
  return waitForImportStatus(server, member, importId, 'completed');
}

export async function completeUndo(server, member, importId) {
  await server.request('POST', `/imports/${importId}/undo`, member).expect(202);
  return waitForImportStatus(server, member, importId, 'undone');
}
