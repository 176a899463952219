// The registry is this device's record of what it has given to the system:
// `{ userId, scheduled, delivered, lastSummaryDate }`, where both lists hold notifications.
import { SUMMARY_KIND, TEST_REMINDER_ID } from './notificationContent.js';
import { computeSchedule, isNotificationRelevant } from './notificationSchedule.js';

/** Android drops new notifications once an app has 50 in the tray, so the oldest are removed. */
const MAX_DELIVERED_COUNT = 49;
const MAX_LATE_DELIVERY_MS = 24 * 60 * 60 * 1000;

export function createEmptyRegistry(userId) {
  return { userId, scheduled: [], delivered: [], lastSummaryDate: null };
}

function listIds(notifications) {
  return notifications.map(notification => notification.id);
}

/** Whether notification has been shown, or will be by a local trigger. */
function isDuplicate({ id, data }, { scheduled, delivered, lastSummaryDate }) {
  return (
    listIds([...scheduled, ...delivered]).includes(id) ||
    (data.kind === SUMMARY_KIND && data.date === lastSummaryDate)
  );
}

function listChangedNotifications(schedule, previousSchedule) {
  const previousValues = previousSchedule.map(notification => JSON.stringify(notification));
  return schedule.filter(notification => !previousValues.includes(JSON.stringify(notification)));
}

/**
 * Returns the next registry, and the native calls that lead to it in the order to make them:
 * idsToCancel, notificationsToDisplay, notificationsToSchedule.
 *
 * @param options.unfiredIds The ids of the triggers that the system has not fired.
 * @param options.pushNotifications Notifications from the server, to display now.
 * @param options.shouldRearm Whether to schedule unchanged notifications again.
 */
export function planReconciliation(input, registry, options) {
  const { now, unfiredIds, pushNotifications, shouldRearm } = options;
  const nowMs = Date.parse(now);
  const isRelevant = notification => isNotificationRelevant(notification, input, now);

  const previousSchedule = registry.scheduled.filter(({ triggerAt }) => triggerAt > nowMs);
  const elapsed = registry.scheduled.filter(({ triggerAt }) => triggerAt <= nowMs);
  // An inexact alarm fires late, and one that a force stop has removed never fires.
  const late = elapsed.filter(
    ({ id, triggerAt }) => unfiredIds.includes(id) && nowMs - triggerAt <= MAX_LATE_DELIVERY_MS,
  );
  const received = pushNotifications.filter(notification => !isDuplicate(notification, registry));

  const relevant = [...registry.delivered, ...elapsed, ...received].filter(isRelevant);
  const delivered = relevant.slice(-MAX_DELIVERED_COUNT);
  const lastSummary = relevant.findLast(({ data }) => data.kind === SUMMARY_KIND);
  const lastSummaryDate = lastSummary?.data.date ?? registry.lastSummaryDate;
  const scheduled = computeSchedule(input, { now, previousSchedule, lastSummaryDate });

  // A trigger that the registry lacks may belong to a record that has not been pulled again yet.
  const areCachesComplete = input.organizations.every(({ isCacheComplete }) => isCacheComplete);
  const triggerIds = [
    ...listIds(previousSchedule),
    ...unfiredIds.filter(id => areCachesComplete || listIds(elapsed).includes(id)),
  ];
  const expectedTriggerIds = [...listIds(scheduled), TEST_REMINDER_ID];
  const obsolete = [...registry.delivered, ...elapsed].filter(entry => !delivered.includes(entry));

  return {
    registry: { userId: input.userId, scheduled, delivered, lastSummaryDate },
    idsToCancel: new Set([
      ...triggerIds.filter(id => !expectedTriggerIds.includes(id)),
      ...listIds(obsolete),
    ]),
    notificationsToDisplay: [...late, ...received].filter(entry => delivered.includes(entry)),
    notificationsToSchedule: listChangedNotifications(
      scheduled,
      shouldRearm ? [] : previousSchedule,
    ),
  };
}
