import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildTextFile } from './fixtureFiles.js';
import { previewFile, readLeads, readLeadWithColumn } from './previewFile.js';

async function readRowWithPhone(text) {
  const { rows } = await previewFile(buildTextFile('Name,Phone', `Asha,"${text}"`));
  return rows[0];
}

describe('phone numbers', () => {
  const SPELLINGS = [
    '098000 00001',
    '919800000001',
    '0091 98000 00001',
    '+91 098000 00001',
    '\u202A+91 98000 00001\u202C',
    '+91\u200E 98000\u200E00001',
    '९८००० ००००१',
    '9800000001.0',
    '9.800000001E+09',
    "'+919800000001",
    '9,800,000,001',
    '9800000001 / 9800000002',
    '9800000001 9800000002',
    '9800000001-9800000002',
    '98000 00001 98000 00002',
    '+91 98000 00001 +91 98000 00002',
  ];

  for (const text of SPELLINGS) {
    test(`normalizes ${text}`, async () => {
      const { lead } = await readRowWithPhone(text);

      assert.equal(lead.phone, '+919800000001');
    });
  }

  test("drops Mexico's retired mobile prefix", async () => {
    const { lead } = await readRowWithPhone('+52 1 55 5000 0001');

    assert.equal(lead.phone, '+525550000001');
  });

  for (const [text, code] of [
    ['98000001', 'phone_invalid'],
    ['9.198E+11', 'phone_shortened'],
    ['9,198E+11', 'phone_shortened'],
    ['', 'phone_missing'],
  ]) {
    test(`reports "${text}" as ${code}`, async () => {
      const { error } = await readRowWithPhone(text);

      assert.equal(error.code, code);
    });
  }

  test('uses another phone column when the mapped one is empty', async () => {
    const leads = await readLeads(
      buildTextFile('Name,Home Phone,Mobile Phone', 'Asha,,9800000001', 'Meera,9800000002,'),
    );

    assert.equal(leads[1].phone, '+919800000002');
  });

  test('uses another phone column when the mapped one is invalid, and keeps its text', async () => {
    const [lead] = await readLeads(
      buildTextFile('Name,Mobile,Alternate Phone', 'Asha,121,9800000002'),
    );

    assert.deepEqual([lead.phone, lead.notes], ['+919800000002', 'Mobile: 121']);
  });

  test('recognizes the header "Alternate Number"', async () => {
    const [lead] = await readLeads(
      buildTextFile('Name,Mobile,Alternate Number', 'Asha,NA,9800000002'),
    );

    assert.equal(lead.phone, '+919800000002');
  });

  for (const headers of [
    'Consumer number,Your mobile number',
    'Lead ID,Handy',
    'Contact ID,wa_id',
  ]) {
    test(`maps the phone to the second of the columns ${headers}`, async () => {
      const [lead] = await readLeads(
        buildTextFile(`Name,${headers}`, 'Asha,9700000077,9800000001'),
      );

      assert.equal(lead.phone, '+919800000001');
    });
  }

  for (const [cells, expectedPhone] of [
    ['1,9175550100', '+19175550100'],
    ['0044,7400123456', '+447400123456'],
    ['44.0,7400123456', '+447400123456'],
    ['GB,7400123456', '+447400123456'],
    ['44,447400123456', '+447400123456'],
    ['91,9198000001', '+919198000001'],
  ]) {
    test(`combines the Country code and Phone cells ${cells}`, async () => {
      const [lead] = await readLeads(buildTextFile('Name,Country code,Phone', `Asha,${cells}`));

      assert.equal(lead.phone, expectedPhone);
    });
  }
});

describe('names', () => {
  test('does not take a City column for the name', async () => {
    const { mapping } = await previewFile(buildTextFile('Phone,City', '9800000001,Pune'));

    assert.equal(mapping.name, null);
  });

  test("prefers a form's name question to a Company name column", async () => {
    const [lead] = await readLeads(
      buildTextFile('Company name,What is your name?,Phone', 'Rao Textiles,Asha,9800000001'),
    );

    assert.equal(lead.name, 'Asha');
  });

  for (const surname of ['Na', '🌞']) {
    test(`keeps the surname ${surname}`, async () => {
      const [lead] = await readLeads(
        buildTextFile('First name,Surname,Phone', `Li,${surname},9800000001`),
      );

      assert.equal(lead.name, `Li ${surname}`);
    });
  }

  for (const row of [
    'Asha,Verma',
    'Asha Verma,Verma',
    'Asha Verma,VERMA',
    'Asha Verma,NULL',
    'Asha Verma,-',
  ]) {
    test(`joins the Name and Surname cells ${row}`, async () => {
      const [lead] = await readLeads(buildTextFile('Name,Surname,Phone', `${row},9800000001`));

      assert.equal(lead.name, 'Asha Verma');
    });
  }
});

describe('row errors', () => {
  const ROWS_BY_CODE = {
    name_missing: ',9800000001,',
    name_too_long: `${'a'.repeat(121)},9800000001,`,
    notes_too_long: `Asha,9800000001,${'a'.repeat(10_001)}`,
    too_many_cells: 'Asha,9800000001,Call back, after 5',
  };

  for (const [code, row] of Object.entries(ROWS_BY_CODE)) {
    test(`counts ${code}`, async () => {
      const preview = await previewFile(buildTextFile('Name,Phone,Notes', row));

      assert.deepEqual(preview.errorCountsByCode, { [code]: 1 });
    });
  }
});

