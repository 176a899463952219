import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { promisify } from 'node:util';
import { createApiClient } from '@leadlark/dev/api/createApiClient.js';
import { startBackend, startTemporaryBackend } from '@leadlark/dev/backend/startBackend.js';
import { createTemporaryDatabase } from '@leadlark/dev/database/createTemporaryDatabase.js';
import { selectOutboxEntries } from '@leadlark/mobile/src/sync/recordSelectors.js';
import { uploadRecoveredRecords } from '@leadlark/mobile/src/sync/recoveryThunks.js';
import { checkDevice } from '../checks/deviceChecks.js';
import { readServerRows } from '../checks/serverRows.js';
import { getSession, openOrganization, syncDevice } from '../devices/deviceActions.js';
import { listLeadNames, saveLead, saveRecord, startDevice } from './helpers.js';

const runCommand = promisify(execFile);

let backend;
let restoredDatabase;
let dumpDirectory;
let ownerDevice;
let agentDevice;

async function workAfterDump(dumpedLeadId) {
  const leadId = await saveLead(agentDevice, 'After the dump');
  await saveRecord(agentDevice, 'message', { leadId, body: 'Synced message' });
  await saveRecord(agentDevice, 'followUp', { leadId, dueAt: '2040-01-02T10:00:00.000Z' });
  await saveRecord(ownerDevice, 'lead', { id: dumpedLeadId, status: 'converted' });
  for (const device of [ownerDevice, agentDevice]) {
    // The first request after a restart rotates the refresh token.
    await device.restart();
    await syncDevice(device);
    await device.setAirplaneMode(true);
  }
  await saveRecord(agentDevice, 'message', { leadId, body: 'Pending message' });
  await saveRecord(agentDevice, 'lead', { id: dumpedLeadId, notes: 'Pending notes' });
}

async function reconnectDevice(device) {
  await device.setAirplaneMode(false);
  await syncDevice(device);
}

async function signInAndUpload(device) {
  await reconnectDevice(device);
  await openOrganization(device);
  await device.runThunk(uploadRecoveredRecords());
}

beforeEach(async () => {
  dumpDirectory = await mkdtemp(join(tmpdir(), 'leadlark-dump-'));
  restoredDatabase = await createTemporaryDatabase();
  backend = await startTemporaryBackend();
  const api = createApiClient(backend);
  const owner = await api.createOwner();
  ownerDevice = await startDevice(owner, () => backend.apiUrl);
  agentDevice = await startDevice(await api.createMember(owner), () => backend.apiUrl);
  await openOrganization(agentDevice);
  const dumpedLeadId = await saveLead(agentDevice, 'In the dump');
  await openOrganization(ownerDevice);

  // These are the commands of docs/deployment.md.
  const dumpPath = join(dumpDirectory, 'leadlark.dump');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, backend.databaseUrl]);
  await workAfterDump(dumpedLeadId);
  await backend.close();
  await runCommand('pg_restore', ['--no-owner', `--dbname=${restoredDatabase.url}`, dumpPath]);
  backend = await startBackend({ databaseUrl: restoredDatabase.url });
});

afterEach(async () => {
  await backend.close();
  await restoredDatabase.drop();
  await rm(dumpDirectory, { recursive: true });
});

test('asks a user whose refresh token is newer than the dump to sign in', async () => {
  await reconnectDevice(agentDevice);

  assert.deepEqual(getSession(agentDevice).notice, { reason: 'session_expired' });
});

test('keeps a pending message whose lead the dump lacks', async () => {
  await reconnectDevice(agentDevice);

  await openOrganization(agentDevice);

  const bodies = agentDevice.select(selectOutboxEntries).map(entry => entry.item.payload.body);
  assert.deepEqual(bodies, ['Pending message']);
});

test('brings back the synced and the pending work on Upload', async () => {
  await signInAndUpload(agentDevice);

  const { lead, message, followUp } = await readServerRows(backend.pool);
  assert.deepEqual(lead.map(({ name, status, notes }) => [name, status, notes]).sort(), [
    ['After the dump', 'new', ''],
    ['In the dump', 'converted', 'Pending notes'],
  ]);
  assert.deepEqual(message.map(row => row.body).sort(), ['Pending message', 'Synced message']);
  assert.equal(followUp.length, 1);
});

test('converges without duplicates when both users upload', async () => {
  await reconnectDevice(agentDevice);
  await openOrganization(agentDevice);
  await signInAndUpload(ownerDevice);

  await agentDevice.runThunk(uploadRecoveredRecords());

  await syncDevice(ownerDevice);
  const serverRows = await readServerRows(backend.pool);
  assert.deepEqual(listLeadNames(ownerDevice), ['After the dump', 'In the dump']);
  assert.deepEqual(await checkDevice(ownerDevice, serverRows), []);
  assert.deepEqual(await checkDevice(agentDevice, serverRows), []);
});
