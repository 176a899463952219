import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import {
  buildAssignmentItem,
  buildItem,
  buildLeadItem,
  buildLeadUpdateItem,
  buildMessageItem,
  getTimeMinutesAgo,
} from '../support/outboxItems.js';
import {
  applyItems,
  createLead,
  pullActivities,
  pullRecords,
  sendItem,
} from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
let team;
let leadId;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
  leadId = await createLead(server, team.manager, {
    assigneeId: team.agent.userId,
    updatedAt: getTimeMinutesAgo(60),
  });
});
after(() => server.close());

function editLead(actor, values, { minutesAgo = 0, previousValues } = {}) {
  const updatedAt = getTimeMinutesAgo(minutesAgo);
  return sendItem(
    server,
    actor,
    buildLeadUpdateItem(leadId, { ...values, updatedAt }, { previousValues }),
  );
}

async function pullLead() {
  const [lead] = await pullRecords(server, team.owner, 'lead');
  return lead;
}

async function pullOverwrittenValues() {
  const activities = await pullActivities(server, team.owner, 'conflict');
  return activities.map(activity => activity.detail.overwrittenValues);
}

function reassignLead() {
  return applyItems(server, team.manager, [buildAssignmentItem(leadId, team.otherAgent)]);
}

test('keeps concurrent edits of different fields', async () => {
  await editLead(team.manager, { priority: 'hot' }, { minutesAgo: 1 });

  const result = await editLead(team.agent, { status: 'qualified' }, { minutesAgo: 5 });

  const lead = await pullLead();
  assert.deepEqual([result.status, lead.priority, lead.status], ['ok', 'hot', 'qualified']);
});

test('applies an earlier edit whose previous value is the stored value', async () => {
  await editLead(team.manager, { priority: 'hot' }, { minutesAgo: 1 });

  const result = await editLead(
    team.agent,
    { priority: 'low' },
    { minutesAgo: 5, previousValues: { priority: 'hot' } },
  );

  assert.deepEqual([result.status, (await pullLead()).priority], ['ok', 'low']);
});

test('a later concurrent edit wins, and an Activity holds the overwritten value', async () => {
  await editLead(team.manager, { priority: 'hot' }, { minutesAgo: 5 });

  const result = await editLead(
    team.agent,
    { priority: 'low' },
    { previousValues: { priority: 'medium' } },
  );

  assert.deepEqual([result.status, (await pullLead()).priority], ['conflict', 'low']);
  assert.deepEqual(await pullOverwrittenValues(), [{ priority: 'hot' }]);
});

test('an earlier concurrent edit loses, and an Activity holds its value', async () => {
  await editLead(team.manager, { priority: 'hot' }, { minutesAgo: 1 });

  const result = await editLead(team.agent, { priority: 'low' }, { minutesAgo: 5 });

  assert.deepEqual([result.status, (await pullLead()).priority], ['conflict', 'hot']);
  assert.deepEqual(await pullOverwrittenValues(), [{ priority: 'low' }]);
});

test('a status change that a concurrent edit has made invalid is a conflict', async () => {
  await editLead(team.manager, { status: 'lost' }, { minutesAgo: 5 });

  const result = await editLead(
    team.agent,
    { status: 'proposal' },
    { previousValues: { status: 'new' } },
  );

  assert.deepEqual([result.status, (await pullLead()).status], ['conflict', 'lost']);
});

test("a former assignee's edit is logged and not applied", async () => {
  await reassignLead();

  const result = await editLead(team.agent, { notes: 'Wants 5 kW' });

  assert.deepEqual([result.status, (await pullLead()).notes], ['conflict', '']);
  assert.deepEqual(await pullOverwrittenValues(), [{ notes: 'Wants 5 kW' }]);
});

test('a conflict result contains no lead data', async () => {
  await reassignLead();

  const result = await editLead(team.agent, { notes: 'Wants 5 kW' });

  assert.deepEqual(Object.keys(result), ['id', 'status']);
});

test('an edit of a deleted lead is logged and does not revive it', async () => {
  await applyItems(server, team.manager, [buildItem('lead', 'delete', { id: leadId })]);

  const result = await editLead(team.owner, { notes: 'Wants 5 kW', deleted: false });

  assert.deepEqual([result.status, (await pullLead()).deleted], ['conflict', true]);
  assert.deepEqual(await pullOverwrittenValues(), [{ notes: 'Wants 5 kW' }]);
});

for (const [dayCount, expectedStatus] of [
  [29, 'ok'],
  [31, 'rejected'],
]) {
  test(`a former assignee's message is ${expectedStatus} after ${dayCount} days`, async () => {
    await reassignLead();
    await server.pool.query(
      'UPDATE lead_removals SET removed_at = now() - make_interval(days => $2) WHERE lead_id = $1',
      [leadId, dayCount],
    );

    const result = await sendItem(server, team.agent, buildMessageItem(leadId));

    assert.equal(result.status, expectedStatus);
  });
}

test('a late message follows a chain of merges', async () => {
  const [secondId, thirdId] = await applyItems(server, team.manager, [
    buildLeadItem(),
    buildLeadItem(),
  ]);
  await applyItems(server, team.manager, [
    buildItem('lead', 'merge', { id: leadId, mergedIntoId: secondId }),
    buildItem('lead', 'merge', { id: secondId, mergedIntoId: thirdId }),
  ]);

  await applyItems(server, team.agent, [buildMessageItem(leadId)]);

  const [message] = await pullRecords(server, team.owner, 'message');
  assert.equal(message.leadId, thirdId);
});
