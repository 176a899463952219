import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Power from 'lucide-react-native/icons/power';
import UserCheck from 'lucide-react-native/icons/user-check';
import { refreshFromServer } from '../../app/lifecycleThunks.js';
import {
  enableNotifications,
  openAlarmSettings,
  openBatterySettings,
  openNotificationSettings,
  openPowerManagerSettings,
} from '../../notifications/permissionThunks.js';
import { refreshReminders } from '../../notifications/reminderThunks.js';
import { saveNotificationSettings } from '../../notifications/settingsThunks.js';

function checkNotificationPermission({ permissions, isIos }) {
  const check = { title: 'Notifications', icon: Bell };
  if (permissions.canNotify) {
    return { ...check, result: 'passed', statusLabel: 'Allowed' };
  }
  return {
    ...check,
    result: 'failed',
    statusLabel: 'Off',
    explanation: 'Reminders and alerts cannot appear or sound.',
    steps: [
      'Tap the button below and choose Allow.',
      isIos
        ? 'If Settings opens, tap Notifications and turn on Allow Notifications and Sounds.'
        : 'If your phone’s settings open, turn on notifications, including “Follow-up reminders”.',
    ],
    fix: { label: 'Allow notifications', createThunk: enableNotifications },
  };
}

function checkSchedule({ settings, hasSchedulingFailed }) {
  const check = { title: 'Follow-up reminders', icon: CalendarClock };
  if (settings?.remindersEnabled === false) {
    return {
      ...check,
      result: 'failed',
      statusLabel: 'Off',
      explanation: 'They are turned off in Leadlark on this phone.',
      fix: {
        label: 'Turn on reminders',
        createThunk: () => saveNotificationSettings({ remindersEnabled: true }),
      },
    };
  }
  if (!settings || hasSchedulingFailed) {
    return {
      ...check,
      result: 'failed',
      statusLabel: 'Not set',
      explanation: 'Some reminders could not be set. If this continues, restart your phone.',
      fix: { label: 'Set reminders again', createThunk: refreshReminders },
    };
  }
  return { ...check, result: 'passed', statusLabel: 'On' };
}

function checkExactAlarms({ permissions }) {
  const check = { title: 'Exact alarms', icon: AlarmClock };
  if (permissions.canScheduleExactAlarms) {
    return { ...check, result: 'passed', statusLabel: 'Allowed' };
  }
  return {
    ...check,
    result: 'failed',
    statusLabel: 'Off',
    explanation: 'Without them, a reminder can be an hour late.',
    steps: ['Open the alarm settings.', 'Turn on “Allow setting alarms and reminders”.'],
    fix: { label: 'Open alarm settings', createThunk: openAlarmSettings },
  };
}

function checkBatteryOptimization({ permissions }) {
  const check = { title: 'Battery use', icon: BatteryMedium };
  if (!permissions.isBatteryOptimized) {
    return { ...check, result: 'passed', statusLabel: 'Unrestricted' };
  }
  return {
    ...check,
    result: 'failed',
    statusLabel: 'Restricted',
    explanation: 'To save battery, your phone may delay reminders and alerts.',
    steps: [
      'Open the battery settings and find Leadlark under All apps.',
      'Choose “Unrestricted” or “Don’t optimize”.',
    ],
    fix: { label: 'Open battery settings', createThunk: openBatterySettings },
  };
}

/** No API reports this setting, and its screen can fail to open without an error. */
const AUTOSTART_CHECK = {
  title: 'Autostart',
  icon: Power,
  result: 'unknown',
  statusLabel: 'Check yourself',
  explanation:
    'This phone can block reminders while Leadlark is closed, and Leadlark cannot see that setting.',
  steps: [
    'Open the autostart settings. If nothing opens, search your phone’s settings for “Autostart” or “Background usage”.',
    'Allow Leadlark to start and run in the background.',
  ],
  fix: { label: 'Open autostart settings', createThunk: openPowerManagerSettings },
};

function checkPushRegistration({ permissions, settings, pushStatus, isOffline }) {
  const check = { title: 'Assignment alerts', icon: UserCheck };
  if (settings?.assignmentAlertsEnabled === false) {
    return { ...check, result: 'unknown', statusLabel: 'Off' };
  }
  if (permissions.canNotify && !permissions.canShowAssignmentAlerts) {
    return {
      ...check,
      result: 'failed',
      statusLabel: 'Blocked',
      explanation: 'They are turned off in your phone’s settings.',
      steps: ['Open the notification settings.', 'Turn on “Assignment alerts”.'],
      fix: { label: 'Open notification settings', createThunk: openNotificationSettings },
    };
  }
  if (isOffline) {
    const explanation = 'They arrive when you are back online. Reminders work offline.';
    return { ...check, result: 'unknown', statusLabel: 'Offline', explanation };
  }
  if (pushStatus === 'failed') {
    return {
      ...check,
      result: 'failed',
      statusLabel: 'Not connected',
      explanation: 'Leadlark could not connect this phone for alerts, and will keep trying.',
      fix: { label: 'Connect again', createThunk: refreshFromServer },
    };
  }
  return pushStatus === 'registered'
    ? { ...check, result: 'passed', statusLabel: 'Connected' }
    : { ...check, result: 'unknown', statusLabel: 'Connecting' };
}

/** Returns the checks that apply to this phone. A check's result is `passed`, `failed` or `unknown`. */
export function listReminderChecks(status) {
  return [
    checkNotificationPermission(status),
    checkSchedule(status),
    ...(status.isIos ? [] : [checkExactAlarms(status), checkBatteryOptimization(status)]),
    ...(status.permissions.hasPowerManagerSettings ? [AUTOSTART_CHECK] : []),
    checkPushRegistration(status),
  ];
}
