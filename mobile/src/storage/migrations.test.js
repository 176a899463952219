import { createDeviceState } from '../../../dev/fakes/deviceState.js';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import { openDatabase } from './database.js';
import { migrateStorage } from './migrations.js';

async function createStorageAtVersion(version) {
  const storage = createFakeStorage(createDeviceState()).service;
  const database = openDatabase(storage, 'device');
  await database.writeValue('version', version);
  return { migrate: migrations => migrateStorage(storage, database, migrations) };
}

test('continues after the last migration that succeeded', async () => {
  const { migrate } = await createStorageAtVersion(1);
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('interrupted'))];
  await expect(migrate(migrations)).rejects.toThrow('interrupted');

  await migrate(migrations);

  expect(migrations.map(migration => migration.mock.calls.length)).toEqual([1, 2]);
});

test('refuses storage written by a newer version', async () => {
  const { migrate } = await createStorageAtVersion(2);

  await expect(migrate([])).rejects.toMatchObject({ code: 'storage_version_unsupported' });
});
