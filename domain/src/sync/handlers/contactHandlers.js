import { callDetailSchema } from '../../schemas/recordSchemas.js';
import { getEarlierTimestamp, getLaterTimestamp } from '../../timestamps.js';
import { saveActivity } from '../activities.js';
import { assertCreatable } from '../validateOutboxItem.js';
import { authorizeLeadAccess } from './leadAccess.js';

/**
 * Updates the contact times of lead. firstContactAt measures the team's response time, so a message
 * from the lead does not set it.
 */
export function recordContact(workingSet, lead, { at, isIncoming = false }) {
  const firstContactAt = getEarlierTimestamp(lead.firstContactAt, isIncoming ? null : at);
  const lastContactAt = getLaterTimestamp(lead.lastContactAt, at);
  if (firstContactAt !== lead.firstContactAt || lastContactAt !== lead.lastContactAt) {
    workingSet.saveRecord('lead', { ...lead, firstContactAt, lastContactAt });
  }
}

/** Messages are immutable: an item for an existing id changes nothing. */
export function logMessage(workingSet, item, context) {
  assertCreatable(item);
  const { lead } = authorizeLeadAccess(workingSet, item.values.leadId, context);
  if (workingSet.getRecord('message', item.recordId)) {
    return 'ok';
  }
  const { direction = 'out', channel = 'whatsapp', body } = item.values;
  const at = item.values.at ?? item.updatedAt;
  workingSet.saveRecord('message', {
    id: item.recordId,
    orgId: context.orgId,
    leadId: lead.id,
    userId: context.actor.userId,
    direction,
    channel,
    body,
    at,
  });
  saveActivity(workingSet, item, context, {
    leadId: lead.id,
    kind: 'message',
    detail: { messageId: item.recordId, direction, channel },
    at,
  });
  recordContact(workingSet, lead, { at, isIncoming: direction === 'in' });
  return 'ok';
}

/** Activities are immutable: an item for an existing id changes nothing. */
export function logCall(workingSet, item, context) {
  assertCreatable(item);
  const { lead } = authorizeLeadAccess(workingSet, item.values.leadId, context);
  if (workingSet.getRecord('activity', item.recordId)) {
    return 'ok';
  }
  const detail = item.values.detail ?? callDetailSchema.getDefault();
  const at = item.values.at ?? item.updatedAt;
  saveActivity(workingSet, item, context, {
    id: item.recordId,
    leadId: lead.id,
    kind: 'call',
    detail,
    at,
  });
  if (detail.outcome === 'connected') {
    recordContact(workingSet, lead, { at });
  }
  return 'ok';
}
