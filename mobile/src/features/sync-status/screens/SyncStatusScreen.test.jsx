import { SYNCED_ENTITIES } from '@leadlark/domain/constants';
import {
  buildLead,
  buildMembership,
  buildOrganization,
  buildTeam,
} from '@leadlark/domain/testing/recordFactories';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../dev/fakes/inMemoryServer.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { createTestDevice } from '../../../testing/createTestDevice.js';
import {
  listDeviceLeadNames,
  listServerLeadNames,
  saveTestLead,
} from '../../../testing/leadActions.js';
import { renderDevice } from '../../../testing/renderApp.jsx';
import { pressButton } from '../../../testing/screenActions.js';
import { saveLead } from '../../leads/leadThunks.js';

const ROUTE = { name: ROUTES.syncStatus };

beforeEach(() => {
  jest.useFakeTimers();
});

async function createDeviceWithRejectedLead() {
  const device = await createTestDevice();
  const removeHandler = device.server.registerHandler('POST /sync/outbox', () =>
    buildErrorResponse(403, 'forbidden'),
  );
  const leadId = await saveTestLead(device, 'Priya Sharma');
  await device.sync();
  removeHandler();
  return { device, leadId };
}

async function pullPage(device, { leads = [], resetReason = null }) {
  const emptyChanges = Object.fromEntries(SYNCED_ENTITIES.map(entity => [entity, []]));
  const cursor = '2020-01-01T00:00:00.000000Z';
  const changes = { ...emptyChanges, lead: leads };
  const body = { changes, removedLeadIds: [], cursor, hasMore: false, resetReason };
  const removeHandler = device.server.registerHandler('GET /sync', () => {
    removeHandler();
    return { body };
  });
  await device.sync();
}

async function createDeviceWithRecoveredLead() {
  const device = await createTestDevice();
  await pullPage(device, { leads: [buildLead({ name: 'Priya Sharma' })] });
  await pullPage(device, { resetReason: 'database_restored' });
  await device.sync();
  return device;
}

test("lists another organization's unsynced change", async () => {
  const organization = [buildOrganization(), buildOrganization({ id: 'org-2', name: 'Rao Homes' })];
  const membership = [...buildTeam(), buildMembership({ orgId: 'org-2' })];
  const device = await createTestDevice({ records: { organization, membership } });
  device.controls.setAirplaneMode(true);
  await saveTestLead(device, 'Imran Khan', 'org-2');

  await renderDevice(device, ROUTE);

  expect(await screen.findByText('Imran Khan')).toBeOnTheScreen();
});

test("opens a rejection's reason from the banner on Leads", async () => {
  const { device } = await createDeviceWithRejectedLead();
  await renderDevice(device);

  await pressButton('Review');

  expect(await screen.findByText('Your role does not allow this.')).toBeOnTheScreen();
});

test('sends a rejected change again on Retry', async () => {
  const { device } = await createDeviceWithRejectedLead();
  await renderDevice(device, ROUTE);

  await pressButton('Retry');

  await screen.findByText('Backed up');
  expect(listServerLeadNames(device.server)).toEqual(['Priya Sharma']);
});

test('discards a rejected change after a confirmation', async () => {
  const { device } = await createDeviceWithRejectedLead();
  await renderDevice(device, ROUTE);
  await pressButton('Discard');
  await screen.findByText('Discard 1 change?');

  await pressButton('Discard');

  await screen.findByText('Backed up');
  expect(listDeviceLeadNames(device)).toEqual([]);
});

test('warns that Discard also removes the dependent changes', async () => {
  const { device, leadId } = await createDeviceWithRejectedLead();
  await device.dispatch(saveLead(leadId, { priority: 'hot' }));
  await renderDevice(device, ROUTE);

  await pressButton('Discard');

  expect(await screen.findByText(/1 related change will be discarded too/)).toBeOnTheScreen();
});

test('uploads a lead that a database restore lost', async () => {
  const device = await createDeviceWithRecoveredLead();
  await renderDevice(device, ROUTE);

  await pressButton('Upload');

  await screen.findByText('Backed up');
  expect(listServerLeadNames(device.server)).toEqual(['Priya Sharma']);
});

test('discards recovered records without uploading them', async () => {
  const device = await createDeviceWithRecoveredLead();
  await renderDevice(device, ROUTE);
  await pressButton('Discard');
  await screen.findByText('Discard 1 record?');

  await pressButton('Discard');

  await screen.findByText('Backed up');
  expect(listServerLeadNames(device.server)).toEqual([]);
});
