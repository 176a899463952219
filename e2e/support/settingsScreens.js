import { getButton } from './leadScreens.js';

/** Opens the Settings tab and presses its row with rowLabel. */
export async function openSetting(page, rowLabel) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, rowLabel).click();
}
