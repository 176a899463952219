import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestEngine } from '../../testing/createTestEngine.js';
import { buildFollowUp, buildLead } from '../../testing/recordFactories.js';

function createEngineWithDeletedLead() {
  const lead = buildLead();
  const engine = createTestEngine({ lead: [lead], followUp: [buildFollowUp({ leadId: lead.id })] });
  engine.processItem('lead', { id: lead.id }, { op: 'delete' });
  return { engine, id: lead.id };
}

test('an edit does not revive a deleted lead', () => {
  const { engine, id } = createEngineWithDeletedLead();

  engine.processItem('lead', { id, name: 'Edited', deleted: false });

  assert.equal(engine.getRecord('lead', id).deleted, true);
});

test('restores a lead on the 30th day', () => {
  const { engine, id } = createEngineWithDeletedLead();

  engine.processItem('lead', { id }, { op: 'restore', now: '2026-05-10T12:00:00.000Z' });

  assert.equal(engine.getRecord('lead', id).deleted, false);
});

test('rejects a restore after 30 days', () => {
  const { engine, id } = createEngineWithDeletedLead();

  const result = engine.processItem(
    'lead',
    { id },
    { op: 'restore', now: '2026-05-10T12:00:01.000Z' },
  );

  assert.equal(result.error.code, 'lead_not_restorable');
});

test("a restored lead's follow-ups stay cancelled", () => {
  const { engine, id } = createEngineWithDeletedLead();

  engine.processItem('lead', { id }, { op: 'restore' });

  assert.equal(engine.getOnlyRecord('followUp').state, 'cancelled');
});

test('an uploaded deletion does not undo a later restore that arrived before it', () => {
  const engine = createTestEngine({ lead: [buildLead()] });
  const { id } = engine.getOnlyRecord('lead');
  engine.processItem('lead', { id }, { op: 'restore' });

  const payload = { id, updatedAt: '2026-04-09T12:00:00.000Z' };
  engine.processItem('lead', payload, { op: 'delete', usesServerTime: true });

  assert.equal(engine.getRecord('lead', id).deleted, false);
});

test("an edit of a deleted lead's missing follow-up is a conflict", () => {
  const { engine, id } = createEngineWithDeletedLead();

  const result = engine.processItem('followUp', { leadId: id, state: 'done' });

  assert.equal(result.status, 'conflict');
});
