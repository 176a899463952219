import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import iconv from 'iconv-lite';
import {
  buildDateCell,
  buildLeadFile,
  buildTextFile,
  buildWorkbook,
  buildZipArchive,
} from './fixtureFiles.js';
import { previewFile, readLeads } from './previewFile.js';

describe('variants of one file', () => {
  const HEADER = 'Name,Phone,Status,Created';
  const ROW = 'Renée D’Souza,9800000001,Qualified,13/04/2026';
  const CLEAN_TEXT = `${HEADER}\n${ROW}\n`;
  const SHEET = [
    HEADER.split(','),
    ['Renée D’Souza', 919800000001, 'Qualified', buildDateCell('2026-04-13T00:00')],
  ];

  const VARIANTS = {
    'UTF-8': CLEAN_TEXT,
    'UTF-8 with a BOM': `\uFEFF${CLEAN_TEXT}`,
    'Windows-1252': iconv.encode(CLEAN_TEXT, 'windows-1252'),
    'UTF-16LE': iconv.encode(CLEAN_TEXT, 'utf-16le', { addBOM: true }),
    semicolons: CLEAN_TEXT.replaceAll(',', ';'),
    tabs: CLEAN_TEXT.replaceAll(',', '\t'),
    'a sep= line': `sep=;\n${CLEAN_TEXT.replaceAll(',', ';')}`,
    'spaces around cells': CLEAN_TEXT.replaceAll(',', ' , '),
    'CRLF line endings': CLEAN_TEXT.replaceAll('\n', '\r\n'),
    'CR line endings': CLEAN_TEXT.replaceAll('\n', '\r'),
    'upper case': CLEAN_TEXT.replace(HEADER, HEADER.toUpperCase()).replace(
      'Qualified',
      'QUALIFIED',
    ),
    'a title, empty rows and "  MOBILE NO. "': `April leads\n\n${HEADER.replace('Phone', '  MOBILE NO. ')}\n,,,\n${ROW}\n\n`,
    'a letterhead with a phone number': `Acme Solar,9800000099\n${CLEAN_TEXT}`,
    'a trailing end-of-file marker': `${CLEAN_TEXT}\x1A`,
    'a repeated header': `${CLEAN_TEXT}${HEADER}`,
    'a month name': CLEAN_TEXT.replace('13/04/2026', '13-Apr-26'),
    'XLSX with numeric and date cells': buildWorkbook({ Leads: SHEET }),
    'XLSX with a cover sheet': buildWorkbook({ Cover: [['April'], ['Acme Solar']], Leads: SHEET }),
  };

  for (const [description, content] of Object.entries(VARIANTS)) {
    test(`reads the same lead with ${description}`, async () => {
      const leads = await readLeads(Buffer.from(content));

      assert.deepEqual(
        leads.map(({ name, phone, status, createdAt, notes }) => [
          name,
          phone,
          status,
          createdAt,
          notes,
        ]),
        [['Renée D’Souza', '+919800000001', 'qualified', '2026-04-12T18:30:00.000Z', '']],
      );
    });
  }
});

