import { randomUUID } from 'node:crypto';
import { buildOutboxItem } from '../../dev/api/outboxItems.js';
import { expect, test } from '../support/fixtures.js';
import { applyFilter, getPendingMarks, selectAllLeads } from '../support/leadListScreen.js';
import { getButton } from '../support/leadScreens.js';

const LONG_PRESS_MS = 800;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Registers an installation of member, and returns a function that lists its push titles. */
async function registerPushInbox(api, member) {
  const token = randomUUID();
  await api.sendRequest(member, 'POST /push-tokens', { body: { token } });
  return async () => {
    const { messages } = await api.sendRequest(member, `GET /push-tokens/${token}/messages`);
    return messages.map(message => message.title);
  };
}

async function countWorkload(api, agent) {
  const { lead, followUp } = await api.pullRecords(agent);
  const ownFollowUps = followUp.filter(({ ownerId }) => ownerId === agent.userId);
  return { leadCount: lead.length, followUpCount: ownFollowUps.length };
}

test('an offline bulk change of the filtered leads reaches a second device', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  await api.createLeads(owner, [
    { name: 'Meera Rao', source: 'referral' },
    { name: 'Priya Sharma', source: 'referral' },
    { name: 'Vikram Joshi', source: 'website' },
  ]);
  const device = await openDevice({ user: owner });
  const secondDevice = await openDevice({ user: owner });
  const { page } = device;
  await device.setAirplaneMode(true);
  await applyFilter(page, 'source', 'Referral');

  await getButton(page, 'Meera Rao').click({ delay: LONG_PRESS_MS });
  await getButton(page, 'Select all').click();
  await getButton(page, 'Set status').click();
  await page.getByRole('radio', { name: 'Qualified' }).click();
  await getButton(page, 'Move 2 leads').click();
  await expect(getPendingMarks(page)).toHaveCount(2);
  await device.setAirplaneMode(false);

  await expect(getButton(secondDevice.page, 'Meera Rao')).toContainText('Qualified');
  await expect(getButton(secondDevice.page, 'Priya Sharma')).toContainText('Qualified');
  await expect(getButton(secondDevice.page, 'Vikram Joshi')).toContainText('New');
});

test('distributing 600 leads gives three agents 200 leads, their follow-ups and one alert each', async ({
  api,
  openDevice,
}) => {
  const owner = await api.createOwner();
  const agentNames = ['Imran Shaikh', 'Ravi Kumar', 'Sneha Patil'];
  const agents = [];
  for (const displayName of agentNames) {
    agents.push(await api.createMember(owner, { displayName }));
  }
  const inboxReaders = await Promise.all(agents.map(agent => registerPushInbox(api, agent)));
  const leads = await api.createLeads(owner, Array(600).fill({ assigneeId: null }));
  const dueAt = new Date(Date.now() + WEEK_MS);
  await api.applyItems(
    owner,
    leads.map(lead => buildOutboxItem('followUp', { leadId: lead.id, dueAt })),
  );
  const { page } = await openDevice({ user: owner });
  await page.getByText('600 leads').waitFor();

  await selectAllLeads(page);
  await getButton(page, 'Assign').click();
  await getButton(page, 'Distribute evenly').click();
  for (const name of agentNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Distribute 200 each').click();

  await expect
    .poll(() => Promise.all(agents.map(agent => countWorkload(api, agent))), { timeout: 30_000 })
    .toEqual(Array(3).fill({ leadCount: 200, followUpCount: 200 }));
  const pushTitles = await Promise.all(inboxReaders.map(listTitles => listTitles()));
  expect(pushTitles).toEqual(Array(3).fill(['200 leads assigned to you']));
});
