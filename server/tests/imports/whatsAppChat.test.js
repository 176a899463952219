import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readWhatsAppChat } from '../../src/imports/whatsAppChat.js';
import { buildTextFile, buildZipArchive } from './fixtureFiles.js';

const SETTINGS = { timeZone: 'Asia/Kolkata', country: 'IN' };
const IOS_ENCRYPTION_NOTICE =
  '[13/04/26, 9:00:00\u202FAM] Asha Verma: \u200EMessages and calls are end-to-end encrypted.';

function readChatLines(lines, settings) {
  return readWhatsAppChat(buildTextFile(...lines), { ...SETTINGS, ...settings });
}

test('reads a two-line Android message sent at five past midnight', async () => {
  const chat = await readChatLines([
    '13/04/26, 12:05\u202Fam - Asha Verma: Roof size: 400 sq ft',
    'Facing south',
  ]);

  assert.deepEqual(chat.messages, [
    {
      sender: 'Asha Verma',
      body: 'Roof size: 400 sq ft\nFacing south',
      at: '2026-04-12T18:35:00.000Z',
    },
  ]);
});

test('omits the encryption notice of an iOS archive', async () => {
  const archive = buildZipArchive({
    '_chat.txt': buildTextFile(
      IOS_ENCRYPTION_NOTICE,
      '[13/04/26, 9:01:30\u202FAM] Asha Verma: नमस्ते',
    ),
  });

  const chat = await readWhatsAppChat(archive, SETTINGS);

  assert.deepEqual(chat.messages, [
    { sender: 'Asha Verma', body: 'नमस्ते', at: '2026-04-13T03:31:30.000Z' },
  ]);
});

test('prefers the chat to a text document in the same archive', async () => {
  const archive = buildZipArchive({
    'Quote.txt': buildTextFile('3 kW'),
    'WhatsApp Chat with Asha.txt': buildTextFile('13/04/26, 09:00 - Asha: Hello'),
  });

  const chat = await readWhatsAppChat(archive, SETTINGS);

  assert.equal(chat.messages[0].body, 'Hello');
});

test('counts media placeholders and deleted messages as omitted', async () => {
  const chat = await readChatLines([
    '13/04/26, 09:00 - Asha: <Media omitted>',
    '13/04/26, 09:01 - Asha: This message was deleted',
    '13/04/26, 09:02 - Asha: Hello',
  ]);

  assert.equal(chat.omittedCount, 2);
});

for (const text of [
  'IMG-1.jpg (file attached)',
  'My Quote.pdf (file attached)',
  'Quote.pdf • \u200E2 pages \u200Edocument omitted',
]) {
  test(`omits the attachment ${text}`, async () => {
    const chat = await readChatLines([
      `13/04/26, 09:00 - Asha: ${text}`,
      '13/04/26, 09:01 - Asha: Hello',
    ]);

    assert.equal(chat.omittedCount, 1);
  });
}

for (const [platform, text] of [
  ['Android', 'IMG-1.jpg (file attached)\nRoof'],
  ['iOS', 'Roof \u200E<attached: 0001-PHOTO.jpg>'],
]) {
  test(`keeps only the caption of an ${platform} attachment`, async () => {
    const chat = await readChatLines([`13/04/26, 09:00 - Asha: ${text}`]);

    assert.equal(chat.messages[0].body, 'Roof');
  });
}

test('removes the marker of an edited message', async () => {
  const chat = await readChatLines(['13/04/26, 09:00 - Asha: 5 kW <This message was edited>']);

  assert.equal(chat.messages[0].body, '5 kW');
});

test("uses the country's order for ambiguous dates and reports the ambiguity", async () => {
  const chat = await readChatLines(['03/04/26, 09:00 - Asha: Hello']);

  assert.equal(chat.messages[0].at, '2026-04-03T03:30:00.000Z');
  assert.equal(chat.isDateOrderAmbiguous, true);
});

test('uses the chosen order for ambiguous dates', async () => {
  const chat = await readChatLines(['03/04/26, 09:00 - Asha: Hello'], { dateOrder: 'month_first' });

  assert.equal(chat.messages[0].at, '2026-03-04T03:30:00.000Z');
});

test('detects the order that keeps the messages chronological', async () => {
  const chat = await readChatLines(['3/9/26, 09:00 - Asha: Hello', '4/2/26, 09:00 - Asha: Again']);

  assert.equal(chat.dateOrder, 'month_first');
});

test('reads dates that start with the year', async () => {
  const chat = await readChatLines(['2026-04-03, 9:00 a.m. - Asha: Hello']);

  assert.equal(chat.messages[0].at, '2026-04-03T03:30:00.000Z');
});

const REJECTED_FILES = [
  ['text without a message', buildTextFile('Name,Phone'), 'chat_has_no_messages'],
  [
    'a chat with only a notice',
    buildZipArchive({ '_chat.txt': buildTextFile(IOS_ENCRYPTION_NOTICE) }),
    'chat_has_no_messages',
  ],
  [
    'an archive without a text file',
    buildZipArchive({ 'roof.jpg': Buffer.alloc(8) }),
    'chat_has_no_messages',
  ],
  [
    'an archive that expands beyond 10 MB',
    buildZipArchive({ '_chat.txt': Buffer.alloc(11 * 1024 * 1024) }),
    'file_expands_too_large',
  ],
  [
    '10,001 messages',
    buildTextFile('13/04/26, 09:00 - Asha: Hi\n'.repeat(10_001)),
    'chat_has_too_many_messages',
  ],
];

for (const [description, file, code] of REJECTED_FILES) {
  test(`rejects ${description} with ${code}`, async () => {
    await assert.rejects(readWhatsAppChat(file, SETTINGS), { code });
  });
}

test('refuses a 12-hour clock whose day period precedes the time', async () => {
  await assert.rejects(readChatLines(['2026/4/13 下午9:00 - Asha Verma: 你好']), {
    code: 'chat_time_format_unsupported',
  });
});

test('reads a 24-hour time that follows a preposition', async () => {
  const chat = await readChatLines(['13/04/2026 à 09:00 - Asha Verma: Bonjour']);

  assert.equal(chat.messages[0].at, '2026-04-13T03:30:00.000Z');
});
