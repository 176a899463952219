import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { buildTestReminder } from './notificationContent.js';
import { readSystemSettings } from './permissionThunks.js';
import { loadNotificationSettings } from './settingsThunks.js';

/** Long enough to lock the phone first. */
export const TEST_REMINDER_DELAY_SECONDS = 10;

/** Brings the schedule up to date without using the network. Never rejects. */
export function refreshReminders() {
  return async (dispatch, getState, { reconciler }) => {
    await dispatch(readSystemSettings()).catch(logUnexpectedError);
    await dispatch(loadNotificationSettings()).catch(logUnexpectedError);
    await reconciler.reconcileSchedule();
  };
}

/** Uses a trigger, so that it tests the same alarm and channel as a real reminder. */
export function scheduleTestReminder() {
  return async (dispatch, getState, { services }) => {
    const userId = getState().session.user.id;
    await dispatch(refreshReminders());
    const triggerAt = Date.now() + TEST_REMINDER_DELAY_SECONDS * 1000;
    await services.notifications.scheduleNotification(buildTestReminder({ userId, triggerAt }));
  };
}
