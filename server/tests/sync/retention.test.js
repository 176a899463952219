import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { enqueueJob } from '../../src/repositories/jobRepository.js';
import { pruneExpiredRows } from '../../src/services/pruningService.js';
import { eraseExpiredLeads } from '../../src/services/trashService.js';
import { createTestTeam } from '../support/accounts.js';
import {
  buildFollowUpItem,
  buildItem,
  buildLeadItem,
  buildMessageItem,
} from '../support/outboxItems.js';
import {
  applyItems,
  createLead,
  listIds,
  pullPage,
  pullRecords,
  sendItem,
} from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

const RETENTION_HOURS = 30 * 24;

async function createLeadWithHistory() {
  const leadId = await createLead(server, team.agent, {
    email: 'asha@example.com',
    notes: '12 MG Road',
    value: '250000',
  });
  await applyItems(server, team.agent, [buildMessageItem(leadId), buildFollowUpItem(leadId)]);
  return leadId;
}

async function createDeletedLead() {
  const leadId = await createLeadWithHistory();
  await applyItems(server, team.agent, [buildItem('lead', 'delete', { id: leadId })]);
  return leadId;
}

function eraseAfterHours(hourCount) {
  return eraseExpiredLeads(server, addHours(new Date(), hourCount).toISOString());
}

async function countRows(table) {
  const { rowCount } = await server.pool.query(`SELECT FROM ${table} WHERE org_id = $1`, [
    team.orgId,
  ]);
  return rowCount;
}

test('the job replaces a lead deleted over 30 days ago with a tombstone that devices pull', async () => {
  const leadId = await createDeletedLead();
  const firstPage = await pullPage(server, team.agent);
  await server.pool.query(
    "UPDATE leads SET deleted_at = now() - interval '721 hours' WHERE id = $1",
    [leadId],
  );

  await enqueueJob(server.pool, 'erase_expired_leads', {});

  const { erased, name, phone, email, notes, value } = await waitUntil(async () => {
    const { changes } = await pullPage(server, team.agent, firstPage);
    return changes.lead[0];
  });
  assert.deepEqual(
    { erased, name, phone, email, notes, value },
    { erased: true, name: '', phone: '', email: null, notes: '', value: null },
  );
});

test('erases the follow-ups and history of an expired lead', async () => {
  await createDeletedLead();

  await eraseAfterHours(RETENTION_HOURS + 1);

  const { changes } = await pullPage(server, team.owner);
  assert.deepEqual([...changes.followUp, ...changes.message, ...changes.activity], []);
});

test('keeps a lead deleted under 30 days ago', async () => {
  await createDeletedLead();

  await eraseAfterHours(RETENTION_HOURS - 1);

  const [lead] = await pullRecords(server, team.owner, 'lead');
  assert.equal(lead.name, 'Asha Verma');
});

test('keeps a restored lead and its history', async () => {
  const leadId = await createDeletedLead();
  await applyItems(server, team.agent, [buildItem('lead', 'restore', { id: leadId })]);

  await eraseAfterHours(RETENTION_HOURS + 1);

  const { changes } = await pullPage(server, team.owner);
  assert.deepEqual([changes.lead[0].name, changes.message[0].body], ['Asha Verma', 'Hi Asha']);
});

test('erases a merged lead and keeps the history that moved to its target', async () => {
  const sourceId = await createLeadWithHistory();
  const targetId = await createLead(server, team.owner);
  await applyItems(server, team.owner, [
    buildItem('lead', 'merge', { id: sourceId, mergedIntoId: targetId }),
  ]);

  await eraseAfterHours(RETENTION_HOURS + 1);

  const { changes } = await pullPage(server, team.owner);
  assert.deepEqual(listIds(changes.lead.filter(lead => lead.erased)), [sourceId]);
  assert.equal(changes.message[0].leadId, targetId);
});

test('rejects a late message for an erased lead', async () => {
  const leadId = await createDeletedLead();
  await eraseAfterHours(RETENTION_HOURS + 1);

  const result = await sendItem(server, team.agent, buildMessageItem(leadId));

  assert.equal(result.error.code, 'record_not_found');
});

const PRUNING_CASES = [
  { table: 'inbox_messages', dayCount: 6, expectedRowCount: 1 },
  { table: 'inbox_messages', dayCount: 8, expectedRowCount: 0 },
  { table: 'outbox_results', dayCount: 179, expectedRowCount: 1 },
  { table: 'outbox_results', dayCount: 181, expectedRowCount: 0 },
  { table: 'bulk_alerts', dayCount: 181, expectedRowCount: 0 },
  { table: 'sync_ranges', dayCount: 181, expectedRowCount: 1 },
];

for (const { table, dayCount, expectedRowCount } of PRUNING_CASES) {
  test(`pruning after ${dayCount} days leaves ${expectedRowCount} in ${table}`, async () => {
    const bulk = { id: randomUUID(), itemCount: 1 };
    await applyItems(server, team.owner, [
      buildLeadItem({ assigneeId: team.agent.userId }, { bulk }),
    ]);

    await pruneExpiredRows(server, addDays(new Date(), dayCount).toISOString());

    assert.equal(await countRows(table), expectedRowCount);
  });
}
