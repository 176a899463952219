async function isFinalSyncPage(response, orgId) {
  const isSyncPage =
    new URL(response.url()).pathname === '/sync' &&
    response.request().headers()['x-org-id'] === orgId;
  return isSyncPage && (await response.json()).hasMore === false;
}

/** Signs in through the screens. If user has an orgId, opens that organization once it has synced. */
export async function signIn(page, { email, password, orgId, organizationName }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await Promise.all([
    orgId && page.waitForResponse(response => isFinalSyncPage(response, orgId)),
    page.getByRole('button', { name: 'Sign in', exact: true }).click(),
  ]);
  await page.getByRole('button', { name: 'Create organization' }).waitFor();

  if (orgId) {
    await page.getByRole('button', { name: organizationName }).click();
    await page.getByRole('tab', { name: 'Leads', exact: true }).waitFor();
  }
}
