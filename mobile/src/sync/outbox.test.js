import { buildLead } from '@leadlark/domain/testing/recordFactories';
import { v4 as createUuid } from 'uuid';
import { buildErrorResponse } from '../../../dev/fakes/inMemoryServer.js';
import { createTestDevice } from '../testing/createTestDevice.js';
import { listDeviceLeadNames, listServerLeadNames, saveTestLead } from '../testing/leadActions.js';
import { discardOutboxEntries, retryOutboxEntries, saveChanges } from './outboxThunks.js';
import { selectOutboxEntries } from './recordSelectors.js';
import { selectSyncMarks } from './syncSelectors.js';

function listPushRequests(device) {
  return device.server.requests.filter(request => request.route === 'POST /sync/outbox');
}

async function createOfflineDevice(records) {
  const device = await createTestDevice({ records });
  device.controls.setAirplaneMode(true);
  return device;
}

describe('saving', () => {
  test('shows an offline lead after a restart', async () => {
    const device = await createOfflineDevice();
    await saveTestLead(device, 'Asha');

    await device.restart();

    expect(listDeviceLeadNames(device)).toEqual(['Asha']);
  });

  test('reports a full storage and shows nothing as saved', async () => {
    const device = await createOfflineDevice();
    device.controls.setStorageFull(true);

    await expect(saveTestLead(device, 'Asha')).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(listDeviceLeadNames(device)).toEqual([]);
  });

  test('queues only the changed fields, with their previous values', async () => {
    const lead = buildLead();
    const device = await createOfflineDevice({ lead: [lead] });

    await device.dispatch(
      saveChanges([{ entity: 'lead', id: lead.id, values: { name: lead.name, priority: 'hot' } }]),
    );

    expect(device.select(selectOutboxEntries)[0].item.previousValues).toEqual({
      priority: 'medium',
    });
  });

  test('queues a message whose lead has left the device', async () => {
    const device = await createOfflineDevice();
    const values = { leadId: createUuid(), body: 'Hi' };

    await device.dispatch(saveChanges([{ entity: 'message', id: createUuid(), values }]));

    expect(device.select(selectOutboxEntries)).toHaveLength(1);
  });

  test('saves none of the changes when one is invalid', async () => {
    const lead = buildLead();
    const device = await createOfflineDevice({ lead: [lead] });
    const changes = [{ priority: 'hot' }, { phone: '123' }].map(values => ({
      entity: 'lead',
      id: lead.id,
      values,
    }));

    await expect(device.dispatch(saveChanges(changes))).rejects.toThrow('phone is invalid');

    expect(device.select(selectOutboxEntries)).toEqual([]);
  });
});

describe('sending', () => {
  test('counts no attempt while offline', async () => {
    const device = await createOfflineDevice();
    await saveTestLead(device, 'Asha');

    await device.sync();

    expect(device.select(selectOutboxEntries)[0].attempts).toBe(0);
  });

  test('sends 250 items in batches of at most 100', async () => {
    const device = await createTestDevice();
    const values = { name: 'Asha', phone: '9800000001' };
    await device.dispatch(
      saveChanges(
        Array.from({ length: 250 }, () => ({ entity: 'lead', id: createUuid(), values })),
      ),
    );

    await device.sync();

    expect(listPushRequests(device).map(({ body }) => body.items.length)).toEqual([100, 100, 50]);
  });

  test('keeps showing an acknowledged lead while the pull fails', async () => {
    const device = await createTestDevice();
    device.server.registerHandler('GET /sync', () => buildErrorResponse(503, 'unavailable'));
    await saveTestLead(device, 'Asha');

    await device.sync();

    expect(listServerLeadNames(device.server)).toEqual(['Asha']);
    expect(listDeviceLeadNames(device)).toEqual(['Asha']);
  });

  test.each([
    [500, 4, 'pending'],
    [500, 5, 'failed'],
    [408, 4, 'pending'],
    [429, 4, 'pending'],
    [400, 1, 'failed'],
  ])(
    'marks a lead after status %i on %i attempts as %s',
    async (status, attemptCount, expectedMark) => {
      const device = await createTestDevice();
      device.server.registerHandler('POST /sync/outbox', () =>
        buildErrorResponse(status, 'failure'),
      );
      const leadId = await saveTestLead(device, 'Asha');

      do {
        await device.sync();
      } while (listPushRequests(device).length < attemptCount);

      expect(device.select(selectSyncMarks).get(leadId)).toBe(expectedMark);
    },
  );
});

describe('a rejected new lead with a message', () => {
  async function createDeviceWithRejection() {
    const device = await createTestDevice();
    const removeHandler = device.server.registerHandler('POST /sync/outbox', ({ body }) => ({
      body: {
        results: body.items.map(({ id }) => ({
          id,
          status: 'rejected',
          error: { code: 'forbidden' },
        })),
      },
    }));
    const leadId = await saveTestLead(device, 'Rejected');
    await device.sync();
    removeHandler();
    await device.dispatch(
      saveChanges([{ entity: 'message', id: createUuid(), values: { leadId, body: 'Hi' } }]),
    );
    return { device, entryId: device.select(selectOutboxEntries)[0].id };
  }

  test('does not block another lead', async () => {
    const { device } = await createDeviceWithRejection();
    await saveTestLead(device, 'Other');

    await device.sync();

    expect(listServerLeadNames(device.server)).toEqual(['Other']);
  });

  test('holds back its message', async () => {
    const { device } = await createDeviceWithRejection();

    await device.sync();

    expect(listPushRequests(device)).toHaveLength(1);
  });

  test('is sent with its message on Retry', async () => {
    const { device, entryId } = await createDeviceWithRejection();

    await device.dispatch(retryOutboxEntries([entryId]));

    await device.sync();
    expect(device.server.getRecords('message').map(({ body }) => body)).toEqual(['Hi']);
  });

  test('is removed with its message on Discard', async () => {
    const { device, entryId } = await createDeviceWithRejection();

    await device.dispatch(discardOutboxEntries([entryId]));

    expect(device.select(selectOutboxEntries)).toEqual([]);
  });
});
