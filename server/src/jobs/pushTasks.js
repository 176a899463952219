import { SEND_ALERT_EMAIL_TASK, sendAlertEmail } from '../services/alertEmailService.js';
import { sendDueSummaries } from '../services/dailySummaryService.js';

const SEND_DUE_SUMMARIES_TASK = 'send_due_summaries';

// The next minute's job continues interrupted work, which makes retries unnecessary.
export const PUSH_CRON_ITEMS = [
  { task: SEND_DUE_SUMMARIES_TASK, match: '* * * * *', options: { maxAttempts: 1 } },
];

export function createPushTasks(dependencies) {
  return {
    [SEND_ALERT_EMAIL_TASK]: payload => sendAlertEmail(dependencies, payload),
    [SEND_DUE_SUMMARIES_TASK]: () => sendDueSummaries(dependencies, new Date().toISOString()),
  };
}
