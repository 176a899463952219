/**
 * Adds a job that runs at runAt, or at once. When `database` is a client in a transaction, the job
 * exists only if that transaction commits.
 */
export async function enqueueJob(database, taskName, payload, { runAt = null } = {}) {
  await database.query('SELECT graphile_worker.add_job($1, $2::json, run_at => $3)', [
    taskName,
    JSON.stringify(payload),
    runAt,
  ]);
}
