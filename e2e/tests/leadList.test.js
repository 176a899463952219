import { expect, test } from '../support/fixtures.js';
import { getLeadCards, getPendingMarks, listLeadNames } from '../support/leadListScreen.js';
import { getButton, getVisibleText } from '../support/leadScreens.js';

async function fillNewLeadForm(page, name) {
  await getButton(page, 'Add lead').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone' }).fill('97000 00001');
}

test('Acceptance check 1: a new organization has no leads, and its creator is the owner', async ({
  api,
  openDevice,
}) => {
  const { page } = await openDevice({ user: await api.createAccount() });

  await getButton(page, 'Create organization').click();
  await page.getByRole('textbox', { name: 'Organization name' }).fill('Acme Solar');
  await getButton(page, 'Create').click();

  await expect(page.getByRole('heading', { name: 'No leads yet — add your first' })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(getVisibleText(page, 'Owner')).toBeVisible();
});

test('Acceptance check 2: a hot referral is first by priority, with the status New', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const { page } = await openDevice({ user: owner });
  await fillNewLeadForm(page, 'Meera Rao');
  await page.getByRole('radio', { name: 'Referral' }).click();
  await page.getByRole('radio', { name: 'Hot' }).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => (await api.pullRecords(owner)).lead)
    .toMatchObject([{ source: 'referral' }]);
  // A newer lead is first in the default order, so only the sort can put Meera Rao above it.
  await api.createLead(owner, { name: 'Priya Sharma', priority: 'high' });
  await expect(getLeadCards(page)).toHaveCount(2);

  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { name: 'Priority' }).click();

  await expect.poll(() => listLeadNames(page)).toEqual(['Meera Rao', 'Priya Sharma']);
  await expect(getButton(page, 'Meera Rao').getByText('New', { exact: true })).toBeVisible();
});

test('Acceptance check 8: offline changes show as pending, then reach a second device', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  await api.createLead(owner, { name: 'Priya Sharma' });
  const device = await openDevice({ user: owner });
  const secondDevice = await openDevice({ user: owner });
  const { page } = device;
  await device.setAirplaneMode(true);

  await fillNewLeadForm(page, 'Meera Rao');
  await getButton(page, 'Save').click();
  await getButton(page, 'Priya Sharma').click();
  await getButton(page, 'Edit lead').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Priya Nair');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Priya Nair' }).waitFor();
  await getButton(page, 'Back').click();
  await expect.poll(() => listLeadNames(page)).toEqual(['Meera Rao', 'Priya Nair']);
  await expect(getPendingMarks(page)).toHaveCount(2);
  await device.setAirplaneMode(false);

  await expect(getPendingMarks(page)).toHaveCount(0);
  await expect.poll(() => listLeadNames(secondDevice.page)).toEqual(['Meera Rao', 'Priya Nair']);
});

test('Acceptance check 9: an agent sees only the leads assigned to or created by them', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  await api.createLead(owner, { name: 'Assigned to the owner' });
  await api.createLead(owner, { name: 'Assigned to nobody', assigneeId: null });
  await api.createLead(owner, { name: 'Assigned to the agent', assigneeId: agent.userId });
  const createdLead = await api.createLead(agent, { name: 'Created by the agent' });
  await api.updateLead(owner, createdLead, { assigneeId: owner.userId });

  const ownerDevice = await openDevice({ user: owner });
  const agentDevice = await openDevice({ user: agent });

  await expect(getLeadCards(ownerDevice.page)).toHaveCount(4);
  await expect
    .poll(() => listLeadNames(agentDevice.page))
    .toEqual(['Created by the agent', 'Assigned to the agent']);
});

test('a swipe and one tap call a lead from the list', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  await api.createLead(owner, { name: 'Priya Sharma', phone: '+919800000001' });
  const device = await openDevice({ user: owner });

  await device.swipeHorizontally(getButton(device.page, 'Priya Sharma'), -150);
  await getButton(device.page, 'Call').click();

  await expect.poll(() => device.getOpenedUrls()).toEqual(['tel:+919800000001']);
});

test('swiping a lead closes the lead that was swiped before', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  await api.createLeads(owner, [{ name: 'Meera Rao' }, { name: 'Priya Sharma' }]);
  const device = await openDevice({ user: owner });
  await device.swipeHorizontally(getButton(device.page, 'Meera Rao'), -150);
  await getButton(device.page, 'Call').waitFor();

  await device.swipeHorizontally(getButton(device.page, 'Priya Sharma'), -150);

  await expect(getButton(device.page, 'Call')).toHaveCount(1);
});

test('tapping the active tab scrolls the list to the top', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  await api.createLeads(owner, Array(30).fill({ updatedAt: new Date(Date.now() - 60_000) }));
  await api.createLead(owner, { name: 'Meera Rao' });
  const { page } = await openDevice({ user: owner });
  await getButton(page, 'Meera Rao').hover();
  await page.mouse.wheel(0, 1500);
  await expect(getButton(page, 'Meera Rao')).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Leads' }).click();

  await expect(getButton(page, 'Meera Rao')).toBeInViewport();
});

test('a double tap on Sort leaves its sheet open', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  await api.createLead(owner);
  const { page } = await openDevice({ user: owner, time: new Date() });
  await getButton(page, 'Sort').waitFor();
  // A paused clock keeps the two taps close together on a busy machine.
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Sort').dblclick();

  await page.clock.resume();
  await page.getByRole('radio', { name: 'Priority' }).click({ trial: true });
  await expect(page.getByRole('dialog', { name: 'Sort by' })).toBeVisible();
});
