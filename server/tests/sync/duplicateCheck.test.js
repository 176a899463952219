import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestOwner, createTestTeam } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { buildItem } from '../support/outboxItems.js';
import { applyItems, createLead } from '../support/syncClient.js';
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

function checkDuplicates(actor, phone) {
  return server.request('POST', '/leads/duplicate-check', actor).send({ phone });
}

for (const phone of [
  '098000 00001',
  '919800000001',
  '\u202A+91 98000 00001\u202C',
  '९८००० ००००१',
]) {
  test(`finds a colleague's lead by ${phone}`, async () => {
    const leadId = await createLead(server, team.otherAgent, { phone: '+919800000001' });

    const { body } = await checkDuplicates(team.agent, phone);

    assert.deepEqual(body, { matches: [{ leadId, assigneeDisplayName: 'Kiran Das' }] });
  });
}

test('returns a null assigneeDisplayName for an unassigned lead', async () => {
  const leadId = await createLead(server, team.owner, { phone: '+919800000001' });

  const { body } = await checkDuplicates(team.agent, '+919800000001');

  assert.deepEqual(body.matches, [{ leadId, assigneeDisplayName: null }]);
});

test('ignores a deleted lead', async () => {
  const leadId = await createLead(server, team.owner, { phone: '+919800000001' });
  await applyItems(server, team.owner, [buildItem('lead', 'delete', { id: leadId })]);

  const { body } = await checkDuplicates(team.owner, '+919800000001');

  assert.deepEqual(body.matches, []);
});

test("ignores another organization's lead", async () => {
  await createLead(server, await createTestOwner(server), { phone: '+919800000001' });

  const { body } = await checkDuplicates(team.owner, '+919800000001');

  assert.deepEqual(body.matches, []);
});

test('rejects an invalid phone number', async () => {
  assertApiError(await checkDuplicates(team.agent, '98000001'), 400, 'validation_failed');
});
