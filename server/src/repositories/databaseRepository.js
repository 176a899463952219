const MIGRATION_LOCK_ID = 5_323_527_501;
const PING_TIMEOUT_MS = 3000;

export async function pingDatabase(database) {
  await database.query({ text: 'SELECT 1', query_timeout: PING_TIMEOUT_MS });
}

/** Waits for the lock, which the client's connection then holds until it closes. */
export async function acquireMigrationLock(client) {
  await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
}
