import { groupRecords } from '@leadlark/domain/grouping';
import { addDays } from 'date-fns/addDays';
import { buildAlertMessage } from '../push/pushMessages.js';
import {
  claimBulkAlerts,
  findAlertRecipient,
  listAlertLeads,
} from '../repositories/alertRepository.js';
import { sendPush } from './pushService.js';

const ALERT_TTL_DAYS = 7;

/** A bulk action counts in full in its first request, and as 0 in the following ones. */
async function claimItemCount({ client, orgId }, { userId, kind, alerts }) {
  const itemCountByBulkId = new Map();
  const individualLeadIds = new Set();
  for (const { bulk, leadId } of alerts) {
    if (bulk) {
      itemCountByBulkId.set(bulk.id, bulk.itemCount);
    } else {
      individualLeadIds.add(leadId);
    }
  }
  const bulkIds = [...itemCountByBulkId.keys()];
  const claimedBulkIds = await claimBulkAlerts(client, { orgId, userId, kind, bulkIds });
  return claimedBulkIds.reduce(
    (itemCount, bulkId) => itemCount + itemCountByBulkId.get(bulkId),
    individualLeadIds.size,
  );
}

async function sendAlertGroup(dependencies, write, { userId, kind, alerts }) {
  const { client, orgId } = write;
  const recipient = await findAlertRecipient(client, { orgId, userId });
  if (!recipient?.alertsEnabled) {
    return;
  }

  // A later item of the same write can have reassigned or deleted a lead.
  const leads = await listAlertLeads(client, {
    orgId,
    userId,
    kind,
    leadIds: alerts.map(alert => alert.leadId),
  });
  const leadIds = leads.map(lead => lead.id);
  const currentAlerts = alerts.filter(alert => !alert.leadId || leadIds.includes(alert.leadId));
  const itemCount = await claimItemCount(write, { userId, kind, alerts: currentAlerts });
  if (itemCount === 0) {
    return;
  }

  const { organizationName } = recipient;
  await sendPush(dependencies, write, {
    userId,
    message: buildAlertMessage({ kind, orgId, organizationName, itemCount, leads }),
    leadIds,
    expiresAt: addDays(write.now, ALERT_TTL_DAYS).toISOString(),
  });
}

/**
 * Sends one push message per user and kind. Each alert is { kind, userId, leadId, bulk? }, where
 * leadId may be null if bulk is present. The leads must already be saved in write.
 */
export async function sendAlerts(dependencies, write, alerts) {
  for (const group of groupRecords(alerts, alert => `${alert.userId}:${alert.kind}`).values()) {
    const [{ userId, kind }] = group;
    await sendAlertGroup(dependencies, write, { userId, kind, alerts: group });
  }
}
