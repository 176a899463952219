import { expect, test } from '../support/fixtures.js';
import { getButton, openLeadLink } from '../support/leadScreens.js';
import {
  waitForDisplayedNotification,
  waitForScheduledNotification,
} from '../support/notificationTray.js';

const REMINDER_TITLE = 'Call Priya Sharma';

/** Returns the id of the reminder, which is in the tray while the app is closed. */
async function deliverReminderToClosedApp(device) {
  const { id } = await waitForScheduledNotification(device, REMINDER_TITLE);
  await device.closeApp();
  await device.deliverNotification(id);
  return id;
}

test('Acceptance check 5: a follow-up 2 minutes ahead notifies, and the tap opens Lead detail', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const lead = await api.createLead(owner);
  const device = await openDevice({ user: owner, time: new Date('2027-01-04T14:00:00+05:30') });
  const { page } = device;
  await openLeadLink(device, lead);
  await getButton(page, 'Schedule follow-up').click();
  await page.getByRole('radio', { name: 'In 1 hour' }).click();
  await page.getByRole('button', { name: 'Due, time' }).click();
  await device.pickTime('14:02');
  await getButton(page, 'Save').click();
  await waitForScheduledNotification(device, REMINDER_TITLE);
  await expect(getButton(page, 'Edit lead')).toBeVisible();
  await device.pressBack();
  await expect(getButton(page, 'Edit lead')).toBeHidden();
  await device.leaveApp();

  await device.advanceClock(2 * 60_000);
  const { id } = await waitForDisplayedNotification(device, REMINDER_TITLE);
  await device.tapNotification(id);

  await expect(page.getByRole('heading', { name: 'Priya Sharma' })).toBeVisible();
});

test('Done completes a follow-up while the app is closed', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  await api.createFollowUp(owner, await api.createLead(owner));
  const device = await openDevice({ user: owner });
  const notificationId = await deliverReminderToClosedApp(device);

  await device.pressNotificationAction(notificationId, 'done');

  expect(await api.pullRecords(owner)).toMatchObject({ followUp: [{ state: 'done' }] });
});

test('a tap from a cold start opens a lead of another organization', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const otherOwner = await api.createOrganization(owner, { name: 'Bright Homes' });
  await api.createFollowUp(otherOwner, await api.createLead(otherOwner));
  const device = await openDevice({ user: owner });
  const notificationId = await deliverReminderToClosedApp(device);

  await device.tapNotification(notificationId);

  await expect(device.page.getByRole('heading', { name: 'Priya Sharma' })).toBeVisible();
});

test('a summary time chosen offline reaches the server without changing its other settings', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const body = { assignmentEmailsEnabled: false };
  await api.sendRequest(owner, 'PATCH /notification-settings', { body });
  const device = await openDevice({ user: owner });
  await device.setAirplaneMode(true);
  await device.page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(device.page, 'Notifications').click();
  await getButton(device.page, 'Summary time').click();
  await device.pickTime('07:30');

  await device.setAirplaneMode(false);

  await expect
    .poll(() => api.sendRequest(owner, 'GET /notification-settings'))
    .toMatchObject({ settings: { summaryTime: '07:30', assignmentEmailsEnabled: false } });
});
