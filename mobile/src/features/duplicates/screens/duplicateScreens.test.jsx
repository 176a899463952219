import { AGENT_ID, buildLead, buildMembership } from '@leadlark/domain/testing/recordFactories';
import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { getSyncedRecords } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { pressButton, pressControl } from '../../../testing/screenActions.js';

// With real timers, the toast's animation updates state outside act().
beforeEach(() => {
  jest.useFakeTimers();
});

async function openComparison(olderFields, newerFields, otherRecords) {
  const leads = [
    buildLead(olderFields),
    buildLead({ createdAt: '2026-02-01T04:30:00.000Z', ...newerFields }),
  ];
  const device = await renderApp({
    records: { lead: leads, ...otherRecords },
    route: { name: ROUTES.duplicateList },
  });
  await pressButton('Compare');
  return device;
}

async function confirmMerge() {
  await pressButton('Merge');
  await pressButton('Merge leads');
}

async function getRemainingLeads(device) {
  return (await getSyncedRecords(device, 'lead')).filter(lead => !lead.deleted);
}

test('merges with the chosen name', async () => {
  const device = await openComparison({ name: 'Asha' }, { name: 'Asha Verma' });
  await pressControl('radio', 'Asha Verma');

  await confirmMerge();

  expect(await getRemainingLeads(device)).toMatchObject([{ name: 'Asha Verma' }]);
});

test('keeps convertedAt when a converted lead is merged with an older lost one', async () => {
  const convertedAt = '2026-03-01T04:30:00.000Z';
  const device = await openComparison({ status: 'lost' }, { status: 'converted', convertedAt });

  await confirmMerge();

  expect(await getRemainingLeads(device)).toMatchObject([{ status: 'converted', convertedAt }]);
});

test('refuses to move a lead to a deactivated assignee', async () => {
  const membership = [
    buildMembership(),
    buildMembership({
      userId: AGENT_ID,
      role: 'agent',
      displayName: 'Anita Agent',
      email: 'anita@example.com',
      active: false,
    }),
  ];
  await openComparison({}, { assigneeId: AGENT_ID }, { membership });
  await pressControl('radio', 'Anita Agent');

  await confirmMerge();

  expect(screen.getByText(/That assignee is no longer active/)).toBeOnTheScreen();
});

test('lists the pair again when Keep both is undone', async () => {
  await openComparison();
  await pressButton('Keep both');

  await pressButton('Undo');

  expect(screen.getByText('1 shared phone number')).toBeOnTheScreen();
});

test('replaces the comparison when one lead has been deleted', async () => {
  const leads = [buildLead(), buildLead({ deleted: true })];

  await renderApp({
    records: { lead: leads },
    route: { name: ROUTES.leadMerge, params: { leadIds: leads.map(lead => lead.id) } },
  });

  expect(screen.getByText('No longer duplicates')).toBeOnTheScreen();
});

test('shows "Not available" to an agent', async () => {
  await renderApp({ route: { name: ROUTES.duplicateList }, userId: AGENT_ID });

  expect(screen.getByText('Not available')).toBeOnTheScreen();
});
