import { expect, test } from '../support/fixtures.js';

const PHONE = '+919800000001';

/** Returns the older lead, which survives a merge, and the newer one. */
async function createDuplicates(api, owner, newerFields) {
  const olderLead = await api.createLead(owner, { name: 'Priya Sharma', phone: PHONE });
  const newerLead = await api.createLead(owner, {
    name: 'Mrs Sharma',
    phone: PHONE,
    ...newerFields,
  });
  return [olderLead, newerLead];
}

async function openDuplicates(page) {
  await page.getByRole('button', { name: 'Manage leads' }).click();
  await page.getByRole('button', { name: 'Duplicates' }).click();
}

async function mergeDuplicates(page) {
  await openDuplicates(page);
  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('button', { name: 'Merge' }).click();
  await page.getByRole('button', { name: 'Merge leads' }).click();
  await expect(page.getByRole('heading', { name: 'No duplicates' })).toBeVisible();
}

test('an offline merge gives a second device one lead with both histories', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const [olderLead, newerLead] = await createDuplicates(api, owner);
  await api.createMessage(owner, olderLead, { body: 'Here is the brochure' });
  await api.createMessage(owner, newerLead, { body: 'Here is the quote' });
  const device = await openDevice({ user: owner });
  const { page: secondPage } = await openDevice({ user: owner });
  await device.setAirplaneMode(true);

  await mergeDuplicates(device.page);
  await device.setAirplaneMode(false);

  await expect(secondPage.getByRole('button', { name: /^Mrs Sharma/ })).toBeHidden();
  await secondPage.getByRole('button', { name: /^Priya Sharma/ }).click();
  await secondPage.getByRole('tab', { name: 'Messages' }).click();
  await expect(secondPage.getByText('Here is the brochure')).toBeVisible();
  await expect(secondPage.getByText('Here is the quote')).toBeVisible();
});

test("the merged lead receives an offline colleague's later message on the other lead", async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  const [olderLead] = await createDuplicates(api, owner, { assigneeId: agent.userId });
  await api.saveRecord(owner, 'template', { title: 'Arrival', body: 'On my way' });
  const agentDevice = await openDevice({ user: agent });
  await agentDevice.setAirplaneMode(true);
  await mergeDuplicates((await openDevice({ user: owner })).page);
  await expect
    .poll(async () => (await api.pullRecords(owner)).lead.map(lead => lead.mergedIntoId))
    .toContain(olderLead.id);

  await agentDevice.page.getByRole('button', { name: /^Mrs Sharma/ }).click();
  await agentDevice.page.getByRole('button', { name: 'WhatsApp', exact: true }).click();
  await agentDevice.page.getByRole('button', { name: 'Send Arrival' }).click();
  await expect.poll(() => agentDevice.getOpenedUrls()).toHaveLength(1);
  await agentDevice.returnToApp();
  await agentDevice.page.getByRole('button', { name: 'Yes, sent' }).click();
  await expect(agentDevice.page.getByRole('dialog')).toBeHidden();
  await agentDevice.setAirplaneMode(false);

  await expect
    .poll(() => api.pullRecords(owner))
    .toMatchObject({ message: [{ leadId: olderLead.id, body: 'On my way' }] });
});

test('an offline "Keep both" clears the duplicate on a second device', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  await createDuplicates(api, owner);
  const device = await openDevice({ user: owner });
  const { page: secondPage } = await openDevice({ user: owner });
  await device.setAirplaneMode(true);
  await openDuplicates(device.page);
  await device.page.getByRole('button', { name: 'Compare' }).click();

  await device.page.getByRole('button', { name: 'Keep both' }).click();
  await device.setAirplaneMode(false);

  await openDuplicates(secondPage);
  await expect(secondPage.getByRole('heading', { name: 'No duplicates' })).toBeVisible();
  expect((await api.pullRecords(owner)).lead).toMatchObject([
    { deleted: false },
    { deleted: false },
  ]);
});
