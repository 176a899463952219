import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import { pruneExpiredRows } from '../../src/services/pruningService.js';
import { changeMember, createTestOwner, createTestTeam } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { buildLeadItem } from '../support/outboxItems.js';
import { createLead, listIds, pullPage } from '../support/syncClient.js';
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

/** Runs callback, then makes the clock and the range log lose its writes. Returns its result. */
async function runBeforeRestore(actor, callback) {
  const { snapshotAt: backupClock } = await pullPage(server, actor);
  const result = await callback();
  await server.pool.query(
    `WITH clock AS (UPDATE sync_clocks SET synced_at = $2 WHERE org_id = $1)
     DELETE FROM sync_ranges WHERE org_id = $1 AND last_synced_at > $2`,
    [actor.orgId, backupClock],
  );
  return result;
}

function pullPageBeforeRestore(actor) {
  return runBeforeRestore(actor, async () => {
    await createLead(server, actor);
    return pullPage(server, actor);
  });
}

/** Returns the batch's acknowledgedAt. */
async function sendBatch() {
  const request = server.request('POST', '/sync/outbox', team.owner);
  const { body } = await request.send({ items: [buildLeadItem()] }).expect(200);
  return body.acknowledgedAt;
}

function pullWithAcknowledgements(acknowledgedAt) {
  return server.request('GET', '/sync', team.owner).query({ acknowledgedAt });
}

test('answers database_restored when one of the acknowledged batches has been lost', async () => {
  const lostTime = await runBeforeRestore(team.owner, sendBatch);

  const { body } = await pullWithAcknowledgements([lostTime, await sendBatch()]);

  assert.equal(body.resetReason, 'database_restored');
});

test('refuses a batch that follows a lost one', async () => {
  const acknowledgedAt = [await runBeforeRestore(team.owner, sendBatch)];

  const request = server.request('POST', '/sync/outbox', team.owner);
  const response = await request.send({ items: [buildLeadItem()], acknowledgedAt });

  assertApiError(response, 409, 'database_restored');
});

test('does not reset for an acknowledged batch that is stored', async () => {
  const { body } = await pullWithAcknowledgements([await sendBatch()]);

  assert.equal(body.resetReason, null);
});

test('refuses an acknowledgedAt that is not a time', async () => {
  const response = await pullWithAcknowledgements(['yesterday']);

  assertApiError(response, 400, 'validation_failed');
});

test('answers database_restored with a full pull when the snapshot is ahead of the clock', async () => {
  const stalePage = await pullPageBeforeRestore(team.owner);

  const page = await pullPage(server, team.owner, stalePage);

  assert.equal(page.resetReason, 'database_restored');
  assert.equal(page.changes.membership.length, 4);
});

test('answers database_restored when later writes have moved the clock past the snapshot', async () => {
  const stalePage = await pullPageBeforeRestore(team.owner);
  await createLead(server, team.manager);

  const page = await pullPage(server, team.owner, stalePage);

  assert.equal(page.resetReason, 'database_restored');
});

test('resets only on the first page after a restore', async () => {
  const stalePage = await pullPageBeforeRestore(team.owner);
  const resetPage = await pullPage(server, team.owner, stalePage, { limit: 1 });

  const nextPage = await pullPage(server, team.owner, resetPage);

  assert.deepEqual([resetPage.resetReason, nextPage.resetReason], ['database_restored', null]);
});

test('answers role_changed with the leads of the new scope', async () => {
  const leadId = await createLead(server, team.otherAgent);
  const stalePage = await pullPage(server, team.agent);
  await changeMember(server, team.owner, team.agent, { role: 'manager' }).expect(200);

  const page = await pullPage(server, team.agent, stalePage);

  assert.equal(page.resetReason, 'role_changed');
  assert.deepEqual(listIds(page.changes.lead), [leadId]);
});

test('resets only on the first page after a role change', async () => {
  const stalePage = await pullPage(server, team.manager);
  await changeMember(server, team.owner, team.manager, { role: 'agent' }).expect(200);
  const resetPage = await pullPage(server, team.manager, stalePage, { limit: 1 });

  const nextPage = await pullPage(server, team.manager, resetPage);

  assert.deepEqual([resetPage.resetReason, nextPage.resetReason], ['role_changed', null]);
});

test("does not reset for another member's role change", async () => {
  const firstPage = await pullPage(server, team.otherAgent);
  await changeMember(server, team.owner, team.agent, { role: 'manager' }).expect(200);

  const page = await pullPage(server, team.otherAgent, firstPage);

  assert.equal(page.resetReason, null);
});

test("does not reset for a new organization's first snapshot", async () => {
  const owner = await createTestOwner(server);
  const firstPage = await pullPage(server, owner);
  await createLead(server, owner);

  const page = await pullPage(server, owner, firstPage);

  assert.equal(page.resetReason, null);
});

test('does not reset for a snapshot whose range has been pruned', async () => {
  const firstPage = await pullPage(server, team.owner);
  await createLead(server, team.owner);
  await pruneExpiredRows(server, addDays(new Date(), 181).toISOString());

  const page = await pullPage(server, team.owner, firstPage);

  assert.equal(page.resetReason, null);
});
