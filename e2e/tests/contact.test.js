import { expect, test } from '../support/fixtures.js';
import { getButton, getVisibleText, openLeadLink } from '../support/leadScreens.js';

async function sendFreeText(device, lead, text) {
  await openLeadLink(device, lead);
  await getButton(device.page, 'WhatsApp').click();
  await device.page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(device.page, 'Send by WhatsApp').click();
  await expect.poll(() => device.getOpenedUrls()).toHaveLength(1);
}

test('Acceptance check 4: a confirmed template is logged with the name filled in', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner({ displayName: 'Asha Verma' });
  await api.createLead(owner, { name: 'Priya Sharma', phone: '+919800000001' });
  await api.saveRecord(owner, 'template', { title: 'Greeting', body: 'Hi {name}' });
  const device = await openDevice({ user: owner });
  const { page } = device;
  await page.getByRole('button', { name: 'Priya Sharma' }).click();

  await getButton(page, 'WhatsApp').click();
  await getButton(page, 'Send Greeting').click();
  await expect
    .poll(() => device.getOpenedUrls())
    .toEqual(['whatsapp://send?phone=919800000001&text=Hi%20Priya%20Sharma']);
  await device.returnToApp();
  await getButton(page, 'Yes, sent').click();

  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('Sent?')).toHaveCount(0);
  await expect(getVisibleText(page, 'Hi Priya Sharma')).toBeVisible();
  await expect(page.getByText('Sent by Asha Verma · WhatsApp')).toBeVisible();
});

test('"Sent?" survives termination while the user is in WhatsApp', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const lead = await api.createLead(owner);
  const device = await openDevice({ user: owner });
  await sendFreeText(device, lead, 'See you at 4');

  await device.restartApp();
  await getButton(device.page, 'Yes, sent').click();

  await expect
    .poll(async () => (await api.pullRecords(owner)).message)
    .toMatchObject([{ leadId: lead.id, direction: 'out', body: 'See you at 4' }]);
});

test('"Sent?" logs to the right organization after a restart in another one', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner({ organizationName: 'Acme Solar' });
  const otherOwner = await api.createOrganization(owner, { name: 'Verma Realty' });
  const lead = await api.createLead(owner, { name: 'Priya Sharma' });
  const device = await openDevice({ user: owner });
  await sendFreeText(device, lead, 'See you at 4');

  await device.closeApp();
  await device.openDeepLink(`leadlark://leads?orgId=${otherOwner.orgId}`);
  await expect(device.page.getByText('Priya Sharma · Acme Solar')).toBeVisible();
  await getButton(device.page, 'Yes, sent').click();

  await expect
    .poll(async () => (await api.pullRecords(owner)).message)
    .toMatchObject([{ leadId: lead.id, body: 'See you at 4' }]);
});

test('the outcome sheet survives termination while the user is in the dialer', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const lead = await api.createLead(owner, { phone: '+919800000001' });
  const device = await openDevice({ user: owner });
  const { page } = device;
  await openLeadLink(device, lead);
  await getButton(page, 'Call').click();
  await expect.poll(() => device.getOpenedUrls()).toEqual(['tel:+919800000001']);

  await device.restartApp();
  await page.getByRole('radio', { name: 'Connected' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Wants a site visit');
  await getButton(page, 'Save call').click();

  await expect
    .poll(async () => (await api.pullRecords(owner)).activity.find(({ kind }) => kind === 'call'))
    .toMatchObject({ detail: { outcome: 'connected', note: 'Wants a site visit' } });
});

test('"Message logged" leaves "Schedule follow-up" uncovered', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const lead = await api.createLead(owner);
  const device = await openDevice({ user: owner });
  await sendFreeText(device, lead, 'See you at 4');
  await device.returnToApp();

  await getButton(device.page, 'Yes, sent').click();

  const toast = device.page.getByText('Message logged');
  await toast.hover({ trial: true });
  const button = await getButton(device.page, 'Schedule follow-up').boundingBox();
  expect((await toast.boundingBox()).y).toBeGreaterThan(button.y + button.height);
});
