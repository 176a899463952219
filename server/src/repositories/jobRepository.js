/** With a transaction's client, the job exists only if that transaction commits. */
export async function enqueueJob(database, taskName, payload) {
  await database.query('SELECT graphile_worker.add_job($1, $2::json)', [
    taskName,
    JSON.stringify(payload),
  ]);
}
