import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/leadScreens.js';
import { openSetting } from '../support/settingsScreens.js';

async function changeMember(page, { displayName }, actionLabel) {
  await openSetting(page, 'Team');
  await getButton(page, displayName).click();
  await getButton(page, actionLabel).click();
  await getButton(page.getByRole('dialog', { name: /this member/ }), actionLabel).click();
}

test("shows every lead in an agent's open app once they are made a manager", async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  await api.createLead(owner, { name: 'Priya Sharma' });
  const agentDevice = await openDevice({ user: agent });
  const ownerDevice = await openDevice({ user: owner });

  await changeMember(ownerDevice.page, agent, 'Make manager');

  await expect(getButton(agentDevice.page, 'Priya Sharma')).toBeVisible();
});

test("signs a deactivated member's open app out", async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  const agentDevice = await openDevice({ user: agent });
  const ownerDevice = await openDevice({ user: owner });

  await changeMember(ownerDevice.page, agent, 'Deactivate');

  await expect(getButton(agentDevice.page, 'Sign in')).toBeVisible();
  await expect(
    agentDevice.page.getByText('Your access to Acme Solar was turned off.'),
  ).toBeVisible();
});

test("reassigns a member's leads right after deactivating them", async ({ api, openDevice }) => {
  const owner = await api.createOwner({ displayName: 'Asha Verma' });
  const agent = await api.createMember(owner);
  await api.createLead(agent);
  const { page } = await openDevice({ user: owner });
  await changeMember(page, agent, 'Deactivate');

  await page.getByRole('radio', { name: 'Asha Verma' }).click();

  await expect
    .poll(() => api.pullRecords(owner))
    .toMatchObject({ lead: [{ assigneeId: owner.userId }] });
});
