import { expect, test } from '../support/fixtures.js';
import { getButton, getVisibleText, openLeadLink } from '../support/leadScreens.js';

test("assigning a lead brings it with its history onto the agent's device", async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner, { displayName: 'Ravi Kumar' });
  const lead = await api.createLead(owner, { name: 'Priya Sharma' });
  await api.createMessage(owner, lead, { body: 'Your quote is ready' });
  const { page: agentPage } = await openDevice({ user: agent });
  const ownerDevice = await openDevice({ user: owner });
  await openLeadLink(ownerDevice, lead);

  await getButton(ownerDevice.page, 'Assignee').click();
  await ownerDevice.page.getByRole('radio', { name: 'Ravi Kumar' }).click();

  await agentPage.getByRole('button', { name: 'Priya Sharma' }).click();
  await agentPage.getByRole('tab', { name: 'Timeline' }).click();
  await expect(getVisibleText(agentPage, 'Assigned to Ravi Kumar')).toBeVisible();
  await expect(getVisibleText(agentPage, 'Your quote is ready')).toBeVisible();
});

test("reassigning a lead takes it off the agent's open screen", async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  const lead = await api.createLead(owner, { assigneeId: agent.userId });
  await api.createMessage(owner, lead, { body: 'Your quote is ready' });
  const device = await openDevice({ user: agent });
  const { page } = device;
  await openLeadLink(device, lead);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await expect(page.getByText('Your quote is ready')).toBeVisible();

  await api.updateLead(owner, lead, { assigneeId: owner.userId });

  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await expect(page.getByText('Your quote is ready')).toHaveCount(0);
});

test('a link to a lead outside the scope shows "Not available"', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  const lead = await api.createLead(owner);
  const device = await openDevice({ user: agent });

  await openLeadLink(device, lead);

  await expect(device.page.getByRole('heading', { name: 'Not available' })).toBeVisible();
});

test('the timeline shows the value that a later edit overwrote', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  const lead = await api.createLead(owner, { assigneeId: agent.userId });
  const device = await openDevice({ user: agent });
  const { page } = device;
  await openLeadLink(device, lead);
  await device.setAirplaneMode(true);
  await getButton(page, 'Edit lead').click();
  await page.getByRole('textbox', { name: 'Estimated value' }).fill('250000');
  await api.updateLead(owner, lead, { value: '300000.00' });
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Timeline' }).click();

  await device.setAirplaneMode(false);

  await expect(page.getByText('Kept: ₹2,50,000')).toBeVisible();
  await expect(page.getByText('Overwritten: ₹3,00,000')).toBeVisible();
});
