import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import { completeImport, uploadFile } from '../support/importClient.js';
import { createLead, pullActiveLeads } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { buildTextFile } from './fixtureFiles.js';

const FILE = buildTextFile(
  'Name,Phone',
  'ASHA  verma,098000 00001',
  'Ravi Verma,9800000001',
  'Meera Rao,9800000002',
  'Meera Rao,9800000002',
  'Dev Rao,9800000002',
);

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

function createExistingLead() {
  return createLead(server, team.otherAgent, {
    name: 'Asha Verma',
    phone: '+919800000001',
  });
}

test('classifies duplicates of stored leads and of earlier rows', async () => {
  await createExistingLead();

  const { body } = await uploadFile(server, team.owner, { file: FILE });

  assert.deepEqual(
    body.rows.map(row => row.duplicate?.kind),
    ['same_lead', 'same_phone', undefined, 'same_lead', 'same_phone'],
  );
  assert.deepEqual([body.newCount, body.sameLeadCount, body.samePhoneCount], [1, 2, 2]);
});

test("shows a manager the stored lead's name", async () => {
  await createExistingLead();

  const { body } = await uploadFile(server, team.manager, { file: FILE });

  assert.equal(body.samePhoneRows[0].duplicate.name, 'Asha Verma');
});

test("shows an agent only the assignee of a colleague's lead", async () => {
  const leadId = await createExistingLead();

  const { body } = await uploadFile(server, team.agent, { file: FILE });

  assert.deepEqual(body.samePhoneRows[0].duplicate, {
    kind: 'same_phone',
    leadId,
    name: null,
    assigneeDisplayName: 'Kiran Das',
  });
});

const DECISIONS = [
  [{}, ['Asha Verma', 'Meera Rao']],
  [{ samePhoneExceptions: [3] }, ['Asha Verma', 'Ravi Verma', 'Meera Rao']],
  [{ samePhoneAction: 'import' }, ['Asha Verma', 'Ravi Verma', 'Meera Rao', 'Dev Rao']],
  [{ samePhoneAction: 'import', samePhoneExceptions: [3] }, ['Asha Verma', 'Meera Rao', 'Dev Rao']],
];

for (const [options, expectedNames] of DECISIONS) {
  test(`follows the decision ${JSON.stringify(options)}`, async () => {
    await createExistingLead();

    await completeImport(server, team.owner, FILE, options);

    const leads = await pullActiveLeads(server, team.owner);
    assert.deepEqual(
      leads.map(lead => lead.name),
      expectedNames,
    );
  });
}

test('adds nothing when a file is imported again', async () => {
  await completeImport(server, team.owner, FILE, { samePhoneAction: 'import' });

  const leadImport = await completeImport(server, team.owner, FILE, { samePhoneAction: 'import' });

  assert.deepEqual([leadImport.importedCount, leadImport.skippedCount], [0, 5]);
});

test('creates each lead once when two members import a file simultaneously', async () => {
  await Promise.all([team.owner, team.agent].map(member => completeImport(server, member, FILE)));

  assert.equal((await pullActiveLeads(server, team.owner)).length, 2);
});
