import { expect, test } from '../support/fixtures.js';

function getTimeHoursAgo(hourCount) {
  return new Date(Date.now() - hourCount * 3_600_000);
}

async function openCalendar(openDevice, user) {
  const { page } = await openDevice({ user });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  return page;
}

async function createOwnerWithOverdueFollowUp(api) {
  const owner = await api.createOwner();
  await api.createFollowUp(owner, await api.createLead(owner), { dueAt: getTimeHoursAgo(2) });
  return owner;
}

test('Acceptance check 6: accepting a suggestion schedules it for tomorrow at 10:00', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const lead = await api.createLead(owner, {
    status: 'contacted',
    updatedAt: getTimeHoursAgo(5 * 24),
  });
  await api.createMessage(owner, lead, { updatedAt: getTimeHoursAgo(4 * 24) });
  const page = await openCalendar(openDevice, owner);
  await expect(page.getByText('No contact for 4 days')).toBeVisible();
  await expect(page.getByText('Tomorrow, 10:00')).toBeVisible();

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('Scheduled: Tomorrow, 10:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeHidden();
  await expect
    .poll(() => api.pullRecords(owner))
    .toMatchObject({ followUp: [{ leadId: lead.id, state: 'scheduled', suggested: true }] });
});

test('Undo reopens a follow-up that was marked done', async ({ api, openDevice }) => {
  const owner = await createOwnerWithOverdueFollowUp(api);
  const page = await openCalendar(openDevice, owner);
  await page.getByRole('checkbox', { name: 'Done: Priya Sharma' }).click();
  await expect.poll(() => api.pullRecords(owner)).toMatchObject({ followUp: [{ state: 'done' }] });

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('checkbox', { name: 'Done: Priya Sharma' })).not.toBeChecked();
  await expect
    .poll(() => api.pullRecords(owner))
    .toMatchObject({ followUp: [{ state: 'scheduled', completedAt: null }] });
});

test('snoozing moves an overdue follow-up to tomorrow at 10:00', async ({ api, openDevice }) => {
  const page = await openCalendar(openDevice, await createOwnerWithOverdueFollowUp(api));
  await page.getByRole('button', { name: 'Actions: Priya Sharma' }).click();

  await page.getByRole('button', { name: 'Snooze until tomorrow' }).click();

  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeHidden();
  await page.getByRole('button', { name: '1 upcoming' }).click();
  await expect(page.getByRole('checkbox', { name: 'Priya Sharma, Tomorrow, 10:00' })).toBeVisible();
});
