import {
  AGENT_ID,
  buildActivity,
  buildLead,
  buildMembership,
  OWNER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { parseLocalTime, REPORT_LEADS } from '@leadlark/domain/testing/reportRecords';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { saveTestLead } from '../../../testing/leadActions.js';
import { pressButton, pressControl } from '../../../testing/screenActions.js';
import { renderWithReportRecords } from '../../reports/testing/renderWithReportRecords.js';

const SUNDAY_NIGHT = '04-12 23:59';

const activities = [
  buildActivity({ leadId: REPORT_LEADS[0].id, at: parseLocalTime('04-11 10:00') }),
  buildActivity({
    leadId: REPORT_LEADS[7].id,
    userId: AGENT_ID,
    at: parseLocalTime('04-12 10:00'),
  }),
];

function renderDashboard({ records, ...options } = {}) {
  return renderWithReportRecords(
    { name: ROUTES.dashboard },
    { time: SUNDAY_NIGHT, records: { activity: activities, ...records }, ...options },
  );
}

function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .map(label => label.replaceAll('\u00A0', ' '));
}

describe('the figures', () => {
  const TILE_PATTERN = /^(Conversion rate|Overdue follow-ups|New leads|Won value),/;

  test('cover this week', async () => {
    await renderDashboard();

    expect(listLabels(TILE_PATTERN)).toEqual([
      'Conversion rate, 40.0%, 2 converted, 5 new\nLast week: 25.0%',
      'Overdue follow-ups, 3, 2 with Anita',
      'New leads, 5, Last week: 4',
      'Won value, ₹3 L, Last week: ₹1 L',
    ]);
  });

  test("cover only an agent's leads", async () => {
    await renderDashboard({ userId: AGENT_ID });

    expect(listLabels(TILE_PATTERN)).toEqual([
      'Conversion rate, 100.0%, 2 converted, 2 new\nLast week: 0.0%',
      'Overdue follow-ups, 2, Oldest: Fri 10 Apr',
      'New leads, 2, Last week: 1',
      'Won value, ₹3 L, Last week: ₹0',
    ]);
  });

  test('keep each number of a caption on one line with its unit', async () => {
    await renderDashboard();

    expect(screen.getByText(/^Last week: ₹1/).props.children).toBe('Last week: ₹1\u00A0L');
  });

  test('have a dash for the rate of a day without new leads', async () => {
    await renderDashboard({ time: '04-07 12:00' });

    await pressControl('radio', 'Day');

    expect(screen.getByLabelText(/^Conversion rate, —, 1 converted, 0 new/)).toBeOnTheScreen();
  });

  test('give the count and value of each status in the pipeline', async () => {
    await renderDashboard();

    expect(listLabels(/^\w+, \d+ leads?, ₹/)).toEqual([
      'New, 3 leads, ₹7,500',
      'Contacted, 0 leads, ₹0',
      'Qualified, 0 leads, ₹0',
      'Proposal, 1 lead, ₹30,000',
      'Converted, 3 leads, ₹4 L',
      'Lost, 3 leads, ₹49,000',
    ]);
  });

  test('move to the next week at midnight', async () => {
    await renderDashboard();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByLabelText('New leads, 1, Last week: 5')).toBeOnTheScreen();
  });

  test.each([
    ['an owner', OWNER_ID, 'New leads, 6, Last week: 4'],
    ['an agent', AGENT_ID, 'New leads, 3, Last week: 1'],
  ])(
    "include a colleague's lead after %s pulls to refresh",
    async (description, userId, expectedLabel) => {
      const { server } = await renderDashboard({ userId });
      server.seedRecords({
        lead: [buildLead({ assigneeId: AGENT_ID, createdAt: parseLocalTime('04-12 10:00') })],
      });

      // The Leads tab stays mounted, so its control comes first.
      await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('include a lead that was saved while another tab was open', async () => {
    const device = await renderDashboard();
    await pressControl('tab', 'Settings');
    await act(() => saveTestLead(device, 'Meera Rao'));

    await pressControl('tab', 'Dashboard');

    expect(screen.getByLabelText('New leads, 6, Last week: 4')).toBeOnTheScreen();
  });

  test.each([
    [/^Conversion rate,/, ['E', 'B']],
    [/^Overdue follow-ups,/, ['H', 'D']],
    ['Lost, 3 leads, ₹49,000', ['G', 'F', 'C']],
    ['Not contacted yet', ['J', 'I', 'D']],
    ['Unassigned', ['I']],
    ['Anita Agent', ['H']],
    ['Anita Agent, Conversions, 1', ['B']],
  ])('open the leads behind %s', async (name, expectedLeadNames) => {
    await renderDashboard();

    await pressButton(name);

    expect(listLabels(/^[A-J]$/)).toEqual(expectedLeadNames);
  });
});

describe('the team sections', () => {
  test("show a member's figures", async () => {
    await renderDashboard();

    expect(listLabels(/^Anita Agent,/)).toEqual([
      'Anita Agent, 2 overdue',
      'Anita Agent, Leads handled, 3',
      'Anita Agent, Conversions, 1',
      'Anita Agent, Follow-ups done, 2',
    ]);
  });

  test('list activities newest first', async () => {
    await renderDashboard();

    expect(listLabels(/Call: Connected/)).toEqual([
      'H, Call: Connected, Anita Agent · Today, 10:00',
      'A, Call: Connected, Olivia Owner · Yesterday, 10:00',
    ]);
  });

  test('filter activities by member', async () => {
    await renderDashboard();
    await pressButton('Filter by teammate');

    await pressControl('radio', 'Olivia Owner');

    expect(await screen.findByLabelText(/Call: Connected/)).toHaveAccessibleName(/Olivia Owner/);
  });

  test('load again after a storage error', async () => {
    const { controls } = await renderDashboard();
    controls.setStorageUnreadable(true);
    await pressControl('radio', 'Month');
    controls.setStorageUnreadable(false);

    await pressButton('Try again');

    expect(screen.getByLabelText('Olivia Owner, Conversions, 2')).toBeOnTheScreen();
  });

  test.each([
    ['an agent', { userId: AGENT_ID }],
    ['a solo user', { records: { membership: [buildMembership()] } }],
  ])('are hidden from %s', async (description, options) => {
    await renderDashboard(options);

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

    expect(headings).toContain('Pipeline');
    expect(headings).not.toContain('Team this week');
    expect(headings).not.toContain('Activity');
  });
});

test('offers to add a lead when there is none', async () => {
  await renderDashboard({ records: { lead: [], followUp: [], activity: [] } });

  await pressButton('Add a lead');

  expect(screen.getByRole('heading', { name: 'New lead' })).toBeOnTheScreen();
});

test('offers an import when there is no lead', async () => {
  await renderDashboard({ records: { lead: [], followUp: [], activity: [] } });

  await pressButton('Import leads');

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});
