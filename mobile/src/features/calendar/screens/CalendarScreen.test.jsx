import { AGENT_ID, buildFollowUp, buildLead } from '@leadlark/domain/testing/recordFactories';
import { act, screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { createTestServer } from '../../../testing/createTestDevice.js';
import { getSyncedRecords } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import {
  fillField,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../../testing/screenActions.js';

const TODAY_AT_15 = '2026-04-10T09:30:00.000Z';
const TODAY_AT_16 = '2026-04-10T10:30:00.000Z';
const TOMORROW_AT_10 = '2026-04-11T04:30:00.000Z';
const lead = buildLead({ status: 'contacted', lastContactAt: '2026-04-06T04:30:00.000Z' });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-04-10T12:00:00+05:30') });
});

function renderCalendar({ followUps = [{ dueAt: TODAY_AT_15 }], date, userId } = {}) {
  return renderApp({
    userId,
    records: {
      lead: [lead],
      followUp: followUps.map(fields => buildFollowUp({ leadId: lead.id, ...fields })),
    },
    route: { name: ROUTES.calendar, params: { date } },
  });
}

function queryButton(name, state) {
  return screen.queryByRole('button', { name, ...state });
}

describe('the grid', () => {
  test('starts on a Monday', async () => {
    await renderCalendar();

    expect(screen.getAllByLabelText(/^\w+day \d+ /)[0]).toHaveAccessibleName('Monday 30 March');
  });

  test('lists the follow-ups of a tapped day', async () => {
    await renderCalendar({ followUps: [{ dueAt: '2026-04-20T04:30:00.000Z' }] });

    await pressButton('Monday 20 April, 1 upcoming');

    expect(queryButton('Asha Verma, Mon 20 Apr, 10:00')).toBeOnTheScreen();
  });

  test('marks the days of the next month', async () => {
    await renderCalendar({ followUps: [{ dueAt: '2026-05-20T04:30:00.000Z' }] });

    await pressButton('Next month');

    expect(queryButton('Wednesday 20 May, 1 upcoming')).toBeOnTheScreen();
  });

  test('collapses to 7 days', async () => {
    await renderCalendar();

    await pressButton('April, show week');

    expect(screen.getAllByLabelText(/^\w+day \d+ /)).toHaveLength(7);
  });

  test('selects the day of the date parameter', async () => {
    await renderCalendar({ date: '2026-06-15' });

    expect(queryButton('Monday 15 June', { selected: true })).toBeOnTheScreen();
  });

  test('selects today for an invalid date parameter', async () => {
    await renderCalendar({ date: '2026-02-30' });

    expect(queryButton(/Friday 10 April/, { selected: true })).toBeOnTheScreen();
  });

  test('moves a selection of today to the new day at midnight', async () => {
    jest.setSystemTime(new Date('2026-04-30T23:59:59+05:30'));
    await renderCalendar({ date: '2026-04-30' });

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(queryButton('Friday 1 May', { selected: true })).toBeOnTheScreen();
  });
});

