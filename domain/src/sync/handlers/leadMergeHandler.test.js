import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestEngine, NOW } from '../../testing/createTestEngine.js';
import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  buildMessage,
  OTHER_AGENT_ID,
} from '../../testing/recordFactories.js';

function createEngineWithMergedLeads() {
  const source = buildLead({ assigneeId: AGENT_ID, lastContactAt: NOW });
  const target = buildLead({ assigneeId: OTHER_AGENT_ID });
  const followUp = buildFollowUp({ leadId: source.id, ownerId: AGENT_ID });
  const engine = createTestEngine({
    lead: [source, target],
    followUp: [followUp],
    message: [buildMessage({ leadId: source.id, body: 'Earlier' })],
  });
  engine.processItem('lead', { id: source.id, mergedIntoId: target.id }, { op: 'merge' });
  const listTargetMessages = () =>
    engine.listLeadChildren('message', target.id).map(({ body }) => body);
  return { engine, source, target, followUp, listTargetMessages };
}

test('moves the history to the target', () => {
  assert.deepEqual(createEngineWithMergedLeads().listTargetMessages(), ['Earlier']);
});

test("passes an open follow-up to the target's assignee", () => {
  assert.equal(
    createEngineWithMergedLeads().engine.getOnlyRecord('followUp').ownerId,
    OTHER_AGENT_ID,
  );
});

test('keeps the latest contact time of both leads', () => {
  const { engine, target } = createEngineWithMergedLeads();

  assert.equal(engine.getRecord('lead', target.id).lastContactAt, NOW);
});

test('redirects a late message to the target', () => {
  const { engine, source, listTargetMessages } = createEngineWithMergedLeads();

  engine.processItem('message', { leadId: source.id, body: 'Late' }, { userId: AGENT_ID });

  assert.deepEqual(listTargetMessages(), ['Earlier', 'Late']);
});

test("rejects a message from the source's agent over 30 days after the merge", () => {
  const { engine, source } = createEngineWithMergedLeads();

  const result = engine.processItem(
    'message',
    { leadId: source.id, body: 'Late' },
    { userId: AGENT_ID, now: '2026-05-10T12:00:01.000Z' },
  );

  assert.equal(result.error.code, 'forbidden');
});

test("reports a late edit of a moved follow-up by the source's agent as a conflict", () => {
  const { engine, followUp } = createEngineWithMergedLeads();

  const result = engine.processItem(
    'followUp',
    { id: followUp.id, state: 'done' },
    { userId: AGENT_ID },
  );

  assert.equal(result.status, 'conflict');
});

test('keeps one lead when a colleague merged the pair in the opposite direction', () => {
  const { engine, source, target } = createEngineWithMergedLeads();

  engine.processItem('lead', { id: target.id, mergedIntoId: source.id }, { op: 'merge' });

  assert.equal(engine.getRecord('lead', target.id).deleted, false);
});
