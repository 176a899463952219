import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { createFakePushSender } from '../../../dev/fakes/pushSender.js';
import { createTestMember, createTestTeam } from '../support/accounts.js';
import { buildAssignmentItem, buildFollowUpItem, buildLeadItem } from '../support/outboxItems.js';
import { changeSettings, registerInstallation } from '../support/pushClient.js';
import { applyItems, createLead, pullRecords } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
let team;

before(async () => {
  server = await startTestServer({ pushSender: createFakePushSender() });
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

function listPushes({ userId }) {
  return server.pushSender.sentPushes.filter(push => push.userId === userId);
}

function listAlertTitles(recipient) {
  return listPushes(recipient).map(push => push.message.title);
}

async function applyInBatches(items) {
  for (let index = 0; index < items.length; index += 100) {
    await applyItems(server, team.manager, items.slice(index, index + 100));
  }
}

/** Distributes 600 leads, each with an open follow-up, as the app does. Returns the three agents. */
async function distributeLeads() {
  const agents = [team.agent, team.otherAgent, await createTestMember(server, team.owner)];
  const leadIds = Array.from({ length: 600 }, () => randomUUID());
  await applyInBatches(leadIds.flatMap(id => [buildLeadItem({ id }), buildFollowUpItem(id)]));
  const bulks = agents.map(() => ({ id: randomUUID(), itemCount: 200 }));
  await applyInBatches(
    leadIds.map((id, index) =>
      buildAssignmentItem(id, agents[index % 3], { bulk: bulks[index % 3] }),
    ),
  );
  return agents;
}

test('distributing 600 leads among three agents gives each one alert', async () => {
  const agents = await distributeLeads();

  assert.deepEqual(agents.map(listAlertTitles), [
    ['200 leads assigned to you'],
    ['200 leads assigned to you'],
    ['200 leads assigned to you'],
  ]);
});

test('distributing 600 leads among three agents moves the open follow-ups', async () => {
  const agents = await distributeLeads();

  for (const agent of agents) {
    const followUps = await pullRecords(server, agent, 'followUp');
    assert.deepEqual(
      followUps.map(followUp => followUp.ownerId),
      Array(200).fill(agent.userId),
    );
  }
});

test("passes the assignee's registered tokens to the PushSender", async () => {
  const { pushToken } = await registerInstallation(server, team.agent);

  await createLead(server, team.manager, { assigneeId: team.agent.userId });

  assert.deepEqual(listPushes(team.agent)[0].tokens, [pushToken]);
});

test('one batch of assignments gives the assignee one alert', async () => {
  const values = { assigneeId: team.agent.userId };

  await applyItems(server, team.manager, [buildLeadItem(values), buildLeadItem(values)]);

  assert.deepEqual(listAlertTitles(team.agent), ['2 leads assigned to you']);
});

test('a repeated request sends no second alert', async () => {
  const item = buildLeadItem({ assigneeId: team.agent.userId });
  await applyItems(server, team.manager, [item]);

  await applyItems(server, team.manager, [item]);

  assert.deepEqual(listAlertTitles(team.agent), ['New lead assigned to you']);
});

test('assigning a lead to oneself sends no alert', async () => {
  await createLead(server, team.manager, { assigneeId: team.manager.userId });

  assert.deepEqual(listAlertTitles(team.manager), []);
});

test('an assignment that the same batch undoes sends no alert', async () => {
  const leadId = await createLead(server, team.manager);

  await applyItems(server, team.manager, [
    buildAssignmentItem(leadId, team.agent),
    buildAssignmentItem(leadId, team.manager),
  ]);

  assert.deepEqual(listAlertTitles(team.agent), []);
});

test("scheduling a follow-up on a colleague's lead alerts the colleague", async () => {
  const leadId = await createLead(server, team.agent);

  await applyItems(server, team.manager, [buildFollowUpItem(leadId)]);

  assert.deepEqual(listAlertTitles(team.agent), ['Follow-up scheduled for you']);
});

test('sends no alert when assignmentAlertsEnabled is false', async () => {
  await changeSettings(server, team.agent, { assignmentAlertsEnabled: false }).expect(200);

  await createLead(server, team.manager, { assigneeId: team.agent.userId });

  assert.deepEqual(listAlertTitles(team.agent), []);
});

test('a batch is applied in full when it is retried after a PushSender failure', async testContext => {
  const items = [buildLeadItem({ assigneeId: team.agent.userId })];
  testContext.mock.method(server.logger, 'error', () => {});
  testContext.mock.method(
    server.pushSender,
    'send',
    () => Promise.reject(new Error('send failed')),
    { times: 1 },
  );
  await server.request('POST', '/sync/outbox', team.manager).send({ items }).expect(500);

  await applyItems(server, team.manager, items);

  assert.deepEqual(listAlertTitles(team.agent), ['New lead assigned to you']);
});
