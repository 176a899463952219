import { addMinutes } from 'date-fns/addMinutes';
import { withTransaction } from '../database/withTransaction.js';
import { findAlertAwaitingEmail, markAlertsEmailed } from '../repositories/inboxRepository.js';
import { enqueueJob } from '../repositories/jobRepository.js';

export const SEND_ALERT_EMAIL_TASK = 'send_alert_email';

const EMAIL_DELAY_MINUTES = 10;

const SUBJECT_BY_KIND = {
  lead_assigned: 'You have new leads',
  follow_up_assigned: 'You have new follow-ups',
  enquiry_received: 'You have new enquiries',
};

function buildAlertEmail({ kind, email, organizationName }) {
  const subject = `${SUBJECT_BY_KIND[kind]} in ${organizationName}`;
  const paragraphs = [
    `${subject}. Open Leadlark to see them.`,
    'You are getting this email because the alert has not reached your phone. ' +
      'You can turn these emails off in Settings.',
  ];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}

export async function scheduleAlertEmail(client, messageId) {
  const runAt = addMinutes(new Date(), EMAIL_DELAY_MINUTES);
  await enqueueJob(client, SEND_ALERT_EMAIL_TASK, { messageId }, { runAt });
}

/** Emails an undelivered alert. That one email covers the member's other undelivered alerts. */
export async function sendAlertEmail({ pool, mailer }, { messageId }) {
  const alert = await findAlertAwaitingEmail(pool, messageId);
  if (!alert) {
    return;
  }
  // An SMTP failure rolls the marks back for the retry, and the row locks stop a concurrent job.
  await withTransaction(pool, async client => {
    const alertCount = await markAlertsEmailed(client, alert);
    if (alertCount > 0) {
      await mailer.sendMail(buildAlertEmail(alert));
    }
  });
}
