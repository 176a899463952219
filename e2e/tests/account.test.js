import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/leadScreens.js';
import { openSetting } from '../support/settingsScreens.js';

const NEW_PASSWORD = 'monsoon rooftop 42';

test('signs in with a password that was changed in Account', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const { page } = await openDevice({ user: owner });
  await openSetting(page, 'Account');
  await getButton(page, 'Change password').click();
  await page.getByLabel('Current password').fill(owner.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
  await page.getByText('Password changed').waitFor();

  const secondDevice = await openDevice({ user: { ...owner, password: NEW_PASSWORD } });

  await expect(secondDevice.page.getByRole('tab', { name: 'Leads' })).toBeVisible();
});

test('signs in with a password that was reset through the mailed link', async ({
  api,
  getReceivedMail,
  openDevice,
  page: browserPage,
}) => {
  const owner = await api.createOwner();
  const { page, signIn } = await openDevice();
  await page.getByLabel('Email', { exact: true }).fill(owner.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').click();
  await expect.poll(() => getReceivedMail(owner.email)).toHaveLength(1);
  const [mail] = await getReceivedMail(owner.email);
  const [resetUrl] = mail.text.match(/http\S+/);
  await browserPage.goto(resetUrl);
  await browserPage.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(browserPage, 'Save password').click();
  await browserPage.getByRole('heading', { name: 'Your password is changed' }).waitFor();
  await getButton(page, 'Back to sign in').click();

  await signIn({ ...owner, password: NEW_PASSWORD });

  await expect(page.getByRole('tab', { name: 'Leads' })).toBeVisible();
});

test('deletes the account and returns to sign-in', async ({ api, openDevice }) => {
  const owner = await api.createOwner();
  const { email, password } = owner;
  const { page } = await openDevice({ user: owner });
  await openSetting(page, 'Account');
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Password', { exact: true }).fill(password);

  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await expect(
    api.sendRequest(null, 'POST /auth/login', { body: { email, password } }),
  ).rejects.toThrow('invalid_credentials');
});
