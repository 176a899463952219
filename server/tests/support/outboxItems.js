import { subMinutes } from 'date-fns/subMinutes';
import { buildOutboxItem } from '../../../dev/api/outboxItems.js';

export function getTimeMinutesAgo(minuteCount) {
  return subMinutes(new Date(), minuteCount).toISOString();
}

export function buildItem(entity, op, payload, itemFields) {
  return buildOutboxItem(entity, payload, { op, ...itemFields });
}

export function buildLeadItem(values, itemFields) {
  const payload = { name: 'Asha Verma', phone: '+919800000001', ...values };
  return buildItem('lead', 'upsert', payload, itemFields);
}

export function buildLeadUpdateItem(id, values, itemFields) {
  return buildItem('lead', 'upsert', { id, ...values }, itemFields);
}

export function buildAssignmentItem(leadId, assignee, itemFields) {
  return buildLeadUpdateItem(leadId, { assigneeId: assignee.userId }, itemFields);
}

export function buildFollowUpItem(leadId, values) {
  return buildItem('followUp', 'upsert', { leadId, dueAt: '2040-01-09T04:30:00.000Z', ...values });
}

export function buildMessageItem(leadId, values) {
  return buildItem('message', 'upsert', { leadId, body: 'Hi Asha', ...values });
}

export function buildCallItem(leadId, values) {
  return buildItem('activity', 'upsert', { leadId, kind: 'call', ...values });
}

export function buildSavedViewItem(values) {
  return buildItem('savedView', 'upsert', { name: 'Hot', filter: {}, sort: 'created', ...values });
}
