import { getButton } from './leadScreens.js';

export function getLeadCards(page) {
  return page.getByRole('list', { name: 'Leads', exact: true }).getByRole('button');
}

/** Returns the names from top to bottom. FlashList reuses rows, so the DOM has another order. */
export function listLeadNames(page) {
  return getLeadCards(page).evaluateAll(cards =>
    cards
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(card => card.getAttribute('aria-label')),
  );
}

export function getPendingMarks(page) {
  return page.getByRole('img', { name: 'Waiting to sync' });
}

/** filterName is the end of a chip's accessible name, such as `status`. */
export async function applyFilter(page, filterName, optionLabel) {
  await getButton(page, `Filter by ${filterName}`).click();
  await page.getByRole('checkbox', { name: optionLabel, exact: true }).click();
  await page.getByRole('button', { name: /^Show \d+ leads?$/ }).click();
}

export async function selectAllLeads(page) {
  await getButton(page, 'Manage leads').click();
  await getButton(page, 'Select leads').click();
  await getButton(page, 'Select all').click();
}
