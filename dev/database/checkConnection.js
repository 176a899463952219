// Runs before the test suites, so that an unreachable server gives one message instead of a
// failure per test.
import { getDatabaseUrl } from './databaseUrl.js';
import { runMaintenanceQuery } from './maintenanceConnection.js';

try {
  const { rows } = await runMaintenanceQuery(
    getDatabaseUrl(),
    `SELECT rolname AS "roleName", rolcreatedb OR rolsuper AS "canCreateDatabase"
     FROM pg_roles WHERE rolname = current_user`,
  );
  const { roleName, canCreateDatabase } = rows[0];
  if (!canCreateDatabase) {
    throw new Error(
      `The role in DATABASE_URL cannot create databases. Run: ALTER ROLE "${roleName}" CREATEDB;`,
    );
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
