import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getSyncedRecords,
  openDeepLink,
  restartApp,
  returnToApp,
  setFontScale,
} from '../../testing/deviceActions.js';
import { fillField, pressButton, pressControl } from '../../testing/screenActions.js';
import { renderLeadDetail } from '../leads/testing/renderLeadDetail.js';

async function callAndReturn() {
  const device = await renderLeadDetail();
  await pressButton('Call');
  await returnToApp(device);
  return device;
}

test('a double tap on Call opens the dialer once', async () => {
  const device = await renderLeadDetail();
  const callButton = screen.getByRole('button', { name: 'Call' });

  await act(async () => {
    fireEvent.press(callButton);
    fireEvent.press(callButton);
  });

  expect(device.controls.getOpenedUrls()).toEqual(['tel:+919800000001']);
});

test('offers to copy the number when the dialer does not open', async () => {
  const device = await renderLeadDetail();
  device.controls.setDialerInstalled(false);
  await pressButton('Call');

  await pressButton('Copy number');

  expect(device.controls.getClipboardText()).toBe('+919800000001');
});

test('requires an outcome', async () => {
  await callAndReturn();

  await pressButton('Save call');

  expect(screen.getByText('Choose how the call went.')).toBeOnTheScreen();
});

test('keeps the status when "Mark as contacted" is declined', async () => {
  const device = await callAndReturn();
  await pressControl('radio', 'Connected');
  await pressControl('checkbox', 'Mark as contacted');

  await pressButton('Save call');

  expect(await getSyncedRecords(device, 'lead')).toMatchObject([
    { status: 'new', lastContactAt: expect.any(String) },
  ]);
});

test('Did not call logs nothing', async () => {
  const device = await callAndReturn();

  await pressButton('Did not call');

  expect(await getSyncedRecords(device, 'activity')).toEqual([]);
});

test('keeps the typed note across a restart', async () => {
  const device = await callAndReturn();
  await fillField('Note', 'Wants 5 kW');

  await restartApp(device);

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Wants 5 kW');
});

test('Log a call adds the call to the timeline', async () => {
  await renderLeadDetail();
  await pressControl('tab', 'Timeline');
  await pressButton('Log a call');
  await pressControl('radio', 'Busy');

  await pressButton('Save call');

  expect(await screen.findByText('Call: Busy')).toBeOnTheScreen();
});

test('can still call when storage is full', async () => {
  const { controls } = await renderLeadDetail();
  controls.setStorageFull(true);
  await pressButton('Call');

  await pressButton('Call anyway');

  expect(controls.getOpenedUrls()).toEqual(['tel:+919800000001']);
});

test("repeats a field's error in a toast with 200% text", async () => {
  setFontScale(2);
  await callAndReturn();

  await pressButton('Save call');

  expect(screen.getByRole('status')).toHaveTextContent('Choose how the call went.');
});

test('keeps asking for the outcome when a link opens another screen', async () => {
  const device = await callAndReturn();

  await openDeepLink(device, 'leadlark://calendar');

  expect(screen.getByRole('heading', { name: 'How did the call go?' })).toBeOnTheScreen();
});
