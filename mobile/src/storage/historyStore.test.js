import { buildActivity, buildMessage } from '@leadlark/domain/testing/recordFactories';
import { createDeviceState } from '../../../dev/fakes/deviceState.js';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import { openDatabase } from './database.js';
import { createHistoryStore } from './historyStore.js';

/** Returns a new store on storage that holds rows, as after a restart. */
async function createStoreWithRows(rows) {
  const storage = createFakeStorage(createDeviceState()).service;
  await createHistoryStore(openDatabase(storage, 'history')).saveRows(rows);
  return createHistoryStore(openDatabase(storage, 'history'));
}

test("reads one lead's rows from every month", async () => {
  const message = buildMessage({ leadId: 'lead-1', at: '2026-03-01T00:00:00.000Z' });
  const activity = buildActivity({ leadId: 'lead-1', at: '2026-04-01T00:00:00.000Z' });
  const history = await createStoreWithRows([
    message,
    activity,
    buildMessage({ leadId: 'lead-2' }),
  ]);

  expect(await history.readByLeadIds(['lead-1'])).toEqual({
    messages: [message],
    activities: [activity],
  });
});

test('reads a period from its start up to, but not including, its end', async () => {
  const start = '2026-03-31T18:30:00.000Z';
  const end = '2026-04-30T18:30:00.000Z';
  const times = ['2026-03-31T18:29:59.999Z', start, '2026-04-30T18:29:59.999Z', end];
  const history = await createStoreWithRows(
    times.map(at => buildActivity({ leadId: 'lead-1', at })),
  );

  const { activities } = await history.readByPeriod({ start, end });

  expect(activities.map(({ at }) => at)).toEqual([start, '2026-04-30T18:29:59.999Z']);
});

test('stores a row once when it is pulled again', async () => {
  const message = buildMessage({ leadId: 'lead-1' });
  const history = await createStoreWithRows([message]);

  await history.saveRows([message]);

  expect((await history.readByLeadIds(['lead-1'])).messages).toEqual([message]);
});

test('stores 100 messages that together exceed the size limit of one value', async () => {
  const body = 'आ'.repeat(10_000);
  const history = await createStoreWithRows(
    Array.from({ length: 100 }, () => buildMessage({ leadId: 'lead-1', body })),
  );

  expect((await history.readByLeadIds(['lead-1'])).messages).toHaveLength(100);
});

test('stores each of 250 rows once when their page is applied again', async () => {
  const messages = Array.from({ length: 250 }, () => buildMessage({ leadId: 'lead-1' }));
  const history = await createStoreWithRows(messages.slice(0, 130));

  await history.saveRows(messages);

  expect((await history.readAll()).messages).toEqual(messages);
});

test("removes one lead's rows and keeps the others of their segment", async () => {
  const otherMessage = buildMessage({ leadId: 'lead-2' });
  const history = await createStoreWithRows([buildMessage({ leadId: 'lead-1' }), otherMessage]);

  await history.removeLeads(['lead-1']);

  expect((await history.readAll()).messages).toEqual([otherMessage]);
});

test('keeps a moved row when the merged lead is removed after it has arrived', async () => {
  const message = buildMessage({ leadId: 'source' });
  const history = await createStoreWithRows([message]);
  await history.saveRows([{ ...message, leadId: 'target' }]);

  await history.removeLeads(['source']);

  expect((await history.readAll()).messages.map(({ leadId }) => leadId)).toEqual(['target']);
});
