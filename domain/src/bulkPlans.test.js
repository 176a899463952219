import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listAffectedFollowUps,
  planAssignment,
  planDeletion,
  planFieldChange,
  planFollowUps,
  planStatusChange,
  planTagAddition,
  planTagRemoval,
  planUndo,
} from './bulkPlans.js';
import { buildFollowUp, buildLead, buildMembership } from './testing/recordFactories.js';

const DUE_AT = '2026-04-10T04:30:00.000Z';

function buildLeads(count) {
  return Array.from({ length: count }, () => buildLead());
}

function listValues(plan) {
  return plan.changes.map(change => change.values);
}

function listItemCounts(plan) {
  return plan.changes.map(change => change.bulk.itemCount);
}

function buildUndoContext(entity, record) {
  return {
    records: { [entity]: new Map([[record.id, record]]) },
    membersByUserId: new Map([['inactive', buildMembership({ active: false })]]),
  };
}

test('distributes leads round-robin', () => {
  const plan = planAssignment(buildLeads(3), ['anita', 'bala']);

  assert.deepEqual(listValues(plan), [
    { assigneeId: 'anita' },
    { assigneeId: 'bala' },
    { assigneeId: 'anita' },
  ]);
});

test('uses one bulk id for each assignee', () => {
  const plan = planAssignment(buildLeads(3), ['anita', 'bala']);

  const [firstId, secondId, thirdId] = plan.changes.map(change => change.bulk.id);
  assert.equal(thirdId, firstId);
  assert.notEqual(secondId, firstId);
});

test('omits the leads that an assignee already has from their itemCount', () => {
  const leads = [buildLead({ assigneeId: 'anita' }), ...buildLeads(3)];

  assert.deepEqual(listItemCounts(planAssignment(leads, ['anita', 'bala'])), [2, 1, 2]);
});

test("counts new follow-ups by their lead's assignee", () => {
  const leads = ['anita', 'bala', 'anita'].map(assigneeId => buildLead({ assigneeId }));

  assert.deepEqual(listItemCounts(planFollowUps(leads, { dueAt: DUE_AT })), [2, 1, 2]);
});

test('counts the leads that a status change skips by reason', () => {
  const leads = ['new', 'proposal', 'lost', 'lost'].map(status => buildLead({ status }));

  const plan = planStatusChange(leads, { status: 'proposal' });

  assert.deepEqual(plan.skippedCounts, { unchanged: 1, invalid_status_change: 2 });
});

test('keeps the reason of a lead that is already lost', () => {
  const lead = buildLead({ status: 'lost', lostReason: 'Price' });

  assert.deepEqual(planStatusChange([lead], { status: 'lost', lostReason: null }).changes, []);
});

test('lists only the open follow-ups of the leads that change', () => {
  const plan = planStatusChange([buildLead({ id: 'a' })], { status: 'lost' });
  const followUps = [
    buildFollowUp({ leadId: 'a' }),
    buildFollowUp({ leadId: 'a', state: 'done' }),
    buildFollowUp({ leadId: 'b' }),
  ];
  const followUpsById = new Map(followUps.map(followUp => [followUp.id, followUp]));

  assert.deepEqual(listAffectedFollowUps(plan, followUpsById), [followUps[0]]);
});

test('adds tags to the existing ones without duplicates', () => {
  const plan = planTagAddition([buildLead({ tagIds: ['a', 'b'] })], ['b', 'c']);

  assert.deepEqual(listValues(plan), [{ tagIds: ['a', 'b', 'c'] }]);
});

test('skips a lead that would exceed 100 tags', () => {
  const tagIds = Array.from({ length: 100 }, (_, index) => `tag-${index}`);

  const plan = planTagAddition([buildLead({ tagIds })], ['extra']);

  assert.deepEqual(plan.skippedCounts, { too_many_tags: 1 });
});

test('removes only the chosen tags', () => {
  const plan = planTagRemoval([buildLead({ tagIds: ['a', 'b'] })], ['b', 'c']);

  assert.deepEqual(listValues(plan), [{ tagIds: ['a'] }]);
});

test("skips an agent's deletion of a lead that someone else created", () => {
  const leads = [buildLead({ id: 'a', createdBy: 'anita' }), buildLead({ assigneeId: 'anita' })];

  assert.deepEqual(planDeletion(leads, { userId: 'anita', role: 'agent' }), {
    changes: [{ entity: 'lead', id: 'a', op: 'delete' }],
    leadCount: 1,
    skippedCounts: { forbidden: 1 },
  });
});

test('undo restores only the field that the plan changed', () => {
  const lead = buildLead({ priority: 'low' });
  const plan = planFieldChange([lead], { priority: 'hot' });
  const context = buildUndoContext('lead', { ...lead, priority: 'hot', name: 'Renamed' });

  assert.deepEqual(listValues(planUndo(plan, context)), [{ priority: 'low' }]);
});

test('undo skips a field that has changed again', () => {
  const lead = buildLead({ priority: 'low' });
  const plan = planFieldChange([lead], { priority: 'hot' });
  const context = buildUndoContext('lead', { ...lead, priority: 'high' });

  assert.deepEqual(planUndo(plan, context).skippedCounts, { changed_since: 1 });
});

test('undo skips a lead whose previous assignee is deactivated', () => {
  const lead = buildLead({ assigneeId: 'inactive' });
  const plan = planAssignment([lead], ['anita']);
  const context = buildUndoContext('lead', { ...lead, assigneeId: 'anita' });

  assert.deepEqual(planUndo(plan, context).skippedCounts, { assignee_inactive: 1 });
});

test('undo cancels a scheduled follow-up', () => {
  const plan = planFollowUps(buildLeads(1), { dueAt: DUE_AT });
  const [{ id, values }] = plan.changes;
  const context = buildUndoContext('followUp', buildFollowUp({ id, ...values }));

  assert.deepEqual(listValues(planUndo(plan, context)), [{ state: 'cancelled' }]);
});

test('undo keeps a follow-up that is already done', () => {
  const plan = planFollowUps(buildLeads(1), { dueAt: DUE_AT });
  const [{ id, values }] = plan.changes;
  const context = buildUndoContext('followUp', buildFollowUp({ id, ...values, state: 'done' }));

  assert.deepEqual(planUndo(plan, context).changes, []);
});
