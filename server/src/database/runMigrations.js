import { fileURLToPath } from 'node:url';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import { acquireMigrationLock } from '../repositories/databaseRepository.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations. Processes that start together wait for each other. */
export async function runMigrations(pool, { logger = console } = {}) {
  const client = await pool.connect();
  try {
    // One lock covers both libraries' migrations.
    await acquireMigrationLock(client);
    await runWorkerMigrations({ pgPool: pool });
    const migrations = await runSqlMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      logger: { info: () => {}, warn: logger.warn, error: logger.error },
    });
    for (const migration of migrations) {
      logger.info(`Applied migration ${migration.name}`);
    }
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
