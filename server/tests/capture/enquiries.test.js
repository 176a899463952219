import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { changeMember, createTestTeam } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { createCaptureToken } from '../support/captureClient.js';
import { listAlertTitles } from '../support/pushClient.js';
import { createLead, pullActiveLeads, pullRecords } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const ENQUIRY = {
  name: 'Asha Verma',
  phone: '098000 00001',
  email: 'asha@example.com',
  message: 'Price for 3 kW?',
};

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

function createToken(...assignees) {
  return createCaptureToken(
    server,
    team.manager,
    assignees.map(member => member.userId),
  );
}

function sendEnquiry({ path }, overrides) {
  return server.request('POST', path).send({ ...ENQUIRY, ...overrides });
}

function createKnownLead(values) {
  return createLead(server, team.agent, {
    name: 'Mrs Verma',
    phone: '+919800000001',
    ...values,
  });
}

test('creates a website lead without a creator for the owner', async () => {
  await sendEnquiry(await createToken()).expect(202);

  const [lead] = await pullActiveLeads(server, team.owner);
  assert.deepEqual(lead, {
    ...lead,
    name: 'Asha Verma',
    phone: '+919800000001',
    email: 'asha@example.com',
    notes: 'Price for 3 kW?',
    source: 'website',
    createdBy: null,
    assigneeId: team.owner.userId,
  });
});

test('alerts the fixed assignee', async () => {
  await sendEnquiry(await createToken(team.agent));

  assert.deepEqual(await listAlertTitles(server, team.agent), ['New lead assigned to you']);
});

test('accepts a numeric phone and null optional fields', async () => {
  const response = await sendEnquiry(await createToken(), {
    phone: 9800000001,
    email: null,
    message: null,
  });

  assert.equal(response.status, 202);
});

test('ignores lead fields that are not part of an enquiry', async () => {
  await sendEnquiry(await createToken(), { status: 'converted', assigneeId: team.agent.userId });

  const [lead] = await pullActiveLeads(server, team.owner);
  assert.deepEqual([lead.status, lead.assigneeId], ['new', team.owner.userId]);
});

test('distributes simultaneous enquiries evenly', async () => {
  const assignees = [team.manager, team.agent, team.otherAgent];
  const token = await createToken(...assignees);

  await Promise.all(
    Array.from({ length: 30 }, (_, index) => sendEnquiry(token, { phone: 9800000100 + index })),
  );

  const leads = await pullActiveLeads(server, team.owner);
  const leadCounts = assignees.map(
    ({ userId }) => leads.filter(lead => lead.assigneeId === userId).length,
  );
  assert.deepEqual(leadCounts, [10, 10, 10]);
});

test('creates one lead for simultaneous enquiries from one number', async () => {
  const token = await createToken();

  await Promise.all([sendEnquiry(token), sendEnquiry(token), sendEnquiry(token)]);

  assert.equal((await pullActiveLeads(server, team.owner)).length, 1);
});

test('assigns to the owner when no chosen member is active', async () => {
  const token = await createToken(team.agent);
  await changeMember(server, team.owner, team.agent, { active: false });

  await sendEnquiry(token);

  const [lead] = await pullActiveLeads(server, team.owner);
  assert.equal(lead.assigneeId, team.owner.userId);
});

test('follows a changed assignment', async () => {
  const token = await createToken(team.agent);
  await server
    .request('PATCH', `/capture-tokens/${token.id}`, team.owner)
    .send({ assigneeIds: [team.otherAgent.userId] });

  await sendEnquiry(token);

  assert.equal((await pullActiveLeads(server, team.otherAgent)).length, 1);
});

test("records an enquiry from an open lead's number on that lead", async () => {
  const leadId = await createKnownLead();

  await sendEnquiry(await createToken());

  const activities = await pullRecords(server, team.agent, 'activity');
  const activity = activities.find(({ kind }) => kind === 'enquiry');
  assert.deepEqual(
    [activity.leadId, activity.detail],
    [leadId, { name: 'Asha Verma', email: 'asha@example.com', message: 'Price for 3 kW?' }],
  );
});

test("alerts the open lead's assignee", async () => {
  await createKnownLead();

  await sendEnquiry(await createToken());

  assert.deepEqual(await listAlertTitles(server, team.agent), ['New enquiry']);
});

test("alerts the owner when the open lead's assignee is deactivated", async () => {
  await createKnownLead();
  await changeMember(server, team.owner, team.agent, { active: false });

  await sendEnquiry(await createToken());

  assert.deepEqual(await listAlertTitles(server, team.owner), ['New enquiry']);
});

test("creates a new lead for a lost lead's number", async () => {
  await createKnownLead({ status: 'lost' });

  await sendEnquiry(await createToken());

  assert.equal((await pullActiveLeads(server, team.owner)).length, 2);
});

for (const type of ['json', 'form']) {
  test(`gives the same ${type} response for a new and a known number`, async () => {
    const { path } = await createToken();
    const firstResponse = await server.request('POST', path).type(type).send(ENQUIRY);

    const secondResponse = await server.request('POST', path).type(type).send(ENQUIRY);

    assert.deepEqual(
      [secondResponse.status, secondResponse.text],
      [firstResponse.status, firstResponse.text],
    );
  });
}

test('accepts and discards an enquiry that fills the honeypot', async () => {
  await sendEnquiry(await createToken(), { leave_empty: 'offer' }).expect(202);

  assert.deepEqual(await pullActiveLeads(server, team.owner), []);
});

test('refuses the 61st request from one address', async () => {
  const token = await createToken();
  await Promise.all(Array.from({ length: 60 }, () => sendEnquiry(token).expect(202)));

  assertApiError(await sendEnquiry(token), 429, 'rate_limited');
});

test('names the invalid field', async () => {
  const { body } = await sendEnquiry(await createToken(), { phone: '98000001' }).expect(400);

  assert.deepEqual(Object.keys(body.error.details.fields), ['phone']);
});

test('refuses a revoked token', async () => {
  const token = await createToken();
  await server.request('DELETE', `/capture-tokens/${token.id}`, team.owner).expect(204);

  assertApiError(await sendEnquiry(token), 404, 'capture_token_not_found');
});

test('lists a token with its public URL', async () => {
  const { token } = await createToken();

  const { body } = await server.request('GET', '/capture-tokens', team.owner);

  assert.deepEqual(
    body.captureTokens.map(({ url }) => url),
    [`${server.url}/capture/${token}`],
  );
});
