// The data set of the report tests. They cover the week of Monday 6 April 2026 in Asia/Kolkata.
import { AGENT_ID, buildFollowUp, buildLead, OWNER_ID } from './recordFactories.js';

/** Converts `04-06 10:00`, a time in Asia/Kolkata in 2026, to a timestamp. */
export function parseLocalTime(text) {
  return new Date(`2026-${text.replace(' ', 'T')}+05:30`).toISOString();
}

function buildConversion(time, convertedBy) {
  return { status: 'converted', convertedAt: parseLocalTime(time), convertedBy };
}

function buildLoss(time, lostReason) {
  return { status: 'lost', lostAt: parseLocalTime(time), lostReason };
}

// Each row is name, source, assigneeId, value, createdAt and firstContactAt.
const LEAD_ROWS = [
  ['A', 'referral', OWNER_ID, '100000.00', '03-30 10:00', '03-30 14:00'],
  ['B', 'call', AGENT_ID, '250000.10', '04-01 00:30', '04-01 02:30'],
  ['C', 'website', OWNER_ID, '40000.00', '04-02 10:00', null],
  ['D', 'website', OWNER_ID, '7000.00', '04-05 12:00', null],
  ['E', 'website', AGENT_ID, '50000.20', '04-06 00:00', '04-06 00:30'],
  ['F', 'website', OWNER_ID, '9000.00', '04-06 11:00', '04-06 12:30'],
  ['G', 'website', OWNER_ID, null, '04-08 10:00', null],
  ['H', 'referral', AGENT_ID, '30000.00', '04-08 15:00', '04-10 15:00'],
  ['I', 'referral', null, null, '04-12 23:59', null],
  ['J', 'whatsapp', OWNER_ID, '500.00', '04-13 00:00', null],
];

const STATUS_FIELDS_BY_NAME = {
  A: buildConversion('04-03 10:00', OWNER_ID),
  B: buildConversion('04-07 10:00', AGENT_ID),
  C: buildLoss('04-09 10:00', null),
  E: buildConversion('04-12 23:59', OWNER_ID),
  F: buildLoss('04-10 10:00', 'Price'),
  G: buildLoss('04-11 10:00', 'price'),
  H: { status: 'proposal' },
};

export const REPORT_LEADS = LEAD_ROWS.map(
  ([name, source, assigneeId, value, creationTime, contactTime]) =>
    buildLead({
      name,
      source,
      assigneeId,
      value,
      createdAt: parseLocalTime(creationTime),
      firstContactAt: contactTime && parseLocalTime(contactTime),
      ...STATUS_FIELDS_BY_NAME[name],
    }),
);

// Each row is the lead's name, state, dueAt and completedAt.
const FOLLOW_UP_ROWS = [
  ['A', 'done', '04-02 10:00', '04-02 10:05'],
  ['B', 'done', '04-06 10:00', '04-06 09:00'],
  ['E', 'done', '04-07 10:00', '04-08 10:00'],
  ['F', 'done', '04-07 10:00', '04-08 10:01'],
  ['G', 'cancelled', '04-09 10:00', null],
  ['H', 'scheduled', '04-10 10:00', null],
  ['H', 'scheduled', '04-11 10:00', null],
  ['D', 'scheduled', '04-12 18:00', null],
  ['J', 'scheduled', '04-14 10:00', null],
];

export const REPORT_FOLLOW_UPS = FOLLOW_UP_ROWS.map(([name, state, dueTime, completionTime]) => {
  const { id: leadId, assigneeId } = REPORT_LEADS.find(lead => lead.name === name);
  return buildFollowUp({
    leadId,
    ownerId: assigneeId,
    state,
    dueAt: parseLocalTime(dueTime),
    completedAt: completionTime && parseLocalTime(completionTime),
    completedBy: completionTime && assigneeId,
  });
});
