// A description is `{ entity, subject, action, text }`: what the change concerns, what happened, and
// what the user typed, which Discard would lose.
import { LEAD_FIELD_LABELS } from '@leadlark/domain/labels';
import { isCreateItem } from '../../sync/outboxEntries.js';
import { getItemLeadId } from '../../sync/syncSelectors.js';

const ENTITY_LABELS = {
  lead: 'Lead',
  followUp: 'Follow-up',
  message: 'Message',
  activity: 'Call',
  category: 'Category',
  tag: 'Tag',
  template: 'Template',
  savedView: 'Saved view',
  organization: 'Organization',
};

const LEAD_ENTITIES = ['lead', 'followUp', 'message', 'activity'];
const VERBS_BY_OP = { delete: 'deleted', restore: 'restored', merge: 'merged' };
const CREATE_VERBS_BY_ENTITY = { followUp: 'scheduled', message: 'logged', activity: 'logged' };
const VERBS_BY_FOLLOW_UP_STATE = { done: 'completed', cancelled: 'cancelled' };

function getSubject({ entity, payload }, records) {
  if (LEAD_ENTITIES.includes(entity)) {
    const lead = records.lead.get(getItemLeadId({ entity, payload }, records.followUp));
    return payload.name || lead?.name || 'A lead that is no longer available';
  }
  const record = { ...records[entity].get(payload.id), ...payload };
  return record.name ?? record.title ?? ENTITY_LABELS[entity];
}

function getVerb(item) {
  if (isCreateItem(item)) {
    return CREATE_VERBS_BY_ENTITY[item.entity] ?? 'added';
  }
  return VERBS_BY_OP[item.op] ?? VERBS_BY_FOLLOW_UP_STATE[item.payload.state] ?? 'edited';
}

function listEditedLeadFields({ entity, previousValues = {} }) {
  return Object.keys(previousValues)
    .filter(field => entity === 'lead' && field in LEAD_FIELD_LABELS)
    .map(field => LEAD_FIELD_LABELS[field].toLowerCase());
}

function getTypedText(values) {
  return values.body || values.notes || values.note || values.detail?.note || null;
}

/** records are those of the item's organization. */
export function describeOutboxItem(item, records) {
  const action = `${ENTITY_LABELS[item.entity]} ${getVerb(item)}`;
  const editedFields = listEditedLeadFields(item);
  return {
    entity: item.entity,
    subject: getSubject(item, records),
    action: editedFields.length > 0 ? `${action}: ${editedFields.join(', ')}` : action,
    text: getTypedText(item.payload),
  };
}

/** The record's lead may itself be among recoveredRecordsById, and absent from records. */
export function describeRecoveredRecord({ entity, record }, records, recoveredRecordsById) {
  const recoveredLead = recoveredRecordsById.get(`lead/${record.leadId}`)?.record;
  return {
    entity,
    subject: recoveredLead?.name ?? getSubject({ entity, payload: record }, records),
    action: ENTITY_LABELS[entity],
    text: getTypedText(record),
  };
}
