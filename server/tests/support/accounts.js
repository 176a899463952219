import { randomUUID } from 'node:crypto';
import { findMembershipByUserId } from '../../src/repositories/membershipRepository.js';
import { insertUser } from '../../src/repositories/userRepository.js';
import { signAccessToken } from '../../src/services/accessTokens.js';

export async function createTestAccount({ pool, config }, overrides = {}) {
  const user = await insertUser(pool, {
    email: `${randomUUID()}@example.com`,
    displayName: 'Asha Rao',
    passwordHash: '',
    ...overrides,
  });
  const { rows } = await pool.query('INSERT INTO sessions (user_id) VALUES ($1) RETURNING id', [
    user.id,
  ]);
  const accessToken = signAccessToken(config, { userId: user.id, sessionId: rows[0].id });
  return { user, userId: user.id, accessToken };
}

async function insertMember({ pool }, account, orgId, role) {
  const { id: userId, displayName, email } = account.user;
  await pool.query(
    'INSERT INTO memberships (org_id, user_id, role, display_name, email) VALUES ($1, $2, $3, $4, $5)',
    [orgId, userId, role, displayName, email],
  );
  return { ...account, orgId, membership: await findMembershipByUserId(pool, { orgId, userId }) };
}

/** Creates an organization and returns its owner. */
export async function createTestOwner(server, { account, name = 'Acme Solar', ...overrides } = {}) {
  const ownerAccount = account ?? (await createTestAccount(server, overrides));
  const { rows } = await server.pool.query(
    'INSERT INTO organizations (name, owner_id) VALUES ($1, $2) RETURNING id',
    [name, ownerAccount.userId],
  );
  return insertMember(server, ownerAccount, rows[0].id, 'owner');
}

/** Adds a member to the owner's organization. */
export async function createTestMember(
  server,
  owner,
  { account, role = 'agent', ...overrides } = {},
) {
  return insertMember(
    server,
    account ?? (await createTestAccount(server, overrides)),
    owner.orgId,
    role,
  );
}

export async function createTestTeam(server) {
  const owner = await createTestOwner(server, { displayName: 'Asha Rao' });
  return {
    orgId: owner.orgId,
    owner,
    manager: await createTestMember(server, owner, { displayName: 'Meera Nair', role: 'manager' }),
    agent: await createTestMember(server, owner, { displayName: 'Arjun Shah' }),
    otherAgent: await createTestMember(server, owner, { displayName: 'Kiran Das' }),
  };
}
