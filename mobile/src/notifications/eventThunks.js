import { getTimeInOneHour } from '@leadlark/domain/followUps';
import { getLaterTimestamp } from '@leadlark/domain/timestamps';
import { waitWithBackgroundTimeout } from '../app/backgroundTimeout.js';
import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { selectFollowUpsById } from '../features/follow-ups/followUpSelectors.js';
import { completeFollowUp, rescheduleFollowUp } from '../features/follow-ups/followUpThunks.js';
import { navigationRequested } from '../navigation/navigationSlice.js';
import { ROUTES } from '../navigation/routeNames.js';
import { selectHasCompletedFirstSync } from '../sync/syncSelectors.js';
import { syncOrganization } from '../sync/syncThunks.js';
import {
  buildActionFailureNotice,
  SUMMARY_KIND,
  TEST_REMINDER_KIND,
} from './notificationContent.js';
import { notificationOpened, openedNotificationHandled } from './notificationsSlice.js';
import { refreshReminders } from './reminderThunks.js';

const ROUTE_NAMES_BY_KIND = {
  [SUMMARY_KIND]: ROUTES.calendar,
  [TEST_REMINDER_KIND]: ROUTES.reminderCheck,
  follow_up_assigned: ROUTES.calendar,
};

function getNavigationTarget({ kind, orgId, leadId, date }) {
  if (leadId) {
    return { name: ROUTES.leadDetail, params: { leadId }, orgId };
  }
  return { name: ROUTE_NAMES_BY_KIND[kind] ?? ROUTES.leads, params: date && { date }, orgId };
}

function belongsToAnotherUser({ userId }, user) {
  return Boolean(user && userId) && userId !== user.id;
}

/** Requires a signed-in user. */
export function routeOpenedNotification(data) {
  return (dispatch, getState) => {
    dispatch(openedNotificationHandled());
    if (!belongsToAnotherUser(data, getState().session.user)) {
      dispatch(navigationRequested(getNavigationTarget(data)));
    }
  };
}

/**
 * Resolves to false if the follow-up is not loaded. One that has been closed or moved since the
 * reminder is left as it is, which makes both actions idempotent.
 */
function saveReminderAction({ action, data: { followUpId, dueAt, orgId } }) {
  return async (dispatch, getState) => {
    const followUp = selectFollowUpsById(getState(), orgId).get(followUpId);
    if (!followUp) {
      return selectHasCompletedFirstSync(getState(), orgId);
    }
    if (followUp.state !== 'scheduled' || followUp.dueAt !== dueAt) {
      return true;
    }
    if (action === 'done') {
      await dispatch(completeFollowUp(followUpId, orgId));
    } else {
      const snoozedDueAt = getTimeInOneHour(getLaterTimestamp(dueAt, new Date().toISOString()));
      await dispatch(rescheduleFollowUp(followUpId, snoozedDueAt, orgId));
    }
    return true;
  };
}

/** Can run headless, where the process may end at any moment, so the network comes last. */
function handleReminderAction(event) {
  return async (dispatch, getState, { services }) => {
    const isHandled = await dispatch(saveReminderAction(event)).catch(logUnexpectedError);
    await dispatch(refreshReminders());
    if (isHandled) {
      await waitWithBackgroundTimeout(dispatch(syncOrganization(event.data.orgId)));
    } else {
      await services.notifications.displayNotification(buildActionFailureNotice(event));
    }
  };
}

/** Handles a press on a local notification. One on a push message arrives through the gateway. */
export function handleNotificationEvent(event) {
  return async (dispatch, getState) => {
    if (event.data.messageId || belongsToAnotherUser(event.data, getState().session.user)) {
      return;
    }
    await dispatch(
      event.action === 'open' ? notificationOpened(event.data) : handleReminderAction(event),
    );
  };
}
