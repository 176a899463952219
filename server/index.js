import { loadConfig } from './src/config/loadConfig.js';
import { createPool } from './src/database/createPool.js';
import { describeConnectionError } from './src/database/describeConnectionError.js';
import { createSmtpMailer } from './src/mail/createSmtpMailer.js';
import { createInboxPushSender } from './src/push/createInboxPushSender.js';
import { pingDatabase } from './src/repositories/databaseRepository.js';
import { startServer } from './src/startServer.js';

const SHUTDOWN_TIMEOUT_MS = 28_000;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function loadConfigOrExit() {
  try {
    return loadConfig(process.env);
  } catch (error) {
    return exitWithError(error.message);
  }
}

function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

const config = loadConfigOrExit();
const pool = createPool(config.databaseUrl);
await pingDatabase(pool).catch(error =>
  exitWithError(describeConnectionError(config.databaseUrl, error)),
);

const server = await startServer({
  config,
  pool,
  mailer: createSmtpMailer(config),
  pushSender: createInboxPushSender(),
});
const shutdownSignal = waitForShutdownSignal();
console.info(`Listening on ${server.url}`);

console.info(`Received ${await shutdownSignal}, draining requests`);
setTimeout(
  exitWithError,
  SHUTDOWN_TIMEOUT_MS,
  `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`,
).unref();
await server.close();
await pool.end();