describe('text files', () => {
  test('keeps Devanagari in UTF-8 without a BOM', async () => {
    const [lead] = await readLeads(buildTextFile('Name,Phone', 'आशा,9800000001'));

    assert.equal(lead.name, 'आशा');
  });

  test('detects Windows-1252 when the first accent is 300 kB into the file', async () => {
    const text = `Name,Phone${'\n'.repeat(300_000)}Renée,9800000001`;

    const [lead] = await readLeads(iconv.encode(text, 'windows-1252'));

    assert.equal(lead.name, 'Renée');
  });

  test('reads a Facebook lead download', async () => {
    const text =
      'created_time\troof_size?\tfull_name\tphone_number\n2026-03-31T14:00:00-05:00\t400 sq ft\tAsha Verma\tp:+919800000001\n';

    const leads = await readLeads(iconv.encode(text, 'utf-16le', { addBOM: true }));

    assert.deepEqual(
      leads.map(({ name, phone, createdAt, notes }) => [name, phone, createdAt, notes]),
      [['Asha Verma', '+919800000001', '2026-03-31T19:00:00.000Z', 'roof_size?: 400 sq ft']],
    );
  });

  test('reads a Google Contacts export', async () => {
    const file = buildTextFile(
      'Given Name,Family Name,Group Membership,Phone 1 - Type,Phone 1 - Value',
      'Asha,Verma,* myContacts ::: Solar,Mobile,+91 98000 00001 ::: +91 98000 00002',
    );

    const [{ name, phone, tagNames, notes }] = await readLeads(file);

    assert.deepEqual(
      [name, phone, tagNames, notes],
      ['Asha Verma', '+919800000001', ['Solar'], 'Phone 1 - Value: +91 98000 00002'],
    );
  });

  test('reads semicolons with a decimal comma', async () => {
    const [{ name, value }] = await readLeads(
      buildTextFile('Name;Mobile;Value', '"Rao, Meera";9800000003;1.250,50'),
    );

    assert.deepEqual([name, value], ['Rao, Meera', '1250.50']);
  });

  test('reads a quoted cell after a comma and a space', async () => {
    const [lead] = await readLeads(buildTextFile('Phone, Name', '9800000003, "Rao, Meera"'));

    assert.equal(lead.name, 'Rao, Meera');
  });

  test('keeps the space before a quotation inside a quoted cell', async () => {
    const [lead] = await readLeads(buildTextFile('Phone,Name', '9800000003,"Rao, ""Meera"""'));

    assert.equal(lead.name, 'Rao, "Meera"');
  });

  for (const [firstLine, expectedCode] of [
    ['Asha,98000', 'phone_invalid'],
    ['April leads', 'phone_missing'],
  ]) {
    test(`does not read the first line "${firstLine}" as a header`, async () => {
      const { rows } = await previewFile(
        buildTextFile(firstLine, 'Meera,9800000002', 'Dev,9800000003'),
      );

      assert.deepEqual([rows[0].error.code, rows[1].lead.name], [expectedCode, 'Meera']);
    });
  }

  test('keeps the first row of a file without a header', async () => {
    const leads = await readLeads(buildTextFile('9800000001,Asha', '9800000002,Meera'));

    assert.deepEqual(
      leads.map(lead => lead.name),
      ['Asha', 'Meera'],
    );
  });
});

describe('workbooks', () => {
  test('numbers rows as the spreadsheet does', async () => {
    const { rows } = await previewFile(
      buildWorkbook({ Leads: [[], ['Name', 'Phone'], [], ['Asha', 9800000001]] }),
    );

    assert.equal(rows[0].rowNumber, 4);
  });

  test('reads the chosen sheet', async () => {
    const file = buildWorkbook({ March: [['Asha', 9800000001]], April: [['Meera', 9800000002]] });

    const [lead] = await readLeads(file, { options: { sheetName: 'April' } });

    assert.equal(lead.name, 'Meera');
  });

  test('rounds a numeric value with three decimals', async () => {
    const [lead] = await readLeads(
      buildWorkbook({
        Leads: [
          ['Name', 'Phone', 'Value'],
          ['Asha', 9800000001, 1.256],
        ],
      }),
    );

    assert.equal(lead.value, '1.26');
  });

  for (const numberFormat of ['m/d/yy h:mm', 'yyyy-mm-dd hh:mm']) {
    test(`reads a date cell with format ${numberFormat} in the 1904 date system`, async () => {
      const createdCell = { t: 'n', v: 44_663.5, z: numberFormat };
      const rows = [
        ['Name', 'Phone', 'Created'],
        ['Asha', '9800000001', createdCell],
      ];

      const [lead] = await readLeads(buildWorkbook({ Leads: rows }, 'xlsx', { date1904: true }));

      assert.equal(lead.createdAt, '2026-04-13T06:30:00.000Z');
    });
  }
});

