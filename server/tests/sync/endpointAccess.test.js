import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  changeMember,
  createTestMember,
  createTestOwner,
  createTestTeam,
} from '../support/accounts.js';
import { startTestServer } from '../support/testServer.js';
import { connectTestSocket } from '../support/testSocket.js';

let server;
let actors;

before(async () => {
  server = await startTestServer();
  const { orgId, owner, manager, agent, otherAgent } = await createTestTeam(server);
  const departedMember = await createTestMember(server, owner);
  await server.request('POST', '/organization/leave', departedMember).expect(204);
  await changeMember(server, owner, otherAgent, { active: false }).expect(200);
  actors = {
    owner,
    manager,
    agent,
    deactivatedMember: otherAgent,
    departedMember,
    foreignOwner: { ...(await createTestOwner(server)), orgId },
    ownerWithUnknownOrgId: { ...owner, orgId: '11111111-1111-1111-1111-111111111111' },
    anonymousUser: { orgId },
  };
});
after(() => server.close());

const ENDPOINTS = [
  ['GET', '/sync'],
  ['POST', '/sync/outbox', { items: [] }],
  ['POST', '/leads/duplicate-check', { phone: '+919800000001' }],
];

const EXPECTED_RESPONSES = [
  ['owner', 200],
  ['manager', 200],
  ['agent', 200],
  ['deactivatedMember', 403, 'membership_deactivated'],
  ['departedMember', 403, 'membership_not_found'],
  ['foreignOwner', 403, 'membership_not_found'],
  ['ownerWithUnknownOrgId', 403, 'membership_not_found'],
  ['anonymousUser', 401, 'invalid_token'],
];

for (const [actorName, expectedStatus, expectedCode] of EXPECTED_RESPONSES) {
  for (const [method, path, body] of ENDPOINTS) {
    test(`${method} ${path} responds to ${actorName} with ${expectedStatus}`, async () => {
      const response = await server.request(method, path, actors[actorName]).send(body);

      assert.deepEqual(
        [response.status, response.body.error?.code],
        [expectedStatus, expectedCode],
      );
    });
  }

  test(`the socket handshake ${expectedCode ? 'refuses' : 'accepts'} ${actorName}`, async testContext => {
    const [connection] = await Promise.allSettled([
      connectTestSocket(testContext, server, actors[actorName]),
    ]);

    assert.equal(connection.reason?.data.code, expectedCode);
  });
}
