import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createFakePushSender } from '../../../dev/fakes/pushSender.js';
import { enqueueJob } from '../../src/repositories/jobRepository.js';
import { sendDueSummaries } from '../../src/services/dailySummaryService.js';
import { changeMember, createTestMember, createTestOwner } from '../support/accounts.js';
import { buildFollowUpItem, getTimeMinutesAgo } from '../support/outboxItems.js';
import { changeSettings, readMessages, registerInstallation } from '../support/pushClient.js';
import { applyItems, createLead } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

// The tests use dates in 2040, so that the job runner's own summary job finds nothing due.
const SUMMARY_AT = '2040-01-09T03:30:00.000Z';

let server;
let owner;

before(async () => {
  server = await startTestServer({ pushSender: createFakePushSender() });
});
beforeEach(async () => {
  owner = await registerInstallation(server, await createTestOwner(server));
});
after(() => server.close());

async function createFollowUps(actor, valuesList = [{ dueAt: '2040-01-09T06:00:00.000Z' }]) {
  const leadId = await createLead(server, actor);
  await applyItems(
    server,
    actor,
    valuesList.map(values => buildFollowUpItem(leadId, values)),
  );
}

function listSummaries() {
  return server.pushSender.sentPushes.filter(push => push.userId === owner.userId);
}

function listSummaryDates() {
  return listSummaries().map(push => push.message.data.date);
}

test('does not send a 09:00 summary in Asia/Kolkata before 03:30Z', async () => {
  await createFollowUps(owner);

  await sendDueSummaries(server, '2040-01-09T03:29:59.999Z');

  assert.deepEqual(listSummaryDates(), []);
});

test('sends a 09:00 summary in Asia/Kolkata at 03:30Z', async () => {
  await createFollowUps(owner);
  await sendDueSummaries(server, '2040-01-09T03:29:00.000Z');

  await sendDueSummaries(server, SUMMARY_AT);

  assert.deepEqual(listSummaryDates(), ['2040-01-09']);
});

test('counts the open follow-ups that are overdue or due before local midnight', async () => {
  await createFollowUps(owner, [
    { dueAt: '2040-01-02T06:00:00.000Z' },
    { dueAt: '2040-01-09T06:00:00.000Z' },
    { dueAt: '2040-01-09T06:00:00.000Z', state: 'done' },
    { dueAt: '2040-01-09T18:29:00.000Z' },
    { dueAt: '2040-01-09T18:30:00.000Z' },
  ]);

  await sendDueSummaries(server, SUMMARY_AT);

  assert.equal(listSummaries()[0].message.body, '2 follow-ups today, 1 overdue');
});

test('counts follow-ups in every organization where the user is active', async () => {
  const formerEmployer = await createTestOwner(server);
  const formerMember = await createTestMember(server, formerEmployer, { account: owner });
  for (const actor of [owner, await createTestOwner(server, { account: owner }), formerMember]) {
    await createFollowUps(actor);
  }
  await changeMember(server, formerEmployer, formerMember, { active: false }).expect(200);

  await sendDueSummaries(server, SUMMARY_AT);

  assert.equal(listSummaries()[0].message.data.todayCount, '2');
});

test("does not count a follow-up whose lead has left a demoted manager's scope", async () => {
  const employer = await createTestOwner(server);
  const manager = await createTestMember(server, employer, { account: owner, role: 'manager' });
  const unassignedLeadId = await createLead(server, employer);
  await applyItems(server, manager, [buildFollowUpItem(unassignedLeadId)]);
  await changeMember(server, employer, manager, { role: 'agent' }).expect(200);

  await sendDueSummaries(server, SUMMARY_AT);

  assert.deepEqual(listSummaryDates(), []);
});

test('a summary expires at local midnight', async () => {
  await createFollowUps(owner);

  await sendDueSummaries(server, SUMMARY_AT);

  assert.equal(listSummaries()[0].expiresAt, '2040-01-09T18:30:00.000Z');
});

test('skips the summary when both counts are zero', async () => {
  await sendDueSummaries(server, SUMMARY_AT);

  assert.deepEqual(listSummaryDates(), []);
});

test('skips the summary when dailySummaryEnabled is false', async () => {
  await createFollowUps(owner);
  await changeSettings(server, owner, { dailySummaryEnabled: false }).expect(200);

  await sendDueSummaries(server, SUMMARY_AT);

  assert.deepEqual(listSummaryDates(), []);
});

test('sends the summary late when no server was running at the summary time', async () => {
  await createFollowUps(owner);
  await sendDueSummaries(server, '2040-01-09T03:29:00.000Z');

  await sendDueSummaries(server, '2040-01-09T03:45:00.000Z');

  assert.deepEqual(listSummaryDates(), ['2040-01-09']);
});

test('a newly started server does not repeat the summary', async testContext => {
  await createFollowUps(owner);
  await sendDueSummaries(server, SUMMARY_AT);
  const { databaseUrl, pushSender } = server;
  const restartedServer = await startTestServer({ databaseUrl, pushSender });
  testContext.after(() => restartedServer.close());

  await sendDueSummaries(restartedServer, '2040-01-09T03:31:00.000Z');

  assert.deepEqual(listSummaryDates(), ['2040-01-09']);
});

test('the next job sends a summary whose transaction failed', async testContext => {
  await createFollowUps(owner);
  testContext.mock.method(
    server.pushSender,
    'send',
    () => Promise.reject(new Error('send failed')),
    { times: 1 },
  );
  await assert.rejects(sendDueSummaries(server, SUMMARY_AT));

  await sendDueSummaries(server, '2040-01-09T03:31:00.000Z');

  assert.deepEqual(listSummaryDates(), ['2040-01-09']);
});

test('concurrent jobs send one summary', async () => {
  await createFollowUps(owner);

  await Promise.all([sendDueSummaries(server, SUMMARY_AT), sendDueSummaries(server, SUMMARY_AT)]);

  assert.deepEqual(listSummaryDates(), ['2040-01-09']);
});

test('moving summaryTime later does not send a second summary that day', async () => {
  await createFollowUps(owner);
  await sendDueSummaries(server, SUMMARY_AT);
  await changeSettings(server, owner, { summaryTime: '10:00' }).expect(200);

  await sendDueSummaries(server, '2040-01-09T04:30:00.000Z');

  assert.deepEqual(listSummaryDates(), ['2040-01-09']);
});

test('sends another summary on the next day', async () => {
  await createFollowUps(owner);
  await sendDueSummaries(server, SUMMARY_AT);

  await sendDueSummaries(server, '2040-01-10T03:30:00.000Z');

  assert.deepEqual(listSummaryDates(), ['2040-01-09', '2040-01-10']);
});

test('the job puts a due summary in the production inbox', async testContext => {
  const inboxServer = await startTestServer();
  testContext.after(() => inboxServer.close());
  const phone = await registerInstallation(inboxServer, await createTestOwner(inboxServer));
  const leadId = await createLead(inboxServer, phone);
  await applyItems(inboxServer, phone, [
    buildFollowUpItem(leadId, { dueAt: getTimeMinutesAgo(5) }),
  ]);
  await inboxServer.pool.query(
    "UPDATE notification_settings SET summary_time = '00:00', next_summary_at = '2020-01-01'",
  );

  await enqueueJob(inboxServer.pool, 'send_due_summaries', {});

  const message = await waitUntil(async () => (await readMessages(inboxServer, phone))[0]);
  assert.equal(message.body, '0 follow-ups today, 1 overdue');
});
