export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the DOM, so a text query has to skip them. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openLeadLink(device, lead) {
  return device.openDeepLink(`leadlark://leads/${lead.id}`);
}
