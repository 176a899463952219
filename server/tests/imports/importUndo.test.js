import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import { completeImport, completeUndo } from '../support/importClient.js';
import { pullActiveLeads, pullRecords, saveRecord } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { buildLeadFile, buildTextFile } from './fixtureFiles.js';

const FILE = buildTextFile(
  'Name,Phone,Next follow-up',
  'Asha,9800000001,2031-02-03',
  'Meera,9800000002,',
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

test('removes the leads of every batch', async () => {
  const { id } = await completeImport(server, team.agent, buildLeadFile(501));

  const leadImport = await completeUndo(server, team.agent, id);

  assert.equal(leadImport.removedCount, 501);
  assert.deepEqual(await pullActiveLeads(server, team.agent), []);
});

test('cancels the imported follow-ups', async () => {
  const { id } = await completeImport(server, team.owner, FILE);

  await completeUndo(server, team.owner, id);

  const [followUp] = await pullRecords(server, team.owner, 'followUp');
  assert.equal(followUp.state, 'cancelled');
});

const EDITS_BY_ENTITY = {
  lead: ({ leadId }) => ({ id: leadId, notes: 'Wants 3 kW' }),
  message: ({ leadId }) => ({ leadId, body: 'Hello' }),
  activity: ({ leadId }) => ({ leadId, kind: 'call', detail: { outcome: 'no_answer' } }),
  followUp: ({ id }) => ({ id, dueAt: '2031-03-01T04:30:00.000Z' }),
};

for (const [entity, buildValues] of Object.entries(EDITS_BY_ENTITY)) {
  test(`keeps a lead whose ${entity} was written after the import`, async () => {
    const { id } = await completeImport(server, team.owner, FILE);
    const [followUp] = await pullRecords(server, team.owner, 'followUp');
    await saveRecord(server, team.manager, entity, buildValues(followUp));

    const leadImport = await completeUndo(server, team.owner, id);

    const leads = await pullActiveLeads(server, team.owner);
    assert.deepEqual(
      leads.map(lead => lead.name),
      ['Asha'],
    );
    assert.equal(leadImport.keptCount, 1);
  });
}

test('keeps the stored leads that the import skipped', async () => {
  await completeImport(server, team.owner, FILE);
  const { id } = await completeImport(server, team.owner, FILE);

  await completeUndo(server, team.owner, id);

  assert.equal((await pullActiveLeads(server, team.owner)).length, 2);
});

test('attributes the deletions to the member who requested the undo', async () => {
  const { id } = await completeImport(server, team.agent, FILE);

  await completeUndo(server, team.manager, id);

  const activities = await pullRecords(server, team.owner, 'activity');
  assert.equal(activities.find(({ kind }) => kind === 'deleted').userId, team.manager.userId);
});

test('imports the file again after an undo', async () => {
  const { id } = await completeImport(server, team.owner, FILE);
  await completeUndo(server, team.owner, id);

  const leadImport = await completeImport(server, team.owner, FILE);

  assert.equal(leadImport.importedCount, 2);
});
