import { SEND_ALERT_EMAIL_TASK, sendAlertEmail } from '../services/alertEmailService.js';
import { sendDueSummaries } from '../services/dailySummaryService.js';

export const SEND_DUE_SUMMARIES_TASK = 'send_due_summaries';

// A job per user would stay locked for four hours when its process is killed. Here the next minute's
// job continues the work, which also makes retries unnecessary.
export const PUSH_CRON_ITEMS = [
  { task: SEND_DUE_SUMMARIES_TASK, match: '* * * * *', options: { maxAttempts: 1 } },
];

export function createPushTasks(dependencies) {
  return {
    [SEND_ALERT_EMAIL_TASK]: payload => sendAlertEmail(dependencies, payload),
    [SEND_DUE_SUMMARIES_TASK]: () => sendDueSummaries(dependencies, new Date().toISOString()),
  };
}
