import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { uploadFile } from '../support/importClient.js';
import { createLead, pullActiveLeads, pullRecords, saveRecord } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { buildTextFile } from './fixtureFiles.js';

const CHAT_LINES = [
  '13/04/26, 9:00 am - Asha Verma: Price for 3 kW?',
  '13/04/26, 9:10 am - Arjun: Hi Asha',
  '13/04/26, 9:10 am - Asha Verma: ok',
];
const GROUP_LINES = [...CHAT_LINES, '13/04/26, 9:20 am - Ravi: Hello all'];

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

function importChat(leadId, lines, options) {
  return uploadFile(server, team.agent, {
    path: `/leads/${leadId}/chat-imports`,
    file: buildTextFile(...lines),
    options: { ownSender: 'Arjun', timeZone: 'Asia/Dubai', ...options },
  });
}

test('previews the senders with their message counts', async () => {
  const path = `/leads/${await createLead(server, team.agent)}/chat-imports/preview`;

  const { body } = await uploadFile(server, team.agent, {
    path,
    file: buildTextFile(...CHAT_LINES),
  });

  assert.deepEqual(body.senders, [
    { name: 'Asha Verma', messageCount: 2 },
    { name: 'Arjun', messageCount: 1 },
  ]);
});

test("logs the messages in order, at their times in the device's zone", async () => {
  await importChat(await createLead(server, team.agent), CHAT_LINES).expect(200);

  const messages = await pullRecords(server, team.agent, 'message');
  assert.deepEqual(
    messages.map(({ direction, body, at }) => [direction, body, at]),
    [
      ['in', 'Price for 3 kW?', '2026-04-13T05:00:00.000Z'],
      ['out', 'Hi Asha', '2026-04-13T05:10:00.000Z'],
      ['in', 'ok', '2026-04-13T05:10:00.001Z'],
    ],
  );
});

test("updates the lead's lastContactAt", async () => {
  await importChat(await createLead(server, team.agent), CHAT_LINES).expect(200);

  const [lead] = await pullActiveLeads(server, team.agent);
  assert.equal(lead.lastContactAt, '2026-04-13T05:10:00.001Z');
});

test('adds only the two new messages of a later export', async () => {
  const leadId = await createLead(server, team.agent);
  await importChat(leadId, CHAT_LINES).expect(200);

  const { body } = await importChat(leadId, [
    ...CHAT_LINES,
    '13/04/26, 9:11 am - Asha Verma: ok',
    '14/04/26, 9:00 am - Arjun: Visit at 5?',
  ]);

  assert.deepEqual(body, { importedCount: 2, skippedCount: 3 });
});

test('skips a message that was logged through "Sent?" three minutes later', async () => {
  const leadId = await createLead(server, team.agent);
  await saveRecord(server, team.agent, 'message', {
    leadId,
    body: 'Hi Asha',
    at: '2026-04-13T05:13:20.000Z',
  });

  const { body } = await importChat(leadId, CHAT_LINES);

  assert.deepEqual(body, { importedCount: 2, skippedCount: 1 });
});

test('logs each message once for two simultaneous requests', async () => {
  const leadId = await createLead(server, team.agent);

  await Promise.all([importChat(leadId, CHAT_LINES), importChat(leadId, CHAT_LINES)]);

  assert.equal((await pullRecords(server, team.agent, 'message')).length, 3);
});

test('imports a chat in which the user has not written', async () => {
  const { body } = await importChat(await createLead(server, team.agent), [CHAT_LINES[0]], {
    ownSender: null,
  });

  assert.equal(body.importedCount, 1);
});

test("leaves out a group's other participants", async () => {
  const { body } = await importChat(await createLead(server, team.agent), GROUP_LINES, {
    leadSender: 'Asha Verma',
  });

  assert.equal(body.importedCount, 3);
});

const REJECTED_CHATS = [
  ['lead_sender_required', GROUP_LINES],
  ['sender_not_found', [CHAT_LINES[0]]],
  ['chat_has_no_messages', ['Name,Phone']],
  ['chat_has_future_messages', [...CHAT_LINES, '13/04/99, 9:00 am - Arjun: Hello']],
];

for (const [code, lines] of REJECTED_CHATS) {
  test(`responds with ${code} and logs nothing`, async () => {
    const response = await importChat(await createLead(server, team.agent), lines);

    assertApiError(response, 422, code);
    assert.deepEqual(await pullRecords(server, team.agent, 'message'), []);
  });
}
