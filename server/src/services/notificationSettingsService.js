import { DEFAULT_TIME_ZONE } from '@leadlark/domain/constants';
import { withTransaction } from '../database/withTransaction.js';
import { getSummarySchedule } from '../push/summarySchedule.js';
import {
  findNotificationSettings,
  upsertNotificationSettings,
} from '../repositories/notificationSettingsRepository.js';
import { lockExistingUser } from './membershipWrites.js';

const DEFAULT_SETTINGS = {
  timeZone: DEFAULT_TIME_ZONE,
  summaryTime: '09:00',
  dailySummaryEnabled: true,
  assignmentAlertsEnabled: true,
  assignmentEmailsEnabled: true,
};

export async function getNotificationSettings({ pool }, userId) {
  return (await findNotificationSettings(pool, userId)) ?? DEFAULT_SETTINGS;
}

/** Applies changes, schedules the next daily summary, and returns the complete settings. */
export function changeNotificationSettings({ pool }, userId, changes) {
  return withTransaction(pool, async client => {
    await lockExistingUser({ client }, userId);
    const storedSettings = await findNotificationSettings(client, userId);
    const settings = { ...DEFAULT_SETTINGS, ...storedSettings, ...changes };
    const { nextSummaryAt } = getSummarySchedule(settings, new Date().toISOString());
    await upsertNotificationSettings(client, { userId, settings, nextSummaryAt });
    return settings;
  });
}
