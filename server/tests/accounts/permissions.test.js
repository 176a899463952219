import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  changeMember,
  createTestMember,
  createTestOwner,
  createTestTeam,
} from '../support/accounts.js';
import { readTableChecksums } from '../support/databaseSnapshot.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

const FORBIDDEN = '403 forbidden';
const NOT_FOUND = '404 member_not_found';

function buildMemberChange(targetName, body) {
  return members => ['PATCH', `/memberships/${members[targetName].membership.id}`, body];
}

function buildTransfer(targetName) {
  return members => [
    'POST',
    '/organization/transfer',
    { membershipId: members[targetName].membership.id },
  ];
}

const DEACTIVATE = { active: false };

// Columns: operation, request builder, then the outcome for an owner, a manager and an agent.
// prettier-ignore
const OPERATIONS = [
  ['create an invite code', () => ['POST', '/invite-codes'], '201', '201', FORBIDDEN],
  ['promote an agent', buildMemberChange('otherAgent', { role: 'manager' }), '200', '200', FORBIDDEN],
  ['deactivate an agent', buildMemberChange('otherAgent', DEACTIVATE), '200', '200', FORBIDDEN],
  ['demote a manager', buildMemberChange('otherManager', { role: 'agent' }), '200', FORBIDDEN, FORBIDDEN],
  ['deactivate a manager', buildMemberChange('otherManager', DEACTIVATE), '200', FORBIDDEN, FORBIDDEN],
  ['deactivate the owner', buildMemberChange('owner', DEACTIVATE), FORBIDDEN, FORBIDDEN, FORBIDDEN],
  ['change their own role', buildMemberChange('actor', { role: 'manager' }), FORBIDDEN, FORBIDDEN, FORBIDDEN],
  ['change a member of another organization', buildMemberChange('foreignAgent', DEACTIVATE), NOT_FOUND, NOT_FOUND, NOT_FOUND],
  ['transfer ownership', buildTransfer('otherAgent'), '200', FORBIDDEN, FORBIDDEN],
  ['transfer ownership to themselves', buildTransfer('actor'), FORBIDDEN, FORBIDDEN, FORBIDDEN],
  ['transfer ownership to another organization', buildTransfer('foreignAgent'), NOT_FOUND, FORBIDDEN, FORBIDDEN],
  ['leave', () => ['POST', '/organization/leave'], '409 ownership_transfer_required', '204', '204'],
  ['delete the organization', () => ['DELETE', '/organization'], '204', FORBIDDEN, FORBIDDEN],
];

const OUTCOMES_WITHOUT_ACCESS = {
  deactivatedManager: '403 membership_deactivated',
  departedManager: '403 membership_not_found',
  foreignOwner: '403 membership_not_found',
  ownerWithoutOrgId: '400 invalid_org_id',
  anonymous: '401 invalid_token',
};

async function createMembers() {
  const team = await createTestTeam(server);
  const { orgId, owner } = team;
  const createManager = () => createTestMember(server, owner, { role: 'manager' });

  const deactivatedManager = await createManager();
  await changeMember(server, owner, deactivatedManager, DEACTIVATE).expect(200);
  const departedManager = await createManager();
  await server.request('POST', '/organization/leave', departedManager).expect(204);
  const foreignOwner = await createTestOwner(server);

  return {
    ...team,
    otherManager: await createManager(),
    deactivatedManager,
    departedManager,
    foreignAgent: await createTestMember(server, foreignOwner),
    foreignOwner: { ...foreignOwner, orgId },
    ownerWithoutOrgId: { ...owner, orgId: null },
    anonymous: { ...owner, accessToken: null },
  };
}

async function sendRequest(members, actorName, buildRequest) {
  const actor = members[actorName];
  const [method, path, requestBody] = buildRequest({ ...members, actor });
  const { status, body } = await server.request(method, path, actor).send(requestBody);
  return body.error ? `${status} ${body.error.code}` : String(status);
}

const CASES = OPERATIONS.flatMap(([operation, buildRequest, owner, manager, agent]) =>
  Object.entries({ owner, manager, agent, ...OUTCOMES_WITHOUT_ACCESS }).map(
    ([actorName, expectedOutcome]) => ({ operation, buildRequest, actorName, expectedOutcome }),
  ),
);
const ALLOWED_CASES = CASES.filter(({ expectedOutcome }) => expectedOutcome.startsWith('2'));
const REFUSED_CASES = CASES.filter(({ expectedOutcome }) => expectedOutcome.startsWith('4'));

describe('allowed requests', () => {
  for (const { operation, buildRequest, actorName, expectedOutcome } of ALLOWED_CASES) {
    test(`${actorName} can ${operation}`, async () => {
      const outcome = await sendRequest(await createMembers(), actorName, buildRequest);

      assert.equal(outcome, expectedOutcome);
    });
  }
});

describe('refused requests', () => {
  // These tests can share the members, because each asserts that it changed nothing.
  let members;
  before(async () => {
    members = await createMembers();
  });

  for (const { operation, buildRequest, actorName, expectedOutcome } of REFUSED_CASES) {
    test(`${actorName} cannot ${operation}`, async () => {
      const previousChecksums = await readTableChecksums(server.pool);

      const outcome = await sendRequest(members, actorName, buildRequest);

      assert.equal(outcome, expectedOutcome);
      assert.deepEqual(await readTableChecksums(server.pool), previousChecksums);
    });
  }
});
