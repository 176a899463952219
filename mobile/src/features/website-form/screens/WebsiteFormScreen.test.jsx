import { AGENT_ID, buildTeam, MANAGER_ID } from '@leadlark/domain/testing/recordFactories';
import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../dev/fakes/inMemoryServer.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { createTestDevice, createTestServer } from '../../../testing/createTestDevice.js';
import { renderApp, renderDevice } from '../../../testing/renderApp.jsx';
import { pressButton, pressControl } from '../../../testing/screenActions.js';

const CAPTURE_TOKEN = {
  id: '1',
  url: 'https://leadlark.test/capture/abc',
  embedHtml: '<iframe src="https://leadlark.test/capture/abc?embed"></iframe>',
  assigneeIds: [AGENT_ID],
  leadCount: 0,
  createdAt: '2027-01-04T10:00:00.000Z',
};

function renderFormScreen({ records, userId, captureToken = CAPTURE_TOKEN } = {}) {
  const server = createTestServer(records);
  server.registerHandler('GET /capture-tokens', () => ({
    body: { captureTokens: [captureToken] },
  }));
  return renderApp({ server, userId, route: { name: ROUTES.websiteForm } });
}

test('shares the link after the connection is lost', async () => {
  const { controls } = await renderFormScreen();
  await act(async () => controls.setAirplaneMode(true));

  await pressButton('Share link');

  expect(controls.getSharedTexts()).toEqual(['https://leadlark.test/capture/abc']);
});

test('explains why it lists no forms when it opens offline', async () => {
  const device = await createTestDevice();
  device.controls.setAirplaneMode(true);

  await renderDevice(device, { name: ROUTES.websiteForm });

  expect(screen.getByText('Forms need a connection')).toBeOnTheScreen();
});

test('opens the enquiry page', async () => {
  const { controls } = await renderFormScreen();

  await pressButton('Open page');

  expect(controls.getOpenedUrls()).toEqual(['https://leadlark.test/capture/abc']);
});

test.each([
  ['Add to your website', 'Copy code', CAPTURE_TOKEN.embedHtml],
  ['Webhook', 'Copy address', CAPTURE_TOKEN.url],
])('copies the snippet of "%s"', async (rowLabel, buttonLabel, expectedText) => {
  const { controls } = await renderFormScreen();
  await pressButton(rowLabel);

  await pressButton(buttonLabel);

  expect(controls.getClipboardText()).toBe(expectedText);
});

test('saves the members of a round-robin', async () => {
  const { server } = await renderFormScreen();
  const handleUpdate = jest.fn(() => ({ body: CAPTURE_TOKEN }));
  server.registerHandler('PATCH /capture-tokens/1', handleUpdate);
  await pressButton('New leads go to');
  await pressControl('radio', 'Take turns');
  await pressControl('checkbox', 'Manoj Manager');

  await pressButton('Save');

  expect(handleUpdate.mock.lastCall[0].body).toEqual({ assigneeIds: [AGENT_ID, MANAGER_ID] });
});

test('keeps the chosen assignee in the sheet when saving fails', async () => {
  const { server } = await renderFormScreen();
  server.registerHandler('PATCH /capture-tokens/1', () =>
    buildErrorResponse(422, 'assignee_inactive'),
  );
  await pressButton('New leads go to');
  await pressControl('radio', 'Manoj Manager');

  await pressButton('Save');

  expect(await screen.findByText('That teammate is no longer active.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Manoj Manager' })).toBeChecked();
});

test('omits a deactivated member from the assignees', async () => {
  const membership = buildTeam().map(member => ({ ...member, active: member.userId !== AGENT_ID }));
  const captureToken = { ...CAPTURE_TOKEN, assigneeIds: [AGENT_ID, MANAGER_ID] };

  await renderFormScreen({ records: { membership }, captureToken });

  expect(await screen.findByRole('button', { name: 'New leads go to' })).toHaveTextContent(
    'Manoj Manager',
  );
});

test('is not available to an agent', async () => {
  await renderFormScreen({ userId: AGENT_ID });

  expect(screen.getByText('Not available')).toBeOnTheScreen();
});
