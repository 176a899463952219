import { testWithFakePush } from '../support/fakePushFixtures.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getVisibleText, openLeadLink } from '../support/leadScreens.js';
import { waitForDisplayedNotification } from '../support/notificationTray.js';

const ALERT_TITLE = 'New lead assigned to you';

async function createTeamWithLead(api) {
  const owner = await api.createOwner();
  const manager = await api.createMember(owner, { role: 'manager', displayName: 'Meera Rao' });
  const agent = await api.createMember(owner);
  return { manager, agent, lead: await api.createLead(manager, { assigneeId: null }) };
}

async function openTimelineFromAlert(device) {
  const { id } = await waitForDisplayedNotification(device, ALERT_TITLE);
  await device.tapNotification(id);
  await device.page.getByRole('tab', { name: 'Timeline' }).click();
}

testWithFakePush(
  'Acceptance check 10: an assignment alerts the agent through the fake push and records an Activity',
  async ({ api, openDevice, pushSender }) => {
    const { manager, agent, lead } = await createTeamWithLead(api);
    const device = await openDevice({ user: agent });

    await api.updateLead(manager, lead, { assigneeId: agent.userId });

    await waitForDisplayedNotification(device, ALERT_TITLE);
    await device.openPushMessage(pushSender.sentPushes[0].message);
    await device.page.getByRole('tab', { name: 'Timeline' }).click();
    await expect(getVisibleText(device.page, 'Assigned to Ravi Kumar')).toBeVisible();
  },
);

test("Acceptance check 10: an assignment alerts the agent's open app through the inbox", async ({
  api,
  openDevice,
}) => {
  const { manager, agent, lead } = await createTeamWithLead(api);
  const agentDevice = await openDevice({ user: agent });
  const managerDevice = await openDevice({ user: manager });
  await openLeadLink(managerDevice, lead);

  await getButton(managerDevice.page, 'Assignee').click();
  await managerDevice.page.getByRole('radio', { name: 'Ravi Kumar' }).click();

  await openTimelineFromAlert(agentDevice);
  await expect(getVisibleText(agentDevice.page, 'Assigned to Ravi Kumar')).toBeVisible();
});

for (const [eventName, controlName] of [
  ['background fetch', 'runBackgroundFetch'],
  ['launch', 'returnToApp'],
]) {
  test(`Acceptance check 10: an app that was closed gets the alert at its next ${eventName}`, async ({
    api,
    openDevice,
  }) => {
    const { manager, agent, lead } = await createTeamWithLead(api);
    const device = await openDevice({ user: agent });
    await device.closeApp();
    await api.updateLead(manager, lead, { assigneeId: agent.userId });

    await device[controlName]();

    await openTimelineFromAlert(device);
    await expect(getVisibleText(device.page, 'Assigned to Ravi Kumar')).toBeVisible();
  });
}
