import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createTestTeam } from '../support/accounts.js';
import { buildAssignmentItem } from '../support/outboxItems.js';
import {
  acknowledgeMessages,
  changeSettings,
  readMessages,
  registerInstallation,
} from '../support/pushClient.js';
import { applyItems, createLead, listIds } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
let team;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTestTeam(server);
});
after(() => server.close());

function assignNewLead() {
  return createLead(server, team.manager, { assigneeId: team.agent.userId });
}

async function listEmailJobs() {
  const { rows } = await server.pool.query(
    `SELECT id, run_at <= now() AS "isDue",
       round(extract(epoch FROM run_at - created_at) / 60)::integer AS "delayMinutes"
     FROM graphile_worker.jobs WHERE task_identifier = 'send_alert_email' ORDER BY id`,
  );
  return rows;
}

/** Makes the email jobs due, and waits until each has succeeded or has been postponed for a retry. */
async function runEmailJobs() {
  await server.pool.query('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [
    listIds(await listEmailJobs()),
  ]);
  await waitUntil(async () => (await listEmailJobs()).every(job => !job.isDue));
}

function listAgentEmails() {
  return server.mailer.sentMessages.filter(message => message.to === team.agent.email);
}

test('schedules the email for 10 minutes after the assignment', async () => {
  await assignNewLead();

  assert.equal((await listEmailJobs()).at(-1).delayMinutes, 10);
});

test('emails an undelivered alert without lead data', async () => {
  await assignNewLead();

  await runEmailJobs();

  assert.deepEqual(listAgentEmails(), [
    {
      to: team.agent.email,
      subject: 'You have new leads in Acme Solar',
      text:
        'You have new leads in Acme Solar. Open Leadlark to see them.\n\n' +
        'You are getting this email because the alert has not reached your phone. ' +
        'You can turn these emails off in Settings.',
    },
  ]);
});

test('sends one email for several undelivered alerts', async () => {
  await assignNewLead();
  await assignNewLead();

  await runEmailJobs();

  assert.equal(listAgentEmails().length, 1);
});

test('sends no email for a delivered alert', async () => {
  const phone = await registerInstallation(server, team.agent);
  await assignNewLead();
  await acknowledgeMessages(server, phone, await readMessages(server, phone));

  await runEmailJobs();

  assert.deepEqual(listAgentEmails(), []);
});

test('sends no email for a lead that has been reassigned', async () => {
  const leadId = await assignNewLead();
  await applyItems(server, team.manager, [buildAssignmentItem(leadId, team.manager)]);

  await runEmailJobs();

  assert.deepEqual(listAgentEmails(), []);
});

test('sends no email when assignmentEmailsEnabled is false', async () => {
  await assignNewLead();
  await changeSettings(server, team.agent, { assignmentEmailsEnabled: false }).expect(200);

  await runEmailJobs();

  assert.deepEqual(listAgentEmails(), []);
});

test('sends the email once when the first SMTP attempt fails', async testContext => {
  await runEmailJobs();
  await assignNewLead();
  const sendMail = testContext.mock.method(
    server.mailer,
    'sendMail',
    () => Promise.reject(new Error('ECONNREFUSED')),
    { times: 1 },
  );
  await runEmailJobs();

  await runEmailJobs();

  assert.equal(sendMail.mock.calls[0].arguments[0].to, team.agent.email);
  assert.equal(listAgentEmails().length, 1);
});
