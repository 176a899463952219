import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  buildMembership,
  MANAGER_ID,
  OWNER_ID,
} from '@leadlark/domain/testing/recordFactories';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectOutboxEntries } from '../../../sync/recordSelectors.js';
import { createTestDevice } from '../../../testing/createTestDevice.js';
import { getSyncedRecords, restartApp } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import { deleteLead, saveLead } from '../leadThunks.js';
import { fillField, pressButton, pressControl } from '../../../testing/screenActions.js';

const NEW_LEAD_ROUTE = { name: ROUTES.leadForm };

async function renderFilledForm(options) {
  const device = await renderApp({ route: NEW_LEAD_ROUTE, ...options });
  await fillField('Name', 'Meera Rao');
  await fillField('Phone', '098000 00001');
  return device;
}

function renderEditForm(lead, records) {
  return renderApp({
    records: { lead: [lead], ...records },
    route: { name: ROUTES.leadForm, params: { leadId: lead.id } },
  });
}

async function dispatchOnOtherDevice(device, thunk) {
  await act(async () => {
    const otherDevice = await createTestDevice({ server: device.server, userId: MANAGER_ID });
    await otherDevice.dispatch(thunk);
    await otherDevice.sync();
    await device.sync();
  });
}

describe('a new lead', () => {
  test('is saved with an E.164 number and the defaults', async () => {
    const device = await renderFilledForm();

    await pressButton('Save');

    expect(await getSyncedRecords(device, 'lead')).toMatchObject([
      {
        name: 'Meera Rao',
        phone: '+919800000001',
        source: 'other',
        priority: 'medium',
        status: 'new',
        assigneeId: OWNER_ID,
      },
    ]);
  });

  test('is created once by a double tap', async () => {
    const device = await renderFilledForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await getSyncedRecords(device, 'lead')).toHaveLength(1);
  });

  test('shows the error of an invalid number', async () => {
    await renderFilledForm();
    await fillField('Phone', '98000001');

    await pressButton('Save');

    expect(screen.getByText(/^Enter a valid phone number/)).toBeOnTheScreen();
  });

  test('stays in the form when storage is full', async () => {
    const device = await renderFilledForm();
    device.controls.setStorageFull(true);

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Meera Rao');
  });

  test('hides a toast that would cover the error of a failed save', async () => {
    const device = await renderFilledForm();
    await pressButton('Paste a lead');
    await screen.findByRole('status');
    device.controls.setStorageFull(true);

    await pressButton('Save');

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('keeps its draft across a restart', async () => {
    const device = await renderFilledForm();

    await restartApp(device, NEW_LEAD_ROUTE);

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('098000 00001');
  });

  test('can be saved despite the duplicate warning', async () => {
    const device = await renderFilledForm({ records: { lead: [buildLead()] } });
    await screen.findByText(/^Same number as Asha Verma \(assigned to Olivia Owner\)/);

    await pressButton('Save');

    expect(await getSyncedRecords(device, 'lead')).toHaveLength(2);
  });

  test('gets the tag that a manager creates in the form', async () => {
    const device = await renderFilledForm();
    await pressButton('Tags');
    await fillField('Find or create a tag', 'Rooftop');
    await pressButton('Create tag “Rooftop”');
    await pressButton('Done');

    await pressButton('Save');

    const [tag] = await getSyncedRecords(device, 'tag');
    expect(device.server.getRecords('lead')).toMatchObject([{ tagIds: [tag.id] }]);
  });

  test.each([
    ['an agent', { userId: AGENT_ID }],
    ['a solo user', { records: { membership: [buildMembership()] } }],
  ])('has no assignee field for %s', async (_user, options) => {
    await renderFilledForm(options);

    expect(screen.queryByRole('button', { name: 'Assignee' })).toBeNull();
  });
});

describe('an edit', () => {
  test('sends only the changed field', async () => {
    const device = await renderEditForm(buildLead({ value: '250000.00', email: 'a@example.com' }));
    await act(async () => device.controls.setAirplaneMode(true));
    await pressControl('radio', 'Hot');

    await pressButton('Save');

    const [{ item }] = device.select(selectOutboxEntries);
    expect(Object.keys(item.payload)).toEqual(['id', 'updatedAt', 'priority']);
  });

  test("keeps a colleague's change that synced while the form was open", async () => {
    const lead = buildLead();
    const device = await renderEditForm(lead);
    await dispatchOnOtherDevice(device, saveLead(lead.id, { notes: 'South-facing roof' }));
    await fillField('Name', 'Asha V.');

    await pressButton('Save');

    expect(await getSyncedRecords(device, 'lead')).toMatchObject([
      { name: 'Asha V.', notes: 'South-facing roof' },
    ]);
  });

  test('cannot be saved after a colleague deletes the lead', async () => {
    const lead = buildLead();
    const device = await renderEditForm(lead);

    await dispatchOnOtherDevice(device, deleteLead(lead.id));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('of a lost lead leaves its open follow-ups scheduled', async () => {
    const lead = buildLead({ status: 'lost' });
    const device = await renderEditForm(lead, { followUp: [buildFollowUp({ leadId: lead.id })] });
    await fillField('Notes', 'Try again in March');

    await pressButton('Save');

    expect(await getSyncedRecords(device, 'followUp')).toMatchObject([{ state: 'scheduled' }]);
  });
});
