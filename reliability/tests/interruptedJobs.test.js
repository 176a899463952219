import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { waitUntil } from '../../server/tests/support/waitUntil.js';
import {
  ageJobLocks,
  finishEmailJobs,
  listEmailJobs,
  makeEmailJobsDue,
  requestResetEmail,
} from '../servers/jobs.js';
import { startCluster } from '../servers/startCluster.js';

let cluster;
let server;

beforeEach(async () => {
  cluster = await startCluster({ serverCount: 1 });
  [server] = cluster.servers;
});

afterEach(() => cluster.close());

function enqueueResetEmail() {
  return requestResetEmail(server, cluster.owner);
}

async function enqueueAlertEmail() {
  await server.api.createLead(cluster.owner, { assigneeId: cluster.agent.userId });
  await makeEmailJobsDue(cluster);
}

async function startBlockedJob(enqueueEmail) {
  const { hasConnection } = await cluster.mailServer.hang();
  await enqueueEmail();
  await waitUntil(hasConnection);
}

async function replaceServer() {
  await server.kill();
  await cluster.mailServer.resume();
  await cluster.startServer();
}

test('sends the reset email of a killed process after three minutes', async () => {
  await startBlockedJob(enqueueResetEmail);
  await replaceServer();

  await ageJobLocks(cluster, { minutes: 3 });

  await finishEmailJobs(cluster);
  assert.deepEqual(cluster.mailServer.listRecipients(), [cluster.owner.email]);
});

test('sends the alert email of a killed process after three minutes', async () => {
  await startBlockedJob(enqueueAlertEmail);
  await replaceServer();

  await ageJobLocks(cluster, { minutes: 3 });

  await finishEmailJobs(cluster);
  assert.deepEqual(cluster.mailServer.listRecipients(), [cluster.agent.email]);
});

test('does not repeat a job that has been running for two minutes', async () => {
  await startBlockedJob(enqueueResetEmail);

  await ageJobLocks(cluster, { minutes: 2 });

  const [job] = await listEmailJobs(cluster);
  assert.deepEqual([job.attempts, job.locked_by !== null], [1, true]);
});

test('keeps running, and repeats a job that failed while the database was down', async () => {
  const { database, mailServer } = cluster;
  await startBlockedJob(enqueueResetEmail);
  await database.setConnectionsAllowed(false);
  await database.terminateConnections();
  await mailServer.resume();
  await waitUntil(() => server.getOutput().includes('Restarting the job runner'));
  await database.setConnectionsAllowed(true);

  await ageJobLocks(cluster, { minutes: 3 });

  await finishEmailJobs(cluster);
  assert.deepEqual(mailServer.listRecipients(), [cluster.owner.email]);
});
