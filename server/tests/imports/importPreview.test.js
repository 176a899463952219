import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { deleteExpiredImportData } from '../../src/services/importJobService.js';
import { createTestTeam } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { completeImport, uploadFile } from '../support/importClient.js';
import { pullActiveLeads } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { buildLeadFile, buildTextFile, buildWorkbook } from './fixtureFiles.js';

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

async function countUploads() {
  const { rowCount } = await server.pool.query('SELECT FROM import_uploads WHERE org_id = $1', [
    team.orgId,
  ]);
  return rowCount;
}

test('returns the row count and the first 100 rows', async () => {
  const { body } = await uploadFile(server, team.owner, { file: buildLeadFile(150) });

  assert.deepEqual([body.rowCount, body.rows.length, body.rows[0].rowNumber], [150, 100, 2]);
});

test('describes each column with three samples', async () => {
  const { body } = await uploadFile(server, team.owner, { file: buildLeadFile(5) });

  assert.deepEqual(body.columns[body.mapping.name], {
    index: 0,
    header: 'Name',
    samples: ['Lead 0', 'Lead 1', 'Lead 2'],
  });
});

test('creates no lead', async () => {
  await uploadFile(server, team.owner, { file: buildLeadFile(1) }).expect(200);

  assert.deepEqual(await pullActiveLeads(server, team.owner), []);
});

test('keeps a file name in another script', async () => {
  const { body } = await server
    .request('POST', '/imports/preview', team.owner)
    .attach('file', buildLeadFile(1), 'ग्राहक.csv');

  assert.equal(body.fileName, 'ग्राहक.csv');
});

for (const [sentName, expectedName] of [
  ['Ren%C3%A9e%20leads.csv', 'Renée leads.csv'],
  ['50% off.csv', '50% off.csv'],
]) {
  test(`reads the file name ${sentName} as ${expectedName}`, async () => {
    const { body } = await server
      .request('POST', '/imports/preview', team.owner)
      .attach('file', buildLeadFile(1), sentName);

    assert.equal(body.fileName, expectedName);
  });
}

test('previews the stored file with a changed mapping', async () => {
  const upload = await uploadFile(server, team.owner, {
    file: buildTextFile('Name,Phone,Firm', 'Asha,9800000001,Rao & Sons'),
  });

  const { body } = await server
    .request('POST', `/imports/${upload.body.importId}/preview`, team.owner)
    .send({ mapping: { name: 2 } });

  assert.equal(body.rows[0].lead.name, 'Rao & Sons');
});

const REJECTED_UPLOADS = [
  [413, 'file_too_large', { file: Buffer.alloc(10 * 1024 * 1024 + 1) }],
  [422, 'file_empty', { file: Buffer.alloc(0) }],
  [422, 'file_legacy_xls', { file: buildWorkbook({ Leads: [['Asha']] }, 'xls') }],
  [422, 'column_not_found', { file: buildLeadFile(1), options: { mapping: { name: 2 } } }],
  [400, 'validation_failed', { file: buildLeadFile(1), options: { timeZone: 'Mars/Olympus' } }],
  [400, 'file_missing', {}],
];

for (const [status, code, upload] of REJECTED_UPLOADS) {
  test(`responds with ${code} and stores nothing`, async () => {
    const response = await uploadFile(server, team.owner, upload);

    assertApiError(response, status, code);
    assert.equal(await countUploads(), 0);
  });
}

test('deletes the file when the import starts', async () => {
  await completeImport(server, team.owner, buildLeadFile(1));

  assert.equal(await countUploads(), 0);
});

test('deletes the file when the user discards it', async () => {
  const { body } = await uploadFile(server, team.owner, { file: buildLeadFile(1) });

  await server.request('DELETE', `/imports/${body.importId}/upload`, team.owner).expect(204);

  assert.equal(await countUploads(), 0);
});

test('deletes an abandoned file after an hour', async () => {
  await uploadFile(server, team.owner, { file: buildLeadFile(1) }).expect(200);
  await server.pool.query("UPDATE import_uploads SET created_at = now() - interval '61 minutes'");

  await deleteExpiredImportData(server);

  assert.equal(await countUploads(), 0);
});

test('deletes an import after 30 days', async () => {
  const { id } = await completeImport(server, team.owner, buildLeadFile(1));
  await server.pool.query("UPDATE lead_imports SET created_at = now() - interval '31 days'");

  await deleteExpiredImportData(server);

  assertApiError(
    await server.request('GET', `/imports/${id}`, team.owner),
    404,
    'import_not_found',
  );
});
