import { AGENT_ID, OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../dev/fakes/inMemoryServer.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { createTestServer } from '../../../testing/createTestDevice.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { pressButton, pressControl } from '../../../testing/screenActions.js';
import {
  buildImportPreview,
  buildLeadImport,
  buildMapping,
  IMPORT_ID,
} from '../testing/importFactories.js';

const UPLOAD_ROUTE = 'POST /imports/preview';
const PREVIEW_ROUTE = `POST /imports/${IMPORT_ID}/preview`;
const START_ROUTE = `POST /imports/${IMPORT_ID}/start`;
const RESULT_ROUTE = `GET /imports/${IMPORT_ID}`;

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderImportScreen({ preview, leadImports = [], userId } = {}) {
  const server = createTestServer();
  const bodiesByRoute = {
    'GET /imports': { leadImports },
    [UPLOAD_ROUTE]: buildImportPreview(preview),
    [PREVIEW_ROUTE]: buildImportPreview(preview),
    [START_ROUTE]: { leadImport: buildLeadImport() },
    [RESULT_ROUTE]: { leadImport: buildLeadImport() },
  };
  for (const [route, body] of Object.entries(bodiesByRoute)) {
    server.registerHandler(route, () => ({ body }));
  }
  const device = await renderApp({ server, userId, route: { name: ROUTES.leadImport } });
  device.controls.setNextPickedFile({ name: 'leads.csv', content: 'Meera Rao,9800000001' });
  return device;
}

/** Leaves more time between the presses than a double tap takes. */
async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
}

function findRequest(server, route) {
  return server.requests.find(request => request.route === route);
}

test('refuses an oversized file without uploading it', async () => {
  const { controls, server } = await renderImportScreen();
  controls.setNextPickedFile({ name: 'leads.csv', content: 'a'.repeat(10 * 1024 * 1024 + 1) });

  await pressButton('Choose file');

  expect(screen.getByText(/^This file is larger than 10 MB/)).toBeOnTheScreen();
  expect(findRequest(server, UPLOAD_ROUTE)).toBeUndefined();
});

test('explains that importing needs a connection', async () => {
  const { controls } = await renderImportScreen();

  await act(async () => controls.setAirplaneMode(true));

  expect(screen.getByText(/Importing needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});

test('shows neither a preview nor an error after a cancelled upload', async () => {
  const { server } = await renderImportScreen();
  let sendResponse;
  server.registerHandler(
    UPLOAD_ROUTE,
    () =>
      new Promise(resolve => {
        sendResponse = resolve;
      }),
  );
  await pressButtons('Choose file', 'Cancel');

  await act(async () => sendResponse({ body: buildImportPreview() }));

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('requires a phone column', async () => {
  await renderImportScreen({ preview: { mapping: buildMapping({ phone: null }) } });

  await pressButton('Choose file');

  expect(screen.getByText('Choose a column for Phone.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('starts with the chosen date order after retrying a failed preview', async () => {
  const dateOrders = { createdAt: { order: 'day_first', isAmbiguous: true } };
  const { controls, server } = await renderImportScreen({ preview: { dateOrders } });
  await pressButton('Choose file');
  await act(async () => controls.setAirplaneMode(true));
  await pressControl('radio', 'Month first');
  await act(async () => controls.setAirplaneMode(false));

  await pressButtons('Try again', 'Next', 'Next', 'Import 1 lead');

  expect(findRequest(server, START_ROUTE).body.dateOrders).toEqual({ createdAt: 'month_first' });
});

test.each([
  ['the owner by default', OWNER_ID, null, [OWNER_ID]],
  ['nobody when the file has an assignee column', OWNER_ID, 2, []],
  ['the importing agent despite an assignee column', AGENT_ID, 2, [AGENT_ID]],
])('assigns to %s', async (description, userId, assignee, expectedIds) => {
  const preview = { mapping: buildMapping({ assignee }) };
  const { server } = await renderImportScreen({ userId, preview });

  await pressButtons('Choose file', 'Next', 'Next', 'Import 1 lead');

  expect(findRequest(server, START_ROUTE).body.assigneeIds).toEqual(expectedIds);
});

test('does not start the import on the second tap of a double tap on Next', async () => {
  const { server } = await renderImportScreen();
  await pressButtons('Choose file', 'Next');

  await pressButton('Next');
  await pressButton('Import 1 lead');

  expect(findRequest(server, START_ROUTE)).toBeUndefined();
});

test('offers an agent no assignee choice', async () => {
  await renderImportScreen({ userId: AGENT_ID });

  await pressButtons('Choose file', 'Next', 'Next');

  expect(screen.getByText('These leads will be assigned to you.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign to' })).toBeNull();
});

test('reports an expired upload at the start', async () => {
  const { server } = await renderImportScreen();
  server.registerHandler(START_ROUTE, () => buildErrorResponse(404, 'import_not_found'));

  await pressButtons('Choose file', 'Next', 'Next', 'Import 1 lead');

  expect(screen.getByText(/^This upload has expired/)).toBeOnTheScreen();
});

test('deletes the upload when the import is discarded', async () => {
  const { server } = await renderImportScreen();

  await pressButtons('Choose file', 'Back', 'Discard');

  expect(findRequest(server, `DELETE /imports/${IMPORT_ID}/upload`)).toBeDefined();
});

test('shows the progress of an import that began before the app started', async () => {
  await renderImportScreen({ leadImports: [buildLeadImport()] });

  expect(await screen.findByText(/^Importing · 500 of 2,000 rows/)).toBeOnTheScreen();
});

test('polls a running import until it completes', async () => {
  const { server } = await renderImportScreen({ leadImports: [buildLeadImport()] });
  await pressButton('leads.csv');
  await screen.findByRole('progressbar', { name: 'Import progress', value: { now: 25 } });
  const leadImport = buildLeadImport({ status: 'completed', importedCount: 2000 });

  server.registerHandler(RESULT_ROUTE, () => ({ body: { leadImport } }));

  expect(await screen.findByText('2,000 leads imported', {}, { timeout: 5000 })).toBeOnTheScreen();
});
