import { buildErrorResponse } from '../../../dev/fakes/inMemoryServer.js';
import { selectNotificationSettings } from './notificationSelectors.js';
import { saveNotificationSettings } from './settingsThunks.js';
import {
  advanceMinutes,
  createNotificationDevice,
  createNotificationServer,
  flushPendingWork,
  installFakeClock,
  listScheduled,
} from './testing/notificationDevice.js';

const PATCH_ROUTE = 'PATCH /notification-settings';

function listSentChanges(server) {
  return server.requests.filter(({ route }) => route === PATCH_ROUTE).map(({ body }) => body);
}

function createDeviceWithServerSettings(settings) {
  const server = createNotificationServer();
  Object.assign(server.settings, settings);
  return createNotificationDevice({ server });
}

async function saveSettingsOffline(changes) {
  const device = await createNotificationDevice();
  device.controls.setAirplaneMode(true);
  await device.dispatch(saveNotificationSettings(changes));
  await flushPendingWork();
  return device;
}

installFakeClock();

test("a new device schedules the summary at the server's time", async () => {
  const device = await createDeviceWithServerSettings({ summaryTime: '08:15' });

  expect(listScheduled(device, 'summary')[0].triggerAt).toBe(
    Date.parse('2026-04-20T02:45:00.000Z'),
  );
});

test('a new device sends nothing but its time zone', async () => {
  const { server } = await createDeviceWithServerSettings({
    timeZone: 'Europe/London',
    summaryTime: '08:15',
  });

  expect(listSentChanges(server)).toEqual([
    { timeZone: expect.stringMatching(/^Asia\/(Kolkata|Calcutta)$/) },
  ]);
});

test.each([
  ['remindersEnabled', 'reminders'],
  ['dailySummaryEnabled', 'summary'],
])('turning off %s offline cancels the triggers of channel %s', async (field, channel) => {
  const device = await saveSettingsOffline({ [field]: false });

  expect(listScheduled(device, channel)).toEqual([]);
});

test('an offline change is sent after a restart and a reconnection', async () => {
  const device = await saveSettingsOffline({ summaryTime: '07:30', remindersEnabled: false });
  await device.restart();

  device.controls.setAirplaneMode(false);

  await advanceMinutes(1);
  expect(listSentChanges(device.server)).toEqual([{ summaryTime: '07:30' }]);
});

test("an offline change is merged with another device's change", async () => {
  const device = await saveSettingsOffline({ summaryTime: '07:30' });
  device.server.settings.assignmentEmailsEnabled = false;

  device.controls.setAirplaneMode(false);

  await flushPendingWork();
  expect(device.select(selectNotificationSettings)).toMatchObject({
    summaryTime: '07:30',
    assignmentEmailsEnabled: false,
  });
});

test('a change made during a request is sent after it', async () => {
  const { server, dispatch } = await createNotificationDevice();
  server.registerHandler(PATCH_ROUTE, async ({ body }) => {
    if (body.summaryTime === '07:00') {
      await dispatch(saveNotificationSettings({ summaryTime: '07:30' }));
    }
    return { body: { settings: Object.assign(server.settings, body) } };
  });

  await dispatch(saveNotificationSettings({ summaryTime: '07:00' }));

  await flushPendingWork();
  expect(server.settings.summaryTime).toBe('07:30');
});

test('a change is sent again after a server error', async () => {
  const { server, dispatch } = await createNotificationDevice();
  const handlePatch = jest
    .fn(({ body }) => ({ body: { settings: Object.assign(server.settings, body) } }))
    .mockReturnValueOnce(buildErrorResponse(503, 'unavailable'));
  server.registerHandler(PATCH_ROUTE, handlePatch);

  await dispatch(saveNotificationSettings({ summaryTime: '07:30' }));

  await advanceMinutes(1);
  expect(server.settings.summaryTime).toBe('07:30');
});
