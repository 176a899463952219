import { buildFollowUp, buildLead, buildTemplate } from '@leadlark/domain/testing/recordFactories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { navigationRef } from '../../navigation/navigationRef.js';
import { ROUTES } from '../../navigation/routeNames.js';
import { getSyncedRecords, returnToApp } from '../../testing/deviceActions.js';
import { renderApp } from '../../testing/renderApp.jsx';
import { fillField, pressButton, pressControl } from '../../testing/screenActions.js';
import { deleteLead } from '../leads/leadThunks.js';
import { renderLeadDetail } from '../leads/testing/renderLeadDetail.js';
import { listPendingContacts } from './pendingContacts.js';

function renderComposer({ body = 'Hi {name}' } = {}) {
  const lead = buildLead({ name: 'Rao & Sons' });
  const followUp = buildFollowUp({ leadId: lead.id });
  const params = { leadId: lead.id, channel: 'whatsapp', followUpId: followUp.id };
  return renderApp({
    records: { lead: [lead], followUp: [followUp], template: [buildTemplate({ body })] },
    route: { name: ROUTES.composeMessage, params },
  });
}

describe('Compose', () => {
  test('opens WhatsApp with the filled and encoded template', async () => {
    const device = await renderComposer({ body: 'Hi {name} 🙏\n3+2 kW, 10% off #1' });

    await pressButton('Send Greeting');

    expect(device.controls.getOpenedUrls()).toEqual([
      'whatsapp://send?phone=919800000001&text=Hi%20Rao%20%26%20Sons%20%F0%9F%99%8F%0A3%2B2%20kW%2C%2010%25%20off%20%231',
    ]);
  });

  test('does not open WhatsApp when the question cannot be persisted', async () => {
    const device = await renderComposer();
    device.controls.setStorageFull(true);

    await pressButton('Send Greeting');

    await screen.findByText(/^Couldn't save on this phone/);
    expect(device.controls.getOpenedUrls()).toEqual([]);
  });

  test('returns to the list after its lead has been deleted', async () => {
    const lead = buildLead();
    const device = await renderLeadDetail({ lead });
    await pressButton('WhatsApp');
    await act(() => device.dispatch(deleteLead(lead.id)));

    await pressButton('Go back');

    expect(navigationRef.getCurrentRoute().name).toBe('Leads');
  });

  test('Undo restores the text that a template replaced', async () => {
    await renderComposer();
    await fillField('Message', 'See you at 4');
    await pressButton('Greeting');

    await pressButton('Undo');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you at 4');
  });
});

describe('without WhatsApp', () => {
  async function sendWithoutWhatsApp() {
    const device = await renderComposer({ body: 'Hello' });
    device.controls.setWhatsAppInstalled(false);
    await pressButton('Send Greeting');
    return device;
  }

  test("opens the SMS app with the platform's separator", async () => {
    const device = await sendWithoutWhatsApp();

    await pressButton('Send by SMS');

    expect(device.controls.getOpenedUrls()).toEqual([
      Platform.select({
        ios: 'sms:+919800000001&body=Hello',
        android: 'sms:+919800000001?body=Hello',
      }),
    ]);
  });

  test('logs the fallback with the channel sms', async () => {
    const device = await sendWithoutWhatsApp();
    await pressButton('Send by SMS');
    await returnToApp(device);

    await pressButton('Yes, sent');

    expect(await getSyncedRecords(device, 'message')).toMatchObject([{ channel: 'sms' }]);
  });

  test('copies the message', async () => {
    const device = await sendWithoutWhatsApp();

    await pressButton('Copy message');

    expect(device.controls.getClipboardText()).toBe('Hello');
  });

  test('leaves no question pending', async () => {
    const device = await sendWithoutWhatsApp();

    expect(device.select(listPendingContacts)).toEqual([]);
  });
});

describe('"Sent?"', () => {
  async function sendAndReturn() {
    const device = await renderComposer();
    await pressButton('Send Greeting');
    await returnToApp(device);
    return device;
  }

  test('is not shown before the user returns', async () => {
    await renderComposer();

    await pressButton('Send Greeting');

    expect(screen.queryByText('Sent?')).toBeNull();
  });

  test('Yes marks a new lead as contacted', async () => {
    const device = await sendAndReturn();

    await pressButton('Yes, sent');

    expect(await getSyncedRecords(device, 'lead')).toMatchObject([{ status: 'contacted' }]);
  });

  test('Yes completes the follow-up that the message was sent from', async () => {
    const device = await sendAndReturn();

    await pressButton('Yes, sent');

    expect(await getSyncedRecords(device, 'followUp')).toMatchObject([{ state: 'done' }]);
  });

  test('Not sent logs nothing', async () => {
    const device = await sendAndReturn();

    await pressButton('Not sent');

    expect(await getSyncedRecords(device, 'message')).toEqual([]);
  });

  test('Edit message reopens the text', async () => {
    await sendAndReturn();

    await pressButton('Edit message');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Hi Rao & Sons');
  });

  test('is asked again at the next return after being closed', async () => {
    const device = await sendAndReturn();
    await pressButton('Close');
    await act(async () => device.controls.leaveApp());

    await returnToApp(device);

    expect(await screen.findByRole('button', { name: 'Yes, sent' })).toBeOnTheScreen();
  });
});

describe('Log a reply', () => {
  async function openReplySheet() {
    const device = await renderLeadDetail();
    await pressControl('tab', 'Messages');
    await pressButton('Log a reply');
    return device;
  }

  test('saves pasted text as an incoming message', async () => {
    const device = await openReplySheet();
    device.controls.setClipboardText('Please send the quote');
    await pressButton('Paste');

    await pressButton('Save reply');

    expect(await getSyncedRecords(device, 'message')).toMatchObject([
      { direction: 'in', channel: 'whatsapp', body: 'Please send the quote' },
    ]);
  });

  test('saves an earlier time', async () => {
    const device = await openReplySheet();
    await fillField('Reply', 'Yes');
    for (const pickerName of ['Received, date', 'Received, time']) {
      await pressButton(pickerName);
      await act(async () => device.controls.confirmDateTimePicker(new Date('2026-04-13T06:30Z')));
    }

    await pressButton('Save reply');

    expect(await getSyncedRecords(device, 'message')).toMatchObject([
      { at: '2026-04-13T06:30:00.000Z' },
    ]);
  });

  test('keeps the typed text after the sheet is closed', async () => {
    await openReplySheet();
    await fillField('Reply', 'Call after 6');
    await pressButton('Close');
    await waitFor(() =>
      expect(screen.queryAllByText('Save reply', { includeHiddenElements: true }).length).toBe(0),
    );

    await pressButton('Log a reply');

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Call after 6');
  });
});
