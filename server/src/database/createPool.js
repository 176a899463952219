import pg from 'pg';

const DEFAULT_MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(
  databaseUrl,
  { logger = console, maxConnections = DEFAULT_MAX_CONNECTIONS } = {},
) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // A terminated connection emits 'error' on its client, and also on the pool when the client is
  // idle. Either event ends the process unless it has a listener. The pool discards the client.
  pool.on('connect', client => {
    client.on('error', error => logger.warn(`PostgreSQL connection lost: ${error.message}`));
  });
  pool.on('error', () => {});

  return pool;
}
