import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { createApiClient } from '@leadlark/dev/api/createApiClient.js';
import { startTemporaryBackend } from '@leadlark/dev/backend/startBackend.js';
import { expireSession } from '@leadlark/mobile/src/features/auth/signOutThunks.js';
import { loadLeadHistory } from '@leadlark/mobile/src/sync/historyThunks.js';
import { selectSyncStatus } from '@leadlark/mobile/src/sync/syncSelectors.js';
import { getSession, openOrganization, syncDevice } from '../devices/deviceActions.js';
import { readDeviceStorage } from '../devices/storedRows.js';
import { listLeadNames, saveLead, startDevice } from './helpers.js';

const STORAGE_FAULTS = [
  { name: 'full', controlName: 'setStorageFull', code: 'storage_write_failed' },
  { name: 'unreadable', controlName: 'setStorageUnreadable', code: 'storage_read_failed' },
];

let backend;
let api;
let owner;
let lead;
let device;

before(async () => {
  backend = await startTemporaryBackend();
  api = createApiClient(backend);
});

after(() => backend.close());

async function startSyncedDevice() {
  owner = await api.createOwner();
  lead = await api.createLead(owner, { name: 'Synced' });
  await api.createMessage(owner, lead, { body: 'First' });
  device = await startDevice(owner, () => backend.apiUrl);
  await openOrganization(device);
}

async function expireSessionWithPendingLead() {
  await device.setAirplaneMode(true);
  await saveLead(device, 'Pending');
  await device.runThunk(expireSession());
  await device.setAirplaneMode(false);
}

for (const { name, controlName, code } of STORAGE_FAULTS) {
  const setFault = isEnabled => device.controls[controlName](isEnabled);

  describe(`a pull into ${name} storage`, () => {
    beforeEach(async () => {
      await startSyncedDevice();
      await api.createMessage(owner, lead, { body: 'Second' });
      setFault(true);
      await syncDevice(device);
    });

    test('reports the storage error', () => {
      assert.equal(device.select(selectSyncStatus).errorCode, code);
    });

    test('keeps showing the leads', () => {
      assert.deepEqual(listLeadNames(device), ['Synced']);
    });

    test('completes the history once the storage works', async () => {
      setFault(false);

      await syncDevice(device);

      const { rows } = await readDeviceStorage(device);
      assert.deepEqual(rows.message.map(row => row.body).sort(), ['First', 'Second']);
    });
  });

  describe(`a sign-in with ${name} storage`, () => {
    beforeEach(async () => {
      await startSyncedDevice();
      await expireSessionWithPendingLead();
      setFault(true);
    });

    test('fails with the storage error instead of opening an empty app', async () => {
      await assert.rejects(openOrganization(device), { code });

      assert.equal(getSession(device).status, 'signedOut');
    });

    test('leaves the unsynced changes for the next attempt', async () => {
      await assert.rejects(openOrganization(device));
      setFault(false);

      await openOrganization(device);

      assert.deepEqual(listLeadNames(device), ['Pending', 'Synced']);
    });
  });
}

describe('full storage', () => {
  beforeEach(async () => {
    await startSyncedDevice();
    device.controls.setStorageFull(true);
  });

  test('refuses an edit, and neither shows nor sends it', async () => {
    await assert.rejects(saveLead(device, 'Unsaved'), { code: 'storage_write_failed' });

    await syncDevice(device);
    assert.deepEqual(listLeadNames(device), ['Synced']);
    assert.equal((await api.pullRecords(owner)).lead.length, 1);
  });

  test('keeps the leads when a role change asks for a full pull', async () => {
    const { membershipId } = await api.createMember(owner);
    await api.sendRequest(owner, 'POST /organization/transfer', { body: { membershipId } });

    await syncDevice(device);

    assert.deepEqual(listLeadNames(device), ['Synced']);
  });
});

describe('unreadable storage', () => {
  beforeEach(async () => {
    await startSyncedDevice();
    await device.setAirplaneMode(true);
    device.controls.setStorageUnreadable(true);
  });

  test('keeps an edit that was reported as saved', async () => {
    await saveLead(device, 'Pending');
    device.controls.setStorageUnreadable(false);

    await device.restart();

    assert.deepEqual(listLeadNames(device), ['Pending', 'Synced']);
  });

  test('fails the start instead of opening an empty app', async () => {
    await device.restart();

    assert.equal(getSession(device).startErrorCode, 'storage_read_failed');
  });

  test('fails to load a history instead of showing an empty one', async () => {
    await assert.rejects(device.runThunk(loadLeadHistory(lead.id)), {
      code: 'storage_read_failed',
    });
  });
});
