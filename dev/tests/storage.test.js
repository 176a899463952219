import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeServices } from '../fakes/createFakeServices.js';

function openTestDatabase() {
  const { services, controls } = createFakeServices();
  return { database: services.storage.openDatabase('cache'), storage: services.storage, controls };
}

test('keeps stored values after the app is terminated', async () => {
  const { database, storage, controls } = openTestDatabase();
  await database.setMany({ cursor: '42' });

  controls.terminateApp();

  assert.deepEqual(await storage.openDatabase('cache').getMany(['cursor']), { cursor: '42' });
});

test('separates databases by name', async () => {
  const { database, storage } = openTestDatabase();

  await database.setMany({ cursor: '42' });

  assert.deepEqual(await storage.openDatabase('outbox').getMany(['cursor']), { cursor: null });
});

test('writes no part of a batch that has a value over 2 MB of UTF-8', async () => {
  const { database } = openTestDatabase();

  await assert.rejects(
    database.setMany({ cursor: '42', leads: 'क'.repeat(700_000) }),
    /at most 2097152 bytes/,
  );

  assert.deepEqual(await database.getAllKeys(), []);
});

test('rejects a batch of 1,000 keys', async () => {
  const { database } = openTestDatabase();
  const keys = Array.from({ length: 1000 }, (_, index) => `lead:${index}`);

  await assert.rejects(database.getMany(keys), /at most 999/);
});

test('rejects a write while storage is full', async () => {
  const { database, controls } = openTestDatabase();
  controls.setStorageFull(true);

  await assert.rejects(database.setMany({ cursor: '42' }), /SQLITE_FULL/);
});

test('rejects a read while storage is unreadable', async () => {
  const { database, controls } = openTestDatabase();
  controls.setStorageUnreadable(true);

  await assert.rejects(database.getAllKeys(), /SQLITE_IOERR/);
});
