import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  MANAGER_ID,
  ORG_ID,
} from '@leadlark/domain/testing/recordFactories';
import { expireSession, handleMembershipLoss, signOut } from '../features/auth/signOutThunks.js';
import {
  completeFollowUp,
  rescheduleFollowUp,
  scheduleFollowUp,
} from '../features/follow-ups/followUpThunks.js';
import { deleteLead, saveLead } from '../features/leads/leadThunks.js';
import { removeOrganization } from '../features/organizations/organizationThunks.js';
import {
  advanceMinutes,
  createNotificationDevice,
  flushPendingWork,
  FOLLOW_UP,
  getTimeAfterMinutes,
  installFakeClock,
  LEAD,
  listDisplayed,
  listScheduled,
  OTHER_ORG_ID,
  REMINDER_ID,
} from './testing/notificationDevice.js';

const OTHER_LEAD = buildLead({ orgId: OTHER_ORG_ID, name: 'Meera Rao' });

/** One follow-up a minute, alternating between the two organizations. */
function buildRecordsInTwoOrganizations(followUpCount) {
  const leads = [LEAD, OTHER_LEAD];
  const followUps = Array.from({ length: followUpCount }, (_, index) => {
    const { id: leadId, orgId } = leads[index % 2];
    return buildFollowUp({ leadId, orgId, dueAt: getTimeAfterMinutes(index + 1) });
  });
  return { lead: leads, followUp: followUps };
}

function listFollowUpIds(notifications) {
  return notifications.map(notification => notification.data.followUpId);
}

installFakeClock();

describe('with 300 follow-ups in two organizations', () => {
  const records = buildRecordsInTwoOrganizations(300);
  const followUpIds = records.followUp.map(({ id }) => id);

  test('schedules the soonest', async () => {
    const device = await createNotificationDevice({ records });

    expect(listFollowUpIds(listScheduled(device))).toEqual(followUpIds.slice(0, 42));
  });

  test('delivers all of them while the app stays open offline', async () => {
    const device = await createNotificationDevice({ records });
    device.controls.setAirplaneMode(true);
    const latestNotifications = [];

    while (latestNotifications.length < 300) {
      await advanceMinutes(1);
      latestNotifications.push(listDisplayed(device).at(-1));
    }

    expect(listFollowUpIds(latestNotifications)).toEqual(followUpIds);
  });

  test('keeps the tray below the limit of Android', async () => {
    const device = await createNotificationDevice({ records });

    await advanceMinutes(55.5);

    expect(listFollowUpIds(listDisplayed(device))).toEqual(followUpIds.slice(6, 55));
  });

  test('refills the schedule in an offline background fetch of the closed app', async () => {
    const device = await createNotificationDevice({ records });
    await device.terminate();
    device.controls.setAirplaneMode(true);
    await advanceMinutes(40);

    await device.start();
    await device.controls.runBackgroundFetch();

    expect(listFollowUpIds(listScheduled(device))).toEqual(followUpIds.slice(40, 82));
  });
});

test('schedules the reminder of a follow-up that is saved offline', async () => {
  const device = await createNotificationDevice({ records: { followUp: [] } });
  device.controls.setAirplaneMode(true);

  await device.dispatch(scheduleFollowUp({ leadId: LEAD.id, dueAt: getTimeAfterMinutes(2) }));

  await advanceMinutes(2);
  expect(listDisplayed(device)).toMatchObject([
    { title: 'Call Asha Verma', body: 'Mon 20 Apr, 08:02 · Acme Solar' },
  ]);
});

test.each([
  [
    'rescheduling',
    rescheduleFollowUp(FOLLOW_UP.id, '2026-04-21T04:30:00.000Z'),
    [{ triggerAt: Date.parse('2026-04-21T04:30:00.000Z') }],
  ],
  ['renaming the lead', saveLead(LEAD.id, { name: 'Asha Rao' }), [{ title: 'Call Asha Rao' }]],
  ['completion', completeFollowUp(FOLLOW_UP.id), []],
  ['reassignment', saveLead(LEAD.id, { assigneeId: AGENT_ID }), []],
  ['deleting the lead', deleteLead(LEAD.id), []],
])('%s on another device applies at the next sync', async (_name, thunk, expectedReminders) => {
  const device = await createNotificationDevice();
  const otherDevice = await createNotificationDevice({ server: device.server, userId: MANAGER_ID });
  await otherDevice.dispatch(thunk);
  await otherDevice.sync();

  await device.controls.runBackgroundFetch();

  expect(listScheduled(device)).toMatchObject(expectedReminders);
});

test('an edit that changes no reminder makes no native call', async () => {
  const device = await createNotificationDevice();
  const { notifications } = device.services;
  const spies = Object.keys(notifications).map(name => jest.spyOn(notifications, name));

  await device.dispatch(saveLead(LEAD.id, { priority: 'hot' }));

  await flushPendingWork();
  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test('stop leaves no timer running', async () => {
  const device = await createNotificationDevice();

  await device.terminate();

  expect(jest.getTimerCount()).toBe(0);
});

describe('a reminder that fired while the app was closed', () => {
  async function startAfterReminder() {
    const device = await createNotificationDevice();
    await device.terminate();
    await advanceMinutes(31);
    await device.start();
    await flushPendingWork();
    return device;
  }

  test('stays in the tray while its follow-up is open', async () => {
    const device = await startAfterReminder();

    expect(listDisplayed(device)).toMatchObject([{ id: REMINDER_ID }]);
  });

  test.each([
    ['completed', completeFollowUp(FOLLOW_UP.id)],
    ['rescheduled', rescheduleFollowUp(FOLLOW_UP.id, getTimeAfterMinutes(90))],
  ])('leaves the tray when its follow-up is %s', async (_description, thunk) => {
    const device = await startAfterReminder();

    await device.dispatch(thunk);

    await flushPendingWork();
    expect(listDisplayed(device)).toEqual([]);
  });
});

test.each([
  ['sign-out', signOut()],
  ['deactivation', handleMembershipLoss(ORG_ID, 'membership_deactivated')],
])('%s removes every trigger and empties the tray', async (_name, thunk) => {
  const { controls, dispatch } = await createNotificationDevice({
    records: buildRecordsInTwoOrganizations(4),
  });
  await advanceMinutes(2);

  await dispatch(thunk);

  await flushPendingWork();
  expect([
    ...controls.getScheduledNotifications(),
    ...controls.getDisplayedNotifications(),
  ]).toEqual([]);
});

test("removing an organization keeps only the other's reminders", async () => {
  const device = await createNotificationDevice({ records: buildRecordsInTwoOrganizations(4) });
  await advanceMinutes(2);

  await device.dispatch(removeOrganization(ORG_ID));

  await flushPendingWork();
  expect([...listDisplayed(device), ...listScheduled(device)]).toMatchObject([
    { title: 'Call Meera Rao' },
    { title: 'Call Meera Rao' },
  ]);
});

test('an expired session keeps the reminders', async () => {
  const device = await createNotificationDevice();

  await device.dispatch(expireSession());

  await advanceMinutes(30);
  expect(listDisplayed(device)).toMatchObject([{ id: REMINDER_ID }]);
});

test("another user's sign-in removes the notifications of an expired session", async () => {
  const device = await createNotificationDevice();
  await device.dispatch(expireSession());
  await advanceMinutes(30);

  await device.signIn(AGENT_ID);

  await flushPendingWork();
  expect([...listDisplayed(device), ...listScheduled(device, 'summary')]).toEqual([]);
});
