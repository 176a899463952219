// Run once for each release: node reliability/snapshots/createSnapshot.js <version>
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createApiClient } from '@leadlark/dev/api/createApiClient.js';
import { startTemporaryBackend } from '@leadlark/dev/backend/startBackend.js';
import { savePreferences } from '@leadlark/mobile/src/features/settings/preferencesSlice.js';
import { openOrganization } from '../devices/deviceActions.js';
import { saveLead, saveRecord, startDevice } from '../tests/helpers.js';

async function saveSampleWork(device) {
  const tagId = await saveRecord(device, 'tag', { name: 'Rooftop' });
  const categoryId = await saveRecord(device, 'category', { name: 'Residential' });
  const leadId = await saveLead(device, 'आशा Verma');
  await saveRecord(device, 'lead', { id: leadId, tagIds: [tagId], categoryId, value: '250000' });
  await saveRecord(device, 'message', { leadId, body: 'Synced message' });
  await saveRecord(device, 'followUp', { leadId, dueAt: '2040-01-02T10:00:00.000Z' });
  await saveRecord(device, 'savedView', {
    name: 'Roofs',
    filter: { tagIds: [tagId] },
    sort: 'created',
  });
  await device.runThunk(savePreferences({ theme: 'dark' }));
  await device.setAirplaneMode(true);
  await saveLead(device, 'Pending lead');
}

async function readDatabases({ member: { userId, orgId }, services }) {
  const replicaNames = ['records', 'history', 'unsynced'].map(name => `${name}-${userId}-${orgId}`);
  const valuesByName = {};
  for (const name of ['device', ...replicaNames]) {
    const database = services.storage.openDatabase(name);
    valuesByName[name] = await database.getMany(await database.getAllKeys());
  }
  return valuesByName;
}

const outputDirectory = join(import.meta.dirname, process.argv[2]);
// Fails for an existing version, whose snapshot must never change.
await mkdir(outputDirectory);

const backend = await startTemporaryBackend();
try {
  const owner = await createApiClient(backend).createOwner();
  const device = await startDevice(owner, () => backend.apiUrl);
  await openOrganization(device);
  await saveSampleWork(device);

  const { userId, orgId, email } = owner;
  const snapshot = { member: { userId, orgId, email }, databases: await readDatabases(device) };
  await writeFile(join(outputDirectory, 'device.json'), `${JSON.stringify(snapshot, null, 2)}\n`);
  const dumpPath = join(outputDirectory, 'database.dump');
  execFileSync('pg_dump', ['--format=custom', `--file=${dumpPath}`, backend.databaseUrl]);
} finally {
  await backend.close();
}
