import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { io } from 'socket.io-client';
import { waitUntil } from '../../server/tests/support/waitUntil.js';
import {
  finishEmailJobs,
  makeEmailJobsDue,
  requestResetEmail,
  waitForFailedEmailJob,
} from '../servers/jobs.js';
import { PROXY_HEADERS } from '../servers/serverProcess.js';
import { startCluster } from '../servers/startCluster.js';
import { countWrittenRows, runWriteLoad } from '../servers/writeLoad.js';

const EXPECTED_ROW_COUNTS = { leads: 120, activities: 240, alerts: 120 };

let cluster;

beforeEach(async () => {
  cluster = await startCluster({ serverCount: 2 });
});

afterEach(() => cluster.close());

/** Connects the agent to server, and returns the names of the events so far, including `connect`. */
async function recordSocketEvents(context, server) {
  const { accessToken: token, orgId } = cluster.agent;
  const socket = io(server.url, {
    transports: ['websocket'],
    extraHeaders: PROXY_HEADERS,
    auth: { token, orgId },
  });
  context.after(() => socket.close());
  const eventNames = [];
  socket.on('connect', () => eventNames.push('connect'));
  socket.onAny(eventName => eventNames.push(eventName));
  await waitUntil(() => socket.connected);
  return eventNames;
}

test('stores each acknowledged write once when a process is killed', async () => {
  await runWriteLoad(cluster, { 40: cluster.servers[0].kill });

  assert.deepEqual(await countWrittenRows(cluster), EXPECTED_ROW_COUNTS);
});

test('stores each acknowledged write once, with no process lost, when connections are terminated', async () => {
  const { terminateConnections } = cluster.database;

  await runWriteLoad(cluster, {
    30: terminateConnections,
    60: terminateConnections,
    90: terminateConnections,
  });

  assert.deepEqual(await countWrittenRows(cluster), EXPECTED_ROW_COUNTS);
  assert.ok(cluster.servers.every(server => server.isRunning()));
});

test('sends a reset email and an alert email once each after an SMTP outage', async () => {
  const { mailServer, servers, owner, agent } = cluster;
  await runWriteLoad(cluster, {
    20: mailServer.stop,
    40: () => requestResetEmail(servers[0], owner),
    60: () => makeEmailJobsDue(cluster),
  });
  await waitForFailedEmailJob(cluster);

  await mailServer.resume();

  await finishEmailJobs(cluster);
  assert.deepEqual(mailServer.listRecipients().sort(), [owner.email, agent.email].sort());
});

test('delivers an event to a socket of the other process', async context => {
  const eventNames = await recordSocketEvents(context, cluster.servers[1]);

  await cluster.servers[0].api.createLead(cluster.owner);

  await waitUntil(() => eventNames.length === 2);
  assert.deepEqual(eventNames, ['connect', 'lead:changed']);
});

test('reconnects a socket and delivers events again after connections are terminated', async context => {
  const eventNames = await recordSocketEvents(context, cluster.servers[1]);
  await cluster.database.terminateConnections();
  await waitUntil(() => eventNames.length === 2);

  await cluster.servers[0].api.createLead(cluster.owner);

  await waitUntil(() => eventNames.length === 3);
  assert.deepEqual(eventNames, ['connect', 'connect', 'lead:changed']);
});
