import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import pg from 'pg';
import { createTemporaryDatabase } from '../../../dev/database/createTemporaryDatabase.js';
import { resumeStalledImports } from '../../src/services/importJobService.js';
import { createTestTeam } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { startImport, waitForImportStatus } from '../support/importClient.js';
import { listAlertTitles } from '../support/pushClient.js';
import { startServerProcess } from '../support/startServerProcess.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { buildLeadFile } from './fixtureFiles.js';

// Blocks the second batch after it has written its leads, until this connection closes.
const BLOCK_SECOND_BATCH = `
  SELECT pg_advisory_lock(1);
  CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
  CREATE TRIGGER block_second_batch BEFORE INSERT ON imported_leads
    FOR EACH ROW WHEN (NEW.batch_index = 1) EXECUTE FUNCTION wait_for_lock()`;
const SELECT_BLOCKED_SESSIONS = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event = 'advisory'`;

let database;
let server;
let team;
let importId;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  const firstServer = await startServerProcess(database.url);
  const client = new pg.Client(database.url);
  try {
    await client.connect();
    await client.query(BLOCK_SECOND_BATCH);
    team = await createTestTeam(firstServer);
    importId = await startImport(firstServer, team.owner, buildLeadFile(1200), {
      assigneeIds: [team.agent.userId],
    });
    await waitUntil(async () => (await client.query(SELECT_BLOCKED_SESSIONS)).rowCount > 0);
  } finally {
    await firstServer.killProcess();
    await client.end();
  }
  server = await startTestServer({ databaseUrl: database.url });
});

afterEach(async () => {
  await server.close();
  await database.drop();
});

async function expireStallTimeout({ resumeCount }) {
  await server.pool.query(
    "UPDATE lead_imports SET updated_at = now() - interval '1 minute', resume_count = $1",
    [resumeCount],
  );
}

test('completes without duplicates after the server was killed in the middle of a batch', async () => {
  await expireStallTimeout({ resumeCount: 0 });

  await resumeStalledImports(server);

  const leadImport = await waitForImportStatus(server, team.owner, importId, 'completed');
  const { rowCount: leadCount } = await server.pool.query('SELECT FROM leads');
  assert.deepEqual([leadCount, leadImport.importedCount, leadImport.skippedCount], [1200, 1200, 0]);
  assert.deepEqual(await listAlertTitles(server, team.agent), ['1200 leads assigned to you']);
});

test('fails an import that made no progress in ten resumptions', async () => {
  await expireStallTimeout({ resumeCount: 10 });

  await resumeStalledImports(server);

  const leadImport = await waitForImportStatus(server, team.owner, importId, 'failed');
  assert.equal(leadImport.importedCount, 500);
});

test('refuses to undo an unfinished import', async () => {
  const response = await server.request('POST', `/imports/${importId}/undo`, team.owner);

  assertApiError(response, 409, 'import_running');
});
