import { describeConnectionError } from '@leadlark/server/database/describeConnectionError';
import pg from 'pg';
import { replaceDatabaseName } from './databaseUrl.js';

/** Runs one statement in the `postgres` database of the server that databaseUrl names. */
export async function runMaintenanceQuery(databaseUrl, sql, values) {
  let client;
  try {
    client = new pg.Client({
      connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
  } catch (error) {
    // No `cause`: an invalid URL error holds the URL, password included.
    throw new Error(describeConnectionError(databaseUrl, error));
  }
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}
