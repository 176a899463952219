import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  changeMember,
  createTestMember,
  createTestOwner,
  createTestTeam,
} from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { createCaptureToken } from '../support/captureClient.js';
import { completeImport, uploadFile } from '../support/importClient.js';
import { saveRecord } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { buildTextFile } from './fixtureFiles.js';

const LEAD_FILE = buildTextFile('Name,Phone', 'Asha,');
const CHAT_FILE = buildTextFile('13/04/26, 09:00 - Asha: Hello');

let server;
let team;
let outsider;
let actors;

before(async () => {
  server = await startTestServer();
  team = await createTestTeam(server);
  outsider = await createTestOwner(server);
  const deactivatedManager = await createTestMember(server, team.owner, { role: 'manager' });
  await changeMember(server, team.owner, deactivatedManager, { active: false }).expect(200);
  const nonMember = { ...outsider, orgId: team.orgId };
  actors = [
    team.owner,
    team.manager,
    team.agent,
    team.otherAgent,
    outsider,
    nonMember,
    deactivatedManager,
    {},
  ];
});
after(() => server.close());

// Each resource belongs to team.agent, except the token.
const RESOURCE_FACTORIES = {
  ':upload': async () => (await uploadFile(server, team.agent, { file: LEAD_FILE })).body.importId,
  ':import': async () => (await completeImport(server, team.agent, LEAD_FILE)).id,
  ':lead': () => saveRecord(server, team.agent, 'lead', { name: 'Asha', phone: '+919800000001' }),
  ':token': async () => (await createCaptureToken(server, team.owner)).id,
};

async function sendRequest(actor, route, file) {
  const [method, pathPattern] = route.split(' ');
  const [parameter] = pathPattern.match(/:\w+/) ?? [];
  const path = parameter
    ? pathPattern.replace(parameter, await RESOURCE_FACTORIES[parameter]())
    : pathPattern;
  return file
    ? uploadFile(server, actor, { path, file, options: { ownSender: null } })
    : server.request(method, path, actor).send({ assigneeIds: [] });
}

// Statuses for: owner, manager, agent, other agent, the owner of another organization with their
// own X-Org-Id, the same with the team's X-Org-Id, a deactivated manager, no login.
const PERMISSIONS = [
  ['GET /imports', [200, 200, 200, 200, 200, 403, 403, 401]],
  ['POST /imports/preview', [200, 200, 200, 200, 200, 403, 403, 401], LEAD_FILE],
  ['POST /imports/:upload/preview', [404, 404, 200, 404, 404, 403, 403, 401]],
  ['POST /imports/:upload/start', [404, 404, 202, 404, 404, 403, 403, 401]],
  ['DELETE /imports/:upload/upload', [204, 204, 204, 204, 204, 403, 403, 401]],
  ['GET /imports/:import', [200, 200, 200, 404, 404, 403, 403, 401]],
  ['GET /imports/:import/failed-rows', [200, 200, 200, 404, 404, 403, 403, 401]],
  ['POST /imports/:import/undo', [202, 202, 202, 404, 404, 403, 403, 401]],
  ['POST /leads/:lead/chat-imports/preview', [200, 200, 200, 404, 404, 403, 403, 401], CHAT_FILE],
  ['POST /leads/:lead/chat-imports', [200, 200, 200, 404, 404, 403, 403, 401], CHAT_FILE],
  ['GET /capture-tokens', [200, 200, 403, 403, 200, 403, 403, 401]],
  ['POST /capture-tokens', [201, 201, 403, 403, 201, 403, 403, 401]],
  ['PATCH /capture-tokens/:token', [200, 200, 403, 403, 404, 403, 403, 401]],
  ['DELETE /capture-tokens/:token', [204, 204, 403, 403, 404, 403, 403, 401]],
];

for (const [route, expectedStatuses, file] of PERMISSIONS) {
  test(`${route} follows the permission table`, async () => {
    const statuses = [];
    for (const actor of actors) {
      statuses.push((await sendRequest(actor, route, file)).status);
    }

    assert.deepEqual(statuses, expectedStatuses);
  });
}

async function startWithOptions(options) {
  const { body } = await uploadFile(server, team.owner, { file: LEAD_FILE });
  return server.request('POST', `/imports/${body.importId}/start`, team.owner).send(options);
}

test("refuses an import with another organization's tag", async () => {
  const tagId = await saveRecord(server, outsider, 'tag', { name: 'Expo' });

  assertApiError(await startWithOptions({ tagIds: [tagId] }), 422, 'invalid_reference');
});

test("refuses an import for another organization's member", async () => {
  assertApiError(
    await startWithOptions({ assigneeIds: [outsider.userId] }),
    422,
    'assignee_inactive',
  );
});

test("refuses a capture token for another organization's member", async () => {
  const response = await server
    .request('POST', '/capture-tokens', team.owner)
    .send({ assigneeIds: [outsider.userId] });

  assertApiError(response, 422, 'assignee_inactive');
});

test("does not report another organization's lead as a duplicate", async () => {
  await saveRecord(server, outsider, 'lead', { name: 'Dev', phone: '+919800000009' });

  const { body } = await uploadFile(server, team.owner, {
    file: buildTextFile('Name,Phone', 'Dev,9800000009'),
  });

  assert.equal(body.newCount, 1);
});

test("does not discard a colleague's upload", async () => {
  const { body } = await uploadFile(server, team.agent, { file: LEAD_FILE });

  await server.request('DELETE', `/imports/${body.importId}/upload`, team.otherAgent);

  const response = await server.request('POST', `/imports/${body.importId}/preview`, team.agent);
  assert.equal(response.status, 200);
});
