import { buildFollowUp, buildLead } from '@leadlark/domain/testing/recordFactories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { getSyncedRecords } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { pressButton, pressControl } from '../../../testing/screenActions.js';

const lead = buildLead();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-04-10T12:00:00+05:30') });
});

function renderForm(followUp) {
  return renderApp({
    records: { lead: [lead], followUp: followUp ? [followUp] : [] },
    route: { name: ROUTES.followUpForm, params: { leadId: lead.id, followUpId: followUp?.id } },
  });
}

test('creates a follow-up with the chosen preset, type and note', async () => {
  const device = await renderForm();
  await pressControl('radio', 'Tomorrow 10:00');
  await pressControl('radio', 'Meeting');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Site visit');

  await pressButton('Save');

  expect(await getSyncedRecords(device, 'followUp')).toMatchObject([
    { dueAt: '2026-04-11T04:30:00.000Z', type: 'meeting', note: 'Site visit' },
  ]);
});

test('asks for a time when none is chosen', async () => {
  await renderForm();

  await pressButton('Save');

  expect(screen.getByText('Choose a date and time.')).toBeOnTheScreen();
});

test('refuses a past time', async () => {
  const { controls } = await renderForm();
  await pressButton('Due, time');
  act(() => controls.confirmDateTimePicker(new Date('2026-04-10T11:59:00+05:30')));

  await pressButton('Save');

  expect(screen.getByText('This time has already passed. Choose a later one.')).toBeOnTheScreen();
});

test('edits the note of an overdue follow-up without a new time', async () => {
  const dueAt = '2026-04-08T04:30:00.000Z';
  const device = await renderForm(buildFollowUp({ leadId: lead.id, dueAt }));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ask about the subsidy');

  await pressButton('Save');

  expect(await getSyncedRecords(device, 'followUp')).toMatchObject([
    { dueAt, note: 'Ask about the subsidy' },
  ]);
});

test('reopens a cancelled follow-up that gets a new time', async () => {
  const device = await renderForm(buildFollowUp({ leadId: lead.id, state: 'cancelled' }));
  await pressControl('radio', 'In 1 hour');

  await pressButton('Save');

  expect(await getSyncedRecords(device, 'followUp')).toMatchObject([{ state: 'scheduled' }]);
});

test('keeps the note when storage is full', async () => {
  const { controls } = await renderForm();
  await pressControl('radio', 'In 1 hour');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Site visit');
  controls.setStorageFull(true);

  await pressButton('Save');

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Site visit');
});

test('shows "Not available" for a lead that is not on the device', async () => {
  await renderApp({ route: { name: ROUTES.followUpForm, params: { leadId: lead.id } } });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
