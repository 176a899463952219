import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import {
  buildAssignmentItem,
  buildFollowUpItem,
  buildItem,
  buildMessageItem,
  buildSavedViewItem,
} from '../support/outboxItems.js';
import {
  applyItems,
  createLead,
  listIds,
  pullAllPages,
  pullPage,
  pullRecords,
} from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

async function createLeadWithHistory(assignee) {
  const leadId = await createLead(server, team.manager, { assigneeId: assignee.userId });
  await applyItems(server, assignee, [
    buildMessageItem(leadId),
    buildFollowUpItem(leadId, { state: 'done' }),
  ]);
  return leadId;
}

test("an agent receives nothing about a colleague's lead", async () => {
  const firstPage = await pullPage(server, team.agent);
  await createLeadWithHistory(team.otherAgent);

  const page = await pullPage(server, team.agent, firstPage);

  assert.deepEqual([...Object.values(page.changes).flat(), ...page.removedLeadIds], []);
});

test("a new assignee receives the lead's earlier history", async () => {
  const leadId = await createLeadWithHistory(team.otherAgent);
  const firstPage = await pullPage(server, team.agent);
  await applyItems(server, team.manager, [buildAssignmentItem(leadId, team.agent)]);

  const pages = await pullAllPages(server, team.agent, firstPage, { limit: 1 });

  const rowCounts = ['lead', 'followUp', 'message', 'activity'].map(
    entity => pages.flatMap(page => page.changes[entity]).length,
  );
  assert.deepEqual(rowCounts, [1, 1, 1, 5]);
});

test('a former assignee receives only the id in removedLeadIds', async () => {
  const leadId = await createLeadWithHistory(team.agent);
  const firstPage = await pullPage(server, team.agent);
  await applyItems(server, team.manager, [buildAssignmentItem(leadId, team.otherAgent)]);

  const page = await pullPage(server, team.agent, firstPage);

  assert.deepEqual(page.removedLeadIds, [leadId]);
  assert.deepEqual(Object.values(page.changes).flat(), []);
});

test('the creator keeps a lead that is reassigned', async () => {
  const leadId = await createLead(server, team.agent);
  const firstPage = await pullPage(server, team.agent);
  await applyItems(server, team.manager, [buildAssignmentItem(leadId, team.otherAgent)]);

  const page = await pullPage(server, team.agent, firstPage);

  assert.deepEqual(page.removedLeadIds, []);
  assert.deepEqual(listIds(page.changes.lead), [leadId]);
});

test('a manager who is the former assignee receives no removal', async () => {
  const leadId = await createLead(server, team.owner, { assigneeId: team.manager.userId });
  const firstPage = await pullPage(server, team.manager);
  await applyItems(server, team.owner, [buildAssignmentItem(leadId, team.agent)]);

  const page = await pullPage(server, team.manager, firstPage);

  assert.deepEqual(page.removedLeadIds, []);
});

test('an agent receives no removal for a lead that has returned to them', async () => {
  const leadId = await createLeadWithHistory(team.agent);
  const firstPage = await pullPage(server, team.agent);
  await applyItems(server, team.manager, [
    buildAssignmentItem(leadId, team.otherAgent),
    buildAssignmentItem(leadId, team.agent),
  ]);

  const page = await pullPage(server, team.agent, firstPage);

  assert.deepEqual(page.removedLeadIds, []);
});

test('an agent receives the organization without its invite code', async () => {
  const [organization] = await pullRecords(server, team.agent, 'organization');

  assert.deepEqual([organization.inviteCode, organization.inviteExpiresAt], [null, null]);
});

test('a manager receives the invite code', async () => {
  const [organization] = await pullRecords(server, team.manager, 'organization');

  assert.match(organization.inviteCode, /^[A-Z0-9]{6}$/);
});

test('an owner receives only their own saved views', async () => {
  await applyItems(server, team.agent, [buildSavedViewItem()]);
  const ownViewIds = await applyItems(server, team.owner, [buildSavedViewItem()]);

  const savedViews = await pullRecords(server, team.owner, 'savedView');

  assert.deepEqual(listIds(savedViews), ownViewIds);
});

test("a merge gives the target's assignee the source's history", async () => {
  const sourceId = await createLeadWithHistory(team.otherAgent);
  const targetId = await createLead(server, team.agent);
  const firstPage = await pullPage(server, team.agent);
  await applyItems(server, team.manager, [
    buildItem('lead', 'merge', { id: sourceId, mergedIntoId: targetId }),
  ]);

  const { changes } = await pullPage(server, team.agent, firstPage);

  assert.deepEqual(
    [...changes.message, ...changes.followUp].map(child => child.leadId),
    [targetId, targetId],
  );
});
