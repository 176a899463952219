import { createTemporaryDatabase } from '../../../dev/database/createTemporaryDatabase.js';
import { createPool } from '../../src/database/createPool.js';
import { createInboxPushSender } from '../../src/push/createInboxPushSender.js';
import { startServer } from '../../src/startServer.js';
import { createRequest } from './createRequest.js';
import { createRecordingLogger } from './recordingLogger.js';

const TEST_CONFIG = {
  host: '127.0.0.1',
  port: 0,
  allowHttp: true,
  jwtSecret: 'test-secret-with-at-least-32-characters',
  bcryptCost: 4,
};

function createRecordingMailer() {
  const sentMessages = [];
  return {
    sentMessages,
    async sendMail(message) {
      sentMessages.push(message);
    },
  };
}

/**
 * Starts the real server on an ephemeral port. It uses a temporary database, which close() drops,
 * unless `databaseUrl` names an existing one.
 */
export async function startTestServer({
  config,
  databaseUrl,
  mailer = createRecordingMailer(),
  pushSender = createInboxPushSender(),
} = {}) {
  const database = databaseUrl ? { url: databaseUrl } : await createTemporaryDatabase();
  const logger = createRecordingLogger();
  const pool = createPool(database.url, { logger, maxConnections: 10 });

  async function releaseDatabase() {
    await pool.end();
    await database.drop?.();
  }

  const server = await startServer({
    config: { ...TEST_CONFIG, ...config },
    pool,
    mailer,
    pushSender,
    logger,
  }).catch(async error => {
    await releaseDatabase();
    throw error;
  });

  async function close() {
    await server.close();
    await releaseDatabase();
  }

  const { url, dependencies } = server;
  const request = (method, path, actor) => createRequest(url, method, path, actor);
  return { ...dependencies, dependencies, url, databaseUrl: database.url, request, close };
}
