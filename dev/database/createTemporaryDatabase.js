import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing } from './createDatabaseIfMissing.js';
import { getDatabaseUrl, replaceDatabaseName } from './databaseUrl.js';
import { runMaintenanceQuery } from './maintenanceConnection.js';

/** Creates an empty database on the server of DATABASE_URL. Returns { name, url, drop }. */
export async function createTemporaryDatabase() {
  const name = `leadlark_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);

  async function drop() {
    await runMaintenanceQuery(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  }

  return { name, url, drop };
}
