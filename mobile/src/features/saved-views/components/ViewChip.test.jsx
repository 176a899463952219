import { EMPTY_LEAD_FILTER } from '@leadlark/domain/leadFilter';
import {
  buildLead,
  buildMembership,
  ORG_ID,
  OWNER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { screen } from '@testing-library/react-native';
import { getSyncedRecords } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../../../testing/screenActions.js';

const SAVED_VIEW = {
  id: '00000000-0000-4000-8000-0000000000f1',
  orgId: ORG_ID,
  userId: OWNER_ID,
  name: 'Referrals',
  filter: { ...EMPTY_LEAD_FILTER, sources: ['referral'] },
  sort: 'created',
  deleted: false,
  updatedAt: '2026-01-05T04:30:00.000Z',
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-04-10T06:30:00.000Z') });
});

async function renderViews(records) {
  const device = await renderApp({
    records: { lead: [buildLead()], savedView: [SAVED_VIEW], ...records },
  });
  await pressButton('Views');
  return device;
}

test('shows how many leads a view has', async () => {
  await renderViews({ lead: [buildLead({ source: 'referral' }), buildLead()] });

  expect(screen.getByRole('radio', { name: 'Referrals' })).toHaveTextContent(/1 lead$/);
});

test('hides Unassigned from a solo user', async () => {
  await renderViews({ membership: [buildMembership()] });

  expect(screen.getByRole('radio', { name: 'Hot' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Unassigned' })).toBeNull();
});

test.each([
  ['  ', 'Enter a name.'],
  [' referrals', 'That name is already in use.'],
])('refuses the name "%s"', async (name, expectedError) => {
  await renderViews();
  await pressButton('Save as a new view');

  await fillField('View name', name);
  await pressButton('Save view');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('renames a view and keeps its filter', async () => {
  const device = await renderViews();
  await pressButton('Options for Referrals');
  await pressButton('Rename');

  await fillField('View name', 'Word of mouth');
  await pressButton('Save view');

  expect(await getSyncedRecords(device, 'savedView')).toMatchObject([
    { name: 'Word of mouth', filter: { sources: ['referral'] } },
  ]);
});

test('updates the applied view with an edited filter', async () => {
  const device = await renderViews();
  await pressControl('radio', 'Referrals');
  await pressButton('Filter by priority');
  await pressControl('checkbox', 'Hot');
  await pressButton('Show 0 leads');

  await pressButton('Views');
  await pressButton('Update “Referrals”');

  expect(await getSyncedRecords(device, 'savedView')).toMatchObject([
    { filter: { sources: ['referral'], priorities: ['hot'] } },
  ]);
});

test('deletes a view after a confirmation', async () => {
  const device = await renderViews();
  await pressButton('Options for Referrals');

  await pressButton('Delete');
  await pressButton('Delete view');

  expect(await getSyncedRecords(device, 'savedView')).toMatchObject([{ deleted: true }]);
});
