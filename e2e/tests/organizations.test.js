import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/leadScreens.js';
import { openSetting } from '../support/settingsScreens.js';

async function addLead(page, name) {
  await getButton(page, 'Add lead').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Phone', { exact: true }).fill('98000 00001');
  await getButton(page, 'Save').click();
  await getButton(page, name).waitFor();
}

async function pullLeadNames(api, member) {
  const records = await api.pullRecords(member);
  return records.lead.map(lead => lead.name);
}

test('joins an organization with the code that its owner shared', async ({ api, openDevice }) => {
  const ownerDevice = await openDevice({ user: await api.createOwner() });
  await openSetting(ownerDevice.page, 'Invite a teammate');
  await getButton(ownerDevice.page, 'Create invite code').click();
  await getButton(ownerDevice.page, 'Share').click();
  await expect.poll(() => ownerDevice.getSharedTexts()).toHaveLength(1);
  const [invitation] = await ownerDevice.getSharedTexts();
  const [, inviteCode] = invitation.match(/enter (\w{6})/);
  const { page } = await openDevice({
    user: await api.createAccount({ displayName: 'Ravi Kumar' }),
  });

  await getButton(page, 'Join with code').click();
  await page.getByLabel('Invite code').fill(inviteCode.toLowerCase());
  await getButton(page, 'Join').click();

  await expect(page.getByRole('tab', { name: 'Leads' })).toBeVisible();
  await expect(getButton(ownerDevice.page, 'Ravi Kumar')).toContainText('Agent');
});

test('sends the outboxes of both organizations after switching offline', async ({
  api,
  openDevice,
}) => {
  const solarOwner = await api.createOwner();
  const homesOwner = await api.createOrganization(solarOwner, { name: 'Rao Homes' });
  const { page, setAirplaneMode } = await openDevice({ user: solarOwner });
  await setAirplaneMode(true);
  await addLead(page, 'Priya Sharma');
  await openSetting(page, 'Switch organization');
  await page.getByRole('radio', { name: 'Rao Homes' }).click();
  await addLead(page, 'Imran Khan');

  await setAirplaneMode(false);

  await expect.poll(() => pullLeadNames(api, solarOwner)).toEqual(['Priya Sharma']);
  await expect.poll(() => pullLeadNames(api, homesOwner)).toEqual(['Imran Khan']);
});
