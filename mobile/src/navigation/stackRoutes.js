import { ACCOUNT_ROUTES } from '../features/account/routes.js';
import { DUPLICATE_ROUTES } from '../features/duplicates/routes.js';
import { EXPORT_ROUTES } from '../features/export/routes.js';
import { FOLLOW_UP_ROUTES } from '../features/follow-ups/routes.js';
import { IMPORT_ROUTES } from '../features/imports/routes.js';
import { LEAD_LIST_ROUTES } from '../features/lead-list/routes.js';
import { LEAD_ROUTES } from '../features/leads/routes.js';
import { MESSAGE_ROUTES } from '../features/messages/routes.js';
import { REMINDER_ROUTES } from '../features/reminders/routes.js';
import { REPORT_ROUTES } from '../features/reports/routes.js';
import { SETTINGS_ROUTES } from '../features/settings/routes.js';
import { SYNC_STATUS_ROUTES } from '../features/sync-status/routes.js';
import { TEAM_ROUTES } from '../features/team/routes.js';
import { TRASH_ROUTES } from '../features/trash/routes.js';
import { WEBSITE_FORM_ROUTES } from '../features/website-form/routes.js';

/** The screens that open above the tabs, as props of Stack.Screen. */
export const STACK_ROUTES = [
  ...ACCOUNT_ROUTES,
  ...DUPLICATE_ROUTES,
  ...EXPORT_ROUTES,
  ...FOLLOW_UP_ROUTES,
  ...IMPORT_ROUTES,
  ...LEAD_LIST_ROUTES,
  ...LEAD_ROUTES,
  ...MESSAGE_ROUTES,
  ...REMINDER_ROUTES,
  ...REPORT_ROUTES,
  ...SETTINGS_ROUTES,
  ...SYNC_STATUS_ROUTES,
  ...TEAM_ROUTES,
  ...TRASH_ROUTES,
  ...WEBSITE_FORM_ROUTES,
];
