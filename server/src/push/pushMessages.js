import { randomUUID } from 'node:crypto';
import { describeDailySummary } from '@leadlark/domain/dailySummary';

const ALERT_TITLES_BY_KIND = {
  lead_assigned: { singular: 'New lead assigned to you', plural: 'leads assigned to you' },
  follow_up_assigned: {
    singular: 'Follow-up scheduled for you',
    plural: 'follow-ups scheduled for you',
  },
  enquiry_received: { singular: 'New enquiry', plural: 'new enquiries' },
};

/** An alert about one lead names and opens that lead. Any other names the organization. */
export function buildAlertMessage({ kind, orgId, organizationName, itemCount, leads }) {
  const { singular, plural } = ALERT_TITLES_BY_KIND[kind];
  const lead = itemCount === 1 ? leads[0] : undefined;
  return {
    id: randomUUID(),
    kind,
    title: itemCount === 1 ? singular : `${itemCount} ${plural}`,
    body: lead?.name ?? organizationName,
    data: { orgId, itemCount: String(itemCount), ...(lead && { leadId: lead.id }) },
  };
}

export function buildSummaryMessage({ date, todayCount, overdueCount }) {
  return {
    id: randomUUID(),
    kind: 'daily_summary',
    ...describeDailySummary({ todayCount, overdueCount }),
    data: { date, todayCount: String(todayCount), overdueCount: String(overdueCount) },
  };
}
