import { unlockAbandonedJobs } from '../repositories/jobRepository.js';

const UNLOCK_ABANDONED_JOBS_TASK = 'unlock_abandoned_jobs';

// Longer than the SMTP timeouts allow an email job to take. The other tasks can safely run twice.
const JOB_LOCK_TIMEOUT_MINUTES = 3;

export const RECOVERY_CRON_ITEMS = [
  { task: UNLOCK_ABANDONED_JOBS_TASK, match: '* * * * *', options: { maxAttempts: 1 } },
];

/** By itself, graphile-worker keeps the jobs of a killed process locked for four hours. */
export function createRecoveryTasks({ pool }) {
  return {
    [UNLOCK_ABANDONED_JOBS_TASK]: () => unlockAbandonedJobs(pool, JOB_LOCK_TIMEOUT_MINUTES),
  };
}
