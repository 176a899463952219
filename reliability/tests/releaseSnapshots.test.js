import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { startBackend } from '@leadlark/dev/backend/startBackend.js';
import { createTemporaryDatabase } from '@leadlark/dev/database/createTemporaryDatabase.js';
import { TEST_PASSWORD } from '@leadlark/dev/seed/testLogins.js';
import { selectLeads } from '@leadlark/mobile/src/features/leads/leadSelectors.js';
import { loadLeadHistory } from '@leadlark/mobile/src/sync/historyThunks.js';
import { checkDevice } from '../checks/deviceChecks.js';
import { readServerRows } from '../checks/serverRows.js';
import { openOrganization, syncDevice } from '../devices/deviceActions.js';
import { listLeadNames, startDevice } from './helpers.js';

const RELEASED_VERSIONS = ['1.0.0'];

function getSnapshotPath(version, fileName) {
  return join(import.meta.dirname, '../snapshots', version, fileName);
}

async function readDeviceSnapshot(version) {
  const { member, databases } = JSON.parse(await readFile(getSnapshotPath(version, 'device.json')));
  return { member: { ...member, password: TEST_PASSWORD }, databases };
}

async function startSnapshotBackend(version, context) {
  const database = await createTemporaryDatabase();
  const dumpPath = getSnapshotPath(version, 'database.dump');
  execFileSync('pg_restore', ['--no-owner', `--dbname=${database.url}`, dumpPath]);
  const backend = await startBackend({ databaseUrl: database.url });
  context.after(async () => {
    await backend.close();
    await database.drop();
  });
  return backend;
}

/** Starts the app offline on the storage that version wrote. */
async function startSnapshotDevice(version, apiUrl) {
  const { member, databases } = await readDeviceSnapshot(version);
  const device = await startDevice(member, () => apiUrl);
  await device.setAirplaneMode(true);
  for (const [name, values] of Object.entries(databases)) {
    await device.services.storage.openDatabase(name).setMany(values);
  }
  await device.services.keychain.setRefreshToken('expired-token');
  await device.restart();
  return device;
}

for (const version of RELEASED_VERSIONS) {
  describe(`data stored by version ${version}`, () => {
    test('shows the synced and the pending lead offline', async () => {
      const device = await startSnapshotDevice(version);

      assert.deepEqual(listLeadNames(device), ['Pending lead', 'आशा Verma']);
    });

    test('shows the stored history offline', async () => {
      const device = await startSnapshotDevice(version);
      const leadId = device.select(selectLeads).find(lead => lead.name === 'आशा Verma').id;
      let history;

      await device.runThunk(async dispatch => {
        history = await dispatch(loadLeadHistory(leadId));
      });

      assert.deepEqual(
        history.messages.map(message => message.body),
        ['Synced message'],
      );
    });

    test('keeps the theme', async () => {
      const device = await startSnapshotDevice(version);

      assert.equal(
        device.select(state => state.preferences.theme),
        'dark',
      );
    });

    test('reaches a new device from the migrated database', async context => {
      const backend = await startSnapshotBackend(version, context);
      const { member } = await readDeviceSnapshot(version);
      const device = await startDevice(member, () => backend.apiUrl);

      await openOrganization(device);

      assert.deepEqual(listLeadNames(device), ['आशा Verma']);
    });

    test('converges when the migrated device syncs with the migrated database', async context => {
      const backend = await startSnapshotBackend(version, context);
      const device = await startSnapshotDevice(version, backend.apiUrl);
      // Reconnecting ends the session, because its token has expired, and keeps the data.
      await device.setAirplaneMode(false);
      await syncDevice(device);

      await openOrganization(device);

      assert.deepEqual(listLeadNames(device), ['Pending lead', 'आशा Verma']);
      assert.deepEqual(await checkDevice(device, await readServerRows(backend.pool)), []);
    });
  });
}
