import { AndroidImportance, AndroidStyle } from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightColors } from '../design-system/tokens/colors.js';

const FOLLOW_UP_CATEGORY_ID = 'follow-up';
const FOLLOW_UP_ACTIONS = [
  { id: 'done', title: 'Done' },
  { id: 'snooze', title: 'Snooze 1 hour' },
];

// A channel without `sound` is silent. Android fixes sound and importance when it creates a
// channel, so changing either needs a new version in the id.
export const ANDROID_CHANNELS = {
  reminders: {
    id: 'reminders-v1',
    name: 'Follow-up reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  assignments: {
    id: 'assignments-v1',
    name: 'Assignment alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  summary: {
    id: 'summary-v1',
    name: 'Daily summary',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

export const IOS_CATEGORIES = [
  {
    id: FOLLOW_UP_CATEGORY_ID,
    // iOS can suspend the app before a background action has saved its change.
    actions: FOLLOW_UP_ACTIONS.map(action => ({ ...action, foreground: true })),
  },
];

/** notifee parses text as HTML on Android, and names and notes are user input. */
function convertTextToHtml(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

function buildAndroidOptions({ id, channel, title, body = '', data = {}, hasFollowUpActions }) {
  const { id: channelId, importance, sound } = ANDROID_CHANNELS[channel];
  const htmlBody = convertTextToHtml(body);
  const actions = hasFollowUpActions ? FOLLOW_UP_ACTIONS : [];
  return {
    id,
    title: convertTextToHtml(title),
    body: htmlBody,
    data,
    android: {
      channelId,
      // Android 7 has no channels and reads these two from the notification.
      importance,
      sound,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      // Only the press action 'default' opens the app; Done and Snooze run as a headless task.
      pressAction: { id: 'default' },
      actions: actions.map(action => ({ title: action.title, pressAction: { id: action.id } })),
      ...(htmlBody && { style: { type: AndroidStyle.BIGTEXT, text: htmlBody } }),
    },
  };
}

function buildIosOptions({ id, channel, title, body = '', data = {}, hasFollowUpActions }) {
  return {
    id,
    title,
    body,
    data,
    ios: {
      sound: 'default',
      threadId: channel,
      ...(hasFollowUpActions && { categoryId: FOLLOW_UP_CATEGORY_ID }),
    },
  };
}

/** Converts the app's notification to notifee's format for the current platform. */
export function buildNotificationOptions(notification) {
  return Platform.OS === 'android'
    ? buildAndroidOptions(notification)
    : buildIosOptions(notification);
}
