import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/leadScreens.js';

function openDashboard(page) {
  return page.getByRole('tab', { name: 'Dashboard' }).click();
}

test('Acceptance check 7: 3 conversions and 10 new leads this week give 30.0%', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const leads = await api.createLeads(owner, Array(10).fill({}));
  for (const lead of leads.slice(0, 3)) {
    await api.updateLead(owner, lead, { status: 'converted' });
  }
  const { page } = await openDevice({ user: owner });
  await openDashboard(page);

  await page.getByRole('radio', { name: 'Week' }).click();

  await expect(
    page.getByRole('button', { name: 'Conversion rate, 30.0%, 3 converted, 10 new' }),
  ).toBeVisible();
});

test('the dashboard shows the team after an offline restart', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  await api.createCall(agent, await api.createLead(owner, { assigneeId: agent.userId }));
  const device = await openDevice({ user: owner });
  const { page } = device;
  await device.setAirplaneMode(true);
  await device.restartApp();

  await openDashboard(page);

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(getButton(page, 'Ravi Kumar, Leads handled, 1')).toBeVisible();
});

test('the dashboard counts a conversion made offline', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  await api.createLeads(owner, [{ name: 'Priya Sharma' }, { name: 'Meera Rao' }]);
  const device = await openDevice({ user: owner });
  const { page } = device;
  await device.setAirplaneMode(true);
  await openDashboard(page);
  await getButton(page, 'New, 2 leads, ₹0').click();
  await getButton(page, 'Meera Rao').click();

  await page.getByRole('radio', { name: 'Converted' }).click();
  await device.pressBack();
  await device.pressBack();

  await expect(page.getByRole('button', { name: 'Conversion rate, 50.0%' })).toBeVisible();
});

test('the organization pill switches the organization', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const device = await openDevice({ user: owner });
  const { page } = device;
  await api.createOrganization(owner, { name: 'Verma Realty' });
  await device.restartApp();
  await openDashboard(page);

  await getButton(page, 'Acme Solar, switch organization').click();
  await page.getByRole('radio', { name: 'Verma Realty' }).click();

  await expect(page.getByRole('heading', { name: 'Leads', exact: true })).toBeVisible();
  await openDashboard(page);
  await expect(getButton(page, 'Verma Realty, switch organization')).toBeVisible();
});
