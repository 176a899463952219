import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { createTestOwner } from '../support/accounts.js';
import { createCaptureToken } from '../support/captureClient.js';
import {
  assertInputsAreHandled,
  assertProperty,
  assertRequestIsHandled,
} from '../support/fuzzAssertions.js';
import { completeImport, uploadFile, waitForImportStatus } from '../support/importClient.js';
import {
  createInvalidFormArbitrary,
  createInvalidJsonArbitrary,
  extremeValueArbitrary,
  invalidTextArbitrary,
} from '../support/invalidInput.js';
import { saveRecord } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { buildLeadFile, buildTextFile, buildWorkbook, buildZipArchive } from './fixtureFiles.js';

const CHAT_FILE = buildTextFile('13/04/26, 09:00 - Asha: Hello', '13/04/2026, 9:05 pm - Arjun: Hi');
const ENQUIRY = { name: 'Asha', phone: '9800000001', email: 'asha@example.com', message: 'Hello' };
const IMPORT_OPTIONS = {
  sheetName: null,
  mapping: { name: 0 },
  ignoredColumns: [],
  valueMappings: { status: [] },
  dateOrders: {},
  timeZone: 'Asia/Kolkata',
  source: 'call',
  tagIds: [],
  assigneeIds: [],
  samePhoneAction: 'skip',
  samePhoneExceptions: [],
};

let server;
let owner;
let chatPath;
let captureToken;

before(async () => {
  server = await startTestServer();
  owner = await createTestOwner(server);
  const leadId = await saveRecord(server, owner, 'lead', { name: 'Asha', phone: '+919800000001' });
  chatPath = `/leads/${leadId}/chat-imports`;
  captureToken = await createCaptureToken(server, owner);
});
after(() => server.close());

function sendJson(method, path, json) {
  return server.request(method, path, owner).type('json').send(json);
}

function createDamagedFileArbitrary(file) {
  const changesArbitrary = fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  return fc.oneof(
    fc.nat(file.length).map(length => file.subarray(0, length)),
    changesArbitrary.map(changes => {
      const damagedFile = Buffer.from(file);
      changes.forEach(([index, byte]) => damagedFile.writeUInt8(byte, index));
      return damagedFile;
    }),
  );
}

const LEAD_FILES = {
  CSV: buildLeadFile(3),
  XLSX: buildWorkbook({
    Leads: [
      ['Name', 'Phone'],
      ['Asha', 9800000001],
    ],
  }),
  vCard: buildTextFile(
    'BEGIN:VCARD',
    'VERSION:2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=41;=',
    '=42',
    'TEL;CELL:9800000001',
    'END:VCARD',
  ),
};

for (const [format, validFile] of Object.entries(LEAD_FILES)) {
  test(`the preview handles damaged ${format} files`, () =>
    assertInputsAreHandled(server, createDamagedFileArbitrary(validFile), file =>
      uploadFile(server, owner, { file }),
    ));
}

for (const [format, validFile] of Object.entries({
  text: CHAT_FILE,
  ZIP: buildZipArchive({ '_chat.txt': CHAT_FILE }),
})) {
  test(`the chat import handles damaged ${format} files`, () =>
    assertInputsAreHandled(server, createDamagedFileArbitrary(validFile), file =>
      uploadFile(server, owner, { path: chatPath, file, options: { ownSender: 'Arjun' } }),
    ));
}

test('an import accounts for every row, whatever a cell contains', () => {
  const headers =
    'Name,Phone,Email,Source,Category,Tags,Status,Assignee,Value,Created,Next follow-up,City'.split(
      ',',
    );
  const cellArbitrary = fc.tuple(
    fc.nat(headers.length - 1),
    fc.oneof(invalidTextArbitrary, extremeValueArbitrary),
  );
  let phone = 9810000000;

  return assertProperty(server, fc.array(cellArbitrary, { minLength: 5 }), async cells => {
    const rows = cells.map(([index, cell]) => {
      phone += 1;
      return ['Asha', phone, ...Array(headers.length - 2).fill('')].with(index, cell);
    });

    const leadImport = await completeImport(
      server,
      owner,
      Buffer.from(Papa.unparse([headers, ...rows])),
    );

    assert.equal(
      leadImport.importedCount + leadImport.skippedCount + leadImport.failedCount,
      rows.length,
    );
  });
});

test('the preview handles invalid options', () =>
  assertInputsAreHandled(server, createInvalidJsonArbitrary(IMPORT_OPTIONS), json =>
    server
      .request('POST', '/imports/preview', owner)
      .field('options', json)
      .attach('file', LEAD_FILES.XLSX, 'leads.xlsx'),
  ));

test('the start handles invalid options', () =>
  assertProperty(server, createInvalidJsonArbitrary(IMPORT_OPTIONS), async json => {
    const { body } = await uploadFile(server, owner, { file: LEAD_FILES.CSV });
    const response = await assertRequestIsHandled(server, () =>
      sendJson('POST', `/imports/${body.importId}/start`, json),
    );
    if (response.ok) {
      await waitForImportStatus(server, owner, body.importId, 'completed');
    }
  }));

test('the chat import handles invalid options', () =>
  assertInputsAreHandled(
    server,
    createInvalidJsonArbitrary({
      ownSender: 'Arjun',
      leadSender: 'Asha',
      timeZone: 'UTC',
      dateOrder: 'day_first',
    }),
    json =>
      server
        .request('POST', chatPath, owner)
        .field('options', json)
        .attach('file', CHAT_FILE, 'chat.txt'),
  ));

test('the multipart endpoints handle truncated bodies', () => {
  const body =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nAsha,9800000001\r\n--x--';
  const pathArbitrary = fc.constantFrom('/imports/preview', chatPath, captureToken.path);

  return assertInputsAreHandled(
    server,
    fc.tuple(pathArbitrary, fc.nat(body.length)),
    ([path, length]) =>
      server
        .request('POST', path, owner)
        .set('Content-Type', 'multipart/form-data; boundary=x')
        .send(body.slice(0, length)),
  );
});

test('the capture token endpoints handle invalid bodies', () =>
  assertProperty(
    server,
    createInvalidJsonArbitrary({ assigneeIds: [owner.userId] }),
    async json => {
      await assertRequestIsHandled(server, () => sendJson('POST', '/capture-tokens', json));
      await assertRequestIsHandled(server, () =>
        sendJson('PATCH', `/capture-tokens/${captureToken.id}`, json),
      );
    },
  ));

test('the webhook handles invalid bodies', () =>
  assertInputsAreHandled(server, createInvalidJsonArbitrary(ENQUIRY), json =>
    sendJson('POST', captureToken.path, json),
  ));

test('the enquiry form handles invalid bodies', () =>
  assertInputsAreHandled(server, createInvalidFormArbitrary(ENQUIRY), form =>
    server.request('POST', captureToken.path).type('form').send(form),
  ));
