import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { runMemberWrite, saveMembership } from '../../src/services/membershipWrites.js';
import {
  changeMember,
  createTestMember,
  createTestOwner,
  createTestTeam,
} from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { pullPage } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { connectTestSocket } from '../support/testSocket.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

function transferOwnership(owner, member) {
  return server
    .request('POST', '/organization/transfer', owner)
    .send({ membershipId: member.membership.id });
}

async function readRolesByName(member) {
  const { changes } = await pullPage(server, member);
  return Object.fromEntries(changes.membership.map(({ displayName, role }) => [displayName, role]));
}

describe('PATCH /memberships/:id', () => {
  test('changes the role', async () => {
    const { owner, agent } = await createTestTeam(server);

    const { body } = await changeMember(server, owner, agent, { role: 'manager' });

    assert.deepEqual(body.membership, { ...agent.membership, role: 'manager' });
  });

  test("resets the member's next pull after a role change", async () => {
    const { owner, manager } = await createTestTeam(server);
    const previousPull = await pullPage(server, manager);

    await changeMember(server, owner, manager, { role: 'agent' });

    const { resetReason } = await pullPage(server, manager, previousPull);
    assert.equal(resetReason, 'role_changed');
  });

  test('does not reset the pull when the role stays the same', async () => {
    const { owner, agent } = await createTestTeam(server);
    const previousPull = await pullPage(server, agent);

    await changeMember(server, owner, agent, { role: 'agent' }).expect(200);

    const { resetReason } = await pullPage(server, agent, previousPull);
    assert.equal(resetReason, null);
  });

  test('restores the access of a reactivated member', async () => {
    const { owner, agent } = await createTestTeam(server);
    await changeMember(server, owner, agent, { active: false }).expect(200);

    await changeMember(server, owner, agent, { active: true });

    await server.request('GET', '/sync', agent).expect(200);
  });

  test("keeps a deactivated member's access to other organizations", async () => {
    const { owner, agent } = await createTestTeam(server);
    const soloOwner = await createTestOwner(server, { account: agent });

    await changeMember(server, owner, agent, { active: false }).expect(200);

    await server.request('GET', '/sync', soloOwner).expect(200);
  });

  for (const changes of [{ role: 'owner' }, { active: 'false' }, {}]) {
    test(`rejects the body ${JSON.stringify(changes)}`, async () => {
      const { owner, agent } = await createTestTeam(server);

      assertApiError(await changeMember(server, owner, agent, changes), 400, 'validation_failed');
    });
  }

  test('rejects a manager who is demoted while the request waits for the lock', async context => {
    const { manager, agent } = await createTestTeam(server);
    const query = context.mock.method(server.pool, 'query');
    const findMembershipQuery = () =>
      query.mock.calls.find(call => /FROM memberships/.test(call.arguments[0]));
    let pendingResponse;

    await runMemberWrite(server.dependencies, manager, async (write, actor) => {
      pendingResponse = Promise.resolve(changeMember(server, manager, agent, { active: false }));
      // The middleware reads the role before the demotion.
      const membershipQuery = await waitUntil(findMembershipQuery);
      await membershipQuery.result;
      await saveMembership(write, { ...actor, role: 'agent' });
    });

    assertApiError(await pendingResponse, 403, 'forbidden');
  });
});

describe('POST /organization/transfer', () => {
  test('sets ownerId', async () => {
    const { owner, agent } = await createTestTeam(server);

    const { body } = await transferOwnership(owner, agent);

    assert.equal(body.organization.ownerId, agent.userId);
  });

  test('makes the member the owner and the previous owner a manager', async () => {
    const owner = await createTestOwner(server, { displayName: 'Asha' });
    const agent = await createTestMember(server, owner, { displayName: 'Arjun' });

    await transferOwnership(owner, agent);

    assert.deepEqual(await readRolesByName(owner), { Asha: 'manager', Arjun: 'owner' });
  });

  test('leaves one owner after two concurrent transfers', async () => {
    const { owner, manager, agent } = await createTestTeam(server);

    await Promise.all([transferOwnership(owner, manager), transferOwnership(owner, agent)]);

    const roles = Object.values(await readRolesByName(owner));
    assert.equal(roles.filter(role => role === 'owner').length, 1);
  });

  test('rejects a deactivated member', async () => {
    const { owner, agent } = await createTestTeam(server);
    await changeMember(server, owner, agent, { active: false });

    assertApiError(await transferOwnership(owner, agent), 409, 'member_inactive');
  });
});

describe("a member's open socket", () => {
  const revocations = {
    'they are deactivated': ({ owner, agent }) =>
      changeMember(server, owner, agent, { active: false }),
    'they leave': ({ agent }) => server.request('POST', '/organization/leave', agent),
    'they delete their account': ({ agent }) =>
      server.request('DELETE', '/account', agent).send({ password: agent.password }),
    'the organization is deleted': ({ owner }) => server.request('DELETE', '/organization', owner),
  };
  for (const [description, revokeAccess] of Object.entries(revocations)) {
    test(`is disconnected when ${description}`, async context => {
      const team = await createTestTeam(server);
      const socket = await connectTestSocket(context, server, team.agent);

      await revokeAccess(team);

      assert.equal(await socket.waitForEvent('disconnect'), 'io server disconnect');
    });
  }
});
