import { buildMembership, OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ROUTES } from '../../../navigation/routeNames.js';
import {
  createNotificationServer,
  installFakeClock,
} from '../../../notifications/testing/notificationDevice.js';
import { createTestDevice } from '../../../testing/createTestDevice.js';
import { renderDevice } from '../../../testing/renderApp.jsx';
import { pressButton, pressControl } from '../../../testing/screenActions.js';

/** configurePhone(controls) runs before the user signs in. */
async function renderRoute(name, configurePhone) {
  const server = createNotificationServer({ followUp: [] });
  const device = await createTestDevice({ server, userId: null });
  configurePhone?.(device.controls);
  await device.signIn(OWNER_ID);
  await renderDevice(device, { name });
  return device;
}

function denyNotifications(controls) {
  controls.setNotificationPermission('denied');
}

installFakeClock();

describe('the Calendar banner', () => {
  test('is absent while reminders can arrive', async () => {
    await renderRoute(ROUTES.calendar);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is absent for a new solo user who has not been asked for the permission', async () => {
    const server = createNotificationServer({ followUp: [], membership: [buildMembership()] });
    const device = await createTestDevice({ server, userId: null });
    device.controls.setNotificationPermission('notDetermined');
    await device.signIn(OWNER_ID);

    await renderDevice(device, { name: ROUTES.calendar });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains that reminders will not sound when notifications are denied', async () => {
    await renderRoute(ROUTES.calendar, denyNotifications);

    expect(screen.getByText('Reminders will not sound')).toBeOnTheScreen();
  });

  test('disappears on return from granting the permission', async () => {
    const { controls } = await renderRoute(ROUTES.calendar, denyNotifications);

    await act(async () => {
      controls.leaveApp();
      controls.setNotificationPermission('granted');
      controls.returnToApp();
    });

    await waitFor(() => expect(screen.queryByText('Reminders will not sound')).toBeNull());
  });

  test('leads to Reminder check', async () => {
    await renderRoute(ROUTES.calendar, denyNotifications);

    await pressButton('Fix');

    expect(screen.getByLabelText('Notifications: Off')).toBeOnTheScreen();
  });

  test('opens the alarm settings when exact alarms are not allowed', async () => {
    const device = await renderRoute(ROUTES.calendar, controls =>
      controls.setExactAlarmsAllowed(false),
    );

    await pressButton('Allow');

    expect(device.controls.getOpenedSettings()).toEqual(['alarms']);
  });

  test('reports a failed push registration', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});

    await renderRoute(ROUTES.calendar, controls => controls.setPushRegistrationFailing(true));

    expect(screen.getByText('Assignment alerts are not arriving')).toBeOnTheScreen();
  });
});

describe('Reminder check', () => {
  test('opens the system settings after a denial', async () => {
    const { controls } = await renderRoute(ROUTES.reminderCheck, denyNotifications);

    await pressButton('Allow notifications');

    expect(controls.getOpenedSettings()).toEqual(['notifications']);
  });

  test('opens the system settings when the assignments channel is blocked', async () => {
    const device = await renderRoute(ROUTES.reminderCheck, controls =>
      controls.setBlockedChannels(['assignments']),
    );

    await pressButton('Open notification settings');

    expect(device.controls.getOpenedSettings()).toEqual(['notifications']);
  });

  test('opens the alarm and battery settings, which only Android has', async () => {
    const device = await renderRoute(ROUTES.reminderCheck, controls => {
      controls.setExactAlarmsAllowed(false);
      controls.setBatteryOptimized(true);
    });

    for (const button of screen.queryAllByRole('button', { name: /^Open / })) {
      await act(async () => fireEvent.press(button));
    }

    expect(device.controls.getOpenedSettings()).toEqual(
      Platform.select({ android: ['alarms', 'battery'], ios: [] }),
    );
  });

  test('never shows autostart as confirmed', async () => {
    await renderRoute(ROUTES.reminderCheck, controls => controls.setHasPowerManagerSettings(true));

    await pressButton('Open autostart settings');

    expect(screen.getByLabelText('Autostart: Check yourself')).toBeOnTheScreen();
  });

  test('schedules a test reminder on the channel of real reminders', async () => {
    const { controls } = await renderRoute(ROUTES.reminderCheck);

    await pressButton('Send a test reminder');

    expect(controls.getScheduledNotifications()).toMatchObject([
      { title: 'Test reminder', channel: 'reminders' },
    ]);
  });

  test('says why a test reminder cannot be sent', async () => {
    await renderRoute(ROUTES.reminderCheck, denyNotifications);

    await pressButton('Send a test reminder');

    expect(await screen.findByText('Allow notifications first.')).toBeOnTheScreen();
  });
});

describe('Notification settings', () => {
  test.each([
    ['Daily summary', 'dailySummaryEnabled'],
    ['Assignment alerts', 'assignmentAlertsEnabled'],
    ['Assignment emails', 'assignmentEmailsEnabled'],
  ])('the switch %s turns off %s on the server', async (label, field) => {
    const { server } = await renderRoute(ROUTES.notificationSettings);

    await pressControl('switch', label);

    await waitFor(() => expect(server.settings[field]).toBe(false));
  });

  test('shows a summary time that is chosen offline', async () => {
    const { controls } = await renderRoute(ROUTES.notificationSettings);
    await act(async () => controls.setAirplaneMode(true));
    await pressButton('Summary time');

    await act(async () => controls.confirmDateTimePicker(new Date(2026, 3, 20, 7, 30)));

    expect(await screen.findByText('07:30')).toBeOnTheScreen();
  });

  test('reports a change that could not be saved, and keeps the switch on', async () => {
    const { controls } = await renderRoute(ROUTES.notificationSettings);
    controls.setStorageFull(true);

    await pressControl('switch', 'Follow-up reminders');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Follow-up reminders' })).toBeChecked();
  });
});