describe('a follow-up', () => {
  test('is not marked Missed when exactly 24 hours late', async () => {
    await renderCalendar({ followUps: [{ dueAt: '2026-04-09T06:30:00.000Z' }] });

    expect(queryButton('Asha Verma, Yesterday, 12:00')).not.toHaveTextContent(/Missed/);
  });

  test('is marked Missed when more than 24 hours late', async () => {
    await renderCalendar({ followUps: [{ dueAt: '2026-04-09T06:29:00.000Z' }] });

    expect(queryButton('Asha Verma, Yesterday, 11:59')).toHaveTextContent(/Missed/);
  });

  test('offers the next one of the same type once it is done', async () => {
    const device = await renderCalendar({ followUps: [{ dueAt: TODAY_AT_15, type: 'meeting' }] });
    await pressControl('checkbox', /^Done/);

    await pressButton('Tomorrow 10:00');

    expect(await getSyncedRecords(device, 'followUp')).toMatchObject([
      { state: 'done' },
      { state: 'scheduled', dueAt: TOMORROW_AT_10, type: 'meeting' },
    ]);
  });

  test('offers no next one when the lead already has another', async () => {
    await renderCalendar({ followUps: [{ dueAt: TODAY_AT_15 }, { dueAt: TOMORROW_AT_10 }] });

    await pressControl('checkbox', /^Done/);

    expect(screen.getByText('Follow-up done')).toBeOnTheScreen();
    expect(screen.queryByText('Schedule the next one?')).toBeNull();
  });

  test('offers no next one for a lost lead', async () => {
    const followUp = buildFollowUp({ leadId: lead.id, dueAt: TODAY_AT_15 });
    await renderApp({
      records: { lead: [{ ...lead, status: 'lost' }], followUp: [followUp] },
      route: { name: ROUTES.calendar },
    });

    await pressControl('checkbox', /^Done/);

    expect(screen.getByRole('checkbox', { name: /^Done/ })).toBeChecked();
    expect(screen.queryByText('Schedule the next one?')).toBeNull();
  });

  test.each([
    [200, 'scheduled'],
    [400, 'done'],
  ])('that is tapped %d ms after another was completed is %s', async (delayMs, expectedState) => {
    const device = await renderCalendar({
      followUps: [{ dueAt: TODAY_AT_15 }, { dueAt: TODAY_AT_16 }],
    });
    await pressControl('checkbox', /15:00/);
    await act(() => jest.advanceTimersByTimeAsync(delayMs));

    await pressControl('checkbox', /16:00/);

    const followUps = await getSyncedRecords(device, 'followUp');
    expect(followUps.find(({ dueAt }) => dueAt === TODAY_AT_16).state).toBe(expectedState);
  });

  test('stays open when completing it cannot be saved', async () => {
    const { controls } = await renderCalendar();
    controls.setStorageFull(true);

    await pressControl('checkbox', /^Done/);

    expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Done/ })).not.toBeChecked();
  });

  test('is cancelled from its menu', async () => {
    const device = await renderCalendar();
    await pressButton(/^Actions/);

    await pressButton('Cancel follow-up');

    expect(await getSyncedRecords(device, 'followUp')).toMatchObject([{ state: 'cancelled' }]);
  });

  test('is added at 10:00 on the selected day', async () => {
    await renderCalendar({ followUps: [], date: '2026-04-11' });
    await pressButton('Add follow-up');
    await pressControl('radio', 'Asha Verma');

    await pressButton('Save');

    expect(queryButton('Asha Verma, Tomorrow, 10:00')).toBeOnTheScreen();
  });

  test('opens the dialer', async () => {
    const { controls } = await renderCalendar();

    await pressButton('Call Asha Verma');

    expect(controls.getOpenedUrls()).toEqual(['tel:+919800000001']);
  });
});

describe('the scope', () => {
  const followUps = [{ dueAt: TODAY_AT_15, ownerId: AGENT_ID }];

  test("Mine omits a colleague's follow-up", async () => {
    await renderCalendar({ followUps });

    expect(screen.getByText('No follow-ups on this day')).toBeOnTheScreen();
  });

  test("Team lists a colleague's follow-up with their name", async () => {
    await renderCalendar({ followUps });

    await pressControl('radio', 'Team');

    expect(screen.getByText('Call · Anita Agent')).toBeOnTheScreen();
  });

  test('has no control for an agent', async () => {
    await renderCalendar({ userId: AGENT_ID });

    expect(screen.queryByRole('radio', { name: 'Team' })).toBeNull();
  });
});

describe('a suggestion', () => {
  test('shows its reason', async () => {
    await renderCalendar({ followUps: [] });

    expect(screen.getByText('No contact for 4 days')).toBeOnTheScreen();
  });

  test('disappears after Dismiss', async () => {
    await renderCalendar({ followUps: [] });

    await pressButton(/^Dismiss/);

    expect(queryButton(/^Accept/)).toBeNull();
  });

  test('returns when Dismiss is undone', async () => {
    await renderCalendar({ followUps: [] });
    await pressButton(/^Dismiss/);

    await pressButton('Undo');

    expect(queryButton(/^Accept/)).toBeOnTheScreen();
  });
});

describe('Add follow-up', () => {
  test('finds a lead by its number in the national spelling', async () => {
    await renderCalendar();
    await pressButton('Add follow-up');

    await fillField('Search by name or phone', '098000 00001');

    expect(screen.getByRole('radio', { name: 'Asha Verma' })).toBeOnTheScreen();
  });

  test('leads to the lead form when there are no leads', async () => {
    await renderApp({ route: { name: ROUTES.calendar } });
    await pressButton('Add follow-up');

    await pressButton('Add a lead');

    expect(screen.getByRole('heading', { name: 'New lead' })).toBeOnTheScreen();
  });
});

test('syncs on pull to refresh', async () => {
  const { server } = await renderCalendar({ followUps: [] });
  server.seedRecords({ followUp: [buildFollowUp({ leadId: lead.id, dueAt: TODAY_AT_15 })] });

  await pullToRefresh();

  expect(queryButton('Asha Verma, Today, 15:00')).toBeOnTheScreen();
});

test('reports a failed first sync instead of loading', async () => {
  const server = createTestServer();
  server.registerHandler('GET /sync', () => ({ status: 503 }));

  await renderApp({ server, route: { name: ROUTES.calendar } });

  expect(screen.getByText('Your follow-ups have not loaded yet')).toBeOnTheScreen();
});
