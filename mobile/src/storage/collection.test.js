import { createDeviceState } from '../../../dev/fakes/deviceState.js';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import { createCollection } from './collection.js';
import { openDatabase } from './database.js';

function buildRows(rowCount, text = '') {
  return Array.from({ length: rowCount }, (value, index) => ({ id: `row-${index}`, text }));
}

function createTestCollection() {
  const { service: storage, controls } = createFakeStorage(createDeviceState());
  const backend = storage.openDatabase('test');
  const database = openDatabase({ openDatabase: () => backend }, 'test');

  async function reloadRows() {
    const reloadedCollection = createCollection(database, 'rows');
    await reloadedCollection.load(await database.listKeys());
    return reloadedCollection.getSnapshot();
  }

  return { collection: createCollection(database, 'rows'), backend, controls, reloadRows };
}

test('persists a replacement and a removal', async () => {
  const { collection, reloadRows } = createTestCollection();
  await collection.commit({ rows: buildRows(2) });

  await collection.commit({ rows: [{ id: 'row-1', text: 'edited' }], removedIds: ['row-0'] });

  expect([...(await reloadRows()).values()]).toEqual([{ id: 'row-1', text: 'edited' }]);
});

test('rewrites one shard of 100 rows for an edit among 10,000', async () => {
  const { collection, backend } = createTestCollection();
  await collection.commit({ rows: buildRows(10_000) });
  const setMany = jest.spyOn(backend, 'setMany');

  await collection.commit({ rows: [{ id: 'row-5000', text: 'edited' }] });

  const writtenValues = setMany.mock.calls.flatMap(([entries]) => Object.values(entries));
  expect(writtenValues.map(json => JSON.parse(json).length)).toEqual([100]);
});

describe('when rows grow to 10,000 three-byte characters', () => {
  async function createGrownCollection() {
    const testCollection = createTestCollection();
    await testCollection.collection.commit({ rows: buildRows(150) });
    await testCollection.collection.commit({ rows: buildRows(150, 'आ'.repeat(10_000)) });
    return testCollection;
  }

  test('keeps every value under 500 KB', async () => {
    const { backend } = await createGrownCollection();

    const values = Object.values(await backend.getMany(await backend.getAllKeys()));
    expect(Math.max(...values.map(value => Buffer.byteLength(value)))).toBeLessThan(500_000);
  });

  test('still removes a row that moved to another shard', async () => {
    const { collection, reloadRows } = await createGrownCollection();

    await collection.commit({ removedIds: ['row-99'] });

    expect((await reloadRows()).size).toBe(149);
  });
});

test('keeps the stored rows in memory when a write fails', async () => {
  const { collection, controls } = createTestCollection();
  await collection.commit({ rows: buildRows(1, 'stored') });
  controls.setStorageFull(true);

  await expect(collection.commit({ rows: buildRows(1, 'lost') })).rejects.toThrow('disk is full');

  expect(collection.getSnapshot().get('row-0').text).toBe('stored');
});
