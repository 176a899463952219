import {
  AGENT_ID,
  buildFollowUp,
  ORG_ID,
  OWNER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { computeSchedule } from './notificationSchedule.js';
import { FOLLOW_UP, getTimeAfterMinutes, LEAD, NOW } from './testing/notificationDevice.js';

function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

function computeTestSchedule(followUps, { leads = [LEAD], settings }) {
  const organization = {
    id: ORG_ID,
    name: 'Acme Solar',
    leadsById: indexById(leads),
    followUpsById: indexById(followUps),
    isCacheComplete: true,
  };
  return computeSchedule(
    {
      userId: OWNER_ID,
      organizations: [organization],
      settings: { summaryTime: '09:00', ...settings },
    },
    { now: NOW },
  );
}

function computeReminders(followUps, leads) {
  return computeTestSchedule(followUps, { leads, settings: { remindersEnabled: true } });
}

function computeSummaries(followUps) {
  return computeTestSchedule(followUps, { settings: { dailySummaryEnabled: true } });
}

test('a reminder states the action, the lead, the absolute due time and the note', () => {
  const [reminder] = computeReminders([{ ...FOLLOW_UP, note: 'Ask about the roof' }]);

  expect(reminder).toMatchObject({
    title: 'Call Asha Verma',
    body: 'Mon 20 Apr, 08:30\nAsk about the roof',
    triggerAt: Date.parse('2026-04-20T03:00:00.000Z'),
  });
});

test('truncates a long note without dividing an emoji', () => {
  const [reminder] = computeReminders([{ ...FOLLOW_UP, note: `a${'🙏'.repeat(500)}` }]);

  expect(reminder.body).toBe(`Mon 20 Apr, 08:30\na${'🙏'.repeat(159)}…`);
});

test.each([
  ['scheduled by a colleague for the user', { scheduledBy: AGENT_ID }, 1],
  ['scheduled by the user for a colleague', { ownerId: AGENT_ID }, 1],
  ['reassigned to a colleague', { ownerId: AGENT_ID, scheduledBy: null }, 0],
  ['done', { state: 'done' }, 0],
  ['cancelled', { state: 'cancelled' }, 0],
  ['due now', { dueAt: NOW }, 0],
  ['due in one millisecond', { dueAt: '2026-04-20T02:30:00.001Z' }, 1],
  ['on a lead that has not been pulled', { leadId: 'unknown' }, 0],
])('counts the reminders of a follow-up that is %s', (_description, values, expectedCount) => {
  expect(computeReminders([{ ...FOLLOW_UP, ...values }])).toHaveLength(expectedCount);
});

test('a deleted lead has no reminder', () => {
  expect(computeReminders([FOLLOW_UP], [{ ...LEAD, deleted: true }])).toEqual([]);
});

test('keeps the 42 soonest of 100,000 follow-ups beside 7 summaries', () => {
  const followUps = Array.from({ length: 100_000 }, (_, index) => ({
    ...FOLLOW_UP,
    id: String(100_000 - index),
    dueAt: getTimeAfterMinutes(100_000 - index),
  }));

  const schedule = computeTestSchedule(followUps, {
    settings: { remindersEnabled: true, dailySummaryEnabled: true },
  });

  expect(schedule.map(({ id }) => id)).toEqual([
    ...Array.from({ length: 42 }, (_, index) => `reminder-${index + 1}`),
    ...Array.from({ length: 7 }, (_, index) => `summary-2026-04-${20 + index}`),
  ]);
});

test('chooses among equal due times whatever the order of the records', () => {
  const followUps = Array.from({ length: 60 }, () =>
    buildFollowUp({ leadId: LEAD.id, dueAt: FOLLOW_UP.dueAt }),
  );

  expect(computeReminders(followUps.toReversed())).toEqual(computeReminders(followUps));
});

test('projects the counts of each summary and skips the empty days', () => {
  const summaries = computeSummaries([{ ...FOLLOW_UP, dueAt: '2026-04-25T04:30:00.000Z' }]);

  expect(summaries).toMatchObject([
    { id: 'summary-2026-04-25', body: '1 follow-up today, 0 overdue' },
    { id: 'summary-2026-04-26', body: '0 follow-ups today, 1 overdue' },
  ]);
});

test('a summary does not count a follow-up that the user scheduled for a colleague', () => {
  expect(computeSummaries([{ ...FOLLOW_UP, ownerId: AGENT_ID }])).toEqual([]);
});
