import {
  AGENT_ID,
  buildCategory,
  buildFollowUp,
  buildLead,
  buildTag,
  MANAGER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../../navigation/navigationRef.js';
import { getSyncedRecords } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../../../testing/screenActions.js';

const TAG = buildTag({ name: 'Rooftop' });
const CATEGORY = buildCategory({ name: 'Residential' });
const LEADS = [
  buildLead({ name: 'Asha Verma', assigneeId: AGENT_ID, createdBy: AGENT_ID, tagIds: [TAG.id] }),
  buildLead({ name: 'Bo Lin', assigneeId: AGENT_ID, priority: 'hot', status: 'lost' }),
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-04-10T06:30:00.000Z') });
});

async function renderSelection({ userId, followUp = [] } = {}) {
  const records = { lead: LEADS, tag: [TAG], category: [CATEGORY], followUp };
  const device = await renderApp({ userId, records });
  fireEvent(screen.getByRole('button', { name: 'Asha Verma' }), 'longPress');
  await pressButton('Select all');
  return device;
}

async function chooseMenuAction(label) {
  await pressButton('More');
  await pressButton(label);
}

/** Returns the server's value of field for each of LEADS. */
async function listSyncedValues(device, field) {
  const leads = await getSyncedRecords(device, 'lead');
  return LEADS.map(({ id }) => leads.find(lead => lead.id === id)[field]);
}

test('assigns the selected leads', async () => {
  const device = await renderSelection();

  await pressButton('Assign');
  await pressControl('radio', 'Manoj Manager');

  expect(await listSyncedValues(device, 'assigneeId')).toEqual([MANAGER_ID, MANAGER_ID]);
});

test('offers an agent no assignment', async () => {
  await renderSelection({ userId: AGENT_ID });

  expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
});

test('says how many leads were skipped and why', async () => {
  await renderSelection();

  await chooseMenuAction('Set priority');
  await pressControl('radio', 'Hot');

  expect(screen.getByText('Updated 1 lead. 1 lead skipped: no change needed.')).toBeOnTheScreen();
});

test("Undo restores each lead's previous value after the change has synced", async () => {
  const device = await renderSelection();
  await chooseMenuAction('Set priority');
  await pressControl('radio', 'Low');
  await act(() => device.sync());

  await pressButton('Undo');

  expect(await listSyncedValues(device, 'priority')).toEqual(['medium', 'hot']);
});

test('does not change a selected lead that the search hides', async () => {
  const device = await renderSelection();
  await fillField('Search leads', 'asha');

  await chooseMenuAction('Set category');
  await pressControl('radio', 'Residential');

  expect(await listSyncedValues(device, 'categoryId')).toEqual([CATEGORY.id, null]);
});

test.each([
  ['Add tags', 'Add tag', [[TAG.id], [TAG.id]]],
  ['Remove tags', 'Remove tag', [[], []]],
])('"%s" changes the tags of the selected leads', async (label, confirmLabel, expectedTagIds) => {
  const device = await renderSelection();

  await chooseMenuAction(label);
  await pressControl('checkbox', 'Rooftop');
  await pressButton(confirmLabel);

  expect(await listSyncedValues(device, 'tagIds')).toEqual(expectedTagIds);
});

test('warns of skipped lost leads before a status change', async () => {
  await renderSelection();

  await pressButton('Set status');
  await pressControl('radio', 'Proposal');

  expect(
    screen.getByText('1 lead skipped: a lost lead reopens only as Contacted.'),
  ).toBeOnTheScreen();
});

test('asks for no reason when every selected lead is already lost', async () => {
  await renderSelection();
  await pressControl('checkbox', 'Asha Verma');
  await pressButton('Set status');

  await pressControl('radio', 'Lost');

  expect(screen.getByRole('heading', { name: 'Nothing to change' })).toBeOnTheScreen();
});

test('cancels the open follow-ups of leads marked as lost', async () => {
  const device = await renderSelection({ followUp: [buildFollowUp({ leadId: LEADS[0].id })] });

  await pressButton('Set status');
  await pressControl('radio', 'Lost');
  await pressButton('Mark as lost');

  expect(await getSyncedRecords(device, 'followUp')).toMatchObject([{ state: 'cancelled' }]);
});

test('schedules one follow-up for each lead, owned by its assignee', async () => {
  const device = await renderSelection();

  await pressButton('Schedule');
  await pressControl('radio', 'Tomorrow 10:00');
  await pressButton('Schedule 2 follow-ups');

  const expectedFollowUp = {
    dueAt: '2026-04-11T04:30:00.000Z',
    ownerId: AGENT_ID,
    scheduledBy: null,
  };
  expect(await getSyncedRecords(device, 'followUp')).toMatchObject([
    expectedFollowUp,
    expectedFollowUp,
  ]);
});

test('lets an agent delete only the leads that they created', async () => {
  const device = await renderSelection({ userId: AGENT_ID });

  await chooseMenuAction('Delete');
  await pressButton('Delete 1 lead');

  expect(await listSyncedValues(device, 'deleted')).toEqual([true, false]);
});

test('keeps the selection when the change cannot be stored', async () => {
  const device = await renderSelection();
  device.controls.setStorageFull(true);

  await chooseMenuAction('Set priority');
  await pressControl('radio', 'Low');

  expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
});

test('opens Export with the selected leads', async () => {
  await renderSelection();
  await pressControl('checkbox', 'Bo Lin');

  await chooseMenuAction('Export');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Export',
    params: { leadIds: [LEADS[0].id] },
  });
});
