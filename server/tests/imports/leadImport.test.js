import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { completeImport, uploadFile, waitForImportStatus } from '../support/importClient.js';
import { listAlertTitles } from '../support/pushClient.js';
import { pullActiveLeads, pullRecords, saveRecord } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { buildDateCell, buildLeadFile, buildTextFile, buildWorkbook } from './fixtureFiles.js';

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

async function downloadFailedRows(importId) {
  const { body } = await server
    .request('GET', `/imports/${importId}/failed-rows`, team.owner)
    .expect(200);
  return Buffer.from(body.base64, 'base64').toString();
}

const EXPORT_HEADER =
  'Name,Phone,Email,Source,Category,Tags,Priority,Status,Assignee,Value,Created,Next follow-up';
const EXPORT_FILES = {
  CSV: buildTextFile(
    `\uFEFF${EXPORT_HEADER}`,
    `'=2+3,'+919800000001,asha@example.com,Walk-in,'@Home,"'-Site visit, Solar",Hot,Proposal,Arjun Shah,250000,2026-04-13 15:00,2031-02-03 11:10`,
  ),
  XLSX: buildWorkbook({
    Leads: [
      EXPORT_HEADER.split(','),
      [
        '=2+3',
        '+919800000001',
        'asha@example.com',
        'Walk-in',
        '@Home',
        '-Site visit, Solar',
        'Hot',
        'Proposal',
        'Arjun Shah',
        250000,
        buildDateCell('2026-04-13T15:00', 'yyyy-mm-dd hh:mm'),
        buildDateCell('2031-02-03T11:10'),
      ],
    ],
  }),
};

for (const [format, file] of Object.entries(EXPORT_FILES)) {
  test(`imports Leadlark's own ${format} export unchanged`, async () => {
    await completeImport(server, team.owner, file);

    const { changes } = (await server.request('GET', '/sync', team.owner)).body;
    const [lead] = changes.lead;
    assert.deepEqual(lead, {
      ...lead,
      name: '=2+3',
      phone: '+919800000001',
      email: 'asha@example.com',
      source: 'walk_in',
      categoryId: changes.category.find(({ name }) => name === '@Home').id,
      tagIds: ['-Site visit', 'Solar'].map(name => changes.tag.find(tag => tag.name === name).id),
      priority: 'hot',
      status: 'proposal',
      assigneeId: team.agent.userId,
      value: '250000.00',
      notes: '',
      createdAt: '2026-04-13T09:30:00.000Z',
    });
    assert.equal(changes.followUp[0].dueAt, '2031-02-03T05:40:00.000Z');
  });
}

test('dates a conversion from its own column, otherwise from the creation date', async () => {
  const file = buildTextFile(
    'Name,Phone,Status,Created,Converted on',
    'Asha,9800000001,Won,2026-04-13,',
    'Meera,9800000002,Won,2026-04-13,2026-05-02',
  );

  await completeImport(server, team.owner, file);

  const leads = await pullActiveLeads(server, team.owner);
  assert.deepEqual(
    leads.map(lead => lead.convertedAt),
    ['2026-04-12T18:30:00.000Z', '2026-05-01T18:30:00.000Z'],
  );
});

test('creates a follow-up that reminds only the assignee', async () => {
  const file = buildTextFile('Name,Phone,Follow-up date', 'Asha,9800000001,2031-02-03');

  await completeImport(server, team.owner, file, { assigneeIds: [team.agent.userId] });

  const [{ ownerId, scheduledBy }] = await pullRecords(server, team.agent, 'followUp');
  assert.deepEqual([ownerId, scheduledBy], [team.agent.userId, null]);
});

test('applies the chosen source and tags', async () => {
  const tagId = await saveRecord(server, team.owner, 'tag', { name: 'Expo' });

  await completeImport(server, team.owner, buildLeadFile(1), {
    source: 'referral',
    tagIds: [tagId],
  });

  const [lead] = await pullActiveLeads(server, team.owner);
  assert.deepEqual([lead.source, lead.tagIds], ['referral', [tagId]]);
});

test('distributes leads evenly across batches, with one alert per assignee', async () => {
  const assignees = [team.manager, team.agent, team.otherAgent];

  await completeImport(server, team.owner, buildLeadFile(1002), {
    assigneeIds: assignees.map(member => member.userId),
  });

  for (const assignee of assignees) {
    assert.deepEqual(await listAlertTitles(server, assignee), ['334 leads assigned to you']);
  }
});

test('does not alert the importer to their own leads', async () => {
  await completeImport(server, team.owner, buildLeadFile(2));

  assert.deepEqual(await listAlertTitles(server, team.owner), []);
});

test('leaves a lead with an empty Assignee cell unassigned', async () => {
  await completeImport(
    server,
    team.owner,
    buildTextFile('Name,Phone,Assignee', 'Asha,9800000001,'),
  );

  const [lead] = await pullActiveLeads(server, team.owner);
  assert.equal(lead.assigneeId, null);
});

test("assigns an agent's import to the agent, whatever the file says", async () => {
  await completeImport(
    server,
    team.agent,
    buildTextFile('Name,Phone,Assignee', 'Asha,9800000001,Kiran Das'),
  );

  const [lead] = await pullActiveLeads(server, team.owner);
  assert.equal(lead.assigneeId, team.agent.userId);
});

test('forbids an agent to import for a colleague', async () => {
  const { body } = await uploadFile(server, team.agent, { file: buildLeadFile(1) });

  const response = await server
    .request('POST', `/imports/${body.importId}/start`, team.agent)
    .send({ assigneeIds: [team.otherAgent.userId] });

  assertApiError(response, 403, 'forbidden');
});

test('starts one import for two simultaneous requests', async () => {
  const { body } = await uploadFile(server, team.owner, { file: buildLeadFile(3) });
  const sendStart = () =>
    server.request('POST', `/imports/${body.importId}/start`, team.owner).expect(202);

  await Promise.all([sendStart(), sendStart()]);

  const leadImport = await waitForImportStatus(server, team.owner, body.importId, 'completed');
  assert.deepEqual([leadImport.importedCount, leadImport.skippedCount], [3, 0]);
});

test('returns the failed rows as a CSV file without formulas', async () => {
  const leadImport = await completeImport(
    server,
    team.owner,
    buildTextFile('Name,Phone', 'Asha,9800000001', '=2+3,'),
  );

  const csv = await downloadFailedRows(leadImport.id);

  assert.equal(
    csv,
    "\uFEFFImport problem,Name,Phone\r\nRow 3: The phone number is missing.,'=2+3,",
  );
});

test('imports a corrected failed-rows file without its reason column', async () => {
  const leadImport = await completeImport(server, team.owner, buildTextFile('Name,Phone', '=2+3,'));
  const csv = await downloadFailedRows(leadImport.id);

  await completeImport(server, team.owner, buildTextFile(`${csv}9800000001`));

  const [lead] = await pullActiveLeads(server, team.owner);
  assert.deepEqual([lead.name, lead.notes], ['=2+3', '']);
});

test('lists only their own imports for an agent', async () => {
  await completeImport(server, team.owner, buildLeadFile(1));
  const ownImport = await completeImport(server, team.agent, buildLeadFile(2));

  const { body } = await server.request('GET', '/imports', team.agent);

  assert.deepEqual(body.leadImports, [ownImport]);
});
