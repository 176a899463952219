import { DEFAULT_CONFIG } from './config/defaultConfig.js';
import { createApp } from './createApp.js';
import { runMigrations } from './database/runMigrations.js';
import { startHttpServer } from './httpServer.js';
import { startJobRunner } from './jobs/startJobRunner.js';
import { requireHttpsUpgrade } from './middleware/requireHttps.js';
import { createRealtimeServer } from './realtime/createRealtimeServer.js';
import { createAccountRateLimiters } from './services/accountRateLimiters.js';

/**
 * Migrates the database, then starts the API, the Socket.IO server and the job runner.
 * The caller owns the pool and ends it after close().
 */
export async function startServer({ config, pool, mailer, pushSender, logger = console }) {
  await runMigrations(pool, { logger });

  const { httpServer, url, drainRequests } = await startHttpServer({
    ...DEFAULT_CONFIG,
    ...config,
  });
  const services = {
    config: { ...DEFAULT_CONFIG, publicUrl: url, ...config },
    pool,
    mailer,
    pushSender,
    logger,
    rateLimiters: createAccountRateLimiters(pool),
  };
  const realtime = createRealtimeServer(services);
  const dependencies = { ...services, realtime };

  // Socket.IO wraps the request listeners that exist when it attaches, so Express comes first.
  httpServer.on('request', createApp(dependencies));
  if (!config.allowHttp) {
    httpServer.on('upgrade', requireHttpsUpgrade);
  }
  await realtime.attach(httpServer);
  const jobRunner = await startJobRunner(dependencies);

  async function close() {
    // The last requests and jobs still emit socket events.
    await Promise.all([drainRequests(), jobRunner.stop()]);
    await realtime.close();
  }

  return { url, close, dependencies };
}
