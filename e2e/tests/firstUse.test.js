import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/leadScreens.js';
import { waitForScheduledNotification } from '../support/notificationTray.js';

const PASSWORD = 'correct horse';

async function signUpWithOrganization(page, email) {
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Meera Rao');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await getButton(page, 'Create organization').click();
  await expect(page.getByRole('textbox', { name: 'Organization name' })).toBeFocused();
  await page.keyboard.type('Acme Solar');
  await page.keyboard.press('Enter');
  await getButton(page, 'Add a lead').waitFor();
}

async function addLead(page) {
  await getButton(page, 'Add a lead').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Priya Sharma');
  await page.getByRole('textbox', { name: 'Phone' }).fill('098000 00001');
  await getButton(page, 'Save').click();
  await getButton(page, 'Priya Sharma').waitFor();
}

async function sendTemplate(device) {
  await getButton(device.page, 'Priya Sharma').click();
  await getButton(device.page, 'WhatsApp').click();
  await getButton(device.page, 'Send First reply').click();
  await expect.poll(() => device.getOpenedUrls()).toHaveLength(1);
  await device.returnToApp();
  await getButton(device.page, 'Yes, sent').click();
}

async function scheduleAndOpenReminder(device) {
  await getButton(device.page, 'Schedule follow-up').click();
  await device.page.getByRole('radio', { name: 'Tomorrow 10:00' }).click();
  await getButton(device.page, 'Save').click();
  const { id } = await waitForScheduledNotification(device, 'Call Priya Sharma');
  await device.closeApp();
  await device.deliverNotification(id);
  await device.tapNotification(id);
  await device.page.getByRole('heading', { name: 'Priya Sharma' }).waitFor();
}

test("a new user's offline work reaches their second device", async ({ openDevice }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const device = await openDevice();
  await signUpWithOrganization(device.page, email);
  await device.setAirplaneMode(true);
  await addLead(device.page);
  await device.restartApp();
  await sendTemplate(device);
  await scheduleAndOpenReminder(device);

  await device.setAirplaneMode(false);

  const { page } = await openDevice({ user: { email, password: PASSWORD } });
  await getButton(page, 'Acme Solar').click();
  await expect(getButton(page, 'Priya Sharma')).toContainText('+91 98000 00001');
  await getButton(page, 'Priya Sharma').click();
  await expect(getButton(page, 'Call, Tomorrow, 10:00')).toBeVisible();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('Hi Priya Sharma, this is Meera Rao')).toBeVisible();
});
