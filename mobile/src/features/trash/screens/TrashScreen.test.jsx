import { AGENT_ID, buildLead } from '@leadlark/domain/testing/recordFactories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { getSyncedRecords } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { fillField, pressButton } from '../../../testing/screenActions.js';
import { selectLeads } from '../../leads/leadSelectors.js';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-05-01T06:30:00.000Z') });
});

function renderTrash(leadFields, userId) {
  const lead = buildLead({ deleted: true, deletedAt: '2026-04-21T06:30:00.000Z', ...leadFields });
  return renderApp({ userId, records: { lead: [lead] }, route: { name: ROUTES.trash } });
}

test.each([
  ['30 days left', 'ahead of the device clock', '2026-05-01T06:31:00.000Z'],
  ['1 day left', 'just under 30 days ago', '2026-04-01T06:31:00.000Z'],
])('shows "%s" when deletedAt is %s', async (expectedText, description, deletedAt) => {
  await renderTrash({ deletedAt });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('omits a lead that was deleted more than 30 days ago', async () => {
  await renderTrash({ deletedAt: '2026-04-01T06:29:00.000Z' });

  expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
});

test('omits a lead that an agent was assigned but did not create', async () => {
  await renderTrash({ assigneeId: AGENT_ID }, AGENT_ID);

  expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
});

test('lets an agent restore a lead that they created', async () => {
  const device = await renderTrash({ createdBy: AGENT_ID }, AGENT_ID);

  await pressButton('Restore Asha Verma');

  expect(await getSyncedRecords(device, 'lead')).toMatchObject([{ deleted: false }]);
});

describe('with two deleted leads', () => {
  function renderTwoLeads() {
    const lead = ['Asha Verma', 'Meera Rao'].map(name =>
      buildLead({ name, deleted: true, deletedAt: '2026-04-21T06:30:00.000Z' }),
    );
    return renderApp({ records: { lead }, route: { name: ROUTES.trash } });
  }

  function listRestoreButtons() {
    return screen.getAllByRole('button', { name: /^Restore / });
  }

  test('restores one lead when the first row is tapped twice', async () => {
    const device = await renderTwoLeads();

    await act(async () => fireEvent.press(listRestoreButtons()[0]));
    await act(async () => fireEvent.press(listRestoreButtons()[0]));

    expect(device.select(selectLeads)).toHaveLength(1);
  });

  test('lists only the lead that matches the search', async () => {
    await renderTwoLeads();

    await fillField('Search Trash', 'meera');

    expect(screen.getByRole('button', { name: /^Restore / })).toHaveAccessibleName(
      'Restore Meera Rao',
    );
  });
});
