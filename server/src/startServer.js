import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { DEFAULT_CONFIG } from './config/defaultConfig.js';
import { createApp } from './createApp.js';
import { runMigrations } from './database/runMigrations.js';
import { startJobRunner } from './jobs/startJobRunner.js';
import { createRealtimeServer } from './realtime/createRealtimeServer.js';

async function startHttpServer({ tls, host, port }) {
  const httpServer = tls ? https.createServer(tls) : http.createServer();
  await once(httpServer.listen(port, host), 'listening');
  const hostname = host.includes(':') ? `[${host}]` : host;
  const url = `${tls ? 'https' : 'http'}://${hostname}:${httpServer.address().port}`;
  return { httpServer, url };
}

/**
 * Migrates the database, then starts the API, the Socket.IO server and the job runner.
 * The caller owns the pool and ends it after close().
 */
export async function startServer({ config, pool, mailer, pushSender, logger = console }) {
  await runMigrations(pool, { logger });

  const { httpServer, url } = await startHttpServer({ ...DEFAULT_CONFIG, ...config });
  const services = {
    config: { ...DEFAULT_CONFIG, publicUrl: url, ...config },
    pool,
    mailer,
    pushSender,
    logger,
  };
  const realtime = createRealtimeServer(services);
  const dependencies = { ...services, realtime };

  // Socket.IO wraps the request listeners that exist when it attaches, so Express comes first.
  httpServer.on('request', createApp(dependencies));
  await realtime.attach(httpServer);
  const jobRunner = await startJobRunner(dependencies);

  async function close() {
    await Promise.all([once(httpServer.close(), 'close'), realtime.close(), jobRunner.stop()]);
  }

  return { url, close, dependencies };
}
