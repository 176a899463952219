import { waitUntil } from '../../server/tests/support/waitUntil.js';

const SELECT_EMAIL_JOBS = `SELECT * FROM graphile_worker.jobs WHERE task_identifier LIKE 'send_%_email'`;

export function listEmailJobs({ database }) {
  return database.runQuery(SELECT_EMAIL_JOBS);
}

export function requestResetEmail(server, { email }) {
  return server.api.sendRequest(null, 'POST /auth/reset', { body: { email } });
}

/** Skips the delay of alert emails, and the backoff after a failed attempt. */
export async function makeEmailJobsDue({ database }) {
  await database.runQuery(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     FROM (${SELECT_EMAIL_JOBS}) AS jobs`,
  );
}

export function waitForFailedEmailJob(cluster) {
  return waitUntil(async () => (await listEmailJobs(cluster)).some(job => job.last_error !== null));
}

/** Resolves when no email job is left, so that no further email can arrive. */
export function finishEmailJobs(cluster) {
  return waitUntil(async () => {
    await makeEmailJobsDue(cluster);
    return (await listEmailJobs(cluster)).length === 0;
  });
}

/** Has the effect of waiting: the locks become older, and the job of the next minute runs. */
export async function ageJobLocks({ database }, { minutes }) {
  await database.runQuery(
    'UPDATE graphile_worker._private_jobs SET locked_at = locked_at - make_interval(mins => $1)',
    [minutes],
  );
  const [{ id }] = await database.runQuery(
    "SELECT id FROM graphile_worker.add_job('unlock_abandoned_jobs')",
  );
  await waitUntil(async () => {
    const jobs = await database.runQuery('SELECT FROM graphile_worker.jobs WHERE id = $1', [id]);
    return jobs.length === 0;
  });
}
