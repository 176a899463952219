import { readSheet } from 'read-excel-file/node';
import { expect, test } from '../support/fixtures.js';
import { openSetting } from '../support/settingsScreens.js';

/** Resolves to `{ fileName, content }` of the shared file. */
async function exportAllLeads(device, formatLabel) {
  const { page } = device;
  await openSetting(page, 'Export');
  await page.getByRole('radio', { name: formatLabel }).click();
  await page.getByRole('button', { name: /^Export \d/ }).click();
  await expect.poll(() => device.getSharedFiles()).toHaveLength(1);
  const [{ fileName, base64 }] = await device.getSharedFiles();
  return { fileName, content: Buffer.from(base64, 'base64') };
}

async function importFile(api, actor, { fileName, content }) {
  const body = new FormData();
  body.append('file', new Blob([content]), fileName);
  const { importId } = await api.sendRequest(actor, 'POST /imports/preview', { body });
  await api.sendRequest(actor, `POST /imports/${importId}/start`, { body: {} });
  await expect
    .poll(() => api.sendRequest(actor, `GET /imports/${importId}`))
    .toMatchObject({ leadImport: { status: 'completed' } });
}

/** Creates one lead that fills every column with formula-like text, and one that fills the fewest. */
async function createRoundTripLeads(api, owner) {
  const agent = await api.createMember(owner);
  const category = await api.saveRecord(owner, 'category', { name: '@Home', color: 'green' });
  const firstTag = await api.saveRecord(owner, 'tag', { name: '-Site visit' });
  const secondTag = await api.saveRecord(owner, 'tag', { name: 'Pune, West' });
  const leads = await api.createLeads(owner, [
    {
      name: '=2+3',
      phone: '+919800000001',
      email: 'asha@example.com',
      source: 'walk_in',
      categoryId: category.id,
      tagIds: [firstTag.id, secondTag.id],
      priority: 'hot',
      status: 'proposal',
      assigneeId: agent.userId,
      value: '250000.50',
      updatedAt: '2025-03-31T19:00:00.000Z',
    },
    {
      name: 'आशा "Rao", 🙏',
      phone: '+525550000001',
      assigneeId: null,
      updatedAt: '2025-04-03T04:30:00.000Z',
    },
  ]);
  await api.createFollowUp(owner, leads[0], { dueAt: '2025-04-08T04:30:00.000Z' });
  return leads;
}

/** Includes notes, where the importer puts any cell that it cannot read. */
async function pullExportedFields(api, actor) {
  const records = await api.pullRecords(actor);
  return records.lead
    .filter(lead => !lead.deleted)
    .sort((first, second) => first.phone.localeCompare(second.phone))
    .map(({ id, updatedAt, fieldUpdatedAt, ...fields }) => ({
      ...fields,
      tagIds: new Set(fields.tagIds),
      dueAt: records.followUp.find(followUp => followUp.leadId === id)?.dueAt,
    }));
}

test('Acceptance check 11: exporting 3 leads shares a header row and 3 data rows', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  await api.createLeads(owner, [{ name: 'Arjun' }, { name: 'Meera' }, { name: 'Priya' }]);

  const { content } = await exportAllLeads(await openDevice({ user: owner }), 'Excel (XLSX)');

  const [header, ...names] = (await readSheet(content)).map(([firstCell]) => firstCell);
  expect([header, ...names.sort()]).toEqual(['Name', 'Arjun', 'Meera', 'Priya']);
});

for (const formatLabel of ['Excel (XLSX)', 'CSV']) {
  test(`an export as ${formatLabel} imports back unchanged`, async ({ api, openDevice }) => {
    const owner = await api.createOwner();
    const leads = await createRoundTripLeads(api, owner);
    const expectedFields = await pullExportedFields(api, owner);
    const file = await exportAllLeads(await openDevice({ user: owner }), formatLabel);
    await Promise.all(leads.map(lead => api.deleteLead(owner, lead)));

    await importFile(api, owner, file);

    expect(await pullExportedFields(api, owner)).toEqual(expectedFields);
  });
}
