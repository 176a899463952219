// input is the result of selectScheduleInput. A cache that is not complete, as during a reset, proves
// nothing by lacking a record, so the notifications that it cannot confirm are kept as they are.
import { projectDailySummaries } from '@leadlark/domain/dailySummary';
import { formatDayKey } from '../formatting/dates.js';
import { buildReminder, buildSummary, REMINDER_KIND, SUMMARY_KIND } from './notificationContent.js';

/** Android allows 50 triggers. One is reserved for the test reminder. */
const MAX_SCHEDULE_LENGTH = 49;

function isOpenForUser(followUp, userId) {
  return (
    followUp.state === 'scheduled' &&
    (followUp.ownerId === userId || followUp.scheduledBy === userId)
  );
}

function findOrganization(input, orgId) {
  return input.organizations.find(organization => organization.id === orgId);
}

function hasAvailableLead({ orgId, leadId }, input) {
  return findOrganization(input, orgId).leadsById.get(leadId)?.deleted === false;
}

function isAwaitingRecords({ data }, input) {
  const organization = findOrganization(input, data.orgId);
  return (
    organization?.isCacheComplete === false &&
    !(organization.followUpsById.has(data.followUpId) && organization.leadsById.has(data.leadId))
  );
}

function listOpenFollowUps({ organizations, userId }) {
  const followUps = [];
  for (const organization of organizations) {
    organization.followUpsById.forEach(followUp => {
      if (isOpenForUser(followUp, userId)) {
        followUps.push(followUp);
      }
    });
  }
  return followUps;
}

function isDueBefore(first, second) {
  return first.dueAt === second.dueAt ? first.id < second.id : first.dueAt < second.dueAt;
}

/** Keeps a short sorted array, because sorting all follow-ups after each edit is too slow. */
function listNextFollowUps(input, followUps, now) {
  const nextFollowUps = [];
  for (const followUp of followUps) {
    const lastFollowUp = nextFollowUps[MAX_SCHEDULE_LENGTH - 1];
    const isCandidate =
      followUp.dueAt > now && (!lastFollowUp || isDueBefore(followUp, lastFollowUp));
    if (isCandidate && hasAvailableLead(followUp, input)) {
      const index = nextFollowUps.findIndex(other => isDueBefore(followUp, other));
      nextFollowUps.splice(index === -1 ? nextFollowUps.length : index, 0, followUp);
      nextFollowUps.splice(MAX_SCHEDULE_LENGTH);
    }
  }
  return nextFollowUps;
}

function computeReminders(input, followUps, { now, previousSchedule }) {
  const reminders = listNextFollowUps(input, followUps, now).map(followUp => {
    const { name, leadsById } = findOrganization(input, followUp.orgId);
    return buildReminder({
      followUp,
      lead: leadsById.get(followUp.leadId),
      organizationName: input.organizations.length > 1 ? name : null,
      userId: input.userId,
    });
  });
  return previousSchedule
    .filter(notification => isAwaitingRecords(notification, input))
    .concat(reminders)
    .sort((first, second) => first.triggerAt - second.triggerAt);
}

function computeSummaries(input, followUps, { now, previousSchedule, lastSummaryDate }) {
  const { organizations, settings, userId } = input;
  const areCountsComplete = organizations.every(organization => organization.isCacheComplete);
  const ownFollowUps = followUps.filter(followUp => followUp.ownerId === userId);
  return projectDailySummaries(ownFollowUps, { summaryTime: settings.summaryTime, now })
    .filter(projection => projection.date !== lastSummaryDate)
    .flatMap(projection => {
      const summary = buildSummary(projection, userId);
      const previousSummary = previousSchedule.find(({ id }) => id === summary.id);
      if (previousSummary && !areCountsComplete) {
        return [{ ...summary, body: previousSummary.body }];
      }
      return projection.todayCount + projection.overdueCount > 0 ? [summary] : [];
    });
}

/**
 * Returns the notifications that should be scheduled after now: the soonest reminders, then the daily
 * summaries. previousSchedule holds those that are still scheduled; lastSummaryDate is the date of the
 * last summary that this device has shown.
 */
export function computeSchedule(input, { now, previousSchedule = [], lastSummaryDate = null }) {
  const { remindersEnabled, dailySummaryEnabled } = input.settings;
  const context = { now, previousSchedule, lastSummaryDate };
  const followUps = listOpenFollowUps(input);
  const reminders = remindersEnabled ? computeReminders(input, followUps, context) : [];
  const summaries = dailySummaryEnabled ? computeSummaries(input, followUps, context) : [];
  return [...reminders.slice(0, MAX_SCHEDULE_LENGTH - summaries.length), ...summaries];
}

/** Whether a notification whose time has come belongs in the notification tray. */
export function isNotificationRelevant(notification, input, now) {
  const { kind, date, orgId, followUpId, dueAt } = notification.data;
  if (kind === SUMMARY_KIND) {
    return date >= formatDayKey(now);
  }
  const organization = findOrganization(input, orgId);
  if (!organization) {
    return false;
  }
  if (kind !== REMINDER_KIND || isAwaitingRecords(notification, input)) {
    return true;
  }
  const followUp = organization.followUpsById.get(followUpId);
  return followUp?.dueAt === dueAt && isOpenForUser(followUp, input.userId);
}
