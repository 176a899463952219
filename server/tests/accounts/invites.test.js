import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  changeMember,
  createInviteCode,
  createTestAccount,
  createTestOwner,
  createTestTeam,
  joinOrganization,
} from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { pullPage } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function joinAsNewUser(inviteCode) {
  return joinOrganization(server, await createTestAccount(server), inviteCode);
}

describe('POST /invite-codes', () => {
  test('returns six characters without look-alikes', async () => {
    const owner = await createTestOwner(server);

    const inviteCodes = await Promise.all(
      Array.from({ length: 30 }, () => createInviteCode(server, owner)),
    );

    assert.deepEqual(
      inviteCodes.filter(code => !/^[2-9A-HJKMNP-Z]{6}$/.test(code)),
      [],
    );
  });

  test('returns a code that expires in 7 days', async () => {
    const { body } = await server.request('POST', '/invite-codes', await createTestOwner(server));

    const remainingHours = (Date.parse(body.inviteExpiresAt) - Date.now()) / 3_600_000;
    assert.equal(Math.round(remainingHours), 168);
  });

  test('replaces the previous code', async () => {
    const owner = await createTestOwner(server);
    const previousCode = await createInviteCode(server, owner);

    await createInviteCode(server, owner);

    assertApiError(await joinAsNewUser(previousCode), 404, 'invalid_invite_code');
  });

  test('syncs the code to a manager', async () => {
    const { owner, manager } = await createTestTeam(server);
    const previousPull = await pullPage(server, manager);

    const inviteCode = await createInviteCode(server, owner);

    const { changes } = await pullPage(server, manager, previousPull);
    assert.equal(changes.organization[0].inviteCode, inviteCode);
  });
});

describe('POST /organizations/join', () => {
  test('grants the agent role', async () => {
    const inviteCode = await createInviteCode(server, await createTestOwner(server));

    const { body } = await joinAsNewUser(inviteCode);

    assert.equal(body.membership.role, 'agent');
  });

  test('ignores the case of the code', async () => {
    const inviteCode = await createInviteCode(server, await createTestOwner(server));

    const response = await joinAsNewUser(inviteCode.toLowerCase());

    assert.equal(response.status, 201);
  });

  test('returns the organization without its invite code', async () => {
    const inviteCode = await createInviteCode(server, await createTestOwner(server));

    const { body } = await joinAsNewUser(inviteCode);

    assert.equal(body.organization.inviteCode, null);
  });

  test('rejects an expired code', async () => {
    const owner = await createTestOwner(server);
    const inviteCode = await createInviteCode(server, owner);
    await server.pool.query('UPDATE organizations SET invite_expires_at = now() WHERE id = $1', [
      owner.orgId,
    ]);

    assertApiError(await joinAsNewUser(inviteCode), 404, 'invalid_invite_code');
  });

  test('rejects a current member', async () => {
    const owner = await createTestOwner(server);
    const inviteCode = await createInviteCode(server, owner);

    assertApiError(await joinOrganization(server, owner, inviteCode), 409, 'already_member');
  });

  test('rejects a deactivated member who has a new code', async () => {
    const { owner, agent } = await createTestTeam(server);
    await changeMember(server, owner, agent, { active: false });
    const inviteCode = await createInviteCode(server, owner);

    assertApiError(await joinOrganization(server, agent, inviteCode), 403, 'rejoin_not_allowed');
  });

  test('rejects the code that was current when a member was deactivated', async () => {
    const { owner, agent } = await createTestTeam(server);
    const inviteCode = await createInviteCode(server, owner);

    await changeMember(server, owner, agent, { active: false });

    assertApiError(await joinAsNewUser(inviteCode), 404, 'invalid_invite_code');
  });

  test('restores a manager who had left as an agent', async () => {
    const { owner, manager } = await createTestTeam(server);
    await server.request('POST', '/organization/leave', manager);

    const { body } = await joinOrganization(server, manager, await createInviteCode(server, owner));

    const { role, active, departed } = body.membership;
    assert.deepEqual({ role, active, departed }, { role: 'agent', active: true, departed: false });
  });
});
