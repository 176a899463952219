import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/leadScreens.js';

test("a card moved offline changes the column totals on a second device's board", async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  await api.createLeads(owner, [
    { name: 'Meera Rao', value: '250000.00' },
    { name: 'Priya Sharma', value: '100000.00', status: 'proposal' },
  ]);
  const device = await openDevice({ user: owner });
  const secondDevice = await openDevice({ user: owner });
  const expectedHeading = { name: 'Proposal, 2 leads, ₹3.5 L' };
  await getButton(device.page, 'Show board').click();
  await getButton(secondDevice.page, 'Show board').click();
  await device.setAirplaneMode(true);

  await getButton(device.page, 'Move Meera Rao').click();
  await device.page.getByRole('radio', { name: 'Proposal' }).click();
  await expect(device.page.getByRole('heading', expectedHeading)).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(secondDevice.page.getByRole('heading', expectedHeading)).toBeVisible();
});
