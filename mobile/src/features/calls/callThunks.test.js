import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  OWNER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { v4 as createUuid } from 'uuid';
import { createTestDevice } from '../../testing/createTestDevice.js';
import { saveLead } from '../leads/leadThunks.js';
import { buildCallFormValues, callFormSchema } from './callForm.js';
import { logCall } from './callThunks.js';

const CALLED_AT = '2026-04-13T06:30:00.000Z';
const NEXT_DUE_AT = '2099-01-05T04:30:00.000Z';

/** Logs a call that was made from a follow-up, and returns the server. */
async function logCallFromFollowUp(values, { status = 'new', saveCount = 1 } = {}) {
  const lead = buildLead({ status });
  const followUp = buildFollowUp({ leadId: lead.id });
  const device = await createTestDevice({ records: { lead: [lead], followUp: [followUp] } });
  const call = { id: createUuid(), leadId: lead.id, followUpId: followUp.id };
  for (let index = 0; index < saveCount; index += 1) {
    await device.dispatch(logCall(call, { ...buildCallFormValues(CALLED_AT), ...values }));
  }
  await device.sync();
  return device.server;
}

function listFollowUpStates(server) {
  return server
    .getRecords('followUp')
    .map(({ state }) => state)
    .sort();
}

test('saves the outcome, the note and the time', async () => {
  const server = await logCallFromFollowUp({ outcome: 'busy', note: 'Driving' });

  expect(server.getRecords('activity')).toMatchObject([
    { kind: 'call', detail: { outcome: 'busy', note: 'Driving' }, at: CALLED_AT },
  ]);
});

test.each([
  ['connected', 'new', 'contacted'],
  ['no_answer', 'new', 'new'],
  ['connected', 'proposal', 'proposal'],
])('the outcome %s takes a lead from %s to %s', async (outcome, status, expectedStatus) => {
  const server = await logCallFromFollowUp({ outcome }, { status });

  expect(server.getRecords('lead')).toMatchObject([{ status: expectedStatus }]);
});

test('a connected call completes its follow-up', async () => {
  const server = await logCallFromFollowUp({ outcome: 'connected' });

  expect(listFollowUpStates(server)).toEqual(['done']);
});

test('a connected call leaves its follow-up open when the user declines', async () => {
  const server = await logCallFromFollowUp({ outcome: 'connected', shouldCompleteFollowUp: false });

  expect(listFollowUpStates(server)).toEqual(['scheduled']);
});

test('an unanswered call leaves its follow-up open', async () => {
  const server = await logCallFromFollowUp({ outcome: 'no_answer' });

  expect(listFollowUpStates(server)).toEqual(['scheduled']);
});

test('a next follow-up replaces that of an unanswered call', async () => {
  const server = await logCallFromFollowUp({ outcome: 'no_answer', nextDueAt: NEXT_DUE_AT });

  expect(listFollowUpStates(server)).toEqual(['done', 'scheduled']);
});

test('saving a call twice schedules one next follow-up', async () => {
  const values = { outcome: 'connected', nextDueAt: NEXT_DUE_AT };

  const server = await logCallFromFollowUp(values, { saveCount: 2 });

  expect(listFollowUpStates(server)).toEqual(['done', 'scheduled']);
});

test('logs a call whose lead was reassigned during the call', async () => {
  const lead = buildLead({ assigneeId: AGENT_ID });
  const ownerDevice = await createTestDevice({ records: { lead: [lead] } });
  const agentDevice = await createTestDevice({ server: ownerDevice.server, userId: AGENT_ID });
  await ownerDevice.dispatch(saveLead(lead.id, { assigneeId: OWNER_ID }));
  await ownerDevice.sync();
  await agentDevice.sync();
  const values = {
    ...buildCallFormValues(CALLED_AT),
    outcome: 'connected',
    nextDueAt: NEXT_DUE_AT,
  };

  await agentDevice.dispatch(logCall({ id: createUuid(), leadId: lead.id }, values));
  await agentDevice.sync();

  const calls = ownerDevice.server.getRecords('activity').filter(({ kind }) => kind === 'call');
  expect(calls).toMatchObject([{ leadId: lead.id, userId: AGENT_ID }]);
});

test('callFormSchema refuses a call in the future', () => {
  const values = { ...buildCallFormValues(NEXT_DUE_AT), outcome: 'connected' };

  expect(() => callFormSchema.validateSync(values)).toThrow('This time is in the future.');
});
