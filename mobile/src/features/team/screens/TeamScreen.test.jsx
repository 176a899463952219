import {
  AGENT_ID,
  buildLead,
  buildMembership,
  buildOrganization,
  buildTeam,
  MANAGER_ID,
  OTHER_AGENT_ID,
} from '@leadlark/domain/testing/recordFactories';
import { act, screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../../../testing/screenActions.js';
import { selectLeads } from '../../leads/leadSelectors.js';

const route = { name: ROUTES.team };

function renderWithInviteCode(inviteExpiresAt) {
  const organization = buildOrganization({ inviteCode: 'ABC234', inviteExpiresAt });
  return renderApp({ route, records: { organization: [organization] } });
}

test('shares the invite code with its expiry', async () => {
  const { controls } = await renderWithInviteCode('2099-01-14T04:30:00.000Z');

  await pressButton('Share');

  expect(controls.getSharedTexts()).toEqual([
    'Join Acme Solar on Leadlark. Sign up in the app, tap "Join with code" and enter ABC234. The code works until 14 Jan 2099, 10:00.',
  ]);
});

test('offers a new invite code instead of an expired one', async () => {
  await renderWithInviteCode('2020-01-14T04:30:00.000Z');

  expect(screen.getByRole('button', { name: 'Create invite code' })).toBeOnTheScreen();
  expect(screen.queryByText('ABC234')).toBeNull();
});

test('replaces the invite code only after a confirmation', async () => {
  const { server } = await renderWithInviteCode('2099-01-14T04:30:00.000Z');
  const handleCreation = jest.fn(() => ({ body: {} }));
  server.registerHandler('POST /invite-codes', handleCreation);

  await pressButton('Replace code');
  await pressButton('Replace');

  expect(handleCreation).toHaveBeenCalledTimes(1);
});

test('finds a member of a large team by name', async () => {
  const agents = Array.from('1234567', digit =>
    buildMembership({
      userId: `user-${digit}`,
      role: 'agent',
      displayName: `Agent ${digit}`,
      email: `agent${digit}@example.com`,
    }),
  );
  await renderApp({ route, records: { membership: [...buildTeam(), ...agents] } });

  await fillField('Search members', 'MANOJ');

  expect(screen.getByText('1 member')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Manoj Manager' })).toBeOnTheScreen();
});

test('disables member changes while offline', async () => {
  const { controls } = await renderApp({ route });
  await act(async () => controls.setAirplaneMode(true));

  await pressButton('Anita Agent');

  expect(await screen.findByRole('button', { name: 'Deactivate' })).toBeDisabled();
});

test("distributes a departed member's leads evenly from the banner", async () => {
  const membership = buildTeam().map(member => ({
    ...member,
    departed: member.userId === AGENT_ID,
  }));
  const lead = [buildLead({ assigneeId: AGENT_ID }), buildLead({ assigneeId: AGENT_ID })];
  const device = await renderApp({ records: { membership, lead } });
  await pressButton('Reassign');
  await pressButton('Distribute evenly');
  await pressControl('checkbox', 'Manoj Manager');
  await pressControl('checkbox', 'Bala Agent');

  await pressButton('Distribute 1 each');

  await screen.findByText('Distributed 2 leads.');
  const assigneeIds = device.select(selectLeads).map(({ assigneeId }) => assigneeId);
  expect(assigneeIds.sort()).toEqual([MANAGER_ID, OTHER_AGENT_ID]);
});

test('shows "Not available" to an agent', async () => {
  await renderApp({ route, userId: AGENT_ID });

  expect(screen.getByText('Not available')).toBeOnTheScreen();
});
