import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { applyOutboxBatch } from '../../src/services/outboxService.js';
import { pullChanges } from '../../src/services/pullService.js';
import { changeMember, createTestTeam } from '../support/accounts.js';
import { buildItem, buildLeadItem } from '../support/outboxItems.js';
import { createLead } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

// Each test passes a service the membership that the middleware read before a change committed.
let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

test('a batch is authorized with the role that the member has under the lock', async () => {
  await changeMember(server, team.owner, team.manager, { role: 'agent' }).expect(200);
  const items = [buildItem('tag', 'upsert', { name: 'Rooftop' })];

  const [result] = await applyOutboxBatch(server, team.manager.membership, { items });

  assert.equal(result.error.code, 'forbidden');
});

test('a batch is refused when the member was deactivated while it waited', async () => {
  await changeMember(server, team.owner, team.agent, { active: false }).expect(200);

  const batch = applyOutboxBatch(server, team.agent.membership, { items: [buildLeadItem()] });

  await assert.rejects(batch, { code: 'membership_deactivated' });
});

test('a pull is scoped by the role that the member has in its snapshot', async () => {
  await createLead(server, team.agent);
  await changeMember(server, team.owner, team.manager, { role: 'agent' }).expect(200);

  const page = await pullChanges(server, team.manager.membership, {
    since: null,
    snapshotAt: null,
    limit: 100,
  });

  assert.deepEqual(page.changes.lead, []);
});
