import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { runOrganizationWrite } from '../../src/services/organizationWrite.js';
import { createTestOwner, createTestTeam } from '../support/accounts.js';
import { buildLeadItem } from '../support/outboxItems.js';
import { applyItems, listIds, pullAllPages, pullPage, sendItem } from '../support/syncClient.js';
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

test('eight concurrent writers on two servers and a polling reader miss 0 of 12,000 rows', async testContext => {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  testContext.after(() => secondServer.close());
  // Each lead also gets an Activity: 8 writers x 30 batches x 25 leads x 2 rows.
  async function writeLeads(targetServer) {
    for (let batchIndex = 0; batchIndex < 30; batchIndex += 1) {
      await applyItems(
        targetServer,
        team.owner,
        Array.from({ length: 25 }, () => buildLeadItem()),
      );
    }
  }
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: 8 }, (_, index) => writeLeads(index % 2 === 0 ? server : secondServer)),
  ).finally(() => {
    isWriting = false;
  });

  const pages = [];
  while (isWriting) {
    pages.push(await pullPage(server, team.manager, pages.at(-1)));
  }
  await writers;
  pages.push(...(await pullAllPages(server, team.manager, pages.at(-1))));

  const ids = pages.flatMap(({ changes }) => listIds([...changes.lead, ...changes.activity]));
  assert.equal(ids.length, 12_000);
  assert.equal(new Set(ids).size, 12_000);
});

test('allocates consecutive microseconds after a clock that is ahead of the current time', async () => {
  await server.pool.query(
    "UPDATE sync_clocks SET synced_at = '2100-01-01T00:00:00.999998Z' WHERE org_id = $1",
    [team.orgId],
  );

  const timestamps = await runOrganizationWrite(server, team.orgId, write => [
    write.allocateSyncedAt(),
    write.allocateSyncedAt(),
  ]);

  assert.deepEqual(timestamps, ['2100-01-01T00:00:00.999999Z', '2100-01-01T00:00:01.000000Z']);
});

test('does not call afterCommit listeners when the callback throws', async testContext => {
  const listener = testContext.mock.fn();

  const failedWrite = runOrganizationWrite(server, team.orgId, write => {
    write.afterCommit(listener);
    throw new Error('callback failed');
  });

  await assert.rejects(failedWrite, { message: 'callback failed' });
  assert.equal(listener.mock.callCount(), 0);
});

test('rejects a write to an organization that does not exist', async () => {
  const failedWrite = runOrganizationWrite(server, randomUUID(), () => {});

  await assert.rejects(failedWrite, { code: 'membership_not_found' });
});

test('sets lock_timeout for the write', async () => {
  const { rows } = await runOrganizationWrite(server, team.orgId, write =>
    write.client.query('SHOW lock_timeout'),
  );

  assert.deepEqual(rows, [{ lock_timeout: '10s' }]);
});

test('serves another organization while more writes than connections wait for one lock', async testContext => {
  const otherOwner = await createTestOwner(server);
  const lockHolder = await server.pool.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM sync_clocks WHERE org_id = $1 FOR UPDATE', [team.orgId]);
  const blockedWrites = Array.from({ length: 30 }, () =>
    runOrganizationWrite(server, team.orgId, () => {}),
  );
  testContext.after(async () => {
    lockHolder.release(true);
    await Promise.all(blockedWrites);
  });

  const result = await sendItem(server, otherOwner, buildLeadItem());

  assert.equal(result.status, 'ok');
});
