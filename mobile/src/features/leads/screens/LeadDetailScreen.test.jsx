import {
  AGENT_ID,
  buildFollowUp,
  buildLead,
  buildMessage,
} from '@leadlark/domain/testing/recordFactories';
import { act, screen } from '@testing-library/react-native';
import { navigationRequested } from '../../../navigation/navigationSlice.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { getSyncedRecords, setFontScale } from '../../../testing/deviceActions.js';
import { renderApp } from '../../../testing/renderApp.jsx';
import {
  fillField,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../../testing/screenActions.js';
import { renderLeadDetail } from '../testing/renderLeadDetail.js';

describe('status', () => {
  test('a step adds the change to the timeline', async () => {
    await renderLeadDetail();
    await pressControl('tab', 'Timeline');

    await pressControl('radio', 'Qualified');

    expect(await screen.findByText('Moved from New to Qualified')).toBeOnTheScreen();
  });

  test('can be changed with 200% text', async () => {
    setFontScale(2);
    const device = await renderLeadDetail();

    await pressControl('radio', 'Qualified');

    expect(await getSyncedRecords(device, 'lead')).toMatchObject([{ status: 'qualified' }]);
  });

  test('an offline change shows the pending-sync mark', async () => {
    const device = await renderLeadDetail();
    await act(async () => device.controls.setAirplaneMode(true));

    await pressControl('radio', 'Qualified');

    expect(await screen.findByRole('img', { name: 'Waiting to sync' })).toBeOnTheScreen();
  });

  test('Reopen moves a lost lead to contacted', async () => {
    const lead = buildLead({ status: 'lost', lostReason: 'No response' });
    const device = await renderLeadDetail({ lead });

    await pressButton('Reopen');

    expect(await getSyncedRecords(device, 'lead')).toMatchObject([
      { status: 'contacted', lostReason: null },
    ]);
  });
});

describe('Mark as lost', () => {
  async function openLostSheet() {
    const lead = buildLead();
    const records = { followUp: [buildFollowUp({ leadId: lead.id })] };
    const device = await renderLeadDetail({ lead, records });
    await pressButton('Mark as lost');
    return device;
  }

  test('saves the reason', async () => {
    const device = await openLostSheet();
    await pressControl('radio', 'Price too high');

    await pressButton('Mark as lost');

    expect(await getSyncedRecords(device, 'lead')).toMatchObject([
      { status: 'lost', lostReason: 'Price too high' },
    ]);
  });

  test('cancels the open follow-ups by default', async () => {
    const device = await openLostSheet();

    await pressButton('Mark as lost');

    expect(await getSyncedRecords(device, 'followUp')).toMatchObject([{ state: 'cancelled' }]);
  });

  test('keeps the follow-ups when the user declines', async () => {
    const device = await openLostSheet();
    await pressControl('checkbox', 'Cancel 1 open follow-up');

    await pressButton('Mark as lost');

    expect(await getSyncedRecords(device, 'followUp')).toMatchObject([{ state: 'scheduled' }]);
  });
});

describe('Delete', () => {
  test('deletes a lead that the agent created, after confirmation', async () => {
    const lead = buildLead({ createdBy: AGENT_ID });
    const device = await renderLeadDetail({ lead, userId: AGENT_ID });
    await pressButton('Delete lead');

    await pressButton('Delete');

    expect(await getSyncedRecords(device, 'lead')).toMatchObject([{ deleted: true }]);
  });

  test('is absent for an agent who did not create the lead', async () => {
    await renderLeadDetail({ lead: buildLead({ assigneeId: AGENT_ID }), userId: AGENT_ID });

    await screen.findByRole('button', { name: 'Edit lead' });
    expect(screen.queryByRole('button', { name: 'Delete lead' })).toBeNull();
  });
});

describe('a link', () => {
  test('shows the loading state until a sync brings its lead', async () => {
    const device = await renderApp();
    const lead = buildLead();
    device.server.seedRecords({ lead: [lead] });

    act(() => {
      device.dispatch(
        navigationRequested({ name: ROUTES.leadDetail, params: { leadId: lead.id } }),
      );
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await act(() => device.sync());
    expect(screen.getByRole('heading', { name: 'Asha Verma' })).toBeOnTheScreen();
  });

  test('to a deleted lead says that it was deleted', async () => {
    await renderLeadDetail({
      lead: buildLead({ deleted: true, deletedAt: new Date().toISOString() }),
    });

    expect(await screen.findByText('This lead has been deleted.')).toBeOnTheScreen();
  });

  test('to a merged lead opens the lead that was kept', async () => {
    const keptLead = buildLead({ name: 'Meera Rao' });
    const lead = buildLead({ deleted: true, mergedIntoId: keptLead.id });

    await renderLeadDetail({ lead, records: { lead: [lead, keptLead] } });

    expect(await screen.findByRole('heading', { name: 'Meera Rao' })).toBeOnTheScreen();
  });
});

test('renders only part of a log of 500 messages', async () => {
  const lead = buildLead();
  const messages = Array.from({ length: 500 }, () => buildMessage({ leadId: lead.id }));
  await renderLeadDetail({ lead, records: { message: messages } });

  await pressControl('tab', 'Messages');

  expect((await screen.findAllByText('Hello')).length).toBeLessThan(50);
});

test('saves notes without opening the lead form', async () => {
  const device = await renderLeadDetail();
  await pressButton('Add notes');
  await fillField('Notes', 'South-facing roof');

  await pressButton('Save notes');

  expect(await getSyncedRecords(device, 'lead')).toMatchObject([{ notes: 'South-facing roof' }]);
});

test("opens the mail app with the lead's address", async () => {
  const { controls } = await renderLeadDetail({ lead: buildLead({ email: 'asha@example.com' }) });

  await pressButton('Email asha@example.com');

  expect(controls.getOpenedUrls()).toEqual(['mailto:asha@example.com']);
});

test('offers to copy the address when no mail app opens', async () => {
  const device = await renderLeadDetail({ lead: buildLead({ email: 'asha@example.com' }) });
  jest.spyOn(device.services.linking, 'openUrl').mockRejectedValue(new Error('no handler'));
  await pressButton('Email asha@example.com');

  await pressButton('Copy address');

  expect(device.controls.getClipboardText()).toBe('asha@example.com');
});

test('syncs on pull to refresh', async () => {
  const lead = buildLead();
  const { server } = await renderLeadDetail({ lead });
  server.seedRecords({ lead: [{ ...lead, name: 'Asha Rao' }] });

  await pullToRefresh();

  expect(screen.getByRole('heading', { name: 'Asha Rao' })).toBeOnTheScreen();
});
