import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { DEFAULT_TEMPLATES } from '@leadlark/domain/templates';
import {
  changeMember,
  createTestAccount,
  createTestMember,
  createTestOwner,
  createTestTeam,
} from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { pullPage } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function createOrganization(fields) {
  const account = await createTestAccount(server);
  return server.request('POST', '/organizations', account).send({ name: 'Acme Solar', ...fields });
}

async function listOrganizations(account) {
  const { body } = await server.request('GET', '/organizations', account).expect(200);
  return body.organizations;
}

async function listTablesWithRows(orgId) {
  const { rows: tables } = await server.pool.query(
    `SELECT table_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'org_id'`,
  );
  const queries = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} WHERE org_id = $1`,
  );
  const { rows } = await server.pool.query(queries.join(' UNION '), [orgId]);
  return rows;
}

describe('POST /organizations', () => {
  test('makes the user the owner', async () => {
    const { body } = await createOrganization();

    assert.equal(body.membership.role, 'owner');
  });

  test('defaults to India, rupees and Indian time', async () => {
    const { body } = await createOrganization();

    const { defaultCountry, currency, timeZone } = body.organization;
    assert.deepEqual([defaultCountry, currency, timeZone], ['IN', 'INR', 'Asia/Kolkata']);
  });

  test('stores timeZone', async () => {
    const { body } = await createOrganization({ timeZone: 'Africa/Nairobi' });

    assert.equal(body.organization.timeZone, 'Africa/Nairobi');
  });

  test('adds the default templates', async () => {
    const owner = await createTestOwner(server);

    const { changes } = await pullPage(server, owner);

    assert.deepEqual(
      changes.template.map(({ title, body }) => ({ title, body })),
      DEFAULT_TEMPLATES,
    );
  });

  const invalidFields = {
    'a name of 1 character': { name: ' A ' },
    'a name of 61 characters': { name: 'A'.repeat(61) },
    'an unknown timeZone': { timeZone: 'Asia/Atlantis' },
  };
  for (const [description, fields] of Object.entries(invalidFields)) {
    test(`rejects ${description}`, async () => {
      assertApiError(await createOrganization(fields), 400, 'validation_failed');
    });
  }
});

describe('GET /organizations', () => {
  test("lists the user's role in each organization", async () => {
    const account = await createTestOwner(server, { name: 'Rao Consulting' });
    await createTestMember(server, await createTestOwner(server, { name: 'Acme Solar' }), {
      account,
    });

    const organizations = await listOrganizations(account);

    assert.deepEqual(
      organizations.map(({ name, role }) => `${name}: ${role}`),
      ['Acme Solar: agent', 'Rao Consulting: owner'],
    );
  });

  test('hides the invite code from an agent', async () => {
    const { agent } = await createTestTeam(server);

    const [organization] = await listOrganizations(agent);

    assert.equal(organization.inviteCode, null);
  });

  test('omits an organization in which the user is deactivated', async () => {
    const { owner, agent } = await createTestTeam(server);

    await changeMember(server, owner, agent, { active: false });

    assert.deepEqual(await listOrganizations(agent), []);
  });
});

describe('POST /organization/leave', () => {
  test('syncs a departed membership that keeps the name and drops the email', async () => {
    const { owner, agent } = await createTestTeam(server);
    const previousPull = await pullPage(server, owner);

    await server.request('POST', '/organization/leave', agent);

    const { changes } = await pullPage(server, owner, previousPull);
    assert.deepEqual(changes.membership, [
      { ...agent.membership, active: false, departed: true, email: null },
    ]);
  });
});

describe('DELETE /organization', () => {
  test("ends the members' access", async () => {
    const { owner, agent } = await createTestTeam(server);

    await server.request('DELETE', '/organization', owner);

    assertApiError(await server.request('GET', '/sync', agent), 403, 'membership_not_found');
  });

  test('leaves no row of the organization in any table', async () => {
    const { orgId, owner } = await createTestTeam(server);

    await server.request('DELETE', '/organization', owner);

    assert.deepEqual(await listTablesWithRows(orgId), []);
  });

  test("keeps the owner's other organizations", async () => {
    const owner = await createTestOwner(server);
    await createTestOwner(server, { account: owner, name: 'Rao Consulting' });

    await server.request('DELETE', '/organization', owner);

    const organizations = await listOrganizations(owner);
    assert.deepEqual(
      organizations.map(({ name }) => name),
      ['Rao Consulting'],
    );
  });
});
