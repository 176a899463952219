import { expect, test } from '../support/fixtures.js';

const TAB_NAMES = ['Leads', 'Calendar', 'Dashboard', 'Settings'];
const DARK_COLORS = { text: 'rgb(244, 242, 249)', background: 'rgb(14, 11, 21)' };
const EXPECTED_COLORS_BY_TAB = Object.fromEntries(TAB_NAMES.map(name => [name, DARK_COLORS]));

/** Runs in the page. Returns the colour of element and of the nearest background behind it. */
function readElementColors(element) {
  let container = element;
  while (getComputedStyle(container).backgroundColor === 'rgba(0, 0, 0, 0)') {
    container = container.parentElement;
  }
  return {
    text: getComputedStyle(element).color,
    background: getComputedStyle(container).backgroundColor,
  };
}

async function readColorsByTab(page) {
  const colorsByTab = {};
  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).click();
    const title = page.getByRole('heading', { name, exact: true }).first();
    colorsByTab[name] = await title.evaluate(readElementColors);
  }
  return colorsByTab;
}

async function chooseDarkThemeOnLightDevice(api, openDevice) {
  const owner = await api.createOwner();
  await api.createLead(owner);
  const device = await openDevice({ user: owner, colorScheme: 'light' });
  await device.page.getByRole('tab', { name: 'Settings' }).click();
  await device.page.getByRole('radio', { name: 'Dark' }).click();
  await expect(device.page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  return device;
}

test('Acceptance check 12: every tab renders the dark palette', async ({ api, openDevice }) => {
  const { page } = await chooseDarkThemeOnLightDevice(api, openDevice);

  expect(await readColorsByTab(page)).toEqual(EXPECTED_COLORS_BY_TAB);
});

test('Acceptance check 12: the dark theme persists after a restart', async ({
  api,
  openDevice,
}) => {
  const device = await chooseDarkThemeOnLightDevice(api, openDevice);

  await device.restartApp();

  expect(await readColorsByTab(device.page)).toEqual(EXPECTED_COLORS_BY_TAB);
});