describe('optional fields', () => {
  for (const text of ['₹2,50,000', '2.5 lakh']) {
    test(`reads the value ${text}`, async () => {
      const lead = await readLeadWithColumn('Value', text);

      assert.equal(lead.value, '250000.00');
    });
  }

  const UNREADABLE_CELLS = [
    ['Value', '2-3 lakh', 'value', null],
    ['Value', '1.250', 'value', null],
    ['Email', 'asha at example', 'email', null],
    ['Status', 'Site survey', 'status', 'new'],
    ['Created', '2031-01-01', 'createdAt', null],
    ['Next follow-up', 'after Diwali', 'nextFollowUpAt', null],
    ['Assignee', 'Ravi', 'assigneeId', null],
  ];

  for (const [header, text, field, expectedValue] of UNREADABLE_CELLS) {
    test(`moves the unreadable ${header} "${text}" to the notes`, async () => {
      const lead = await readLeadWithColumn(header, text);

      assert.deepEqual([lead[field], lead.notes], [expectedValue, `${header}: ${text}`]);
    });
  }

  test('reads 98.000 as thousands when the column has a decimal comma', async () => {
    const leads = await readLeads(
      buildTextFile('Name;Phone;Value', 'Asha;9800000001;98.000', 'Meera;9800000002;12,50'),
    );

    assert.equal(leads[0].value, '98000.00');
  });

  test('does not read 1250.505 as thousands when the column has a decimal comma', async () => {
    const leads = await readLeads(
      buildTextFile('Name;Phone;Value', 'Asha;9800000001;1250.505', 'Meera;9800000002;12,50'),
    );

    assert.equal(leads[0].value, null);
  });

  test('treats N/A as an empty cell', async () => {
    const lead = await readLeadWithColumn('Email', 'N/A');

    assert.equal(lead.notes, '');
  });

  test('does not split an existing tag name that contains a comma', async () => {
    const context = { tagNames: ['Pune, West'] };

    const lead = await readLeadWithColumn('Tags', 'Pune, West, Solar', { context });

    assert.deepEqual(lead.tagNames, ['Pune, West', 'Solar']);
  });

  test('moves a tag that an agent may not create to the notes', async () => {
    const context = { actor: { userId: 'arjun', role: 'agent' }, tagNames: ['solar'] };

    const lead = await readLeadWithColumn('Tags', 'Solar, Expo', { context });

    assert.deepEqual([lead.tagNames, lead.notes], [['Solar'], 'Tags: Expo']);
  });

  test('does not assign by a display name that two members share', async () => {
    const members = ['first', 'second'].map(userId => ({
      userId,
      displayName: 'Ravi',
      email: `${userId}@example.com`,
    }));

    const lead = await readLeadWithColumn('Assignee', 'Ravi', { context: { members } });

    assert.equal(lead.assigneeId, null);
  });
});

describe('dates', () => {
  test('decides the order per column', async () => {
    const file = buildTextFile(
      'Name,Phone,Created,Next follow-up',
      'Asha,9800000001,03/04/2026,03/04/2027',
      'Meera,9800000002,13/04/2026,04/13/2027',
    );

    const leads = await readLeads(file);

    assert.deepEqual(
      leads.map(lead => [lead.createdAt, lead.nextFollowUpAt]),
      [
        ['2026-04-02T18:30:00.000Z', '2027-03-04T04:30:00.000Z'],
        ['2026-04-12T18:30:00.000Z', '2027-04-13T04:30:00.000Z'],
      ],
    );
  });

  for (const [country, order] of [
    ['IN', 'day_first'],
    ['US', 'month_first'],
  ]) {
    test(`reports an ambiguous column as ${order} in ${country}`, async () => {
      const preview = await previewFile(
        buildTextFile('Name,Phone,Date', 'Asha,+919800000001,03/04/2026'),
        { context: { country } },
      );

      assert.deepEqual(preview.dateOrders.createdAt, { order, isAmbiguous: true });
    });
  }

  test('applies the chosen order and time zone', async () => {
    const options = { dateOrders: { createdAt: 'month_first' }, timeZone: 'Europe/London' };

    const lead = await readLeadWithColumn('Created', '03/04/2026', { options });

    assert.equal(lead.createdAt, '2026-03-04T00:00:00.000Z');
  });
});

describe('editable choices', () => {
  const STATUS_FILE = buildTextFile(
    'Name,Phone,Stage',
    'Asha,9800000001,Site survey',
    'Meera,9800000002,SITE SURVEY',
    'Ravi,9800000003,Won',
  );

  test('lists the distinct status texts with their detected values', async () => {
    const preview = await previewFile(STATUS_FILE);

    assert.deepEqual(preview.valueMappings.status, [
      { text: 'Site survey', rowCount: 2, value: null },
      { text: 'Won', rowCount: 1, value: 'converted' },
    ]);
  });

  test('applies a chosen status value to every spelling of its text', async () => {
    const options = { valueMappings: { status: [{ text: 'Site survey', value: 'qualified' }] } };

    const leads = await readLeads(STATUS_FILE, { options });

    assert.deepEqual(
      leads.map(lead => lead.status),
      ['qualified', 'qualified', 'converted'],
    );
  });

  test('takes a chosen column away from its detected field', async () => {
    const { mapping } = await previewFile(STATUS_FILE, { options: { mapping: { category: 2 } } });

    assert.deepEqual([mapping.category, mapping.status], [2, null]);
  });

  test('leaves an ignored column out of the notes', async () => {
    const lead = await readLeadWithColumn('Ad id', '123', { options: { ignoredColumns: [2] } });

    assert.equal(lead.notes, '');
  });
});
