import { expect, test } from '../support/fixtures.js';

async function restoreLead(page, leadName) {
  await page.getByRole('button', { name: 'Manage leads' }).click();
  await page.getByRole('button', { name: 'Trash' }).click();
  await page.getByRole('button', { name: `Restore ${leadName}` }).click();
  await expect(page.getByText('Restored', { exact: true })).toBeVisible();
}

test('an offline restore returns a lead and its history to a second device', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const lead = await api.createLead(owner);
  await api.createMessage(owner, lead, { body: 'Here is the quote' });
  await api.deleteLead(owner, lead);
  const device = await openDevice({ user: owner });
  const { page: secondPage } = await openDevice({ user: owner });
  await device.setAirplaneMode(true);

  await restoreLead(device.page, 'Priya Sharma');
  await device.setAirplaneMode(false);

  await secondPage.getByRole('button', { name: /^Priya Sharma/ }).click();
  await secondPage.getByRole('tab', { name: 'Messages' }).click();
  await expect(secondPage.getByText('Here is the quote')).toBeVisible();
});

test('the follow-ups of a restored lead stay cancelled', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const lead = await api.createLead(owner);
  await api.createFollowUp(owner, lead);
  await api.deleteLead(owner, lead);
  const { page } = await openDevice({ user: owner });

  await restoreLead(page, 'Priya Sharma');

  await expect
    .poll(() => api.pullRecords(owner))
    .toMatchObject({ lead: [{ deleted: false }], followUp: [{ state: 'cancelled' }] });
});
