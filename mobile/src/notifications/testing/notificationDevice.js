import {
  buildFollowUp,
  buildLead,
  buildMembership,
  buildOrganization,
} from '@leadlark/domain/testing/recordFactories';
import { createTestDevice, createTestServer } from '../../testing/createTestDevice.js';

// Monday 20 April 2026, 08:00 in India.
export const NOW = '2026-04-20T02:30:00.000Z';
export const OTHER_ORG_ID = '00000000-0000-4000-8000-000000000002';

export function getTimeAfterMinutes(minuteCount) {
  return new Date(Date.parse(NOW) + minuteCount * 60_000).toISOString();
}

export const LEAD = buildLead();
export const FOLLOW_UP = buildFollowUp({ leadId: LEAD.id, dueAt: getTimeAfterMinutes(30) });
export const REMINDER_ID = `reminder-${FOLLOW_UP.id}`;

export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(NOW) });
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}

export function advanceMinutes(minuteCount) {
  return jest.advanceTimersByTimeAsync(minuteCount * 60_000);
}

/** The fakes use no timers, so all pending work finishes without time passing. */
export function flushPendingWork() {
  return advanceMinutes(0);
}

/** Has the owner's FOLLOW_UP and a second, empty organization. `settings` holds the user's settings. */
export function createNotificationServer(records) {
  const server = createTestServer({ lead: [LEAD], followUp: [FOLLOW_UP], ...records });
  server.seedRecords({
    organization: [buildOrganization({ id: OTHER_ORG_ID, name: 'Bright Homes' })],
    membership: [buildMembership({ orgId: OTHER_ORG_ID })],
  });
  const settings = {
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    summaryTime: '09:00',
    dailySummaryEnabled: true,
    assignmentAlertsEnabled: true,
    assignmentEmailsEnabled: true,
  };
  server.registerHandler('GET /notification-settings', () => ({ body: { settings } }));
  server.registerHandler('PATCH /notification-settings', ({ body }) => ({
    body: { settings: Object.assign(settings, body) },
  }));
  return { ...server, settings };
}

export async function createNotificationDevice({
  records,
  server = createNotificationServer(records),
  userId,
} = {}) {
  const device = await createTestDevice({ server, userId });
  await flushPendingWork();
  return device;
}

export async function returnToForeground({ controls }) {
  controls.leaveApp();
  controls.returnToApp();
  await flushPendingWork();
}

export function listScheduled({ controls }, channel = 'reminders') {
  return controls.getScheduledNotifications().filter(entry => entry.channel === channel);
}

export function listDisplayed({ controls }, channel = 'reminders') {
  return controls.getDisplayedNotifications().filter(entry => entry.channel === channel);
}

export function selectPendingTarget(state) {
  return state.navigation.pendingTarget;
}
