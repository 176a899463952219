import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  buildMessage,
  OTHER_AGENT_ID,
} from '@leadlark/domain/testing/recordFactories';
import { createTestDevice, createTestServer } from '../testing/createTestDevice.js';
import { loadLeadHistory } from './historyThunks.js';
import { saveChanges } from './outboxThunks.js';
import { selectRecords } from './recordSelectors.js';

test('pulls every page', async () => {
  const server = createTestServer(
    { lead: Array.from({ length: 25 }, () => buildLead()) },
    { pageSize: 4 },
  );

  const device = await createTestDevice({ server });

  expect(device.select(selectRecords).lead.size).toBe(25);
});

test("removes a reassigned lead with its follow-ups and history from the former assignee's storage", async () => {
  const lead = buildLead({ assigneeId: AGENT_ID });
  const leadId = lead.id;
  const server = createTestServer({
    lead: [lead],
    followUp: [buildFollowUp({ leadId })],
    message: [buildMessage({ leadId })],
  });
  const agentDevice = await createTestDevice({ server, userId: AGENT_ID });
  const ownerDevice = await createTestDevice({ server });
  await ownerDevice.dispatch(
    saveChanges([{ entity: 'lead', id: leadId, values: { assigneeId: OTHER_AGENT_ID } }]),
  );
  await ownerDevice.sync();

  await agentDevice.sync();

  await agentDevice.restart();
  expect(agentDevice.select(selectRecords).lead.size).toBe(0);
  expect(agentDevice.select(selectRecords).followUp.size).toBe(0);
  expect(await agentDevice.dispatch(loadLeadHistory(leadId))).toEqual({
    messages: [],
    activities: [],
  });
});

test('keeps the same records object when a pull brings nothing', async () => {
  const device = await createTestDevice({ records: { lead: [buildLead()] } });
  const previousRecords = device.select(selectRecords);

  await device.sync();

  expect(device.select(selectRecords)).toBe(previousRecords);
});
