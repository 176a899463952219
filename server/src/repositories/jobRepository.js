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

/** Releases the jobs of each worker whose newest lock is older than timeoutMinutes. */
export async function unlockAbandonedJobs(database, timeoutMinutes) {
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL
       GROUP BY locked_by HAVING max(locked_at) < now() - make_interval(mins => $1)
     ))`,
    [timeoutMinutes],
  );
}
