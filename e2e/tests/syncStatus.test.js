import { expect, test } from '../support/fixtures.js';
import { getButton, getVisibleText } from '../support/leadScreens.js';
import { openSetting } from '../support/settingsScreens.js';

const OUTBOX_URL_PATTERN = '**/sync/outbox';

/** Starts and ends on the tabs. */
async function addTemplate(page, title) {
  await openSetting(page, 'Message templates');
  await getButton(page, 'Add template').click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Message', { exact: true }).fill('Happy Diwali, {first_name}!');
  await getButton(page, 'Save').click();
  await getButton(page, title).waitFor();
  await getButton(page, 'Back').click();
}

test('brings a template that was made offline to a second device', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const secondDevice = await openDevice({ user: owner });
  await openSetting(secondDevice.page, 'Message templates');
  const { page, setAirplaneMode } = await openDevice({ user: owner });
  await setAirplaneMode(true);
  await addTemplate(page, 'Diwali offer');

  await setAirplaneMode(false);

  await expect(getButton(secondDevice.page, 'Diwali offer')).toContainText(
    'Happy Diwali, {first_name}!',
  );
});

test('sends a "not synced" change on Retry', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const { page } = await openDevice({ user: owner });
  await page.route(OUTBOX_URL_PATTERN, route => route.abort());
  await addTemplate(page, 'Diwali offer');
  await openSetting(page, 'Sync status');
  await expect(async () => {
    await getButton(page, 'Sync now').click();
    expect(await page.getByRole('heading', { name: 'Not synced' }).isVisible()).toBe(true);
  }).toPass();
  await page.unroute(OUTBOX_URL_PATTERN);

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Backed up')).toBeVisible();
  const records = await api.pullRecords(owner);
  expect(records.template.map(template => template.title)).toContain('Diwali offer');
});

test('asks before signing out with an unsynced change', async ({ api, openDevice }) => {
  const { page, setAirplaneMode } = await openDevice({ user: await api.createOwner() });
  await setAirplaneMode(true);
  await addTemplate(page, 'Diwali offer');

  await openSetting(page, 'Sign out');

  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toContainText(
    '1 change has not synced yet and will be lost if you sign out now.',
  );
  await expect(getButton(page, 'Discard and sign out')).toBeVisible();
});
