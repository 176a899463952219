import {
  buildMembership,
  buildOrganization,
  MANAGER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../dev/fakes/inMemoryServer.js';
import { createTestDevice } from '../../../testing/createTestDevice.js';
import { renderDevice } from '../../../testing/renderApp.jsx';
import { selectOrganization } from '../organizationSelectors.js';
import { switchOrganization } from '../organizationThunks.js';

async function renderPicker() {
  const device = await createTestDevice({ userId: MANAGER_ID });
  await device.dispatch(switchOrganization(null));
  await renderDevice(device);
  return device;
}

test("lists each organization with the user's role", async () => {
  await renderPicker();

  expect(screen.getByRole('button', { name: /Acme Solar/ })).toHaveTextContent(/Manager/);
});

test('opens a newly created organization', async () => {
  const device = await renderPicker();
  device.server.registerHandler('POST /organizations', ({ body }) => {
    const organization = buildOrganization({ id: 'org-2', name: body.name });
    const membership = buildMembership({ orgId: 'org-2', userId: MANAGER_ID });
    device.server.seedRecords({ organization: [organization], membership: [membership] });
    return { status: 201, body: { organization, membership } };
  });
  fireEvent.press(screen.getByRole('button', { name: 'Create organization' }));
  fireEvent.changeText(await screen.findByLabelText('Organization name'), ' Rao Homes ');

  fireEvent.press(screen.getByRole('button', { name: 'Create' }));

  await screen.findByRole('tab', { name: 'Leads' });
  expect(device.select(selectOrganization).name).toBe('Rao Homes');
});

test('shows a wrong invite code at its field', async () => {
  const { server } = await renderPicker();
  server.registerHandler('POST /organizations/join', () =>
    buildErrorResponse(404, 'invalid_invite_code'),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Join with code' }));
  fireEvent.changeText(await screen.findByLabelText('Invite code'), 'abc 234');

  fireEvent.press(screen.getByRole('button', { name: 'Join' }));

  expect(await screen.findByText(/This code is wrong or has expired/)).toBeOnTheScreen();
});
