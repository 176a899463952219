import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'solar-panel-42';

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs up. Returns { user, userId, email, password, accessToken, refreshToken }. */
export async function createTestAccount(server, overrides = {}) {
  const fields = {
    email: createTestEmail(),
    password: TEST_PASSWORD,
    displayName: 'Asha Rao',
    ...overrides,
  };
  const { body } = await server.request('POST', '/auth/signup').send(fields).expect(201);
  return { ...body, userId: body.user.id, email: body.user.email, password: fields.password };
}

export function logIn(server, { email, password }) {
  return server.request('POST', '/auth/login').send({ email, password });
}

export function refreshSession(server, { refreshToken }) {
  return server.request('POST', '/auth/refresh').send({ refreshToken });
}

export async function createInviteCode(server, actor) {
  const { body } = await server.request('POST', '/invite-codes', actor).expect(201);
  return body.inviteCode;
}

export function joinOrganization(server, account, inviteCode) {
  return server.request('POST', '/organizations/join', account).send({ inviteCode });
}

export function changeMember(server, actor, member, changes) {
  return server.request('PATCH', `/memberships/${member.membership.id}`, actor).send(changes);
}

/** Creates an organization. Returns its owner: the account with `orgId` and `membership`. */
export async function createTestOwner(server, { account, name = 'Acme Solar', ...overrides } = {}) {
  const owner = account ?? (await createTestAccount(server, overrides));
  const { body } = await server.request('POST', '/organizations', owner).send({ name }).expect(201);
  return { ...owner, orgId: body.organization.id, membership: body.membership };
}

/** Adds a member to the owner's organization. */
export async function createTestMember(
  server,
  owner,
  { account, role = 'agent', ...overrides } = {},
) {
  const memberAccount = account ?? (await createTestAccount(server, overrides));
  const inviteCode = await createInviteCode(server, owner);
  const joinResponse = await joinOrganization(server, memberAccount, inviteCode).expect(201);
  const member = { ...memberAccount, orgId: owner.orgId, membership: joinResponse.body.membership };
  if (role === 'agent') {
    return member;
  }
  const { body } = await changeMember(server, owner, member, { role }).expect(200);
  return { ...member, membership: body.membership };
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
