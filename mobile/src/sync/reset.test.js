import { SYNCED_ENTITIES } from '@leadlark/domain/constants';
import { buildLead, buildMessage } from '@leadlark/domain/testing/recordFactories';
import { buildErrorResponse } from '../../../dev/fakes/inMemoryServer.js';
import { createTestDevice } from '../testing/createTestDevice.js';
import { saveTestLead } from '../testing/leadActions.js';
import { selectOutboxEntries } from './recordSelectors.js';
import { selectRecoveredRecords } from './syncSelectors.js';

/** Later than every seeded row, so that the following pulls bring nothing. */
const RESTORED_CLOCK = '2999-01-01T00:00:00.000000Z';

const RESTORE_RESPONSE = {
  body: {
    changes: Object.fromEntries(SYNCED_ENTITIES.map(entity => [entity, []])),
    removedLeadIds: [],
    cursor: RESTORED_CLOCK,
    snapshotAt: RESTORED_CLOCK,
    hasMore: false,
    resetReason: 'database_restored',
  },
};

function reportRestoreOnNextPull(server) {
  const removeHandler = server.registerHandler('GET /sync', () => {
    removeHandler();
    return RESTORE_RESPONSE;
  });
}

test('sends an acknowledged item again when the following pull reports a restore', async () => {
  const device = await createTestDevice();
  reportRestoreOnNextPull(device.server);
  await saveTestLead(device, 'Asha');

  await device.sync();

  const pushes = device.server.requests.filter(({ route }) => route === 'POST /sync/outbox');
  expect(pushes).toHaveLength(2);
});

test('ends the sync and keeps the outbox when every pull reports a restore', async () => {
  const device = await createTestDevice();
  device.server.registerHandler('GET /sync', () => RESTORE_RESPONSE);
  await saveTestLead(device, 'Asha');

  await device.sync();

  expect(device.select(selectOutboxEntries)).toHaveLength(1);
});

test('does not reject the items of a batch that is refused because of a restore', async () => {
  const device = await createTestDevice();
  device.server.registerHandler('POST /sync/outbox', () =>
    buildErrorResponse(409, 'database_restored'),
  );
  await saveTestLead(device, 'Asha');

  await device.sync();

  expect(device.select(selectOutboxEntries)[0].lastError).toBeNull();
});

test('offers to upload a message that arrived before its lead', async () => {
  const message = buildMessage({ leadId: buildLead().id });
  const device = await createTestDevice({ records: { message: [message] } });
  reportRestoreOnNextPull(device.server);

  await device.sync();

  expect(device.select(selectRecoveredRecords).map(({ record }) => record)).toEqual([message]);
});
