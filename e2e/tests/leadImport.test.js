import { expect, test } from '../support/fixtures.js';
import { chooseFile, getHeading } from '../support/importScreens.js';
import { listLeadNames } from '../support/leadListScreen.js';
import { getButton } from '../support/leadScreens.js';
import { openSetting } from '../support/settingsScreens.js';

const TWO_LEADS_CSV = 'Name,Phone\nMeera Rao,9800000001\nDev Shah,9800000002';

async function previewCsv(device, csv) {
  await openSetting(device.page, 'Import leads');
  await chooseFile(device, 'leads.csv', csv);
}

async function openRowStep(page) {
  await getButton(page, 'Next').click();
  await getHeading(page, 'Check rows').waitFor();
}

async function openDetailStep(page) {
  await openRowStep(page);
  await getButton(page, 'Next').click();
}

async function completeImport(page) {
  await page.getByRole('button', { name: /^Import \d+ leads?$/ }).click();
  await getButton(page, 'Undo import').waitFor();
}

async function importCsv(device, csv) {
  await previewCsv(device, csv);
  await openDetailStep(device.page);
  await completeImport(device.page);
}

async function chooseOption(page, buttonLabel, optionLabel) {
  await getButton(page, buttonLabel).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
}

test('imports a CSV file with a changed column mapping', async ({ api, openDevice }) => {
  const device = await openDevice({ user: await api.createOwner() });
  const { page } = device;
  await previewCsv(device, 'Name,Phone,Firm\nMeera Rao,9800000001,Rao & Sons');

  await chooseOption(page, 'Firm', 'Name');
  await openDetailStep(page);
  await completeImport(page);

  await getButton(page, 'View leads').click();
  await expect.poll(() => listLeadNames(page)).toEqual(['Rao & Sons']);
});

test('applies the chosen status value, source and new tag', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const device = await openDevice({ user: owner });
  const { page } = device;
  await previewCsv(device, 'Name,Phone,Status\nMeera Rao,9800000001,Callback');
  await chooseOption(page, 'Callback', 'Contacted');
  await openDetailStep(page);
  await page.getByRole('radio', { name: 'Referral' }).click();
  await getButton(page, 'Tags').click();
  await page.getByRole('searchbox', { name: 'Find or create a tag' }).fill('Expo');
  await getButton(page, 'Create tag “Expo”').click();
  await page.getByRole('checkbox', { name: 'Expo', checked: true }).waitFor();
  await getButton(page, 'Done').click();

  await completeImport(page);

  const { lead, tag } = await api.pullRecords(owner);
  expect(lead).toMatchObject([{ status: 'contacted', source: 'referral', tagIds: [tag[0].id] }]);
});

test('distributes the leads evenly', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const agent = await api.createMember(owner);
  const device = await openDevice({ user: owner });
  const { page } = device;
  await previewCsv(device, TWO_LEADS_CSV);
  await openDetailStep(page);
  await chooseOption(page, 'Assign to', 'Distribute evenly');
  await page.getByRole('checkbox', { name: 'Ravi Kumar' }).click();
  await getButton(page, 'Save').click();

  await completeImport(page);

  expect((await api.pullRecords(agent)).lead).toHaveLength(1);
});

test('imports only the possible duplicate that is ticked', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  await api.createLead(owner, { phone: '+919800000001' });
  const device = await openDevice({ user: owner });
  const { page } = device;
  await previewCsv(device, 'Name,Phone\nMeera Rao,9800000001\nDev Shah,9800000001');
  await openRowStep(page);
  await getButton(page, '2 possible duplicates').click();
  await page.getByRole('checkbox', { name: 'Dev Shah' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Next').click();

  await completeImport(page);

  const { lead } = await api.pullRecords(owner);
  expect(lead.map(({ name }) => name).sort()).toEqual(['Dev Shah', 'Priya Sharma']);
});

test('the same file again adds nothing', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const device = await openDevice({ user: owner });
  await importCsv(device, TWO_LEADS_CSV);
  await getButton(device.page, 'Back').click();

  await chooseFile(device, 'leads.csv', TWO_LEADS_CSV);
  await openRowStep(device.page);

  await expect(device.page.getByRole('alert')).toHaveText('This file has no new leads.');
  expect((await api.pullRecords(owner)).lead).toHaveLength(2);
});

test('shares the failed rows with their reasons', async ({ api, openDevice }) => {
  const device = await openDevice({ user: await api.createOwner() });
  await importCsv(device, `${TWO_LEADS_CSV}\nKiran Desai,`);

  await getButton(device.page, 'Share failed rows').click();

  await expect.poll(() => device.getSharedFiles()).toHaveLength(1);
  const [{ base64 }] = await device.getSharedFiles();
  const [, ...rows] = Buffer.from(base64, 'base64').toString().split('\r\n');
  expect(rows).toEqual(['Row 4: The phone number is missing.,Kiran Desai,']);
});

test('offers the failed rows of a file that has no valid row', async ({ api, openDevice }) => {
  const device = await openDevice({ user: await api.createOwner() });
  await previewCsv(device, 'Name,Phone\nMeera Rao,9.198E+11');
  await openRowStep(device.page);

  await getButton(device.page, 'Get failed rows').click();

  await expect(getHeading(device.page, 'No new leads')).toBeVisible();
  await expect(getButton(device.page, 'Share failed rows')).toBeVisible();
});

test('Undo removes the leads of a recent import after a restart', async ({ api, openDevice }) => {
  const device = await openDevice({ user: await api.createOwner() });
  const { page } = device;
  await importCsv(device, TWO_LEADS_CSV);
  await device.restartApp();
  await getButton(page, 'Meera Rao').waitFor();
  await openSetting(page, 'Import leads');
  await getButton(page, 'leads.csv').click();

  await getButton(page, 'Undo import').click();
  await getButton(page, 'Move leads to Trash').click();

  await expect(getHeading(page, 'Import undone')).toBeVisible();
  await getButton(page, 'View leads').click();
  await expect(page.getByRole('heading', { name: 'No leads yet' })).toBeVisible();
});

test('names the cause for an unreadable file', async ({ api, openDevice }) => {
  const device = await openDevice({ user: await api.createOwner() });
  await openSetting(device.page, 'Import leads');

  await chooseFile(device, 'leads.xlsx', 'PK\x03\x04truncated');

  await expect(device.page.getByRole('alert')).toHaveText(
    'This file is damaged. Save or export it again.',
  );
});
