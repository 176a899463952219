import { ROUTES } from '../../navigation/routeNames.js';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen.jsx';
import { ReminderCheckScreen } from './screens/ReminderCheckScreen.jsx';

export const REMINDER_ROUTES = [
  { name: ROUTES.notificationSettings, component: NotificationSettingsScreen },
  { name: ROUTES.reminderCheck, component: ReminderCheckScreen },
];
