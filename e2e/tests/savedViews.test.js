import { expect, test } from '../support/fixtures.js';
import { applyFilter, listLeadNames } from '../support/leadListScreen.js';
import { getButton } from '../support/leadScreens.js';

test('a view saved offline filters and sorts on a second device', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  await api.createLead(owner, { name: 'Meera Rao', source: 'referral', priority: 'hot' });
  await api.createLead(owner, { name: 'Priya Sharma', source: 'referral', priority: 'low' });
  await api.createLead(owner, { name: 'Vikram Joshi', source: 'website' });
  const device = await openDevice({ user: owner });
  const secondDevice = await openDevice({ user: owner });
  const { page } = device;
  await device.setAirplaneMode(true);
  await applyFilter(page, 'source', 'Referral');
  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { name: 'Priority' }).click();

  await getButton(page, 'Views').click();
  await getButton(page, 'Save as a new view').click();
  await page.getByRole('textbox', { name: 'View name' }).fill('Best referrals');
  await getButton(page, 'Save view').click();
  await expect(getButton(page, 'Views')).toHaveText('Best referrals');
  await device.setAirplaneMode(false);

  await getButton(secondDevice.page, 'Views').click();
  await secondDevice.page.getByRole('radio', { name: 'Best referrals' }).click();
  await expect.poll(() => listLeadNames(secondDevice.page)).toEqual(['Meera Rao', 'Priya Sharma']);
});
