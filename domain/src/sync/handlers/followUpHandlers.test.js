import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestEngine } from '../../testing/createTestEngine.js';
import { buildFollowUp, buildLead } from '../../testing/recordFactories.js';

const LAST_WEEK = '2026-04-03T12:00:00.000Z';

test('reopening a follow-up clears completedAt', () => {
  const lead = buildLead();
  const followUp = buildFollowUp({ leadId: lead.id, state: 'done', completedAt: LAST_WEEK });
  const engine = createTestEngine({ lead: [lead], followUp: [followUp] });

  engine.processItem('followUp', { id: followUp.id, state: 'scheduled' });

  assert.equal(engine.getOnlyRecord('followUp').completedAt, null);
});
