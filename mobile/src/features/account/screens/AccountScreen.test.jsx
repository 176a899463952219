import { AGENT_ID, MANAGER_ID } from '@leadlark/domain/testing/recordFactories';
import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../dev/fakes/inMemoryServer.js';
import { motion } from '../../../design-system/tokens/motion.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { saveTestLead } from '../../../testing/leadActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../../../testing/screenActions.js';

const route = { name: ROUTES.account };

beforeEach(() => {
  jest.useFakeTimers();
});

test('shows the new name after saving it', async () => {
  const { server } = await renderApp({ route });
  server.registerHandler('PATCH /account', ({ body: { displayName } }) => {
    const [owner] = server.getRecords('membership');
    server.seedRecords({ membership: [{ ...owner, displayName }] });
    return { body: { user: { id: owner.userId, email: owner.email, displayName } } };
  });
  await pressButton('Name');
  await fillField('Your name', 'Olivia Rao');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Name' })).toHaveTextContent(/Olivia Rao/);
});

test('keeps a typed name after its sheet is dismissed', async () => {
  await renderApp({ route });
  await pressButton('Name');
  await fillField('Your name', 'Olivia Rao');
  await pressButton('Close');
  await act(() => jest.advanceTimersByTimeAsync(motion.durationMs.slow));

  await pressButton('Name');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Olivia Rao');
});

test.each(['Leave organization', 'Delete account'])(
  '"%s" warns about an unsynced change',
  async rowLabel => {
    const device = await renderApp({ route, userId: AGENT_ID });
    device.server.registerHandler('POST /sync/outbox', () => buildErrorResponse(403, 'forbidden'));
    await act(() => saveTestLead(device, 'Meera Rao'));

    await pressButton(rowLabel);

    expect(await screen.findByText('1 unsynced change will be lost.')).toBeOnTheScreen();
  },
);

test('shows a wrong current password at its field', async () => {
  const { server } = await renderApp({ route });
  server.registerHandler('POST /account/password', () =>
    buildErrorResponse(403, 'incorrect_password'),
  );
  await pressButton('Change password');
  await fillField('Current password', 'wrong password');
  await fillField('New password', 'monsoon rooftop');

  await pressButton('Save password');

  expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
});

test('says that account changes need a connection while offline', async () => {
  const { controls } = await renderApp({ route });

  await act(async () => controls.setAirplaneMode(true));

  expect(screen.getByText("You're offline. Account changes need a connection.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change password' })).toBeDisabled();
});

test('transfers ownership to the chosen member', async () => {
  const { server } = await renderApp({ route });
  const manager = server.getRecords('membership').find(({ userId }) => userId === MANAGER_ID);
  const handleTransfer = jest.fn(() => ({ body: {} }));
  server.registerHandler('POST /organization/transfer', handleTransfer);
  await pressButton('Transfer ownership');
  await pressControl('radio', 'Manoj Manager');

  await pressButton('Transfer');

  await screen.findByText('Ownership transferred');
  expect(handleTransfer.mock.lastCall[0].body).toEqual({ membershipId: manager.id });
});

test('returns to the organization picker after leaving', async () => {
  const { server } = await renderApp({ route, userId: AGENT_ID });
  server.registerHandler('POST /organization/leave', () => ({ status: 204 }));
  await pressButton('Leave organization');

  await pressButton('Leave');

  expect(await screen.findByText('Set up your organization')).toBeOnTheScreen();
});

test('does not delete the organization until DELETE is typed', async () => {
  const { server } = await renderApp({ route });
  await pressButton('Delete organization');

  await pressButton('Delete for everyone');

  await screen.findByText('Type DELETE to continue.');
  expect(server.requests.map(request => request.route)).not.toContain('DELETE /organization');
});

test('names the team that prevents deleting the account', async () => {
  const { server } = await renderApp({ route });
  const details = { organizations: [{ name: 'Rao Homes' }] };
  server.registerHandler('DELETE /account', () =>
    buildErrorResponse(409, 'ownership_transfer_required', details),
  );
  await pressButton('Delete account');
  await fillField('Password', 'correct horse');

  await pressButton('Delete my account');

  expect(await screen.findByText('You still own Rao Homes')).toBeOnTheScreen();
});
