import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createTestEngine, NOW } from '../../testing/createTestEngine.js';
import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  MANAGER_ID,
  OTHER_AGENT_ID,
} from '../../testing/recordFactories.js';

const EARLIER = '2026-04-10T10:00:00.000Z';
const LATER = '2026-04-10T11:00:00.000Z';

function createLeadEngine(overrides) {
  const lead = buildLead(overrides);
  const followUp = buildFollowUp({
    leadId: lead.id,
    ownerId: lead.assigneeId,
    scheduledBy: lead.assigneeId,
  });
  const engine = createTestEngine({ lead: [lead], followUp: [followUp] });
  return {
    ...engine,
    editLead: (values, options) => engine.processItem('lead', { id: lead.id, ...values }, options),
    getLead: () => engine.getRecord('lead', lead.id),
  };
}

test("assigns an agent's new lead to that agent", () => {
  const engine = createTestEngine();

  engine.processItem(
    'lead',
    { name: 'Asha', phone: '9800000001', assigneeId: MANAGER_ID },
    { userId: AGENT_ID },
  );

  assert.equal(engine.getOnlyRecord('lead').assigneeId, AGENT_ID);
});

describe('status', () => {
  test('sets convertedAt to the time of the edit', () => {
    const engine = createLeadEngine();

    engine.editLead({ status: 'converted', updatedAt: EARLIER });

    assert.equal(engine.getLead().convertedAt, EARLIER);
  });

  test('keeps the credit for a conversion after a reassignment', () => {
    const engine = createLeadEngine({ assigneeId: AGENT_ID });
    engine.editLead({ status: 'converted' });

    engine.editLead({ assigneeId: OTHER_AGENT_ID });

    assert.equal(engine.getLead().convertedBy, AGENT_ID);
  });

  test('clears convertedAt when the lead leaves converted', () => {
    const engine = createLeadEngine({ status: 'converted', convertedAt: NOW });

    engine.editLead({ status: 'proposal' });

    assert.equal(engine.getLead().convertedAt, null);
  });

  test('writes an Activity with the lost reason', () => {
    const engine = createLeadEngine();

    engine.editLead({ status: 'lost', lostReason: 'Price' });

    assert.deepEqual(engine.findActivity('status_changed').detail, {
      from: 'new',
      to: 'lost',
      lostReason: 'Price',
    });
  });

  test('reopens a lost lead as contacted', () => {
    assert.equal(
      createLeadEngine({ status: 'lost' }).editLead({ status: 'contacted' }).status,
      'ok',
    );
  });

  test('rejects reopening a lost lead as proposal', () => {
    const result = createLeadEngine({ status: 'lost' }).editLead({ status: 'proposal' });

    assert.equal(result.error.code, 'invalid_status_change');
  });

  test('reports a conflict when a colleague lost the lead in the meantime', () => {
    const engine = createLeadEngine({ status: 'lost' });

    engine.editLead({ status: 'proposal' }, { previousValues: { status: 'qualified' } });

    assert.deepEqual(engine.findActivity('conflict').detail.keptValues, { status: 'lost' });
  });
});

describe('concurrent edits', () => {
  const FROM_EMPTY_NOTES = { previousValues: { notes: '' } };

  test('keeps an earlier edit of another field', () => {
    const engine = createLeadEngine();
    engine.editLead({ priority: 'hot', updatedAt: LATER });

    engine.editLead({ notes: 'earlier', updatedAt: EARLIER });

    const { priority, notes } = engine.getLead();
    assert.deepEqual({ priority, notes }, { priority: 'hot', notes: 'earlier' });
  });

  const edits = [
    { notes: 'earlier', updatedAt: EARLIER },
    { notes: 'later', updatedAt: LATER },
  ];
  for (const [firstEdit, secondEdit] of [edits, edits.toReversed()]) {
    test(`keeps the later value and logs the other when the ${firstEdit.notes} edit arrives first`, () => {
      const engine = createLeadEngine();
      engine.editLead(firstEdit, FROM_EMPTY_NOTES);

      engine.editLead(secondEdit, FROM_EMPTY_NOTES);

      assert.deepEqual(engine.findActivity('conflict').detail, {
        entity: 'lead',
        reason: 'concurrent_edit',
        overwrittenValues: { notes: 'earlier' },
        keptValues: { notes: 'later' },
      });
    });
  }

  test('applies an edit with an earlier time whose author saw the stored value', () => {
    const engine = createLeadEngine();
    engine.editLead({ notes: 'first', updatedAt: LATER });

    engine.editLead(
      { notes: 'second', updatedAt: EARLIER },
      { previousValues: { notes: 'first' } },
    );

    assert.equal(engine.getLead().notes, 'second');
  });

  test('reports a conflict for an earlier edit without previousValues', () => {
    const engine = createLeadEngine();
    engine.editLead({ notes: 'later', updatedAt: LATER });

    assert.equal(engine.editLead({ notes: 'earlier', updatedAt: EARLIER }).status, 'conflict');
  });
});

describe('assignment', () => {
  test('alerts the new assignee', () => {
    const engine = createLeadEngine();

    engine.editLead({ assigneeId: AGENT_ID });

    assert.deepEqual(
      engine.alerts.map(alert => alert.userId),
      [AGENT_ID],
    );
  });

  test('does not alert a member who assigns a lead to themselves', () => {
    const engine = createLeadEngine();

    engine.editLead({ assigneeId: MANAGER_ID }, { userId: MANAGER_ID });

    assert.deepEqual(engine.alerts, []);
  });

  test('moves an open follow-up to the new assignee', () => {
    const engine = createLeadEngine();

    engine.editLead({ assigneeId: AGENT_ID });

    assert.equal(engine.getOnlyRecord('followUp').ownerId, AGENT_ID);
  });

  test('moves an open follow-up to the manager who takes the lead from an agent', () => {
    const engine = createLeadEngine({ assigneeId: AGENT_ID });

    engine.editLead({ assigneeId: null }, { userId: MANAGER_ID });

    assert.equal(engine.getOnlyRecord('followUp').ownerId, MANAGER_ID);
  });

  test("logs a former assignee's edit instead of applying it", () => {
    const engine = createLeadEngine({ assigneeId: AGENT_ID });
    engine.editLead({ assigneeId: OTHER_AGENT_ID });

    engine.editLead({ notes: 'late' }, { userId: AGENT_ID });

    assert.equal(engine.getLead().notes, '');
    assert.deepEqual(engine.findActivity('conflict').detail.overwrittenValues, { notes: 'late' });
  });

  test("rejects a former assignee's edit after 30 days", () => {
    const engine = createLeadEngine({ assigneeId: AGENT_ID });
    engine.editLead({ assigneeId: OTHER_AGENT_ID });

    const result = engine.editLead(
      { notes: 'late' },
      { userId: AGENT_ID, now: '2026-05-10T12:00:01.000Z' },
    );

    assert.equal(result.error.code, 'forbidden');
  });
});
