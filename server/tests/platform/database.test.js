import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createTemporaryDatabase } from '../../../dev/database/createTemporaryDatabase.js';
import { getDatabaseName } from '../../../dev/database/databaseUrl.js';
import { runMaintenanceQuery } from '../../../dev/database/maintenanceConnection.js';
import { createPool } from '../../src/database/createPool.js';
import { runMigrations } from '../../src/database/runMigrations.js';
import { withTransaction } from '../../src/database/withTransaction.js';
import { createRecordingLogger } from '../support/recordingLogger.js';
import { createTestAccount } from '../support/accounts.js';
import { assertApiError } from '../support/assertApiError.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

async function createTemporaryPool(context) {
  const database = await createTemporaryDatabase();
  const logger = createRecordingLogger();
  const pool = createPool(database.url, { logger });
  context.after(async () => {
    await pool.end();
    await database.drop();
  });
  return { pool, logger, databaseUrl: database.url };
}

function terminateConnections(databaseUrl) {
  return runMaintenanceQuery(
    databaseUrl,
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
}

function allowConnections(databaseUrl, isAllowed) {
  return runMaintenanceQuery(
    databaseUrl,
    `ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

test('the pool replaces a terminated idle connection', async context => {
  const { pool, databaseUrl } = await createTemporaryPool(context);
  await pool.query('SELECT 1');

  await terminateConnections(databaseUrl);
  await waitUntil(() => pool.totalCount === 0);

  const { rows } = await pool.query('SELECT 1 AS value');
  assert.deepEqual(rows, [{ value: 1 }]);
});

test('the pool discards a connection that is terminated in a transaction', async context => {
  const { pool, databaseUrl } = await createTemporaryPool(context);

  await assert.rejects(withTransaction(pool, () => terminateConnections(databaseUrl)));

  assert.equal(pool.totalCount, 0);
});

test('withTransaction rolls back when the callback throws', async context => {
  const { pool } = await createTemporaryPool(context);
  await pool.query('CREATE TABLE numbers (value integer)');

  const transaction = withTransaction(pool, async client => {
    await client.query('INSERT INTO numbers VALUES (1)');
    throw new Error('callback failed');
  });
  await assert.rejects(transaction, /callback failed/);

  const { rows } = await pool.query('SELECT value FROM numbers');
  assert.deepEqual(rows, []);
});

test('concurrent migration runs apply each migration once', async context => {
  const { pool, logger } = await createTemporaryPool(context);

  await Promise.all([1, 2, 3].map(() => runMigrations(pool, { logger })));

  assert.deepEqual(
    logger.lines.filter(line => line.includes('001_')),
    ['Applied migration 001_users_and_sessions'],
  );
});

describe('during a database outage', () => {
  async function startServerInOutage(context) {
    const server = await startTestServer();
    context.mock.method(server.logger, 'error', () => {});
    context.after(async () => {
      await allowConnections(server.databaseUrl, true);
      await server.close();
    });
    const account = await createTestAccount(server);
    await allowConnections(server.databaseUrl, false);
    await terminateConnections(server.databaseUrl);
    return { server, account };
  }

  test('GET /health responds with 503', async context => {
    const { server } = await startServerInOutage(context);

    assertApiError(await server.request('GET', '/health'), 503, 'service_unavailable');
  });

  test('a valid token gets 503, which does not sign the user out', async context => {
    const { server, account } = await startServerInOutage(context);

    assertApiError(await server.request('GET', '/account', account), 503, 'service_unavailable');
  });

  test('requests and jobs resume when the database returns', async context => {
    const { server, account } = await startServerInOutage(context);

    await allowConnections(server.databaseUrl, true);
    await server.request('POST', '/auth/reset').send({ email: account.email });

    const message = await waitUntil(() => server.mailer.sentMessages[0]);
    assert.equal(message.to, account.email);
  });
});
