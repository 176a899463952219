import { SYNCED_ENTITIES } from '@leadlark/domain/constants';
import { createDeviceState } from '../../../dev/fakes/deviceState.js';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import { openReplica } from './replica.js';

const REPLICA_IDS = { userId: 'user-1', orgId: 'org-1' };

test('has no cursor after a reset that was interrupted while it cleared the history', async () => {
  const storage = createFakeStorage(createDeviceState()).service;
  const { cache, history } = await openReplica(storage, REPLICA_IDS);
  const changes = Object.fromEntries(SYNCED_ENTITIES.map(entity => [entity, []]));
  await cache.applyPage({ changes, removedLeadIds: [], cursor: '2026-04-10T12:00:00.000000Z' });
  jest.spyOn(history, 'clear').mockRejectedValue(new Error('interrupted'));

  await expect(cache.clear()).rejects.toThrow('interrupted');

  const reopenedReplica = await openReplica(storage, REPLICA_IDS);
  expect(reopenedReplica.cache.getCheckpoint().cursor).toBeNull();
});
