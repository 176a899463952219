import { ORG_ID, OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { signOut } from '../features/auth/signOutThunks.js';
import { removeOrganization } from '../features/organizations/organizationThunks.js';
import { selectPushStatus } from './notificationSelectors.js';
import { saveNotificationSettings } from './settingsThunks.js';
import {
  advanceMinutes,
  createNotificationDevice,
  flushPendingWork,
  FOLLOW_UP,
  installFakeClock,
  listDisplayed,
  listScheduled,
  OTHER_ORG_ID,
  selectPendingTarget,
} from './testing/notificationDevice.js';
import { ALERT_MESSAGE, SUMMARY_MESSAGE } from './testing/pushMessages.js';

installFakeClock();

describe('a failed registration', () => {
  async function signInWithFailingRegistration() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = await createNotificationDevice({ userId: null });
    device.controls.setPushRegistrationFailing(true);
    await device.signIn(OWNER_ID);
    await flushPendingWork();
    return device;
  }

  test('does not affect local reminders', async () => {
    const device = await signInWithFailingRegistration();

    expect(listScheduled(device)).toHaveLength(1);
  });

  test('is retried', async () => {
    const device = await signInWithFailingRegistration();
    device.controls.setPushRegistrationFailing(false);

    await advanceMinutes(1);

    expect(device.select(selectPushStatus)).toBe('registered');
  });

  test('leaves no timer running after stop', async () => {
    const device = await signInWithFailingRegistration();

    await device.terminate();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test.each([
  ['sign-out removes', [signOut()], null],
  ['leaving one of two organizations keeps', [removeOrganization(ORG_ID)], expect.any(String)],
  ['leaving the last organization removes', [ORG_ID, OTHER_ORG_ID].map(removeOrganization), null],
])('%s the push token', async (_description, thunks, expectedToken) => {
  const device = await createNotificationDevice();

  for (const thunk of thunks) {
    await device.dispatch(thunk);
  }

  await flushPendingWork();
  expect(device.controls.getPushToken()).toEqual(expectedToken);
});

describe('an assignment alert', () => {
  test('is displayed', async () => {
    const device = await createNotificationDevice();

    await device.controls.deliverPushMessage(ALERT_MESSAGE);

    expect(listDisplayed(device, 'assignments')).toMatchObject([
      { title: 'New lead assigned to you', body: 'Asha Verma' },
    ]);
  });

  test('is not displayed again when it is delivered twice', async () => {
    const device = await createNotificationDevice();
    await device.controls.deliverPushMessage(ALERT_MESSAGE);
    device.controls.dismissNotification(ALERT_MESSAGE.id);

    await device.controls.deliverPushMessage(ALERT_MESSAGE);

    expect(listDisplayed(device, 'assignments')).toEqual([]);
  });

  test('is not displayed when alerts are turned off', async () => {
    const device = await createNotificationDevice();
    await device.dispatch(saveNotificationSettings({ assignmentAlertsEnabled: false }));

    await device.controls.deliverPushMessage(ALERT_MESSAGE);

    expect(listDisplayed(device, 'assignments')).toEqual([]);
  });

  test('leaves the tray when its organization is removed', async () => {
    const device = await createNotificationDevice();
    await device.controls.deliverPushMessage(ALERT_MESSAGE);

    await device.dispatch(removeOrganization(ORG_ID));

    await flushPendingWork();
    expect(listDisplayed(device, 'assignments')).toEqual([]);
  });

  test.each([
    ['lead_assigned', 'Leads'],
    ['follow_up_assigned', 'Calendar'],
  ])('of kind %s about several leads opens %s', async (kind, expectedRouteName) => {
    const device = await createNotificationDevice();

    await device.controls.openPushMessage({ kind, data: { orgId: ORG_ID, itemCount: '200' } });

    expect(device.select(selectPendingTarget)).toEqual({ name: expectedRouteName, orgId: ORG_ID });
  });
});

describe('one summary per date', () => {
  async function dismissLocalSummary() {
    const device = await createNotificationDevice();
    await advanceMinutes(60);
    device.controls.dismissNotification('summary-2026-04-20');
    return device;
  }

  test("drops the server's after the local one, also across a restart", async () => {
    const device = await dismissLocalSummary();
    await device.restart();

    await device.controls.deliverPushMessage(SUMMARY_MESSAGE);

    expect(listDisplayed(device, 'summary')).toEqual([]);
  });

  test("drops the server's while the local one is still scheduled", async () => {
    const device = await createNotificationDevice();

    await device.controls.deliverPushMessage(SUMMARY_MESSAGE);

    expect(listDisplayed(device, 'summary')).toEqual([]);
  });

  test("displays only the server's when the device learns of the follow-ups later", async () => {
    const device = await createNotificationDevice({ records: { followUp: [] } });
    await device.controls.deliverPushMessage(SUMMARY_MESSAGE);
    device.server.seedRecords({ followUp: [FOLLOW_UP] });

    await advanceMinutes(61);

    expect(listDisplayed(device, 'summary')).toMatchObject([
      { body: '3 follow-ups today, 1 overdue' },
    ]);
  });

  test('schedules no second one when the time is moved to later that day', async () => {
    const device = await dismissLocalSummary();

    await device.dispatch(saveNotificationSettings({ summaryTime: '18:00' }));

    await flushPendingWork();
    expect(listScheduled(device, 'summary')[0].triggerAt).toBe(
      Date.parse('2026-04-21T12:30:00.000Z'),
    );
  });
});
