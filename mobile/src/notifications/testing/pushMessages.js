import { ORG_ID } from '@leadlark/domain/testing/recordFactories';
import { LEAD } from './notificationDevice.js';

export const ALERT_MESSAGE = {
  id: 'alert-1',
  kind: 'lead_assigned',
  title: 'New lead assigned to you',
  body: 'Asha Verma',
  data: { orgId: ORG_ID, itemCount: '1', leadId: LEAD.id },
};

export const SUMMARY_MESSAGE = {
  id: 'server-summary-1',
  kind: 'daily_summary',
  title: 'Today’s follow-ups',
  body: '3 follow-ups today, 1 overdue',
  data: { date: '2026-04-20', todayCount: '3', overdueCount: '1' },
};
