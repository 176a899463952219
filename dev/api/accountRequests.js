import { randomBytes } from 'node:crypto';
import { TEST_PASSWORD } from '../seed/testLogins.js';

export function createAccountRequests(sendRequest) {
  /** Returns `{ userId, email, password, displayName, accessToken }`. */
  async function createAccount({
    displayName = 'Asha Verma',
    email = `user-${randomBytes(4).toString('hex')}@example.com`,
    password = TEST_PASSWORD,
  } = {}) {
    const body = { email, password, displayName };
    const { user, accessToken } = await sendRequest(null, 'POST /auth/signup', { body });
    return { ...body, userId: user.id, accessToken };
  }

  function buildMember(account, { organization, membership }) {
    return {
      ...account,
      orgId: organization.id,
      organizationName: organization.name,
      membershipId: membership.id,
    };
  }

  /** Returns account with `orgId`, `organizationName` and `membershipId`. */
  async function createOrganization(account, { name = 'Acme Solar', timeZone } = {}) {
    const body = { name, timeZone };
    return buildMember(account, await sendRequest(account, 'POST /organizations', { body }));
  }

  async function updateMembership(actor, member, body) {
    await sendRequest(actor, `PATCH /memberships/${member.membershipId}`, { body });
  }

  async function joinOrganization(account, owner, { role = 'agent' } = {}) {
    const { inviteCode } = await sendRequest(owner, 'POST /invite-codes');
    const body = { inviteCode };
    const member = buildMember(
      account,
      await sendRequest(account, 'POST /organizations/join', { body }),
    );
    if (role !== 'agent') {
      await updateMembership(owner, member, { role });
    }
    return member;
  }

  async function createOwner({ organizationName, timeZone, ...accountFields } = {}) {
    const account = await createAccount(accountFields);
    return createOrganization(account, { name: organizationName, timeZone });
  }

  async function createMember(owner, { role, ...accountFields } = {}) {
    const account = await createAccount({ displayName: 'Ravi Kumar', ...accountFields });
    return joinOrganization(account, owner, { role });
  }

  return {
    createAccount,
    createOrganization,
    joinOrganization,
    updateMembership,
    createOwner,
    createMember,
  };
}
