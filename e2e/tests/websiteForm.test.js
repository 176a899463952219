import { expect, test } from '../support/fixtures.js';
import { listLeadNames } from '../support/leadListScreen.js';
import { getButton, getVisibleText } from '../support/leadScreens.js';
import { waitForDisplayedNotification } from '../support/notificationTray.js';
import { openSetting } from '../support/settingsScreens.js';

/** Returns the link of the new form. */
async function createEnquiryForm(device) {
  await openSetting(device.page, 'Website form');
  await getButton(device.page, 'Create form').click();
  await getButton(device.page, 'Copy link').click();
  await getVisibleText(device.page, 'Link copied').waitFor();
  return device.getClipboardText();
}

test("a visitor's enquiry shows an alert and the lead in the assigned agent's open app", async ({
  api,
  openDevice,
  page,
}) => {
  const owner = await api.createOwner();
  const agentDevice = await openDevice({ user: await api.createMember(owner) });
  const ownerDevice = await openDevice({ user: owner });
  const formUrl = await createEnquiryForm(ownerDevice);
  await getButton(ownerDevice.page, 'New leads go to').click();
  await ownerDevice.page.getByRole('radio', { name: 'Ravi Kumar' }).click();
  await getButton(ownerDevice.page, 'Save').click();
  await expect(getButton(ownerDevice.page, 'New leads go to')).toHaveText('Ravi Kumar');

  await page.goto(formUrl);
  await page.getByLabel('Your name').fill('Meera Rao');
  await page.getByLabel('Phone number').fill('98000 00001');
  await page.getByLabel('How can we help?').fill('Price for 3 kW?');
  await page.getByRole('button', { name: 'Send' }).click();

  const alert = await waitForDisplayedNotification(agentDevice, 'New lead assigned to you');
  await expect.poll(() => listLeadNames(agentDevice.page)).toEqual(['Meera Rao']);
  await agentDevice.tapNotification(alert.id);
  await expect(getVisibleText(agentDevice.page, 'Price for 3 kW?')).toBeVisible();
});

test('revoking a form closes its page', async ({ api, openDevice, page }) => {
  const device = await openDevice({ user: await api.createOwner() });
  const formUrl = await createEnquiryForm(device);

  await getButton(device.page, 'Revoke form').click();
  await getButton(device.page, 'Revoke').click();

  await getButton(device.page, 'Create form').waitFor();
  await page.goto(formUrl);
  await expect(page.getByRole('heading', { name: 'This form is closed' })).toBeVisible();
});
