import {
  AGENT_ID,
  buildCategory,
  buildFollowUp,
  buildLead,
  buildTag,
} from '@leadlark/domain/testing/recordFactories';
import { createTestDevice } from '../../testing/createTestDevice.js';
import { exportLeads } from './exportThunks.js';
import { readCsvRows, readXlsxSheets } from './testing/spreadsheetReaders.js';

async function exportLead(fileFormat, lead, records) {
  const device = await createTestDevice({ records: { lead: [lead], ...records } });
  await device.dispatch(exportLeads([lead], fileFormat));
  return device.controls.getSharedFiles()[0];
}

/** Resolves to the exported cells of lead by header. */
async function exportCells(fileFormat, lead, records) {
  const file = await exportLead(fileFormat, lead, records);
  const [headers, cells] =
    fileFormat === 'csv' ? readCsvRows(file) : (await readXlsxSheets(file)).Leads;
  return Object.fromEntries(headers.map((header, index) => [header, cells[index]]));
}

function exportFormulaCells(fileFormat) {
  const tag = buildTag({ name: '-Site visit' });
  const category = buildCategory({ name: '@Home' });
  const lead = buildLead({
    name: '=2+3',
    tagIds: [tag.id],
    categoryId: category.id,
    value: '250000.00',
  });
  return exportCells(fileFormat, lead, { tag: [tag], category: [category] });
}

describe.each(['xlsx', 'csv'])('the format %s', fileFormat => {
  test('has the twelve columns in order', async () => {
    const cells = await exportCells(fileFormat, buildLead());

    expect(Object.keys(cells).join()).toBe(
      'Name,Phone,Email,Source,Category,Tags,Priority,Status,Assignee,Value,Created,Next follow-up',
    );
  });

  test('has labels and names instead of enum values and ids', async () => {
    const lead = buildLead({
      source: 'walk_in',
      priority: 'hot',
      status: 'proposal',
      assigneeId: AGENT_ID,
    });

    expect(await exportCells(fileFormat, lead)).toMatchObject({
      Source: 'Walk-in',
      Priority: 'Hot',
      Status: 'Proposal',
      Assignee: 'Anita Agent',
    });
  });

  test('has empty cells for absent values', async () => {
    expect(await exportCells(fileFormat, buildLead({ assigneeId: null }))).toMatchObject({
      Email: null,
      Category: null,
      Tags: null,
      Assignee: null,
      Value: null,
      'Next follow-up': null,
    });
  });

  test('joins tag names and omits deleted tags', async () => {
    const tags = [buildTag(), buildTag({ name: 'Old', deleted: true }), buildTag({ name: 'Loan' })];
    const lead = buildLead({ tagIds: tags.map(tag => tag.id) });

    expect((await exportCells(fileFormat, lead, { tag: tags })).Tags).toBe('Rooftop, Loan');
  });

  test.each(['आशा 🙏', 'Renée D’Souza', 'Rao, "Meera" <& Sons>'])(
    'keeps the name %s',
    async name => {
      expect((await exportCells(fileFormat, buildLead({ name }))).Name).toBe(name);
    },
  );

  test.each([
    ['0.00', 0],
    ['999999999999.99', 999999999999.99],
  ])('keeps the value %s exact', async (value, expectedCell) => {
    expect((await exportCells(fileFormat, buildLead({ value }))).Value).toBe(expectedCell);
  });
});

describe('an XLSX file', () => {
  test('has the phone number as text with its plus', async () => {
    expect((await exportCells('xlsx', buildLead())).Phone).toBe('+919800000001');
  });

  test('keeps formula-like text as text', async () => {
    expect(await exportFormulaCells('xlsx')).toMatchObject({
      Name: '=2+3',
      Tags: '-Site visit',
      Category: '@Home',
      Value: 250000,
    });
  });

  test('has date cells in local wall time', async () => {
    const cells = await exportCells('xlsx', buildLead({ createdAt: '2026-03-31T19:00:00.000Z' }));

    // The cell is a fraction of a day, which read-excel-file can truncate by a millisecond.
    expect(cells.Created.getTime()).toBeCloseTo(Date.parse('2026-04-01T00:30:00.000Z'), -1);
  });
});

describe('a CSV file', () => {
  async function exportText(lead) {
    const { base64 } = await exportLead('csv', lead);
    return Buffer.from(base64, 'base64').toString();
  }

  test('marks the phone number as text', async () => {
    expect((await exportCells('csv', buildLead())).Phone).toBe("'+919800000001");
  });

  test('escapes formula-like text', async () => {
    expect(await exportFormulaCells('csv')).toMatchObject({
      Name: "'=2+3",
      Tags: "'-Site visit",
      Category: "'@Home",
      Value: 250000,
    });
  });

  test('quotes text that has a semicolon', async () => {
    expect(await exportText(buildLead({ name: 'Asha;=2+3' }))).toContain('\n"Asha;=2+3",');
  });

  test('starts with exactly one byte order mark', async () => {
    expect(await exportText(buildLead({ name: 'आशा' }))).toMatch(/^\uFEFF"Name"[^\uFEFF]+$/);
  });

  test('has dates in local wall time', async () => {
    const cells = await exportCells('csv', buildLead({ createdAt: '2026-03-31T19:00:00.000Z' }));

    expect(cells.Created).toBe('2026-04-01 00:30');
  });

  test('has the earliest open follow-up', async () => {
    const lead = buildLead();
    const followUp = [
      { dueAt: '2026-04-09T04:30:00.000Z' },
      { dueAt: '2026-04-08T04:30:00.000Z' },
      { dueAt: '2026-04-07T04:30:00.000Z', state: 'cancelled' },
    ].map(fields => buildFollowUp({ leadId: lead.id, ...fields }));

    const cells = await exportCells('csv', lead, { followUp });

    expect(cells['Next follow-up']).toBe('2026-04-08 10:00');
  });
});
