import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { changeMember, createTestOwner, createTestTeam, logIn } from '../support/accounts.js';
import { buildItem } from '../support/outboxItems.js';
import { applyItems, createLead } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { connectTestSocket } from '../support/testSocket.js';

let server;
let secondServer;
let team;

before(async () => {
  server = await startTestServer();
  secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(async () => {
  await secondServer.close();
  await server.close();
});

/** Terminates both servers' LISTEN connections, and returns the resulting disconnection reasons. */
async function terminateAdapterConnections(testContext) {
  const sockets = [
    await connectTestSocket(testContext, server, team.owner),
    await connectTestSocket(testContext, secondServer, team.owner),
  ];
  await server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`,
  );
  return Promise.all(sockets.map(socket => socket.waitForEvent('disconnect')));
}

test('any synced change emits lead:changed with only the organization id', async testContext => {
  const socket = await connectTestSocket(testContext, server, team.agent);

  await applyItems(server, team.owner, [buildItem('tag', 'upsert', { name: 'Rooftop' })]);

  assert.deepEqual(await socket.waitForEvent('lead:changed'), { orgId: team.orgId });
});

test('an assignment emits lead:assigned on another server', async testContext => {
  const socket = await connectTestSocket(testContext, secondServer, team.agent);

  await createLead(server, team.owner, { assigneeId: team.agent.userId });

  assert.deepEqual(await socket.waitForEvent('lead:assigned'), { orgId: team.orgId });
});

test("a socket does not receive another organization's events", async testContext => {
  const socket = await connectTestSocket(testContext, server, team.agent);

  await createLead(server, await createTestOwner(server));
  await createLead(server, team.owner);

  await socket.waitForEvent('lead:changed');
  assert.deepEqual(socket.events, [['lead:changed', { orgId: team.orgId }]]);
});

test("push:available reaches the assignee's socket in another organization", async testContext => {
  const otherMembership = await createTestOwner(server, { account: team.agent });
  const socket = await connectTestSocket(testContext, secondServer, otherMembership);

  await createLead(server, team.owner, { assigneeId: team.agent.userId });

  assert.deepEqual(await socket.waitForEvent('push:available'), {});
});

const REVOCATIONS = {
  deactivation: () => changeMember(server, team.owner, team.agent, { active: false }).expect(200),
  leaving: () => server.request('POST', '/organization/leave', team.agent).expect(204),
  'deleting the organization': () =>
    server.request('DELETE', '/organization', team.owner).expect(204),
};

for (const [cause, revokeAccess] of Object.entries(REVOCATIONS)) {
  test(`${cause} emits member:deactivated and disconnects on every server`, async testContext => {
    const sockets = [
      await connectTestSocket(testContext, server, team.agent),
      await connectTestSocket(testContext, secondServer, team.agent),
    ];

    await revokeAccess();

    for (const socket of sockets) {
      assert.deepEqual(await socket.waitForEvent('member:deactivated'), { orgId: team.orgId });
      assert.equal(await socket.waitForEvent('disconnect'), 'io server disconnect');
    }
  });
}

test("a deactivation emits only lead:changed to a colleague's socket", async testContext => {
  const socket = await connectTestSocket(testContext, server, team.otherAgent);

  await REVOCATIONS.deactivation();

  await socket.waitForEvent('lead:changed');
  assert.deepEqual(socket.events, [['lead:changed', { orgId: team.orgId }]]);
});

test('disconnects when the access token expires', async testContext => {
  const shortTokenServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    config: { accessTokenTtlSeconds: 3 },
  });
  testContext.after(() => shortTokenServer.close());
  const { body } = await logIn(shortTokenServer, team.agent).expect(200);

  const socket = await connectTestSocket(testContext, server, {
    ...team.agent,
    accessToken: body.accessToken,
  });

  assert.equal(await socket.waitForEvent('disconnect'), 'io server disconnect');
});

test('closes transports after an adapter outage, so that clients reconnect and pull', async testContext => {
  const reasons = await terminateAdapterConnections(testContext);

  assert.deepEqual(reasons, ['transport close', 'transport close']);
});

test("events cross servers again after the adapters' connections are terminated", async testContext => {
  await terminateAdapterConnections(testContext);
  const socket = await connectTestSocket(testContext, secondServer, team.agent);

  await createLead(server, team.owner);

  assert.deepEqual(await socket.waitForEvent('lead:changed'), { orgId: team.orgId });
});
