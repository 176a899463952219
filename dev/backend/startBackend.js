import { randomBytes } from 'node:crypto';
import { createPool } from '@leadlark/server/database/createPool';
import { createSmtpMailer } from '@leadlark/server/mail/createSmtpMailer';
import { createInboxPushSender } from '@leadlark/server/push/createInboxPushSender';
import { startServer } from '@leadlark/server/startServer';
import { createTemporaryDatabase } from '../database/createTemporaryDatabase.js';
import { startWithCleanup } from '../startWithCleanup.js';
import { startMailReceiver } from './mailReceiver.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;
const MIN_BCRYPT_COST = 4;

// The info level is the request log, which would hide the printed URLs and the test results.
const logger = { info() {}, warn: console.warn, error: console.error };

/** Starts the real server over HTTP, with an SMTP receiver for its mail. */
export function startBackend({
  databaseUrl,
  host = '127.0.0.1',
  apiPort = 0,
  smtpPort = 0,
  pushSender = createInboxPushSender(),
}) {
  return startWithCleanup(async defer => {
    const mailReceiver = await startMailReceiver({ port: smtpPort });
    defer(mailReceiver.close);

    const pool = createPool(databaseUrl, { logger, maxConnections: 10 });
    defer(() => pool.end());

    const server = await startServer({
      config: {
        host,
        port: apiPort,
        allowHttp: true,
        corsOrigin: PREVIEW_ORIGIN_PATTERN,
        // Devices stay signed in after a restart, because refresh tokens do not depend on it.
        jwtSecret: randomBytes(32).toString('hex'),
        bcryptCost: MIN_BCRYPT_COST,
      },
      pool,
      mailer: createSmtpMailer({ smtpUrl: mailReceiver.url, mailFrom: 'leadlark@example.com' }),
      pushSender,
      logger,
    });
    defer(server.close);

    const apiUrl = server.url.replace('//0.0.0.0:', '//127.0.0.1:');
    return {
      apiUrl,
      databaseUrl,
      pool,
      smtpUrl: mailReceiver.url,
      receivedMail: mailReceiver.messages,
    };
  });
}

/** Starts a backend on ephemeral ports and a temporary database, which `close` drops. */
export function startTemporaryBackend({ pushSender } = {}) {
  return startWithCleanup(async defer => {
    const database = await createTemporaryDatabase();
    defer(database.drop);
    const backend = await startBackend({ databaseUrl: database.url, pushSender });
    defer(backend.close);
    return backend;
  });
}
