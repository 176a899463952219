import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestEngine, NOW } from '../../testing/createTestEngine.js';
import { buildLead } from '../../testing/recordFactories.js';

const LAST_WEEK = '2026-04-03T12:00:00.000Z';

const CASES = [
  ['a message', 'message', { body: 'Hi' }, NOW],
  [
    'a message logged with an earlier time',
    'message',
    { body: 'Hi', at: '2026-04-01T12:00:00.000Z' },
    LAST_WEEK,
  ],
  ['a connected call', 'activity', { kind: 'call', detail: { outcome: 'connected' } }, NOW],
  ['an unanswered call', 'activity', { kind: 'call', detail: { outcome: 'no_answer' } }, LAST_WEEK],
  ['a completed meeting', 'followUp', { dueAt: NOW, type: 'meeting', state: 'done' }, NOW],
  [
    'a completed call follow-up',
    'followUp',
    { dueAt: NOW, type: 'call', state: 'done' },
    LAST_WEEK,
  ],
];

for (const [description, entity, values, expectedTime] of CASES) {
  test(`${description} ${expectedTime === NOW ? 'advances' : 'does not change'} lastContactAt`, () => {
    const lead = buildLead({ lastContactAt: LAST_WEEK });
    const engine = createTestEngine({ lead: [lead] });

    const result = engine.processItem(entity, { leadId: lead.id, ...values });

    assert.equal(result.status, 'ok');
    assert.equal(engine.getOnlyRecord('lead').lastContactAt, expectedTime);
  });
}

test('a message from the lead is not a first contact', () => {
  const lead = buildLead();
  const engine = createTestEngine({ lead: [lead] });

  engine.processItem('message', { leadId: lead.id, body: 'Price?', direction: 'in' });

  const { firstContactAt, lastContactAt } = engine.getOnlyRecord('lead');
  assert.deepEqual({ firstContactAt, lastContactAt }, { firstContactAt: null, lastContactAt: NOW });
});
