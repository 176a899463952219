import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  AGENT_ID,
  buildActivity,
  buildFollowUp,
  buildLead,
  buildMembership,
  buildTeam,
  MANAGER_ID,
  OTHER_AGENT_ID,
  OWNER_ID,
} from '../testing/recordFactories.js';
import { summarizeConversion } from './leadMetrics.js';
import { rankMembers } from './memberMetrics.js';

const PERIOD = { type: 'week', start: '2026-04-05T18:30:00.000Z', end: '2026-04-12T18:30:00.000Z' };
const IN_PERIOD = '2026-04-07T04:30:00.000Z';
const BEFORE_PERIOD = '2026-04-05T18:29:59.999Z';
const earlierLead = buildLead({ createdAt: BEFORE_PERIOD, createdBy: AGENT_ID });

function rankTestMembers({ leads = [earlierLead], ...records }) {
  return rankMembers(
    {
      members: buildTeam(),
      leadsById: new Map(leads.map(lead => [lead.id, lead])),
      followUps: [],
      overdueFollowUps: [],
      activities: [],
      ...records,
    },
    summarizeConversion(leads, PERIOD),
  );
}

function getAgentRow(records) {
  return rankTestMembers(records).find(row => row.member.userId === AGENT_ID);
}

function buildAgentActivity(overrides) {
  return buildActivity({ leadId: earlierLead.id, userId: AGENT_ID, at: IN_PERIOD, ...overrides });
}

function buildDoneFollowUp(overrides) {
  return buildFollowUp({
    leadId: earlierLead.id,
    state: 'done',
    completedAt: IN_PERIOD,
    completedBy: AGENT_ID,
    ...overrides,
  });
}

describe('leads handled', () => {
  const cases = [
    ['a call', { kind: 'call' }, 1],
    ['a sent message', { kind: 'message', detail: { direction: 'out' } }, 1],
    ['a status change', { kind: 'status_changed' }, 1],
    ['a received message', { kind: 'message', detail: { direction: 'in' } }, 0],
    ['an assignment', { kind: 'assigned' }, 0],
    ['a completion that was undone', { kind: 'followup_done' }, 0],
    ["a colleague's call", { userId: OWNER_ID }, 0],
  ];
  for (const [description, overrides, expectedCount] of cases) {
    test(`is ${expectedCount} after ${description}`, () => {
      const row = getAgentRow({ activities: [buildAgentActivity(overrides)] });

      assert.equal(row.handledLeads.length, expectedCount);
    });
  }

  test('includes a created lead', () => {
    const lead = buildLead({ createdAt: IN_PERIOD, createdBy: AGENT_ID });

    assert.deepEqual(getAgentRow({ leads: [lead] }).handledLeads, [lead]);
  });

  test('includes the lead of a completed follow-up', () => {
    assert.deepEqual(getAgentRow({ followUps: [buildDoneFollowUp()] }).handledLeads, [earlierLead]);
  });

  test('counts each lead once', () => {
    const activities = [buildAgentActivity(), buildAgentActivity()];

    const row = getAgentRow({ activities, followUps: [buildDoneFollowUp()] });

    assert.equal(row.handledLeads.length, 1);
  });

  test('omits a deleted lead', () => {
    const leads = [{ ...earlierLead, deleted: true }];

    assert.deepEqual(getAgentRow({ leads, activities: [buildAgentActivity()] }).handledLeads, []);
  });
});

test('credits a conversion to the assignee at that time', () => {
  const lead = buildLead({ assigneeId: OWNER_ID, convertedAt: IN_PERIOD, convertedBy: AGENT_ID });

  assert.deepEqual(getAgentRow({ leads: [lead] }).convertedLeads, [lead]);
});

describe('follow-ups done', () => {
  test('are those that the member completed in the period', () => {
    const expectedFollowUp = buildDoneFollowUp({ ownerId: OWNER_ID });
    const followUps = [
      expectedFollowUp,
      buildDoneFollowUp({ completedAt: BEFORE_PERIOD }),
      buildDoneFollowUp({ ownerId: AGENT_ID, completedBy: OWNER_ID }),
    ];

    assert.deepEqual(getAgentRow({ followUps }).doneFollowUps, [expectedFollowUp]);
  });

  test('omit a completion that was undone', () => {
    const row = getAgentRow({
      followUps: [buildFollowUp({ leadId: earlierLead.id })],
      activities: [buildAgentActivity({ kind: 'followup_done' })],
    });

    assert.deepEqual(row.doneFollowUps, []);
  });
});

test('gives each member the overdue follow-ups that they own', () => {
  const expectedFollowUp = buildFollowUp({ ownerId: AGENT_ID });

  const row = getAgentRow({ overdueFollowUps: [buildFollowUp(), expectedFollowUp] });

  assert.deepEqual(row.overdueFollowUps, [expectedFollowUp]);
});

test('ranks by conversions, then follow-ups done, then leads handled', () => {
  const rows = rankTestMembers({
    leads: [earlierLead, buildLead({ convertedAt: IN_PERIOD, convertedBy: OTHER_AGENT_ID })],
    followUps: [buildDoneFollowUp(), buildDoneFollowUp()],
    activities: [buildAgentActivity({ userId: MANAGER_ID })],
  });

  assert.deepEqual(
    rows.map(row => row.member.userId),
    [OTHER_AGENT_ID, AGENT_ID, MANAGER_ID, OWNER_ID],
  );
});

test('lists a deactivated member only if they have figures', () => {
  const rows = rankTestMembers({
    members: [AGENT_ID, OTHER_AGENT_ID].map(userId => buildMembership({ userId, active: false })),
    activities: [buildAgentActivity()],
  });

  assert.deepEqual(
    rows.map(row => row.member.userId),
    [AGENT_ID],
  );
});
