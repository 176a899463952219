import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { changeMember, createTestTeam, logIn } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { buildAssignmentItem, buildItem } from '../support/outboxItems.js';
import {
  acknowledgeMessages,
  readMessages,
  registerInstallation,
  requestMessages,
} from '../support/pushClient.js';
import { applyItems, createLead } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
let team;
let phone;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
  phone = await registerInstallation(server, team.agent);
});
after(() => server.close());

function assignNewLead() {
  return createLead(server, team.manager, { assigneeId: team.agent.userId });
}

test('lists an alert that names and opens the assigned lead', async () => {
  const leadId = await assignNewLead();

  const [{ id, ...message }] = await readMessages(server, phone);

  assert.deepEqual(message, {
    kind: 'lead_assigned',
    title: 'New lead assigned to you',
    body: 'Asha Verma',
    data: { orgId: team.orgId, leadId, itemCount: '1' },
  });
});

test('tracks delivery per installation', async () => {
  const tablet = await registerInstallation(server, team.agent);
  await assignNewLead();

  await acknowledgeMessages(server, phone, await readMessages(server, phone));

  assert.equal((await readMessages(server, phone)).length, 0);
  assert.equal((await readMessages(server, tablet)).length, 1);
});

test('a new installation gets only the earlier alerts that were never delivered', async () => {
  await assignNewLead();
  await acknowledgeMessages(server, phone, await readMessages(server, phone));
  const undeliveredLeadId = await assignNewLead();

  const messages = await readMessages(server, await registerInstallation(server, team.agent));

  assert.deepEqual(
    messages.map(message => message.data.leadId),
    [undeliveredLeadId],
  );
});

test('registering a token again keeps its undelivered alerts', async () => {
  const tablet = await registerInstallation(server, team.agent);
  await assignNewLead();
  await acknowledgeMessages(server, tablet, await readMessages(server, tablet));

  await registerInstallation(server, team.agent, phone.pushToken);

  assert.equal((await readMessages(server, phone)).length, 1);
});

const WITHDRAWALS = {
  'the lead is reassigned': leadId =>
    applyItems(server, team.manager, [buildAssignmentItem(leadId, team.otherAgent)]),
  'the lead is deleted': leadId =>
    applyItems(server, team.manager, [buildItem('lead', 'delete', { id: leadId })]),
  'the member is deactivated': () =>
    changeMember(server, team.owner, team.agent, { active: false }).expect(200),
};

for (const [cause, withdrawAlert] of Object.entries(WITHDRAWALS)) {
  test(`withdraws an alert when ${cause}`, async () => {
    const leadId = await assignNewLead();

    await withdrawAlert(leadId);

    assert.deepEqual(await readMessages(server, phone), []);
  });
}

test('does not list an expired message', async () => {
  await assignNewLead();

  await server.pool.query('UPDATE inbox_messages SET expires_at = now()');

  assert.deepEqual(await readMessages(server, phone), []);
});

test("refuses to read with another user's token", async () => {
  const response = await requestMessages(server, { ...team.owner, pushToken: phone.pushToken });

  assertApiError(response, 404, 'push_token_not_found');
});

test('refuses to read without an access token', async () => {
  const response = await requestMessages(server, { pushToken: phone.pushToken });

  assertApiError(response, 401, 'invalid_token');
});

test('removes a token', async () => {
  await server.request('DELETE', `/push-tokens/${phone.pushToken}`, phone).expect(204);

  assertApiError(await requestMessages(server, phone), 404, 'push_token_not_found');
});

test("does not remove another user's token", async () => {
  await server.request('DELETE', `/push-tokens/${phone.pushToken}`, team.owner).expect(204);

  assert.equal((await requestMessages(server, phone)).status, 200);
});

test('removes a token when its session ends', async () => {
  const { body: otherSession } = await logIn(server, team.agent).expect(200);

  await server
    .request('POST', '/auth/logout')
    .send({ refreshToken: phone.refreshToken })
    .expect(204);

  const response = await requestMessages(server, { ...otherSession, pushToken: phone.pushToken });
  assertApiError(response, 404, 'push_token_not_found');
});

test("the next user of an installation does not get the previous user's alerts", async () => {
  await assignNewLead();

  const installation = await registerInstallation(server, team.otherAgent, phone.pushToken);

  assert.deepEqual(await readMessages(server, installation), []);
});
