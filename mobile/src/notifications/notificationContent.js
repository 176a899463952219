// Every id is derived from its subject, so that scheduling it again replaces the notification.
import { describeDailySummary } from '@leadlark/domain/dailySummary';
import { formatDate, formatTime } from '../formatting/dates.js';

export const REMINDER_KIND = 'reminder';
export const SUMMARY_KIND = 'daily_summary';
export const TEST_REMINDER_KIND = 'test_reminder';
export const TEST_REMINDER_ID = 'test-reminder';

const MAX_NOTE_LENGTH = 160;
const TITLE_PREFIXES_BY_TYPE = {
  call: 'Call',
  whatsapp: 'WhatsApp',
  meeting: 'Meeting with',
  other: 'Follow up with',
};
const FAILURE_TITLES_BY_ACTION = {
  done: 'Follow-up not marked as done',
  snooze: 'Follow-up not snoozed',
};

function truncateNote(note) {
  const codePoints = Array.from(note);
  return codePoints.length > MAX_NOTE_LENGTH
    ? `${codePoints.slice(0, MAX_NOTE_LENGTH).join('')}…`
    : note;
}

function getSummaryId(date) {
  return `summary-${date}`;
}

/** The body states the absolute due time, because an inexact alarm can be an hour late. */
export function buildReminder({ followUp, lead, organizationName, userId }) {
  const { id: followUpId, orgId, dueAt, type, note } = followUp;
  const dueText = `${formatDate(dueAt, dueAt)}, ${formatTime(dueAt)}`;
  const firstLine = organizationName ? `${dueText} · ${organizationName}` : dueText;
  return {
    id: `reminder-${followUpId}`,
    channel: 'reminders',
    title: `${TITLE_PREFIXES_BY_TYPE[type]} ${lead.name}`,
    body: note ? `${firstLine}\n${truncateNote(note)}` : firstLine,
    data: { kind: REMINDER_KIND, userId, orgId, leadId: lead.id, followUpId, dueAt },
    hasFollowUpActions: true,
    triggerAt: Date.parse(dueAt),
  };
}

export function buildSummary({ date, summaryAt, ...counts }, userId) {
  return {
    id: getSummaryId(date),
    channel: 'summary',
    ...describeDailySummary(counts),
    data: { kind: SUMMARY_KIND, userId, date },
    triggerAt: Date.parse(summaryAt),
  };
}

/** The server's summary gets the id of the local one for its date. */
export function buildPushNotification({ id, kind, title, body, data }, userId) {
  const isSummary = kind === SUMMARY_KIND;
  return {
    id: isSummary ? getSummaryId(data.date) : id,
    channel: isSummary ? 'summary' : 'assignments',
    title,
    body,
    data: { ...data, kind, userId, messageId: id },
  };
}

export function buildTestReminder({ userId, triggerAt }) {
  return {
    id: TEST_REMINDER_ID,
    channel: 'reminders',
    title: 'Test reminder',
    body: 'Your follow-up reminders will look and sound like this.',
    data: { kind: TEST_REMINDER_KIND, userId, dueAt: new Date(triggerAt).toISOString() },
    triggerAt,
  };
}

/** Replaces the reminder whose Done or Snooze could not be saved. A tap opens its lead. */
export function buildActionFailureNotice({ action, notificationId, data }) {
  return {
    id: notificationId,
    channel: 'reminders',
    title: FAILURE_TITLES_BY_ACTION[action],
    body: 'Open Leadlark and try again.',
    data,
  };
}
