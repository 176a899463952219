import pg from 'pg';
import { getDatabaseName } from './databaseUrl.js';
import { runMaintenanceQuery } from './maintenanceConnection.js';

/** Returns true when it created the database. */
export async function createDatabaseIfMissing(databaseUrl) {
  const { rows } = await runMaintenanceQuery(databaseUrl, 'SELECT datname FROM pg_database');
  const databaseName = getDatabaseName(databaseUrl);
  if (rows.some(row => row.datname === databaseName)) {
    return false;
  }
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return true;
}
