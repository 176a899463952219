import { expect, test } from '../support/fixtures.js';

test('keeps the session when the app restarts in airplane mode', async ({ api, openDevice }) => {
  const device = await openDevice({ user: await api.createOwner() });
  await device.setAirplaneMode(true);

  await device.restartApp();

  await expect(device.page.getByRole('tab', { name: 'Leads' })).toBeVisible();
});

test('starts a closed app with a deep link', async ({ api, openDevice }) => {
  const device = await openDevice({ user: await api.createOwner() });
  await device.closeApp();

  await device.openDeepLink('leadlark://calendar');

  await expect(device.page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
});

test("goes to the previous screen with the panel's back button", async ({ page, previewUrl }) => {
  await page.goto(previewUrl);
  const phone = page.getByTitle('Leadlark').contentFrame();
  await phone.getByRole('button', { name: 'Create an account' }).click();

  await page.getByRole('button', { name: 'Android back' }).click();

  await expect(phone.getByRole('button', { name: 'Forgot password?' })).toBeVisible();
});

test('shows mail from the server in the panel', async ({ api, page, previewUrl }) => {
  const { email } = await api.createAccount();
  await page.goto(previewUrl);

  await api.sendRequest(null, 'POST /auth/reset', { body: { email } });

  await expect(page.getByRole('region', { name: 'Received mail' })).toContainText(email);
});

test('shows only the app in a narrow window', async ({ page, previewUrl }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await page.goto(previewUrl);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('complementary')).toBeHidden();
});
