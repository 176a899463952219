import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  buildMembership,
} from '@leadlark/domain/testing/recordFactories';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../dev/fakes/inMemoryServer.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { createTestServer } from '../../../testing/createTestDevice.js';
import { openDeepLink } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import {
  fillField,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../../testing/screenActions.js';

const HOT_LEAD = buildLead({ name: 'Asha Verma', priority: 'hot', value: '250000.00' });
const OTHER_LEAD = buildLead({ name: 'Bo Lin', phone: '+917319854321' });
const RECORDS = { lead: [HOT_LEAD, OTHER_LEAD] };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-04-10T06:30:00.000Z') });
});

function listLeadNames() {
  return RECORDS.lead.map(lead => lead.name).filter(name => screen.queryByRole('button', { name }));
}

test("describes a lead's card to screen readers", async () => {
  const followUp = buildFollowUp({ leadId: HOT_LEAD.id, dueAt: '2026-04-09T04:30:00.000Z' });

  await renderApp({ records: { ...RECORDS, followUp: [followUp] } });

  expect(screen.getByRole('button', { name: 'Asha Verma' })).toHaveAccessibilityValue({
    text: 'New, Hot priority, ₹2.5 L, Olivia Owner, overdue follow-up Yesterday, 10:00',
  });
});

test('finds a lead by a partial phone number', async () => {
  await renderApp({ records: RECORDS });

  await fillField('Search leads', '073198');

  expect(listLeadNames()).toEqual(['Bo Lin']);
});

test('narrows the list with a filter chip', async () => {
  await renderApp({ records: RECORDS });

  await pressButton('Filter by priority');
  await pressControl('checkbox', 'Hot');
  await pressButton('Show 1 lead');

  expect(listLeadNames()).toEqual(['Asha Verma']);
});

test('returns to all leads from a search without results', async () => {
  await renderApp({ records: RECORDS });
  await fillField('Search leads', 'zzz');

  await pressButton('Show all leads');

  expect(listLeadNames()).toEqual(['Asha Verma', 'Bo Lin']);
});

test('syncs on pull to refresh', async () => {
  const { server } = await renderApp({ records: { lead: [HOT_LEAD] } });
  server.seedRecords({ lead: [OTHER_LEAD] });

  await pullToRefresh();

  expect(listLeadNames()).toEqual(['Asha Verma', 'Bo Lin']);
});

test('does not claim that there are no leads when the first sync has failed', async () => {
  const server = createTestServer(RECORDS);
  server.registerHandler('GET /sync', () => buildErrorResponse(503, 'unavailable'));

  await renderApp({ server });

  expect(screen.getByText('Your leads have not loaded yet')).toBeOnTheScreen();
});

test('hides the assignee filter from a solo user', async () => {
  await renderApp({ records: { ...RECORDS, membership: [buildMembership()] } });

  expect(screen.getByRole('button', { name: 'Filter by status' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Filter by assignee' })).toBeNull();
});

test('hides Duplicates from an agent', async () => {
  await renderApp({ userId: AGENT_ID });

  await pressButton('Manage leads');

  expect(screen.getByRole('button', { name: 'Trash' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Duplicates' })).toBeNull();
});

test('a subset lists only the given leads that are still available', async () => {
  const params = { title: 'Converted', leadIds: [OTHER_LEAD.id, 'missing'] };

  await renderApp({ records: RECORDS, route: { name: ROUTES.leadSubset, params } });

  expect(screen.getByText('1 lead')).toBeOnTheScreen();
  expect(listLeadNames()).toEqual(['Bo Lin']);
});

test('closes a sheet when a link opens another screen', async () => {
  const device = await renderApp({ records: RECORDS });
  await pressButton('Sort');

  await openDeepLink(device, `leadlark://leads/${HOT_LEAD.id}`);

  expect(screen.queryByRole('heading', { name: 'Sort by' })).toBeNull();
});
