import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/leadScreens.js';

async function openNewLeadForm(page) {
  await getButton(page, 'Add lead').click();
}

test('Acceptance check 3: a duplicate number shows a warning that links to the existing lead', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  await api.createLead(owner, { name: 'Priya Sharma', phone: '+919800000001' });
  const { page } = await openDevice({ user: owner });
  await openNewLeadForm(page);

  await page.getByRole('textbox', { name: 'Phone' }).fill('098000 00001');

  await expect(page.getByText('Possible duplicate')).toBeVisible();
  await getButton(page, 'View lead').click();
  await expect(page.getByRole('heading', { name: 'Priya Sharma' })).toBeVisible();
});

test("the duplicate warning names the assignee of a lead outside the agent's scope", async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner({ displayName: 'Asha Verma' });
  const agent = await api.createMember(owner);
  await api.createLead(owner, { phone: '+919800000001' });
  const { page } = await openDevice({ user: agent });
  await openNewLeadForm(page);

  await page.getByRole('textbox', { name: 'Phone' }).fill('9800000001');

  await expect(page.getByText('Same number as a lead assigned to Asha Verma.')).toBeVisible();
});

test('a lead pasted offline reaches the server later', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const device = await openDevice({ user: owner });
  const { page } = device;
  await device.setAirplaneMode(true);
  await device.setClipboardText(
    '*Name:* Meera Rao\nMob: 098000 00001\nmeera@example.com\nNeeds 3 kW',
  );
  await openNewLeadForm(page);

  await getButton(page, 'Paste a lead').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Lead added')).toBeVisible();
  await device.setAirplaneMode(false);

  await expect
    .poll(async () => (await api.pullRecords(owner)).lead)
    .toMatchObject([
      {
        name: 'Meera Rao',
        phone: '+919800000001',
        email: 'meera@example.com',
        notes: 'Needs 3 kW',
      },
    ]);
});
