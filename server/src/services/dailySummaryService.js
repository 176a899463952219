import { withCommitListeners } from '../database/withCommitListeners.js';
import { buildSummaryMessage } from '../push/pushMessages.js';
import { getSummarySchedule } from '../push/summarySchedule.js';
import { countDueFollowUps } from '../repositories/followUpRepository.js';
import {
  lockNextDueSettings,
  updateSummarySchedule,
} from '../repositories/notificationSettingsRepository.js';
import { sendPush } from './pushService.js';

/** Returns whether a summary was sent. */
async function sendSummaryIfNeeded(dependencies, transaction, { settings, schedule, now }) {
  const { userId, dailySummaryEnabled, lastSummaryDate } = settings;
  const { date, isDue, dayEndsAt } = schedule;
  // isDue is false when the server was down from the summary time until after local midnight.
  if (!dailySummaryEnabled || !isDue || date === lastSummaryDate) {
    return false;
  }
  const counts = await countDueFollowUps(transaction.client, { userId, now, dayEndsAt });
  if (counts.todayCount === 0 && counts.overdueCount === 0) {
    return false;
  }
  await sendPush(dependencies, transaction, {
    userId,
    message: buildSummaryMessage({ date, ...counts }),
    leadIds: [],
    expiresAt: dayEndsAt,
  });
  return true;
}

/** Returns false when no user is due. */
async function processNextDueUser(dependencies, transaction, now) {
  const settings = await lockNextDueSettings(transaction.client, now);
  if (!settings) {
    return false;
  }
  const schedule = getSummarySchedule(settings, now);
  const isSent = await sendSummaryIfNeeded(dependencies, transaction, { settings, schedule, now });
  await updateSummarySchedule(transaction.client, {
    userId: settings.userId,
    nextSummaryAt: schedule.nextSummaryAt,
    lastSummaryDate: isSent ? schedule.date : settings.lastSummaryDate,
  });
  return true;
}

/**
 * Sends every summary whose time has passed. One transaction sends a summary and schedules the next,
 * so neither a restart nor a concurrent call can drop or repeat it.
 */
export async function sendDueSummaries(dependencies, now) {
  let hasDueUser = true;
  while (hasDueUser) {
    hasDueUser = await withCommitListeners(dependencies.pool, transaction =>
      processNextDueUser(dependencies, transaction, now),
    );
  }
}