describe('vCard files', () => {
  const VERSION_2_FILE = Buffer.from(
    [
      'BEGIN:VCARD',
      'VERSION:2.1',
      'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=A4=86=E0=',
      '=A4=B6=E0=A4=BE',
      'TEL;CELL;PREF:+919800000001',
      'PHOTO;ENCODING=BASE64;JPEG:AAAA',
      ' AA==',
      '',
      'END:VCARD',
      'BEGIN:VCARD',
      'VERSION:2.1',
      'FN:Meera',
      'END:VCARD',
    ].join('\r\n'),
  );

  test('decodes a quoted-printable name that is wrapped inside a character', async () => {
    const [lead] = await readLeads(VERSION_2_FILE);

    assert.equal(lead.name, 'आशा');
  });

  test('reports a card without a phone as a row error', async () => {
    const { rows } = await previewFile(VERSION_2_FILE);

    assert.deepEqual(rows[1], {
      rowNumber: 2,
      error: { code: 'phone_missing', message: 'The phone number is missing.' },
    });
  });

  for (const [description, separator] of [
    ['no line break', ''],
    ['a byte order mark', '\n\uFEFF'],
  ]) {
    test(`separates two cards with ${description} between them`, async () => {
      const cards = ['FN:Asha\nTEL:9800000001', 'FN:Meera\nTEL:9800000002'].map(
        properties => `BEGIN:VCARD\nVERSION:3.0\n${properties}\nEND:VCARD`,
      );

      const leads = await readLeads(Buffer.from(cards.join(separator)));

      assert.deepEqual(
        leads.map(lead => lead.name),
        ['Asha', 'Meera'],
      );
    });
  }

  test('reads a version 3 card, preferring its mobile number', async () => {
    const file = buildTextFile(
      'BEGIN:VCARD',
      'VERSION:3.0',
      'N:Rao;Meera;;;',
      'ORG:Rao\\, Sons;',
      'TEL;type=WORK:98000 00002',
      'item1.TEL;type=CELL:98000 00001',
      'NOTE:3 kW\\nSouth',
      'END:VCARD',
    );

    const [{ name, phone, notes }] = await readLeads(file);

    assert.deepEqual(
      [name, phone, notes],
      ['Meera Rao', '+919800000001', '3 kW\nSouth\nPhone: 98000 00002\nCompany: Rao, Sons'],
    );
  });
});

describe('rejected files', () => {
  const REJECTED_FILES = [
    ['zero bytes', 'file_empty', () => Buffer.alloc(0)],
    ['blank lines', 'file_empty', () => buildTextFile('', ' ', ',,')],
    ['a header without rows', 'file_empty', () => buildTextFile('Name,Phone')],
    ['an empty workbook', 'file_empty', () => buildWorkbook({ Leads: [] })],
    ['a legacy workbook', 'file_legacy_xls', () => buildWorkbook({ Leads: [['Asha']] }, 'xls')],
    ['a PDF file', 'file_format_unsupported', () => Buffer.from('%PDF-1.4\n%\xe2\xe3\n', 'latin1')],
    ['an HTML table', 'file_format_unsupported', () => buildTextFile('<table><tr><td>Asha')],
    [
      'another kind of archive',
      'file_format_unsupported',
      () => buildZipArchive({ 'content.xml': Buffer.alloc(1) }),
    ],
    [
      'a truncated workbook',
      'file_unreadable',
      () => buildWorkbook({ Leads: [['Asha']] }).subarray(0, 900),
    ],
    [
      'a workbook with invalid XML',
      'file_unreadable',
      () => buildZipArchive({ 'xl/workbook.xml': Buffer.from('<') }),
    ],
    [
      'a truncated vCard',
      'file_unreadable',
      () => buildTextFile('BEGIN:VCARD', 'VERSION:3.0', 'FN:Asha'),
    ],
    [
      'an unclosed quote',
      'file_quote_unclosed',
      () => buildTextFile('Name,Phone', '"Asha,9800000001', 'Meera,9800000002'),
    ],
    [
      'a workbook that expands beyond 80 MB',
      'file_expands_too_large',
      () => buildZipArchive({ 'xl/workbook.xml': Buffer.alloc(81 * 1024 * 1024) }),
    ],
    ['50,001 rows', 'file_has_too_many_rows', () => buildLeadFile(50_001)],
    [
      '201 columns',
      'file_has_too_many_columns',
      () => buildTextFile(`Name,Phone${',x'.repeat(199)}`, 'Asha,9800000001'),
    ],
  ];

  for (const [description, code, buildFile] of REJECTED_FILES) {
    test(`rejects ${description} with ${code}`, async () => {
      await assert.rejects(previewFile(buildFile()), { code });
    });
  }
});
