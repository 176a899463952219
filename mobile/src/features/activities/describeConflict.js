import {
  FOLLOW_UP_STATE_LABELS,
  FOLLOW_UP_TYPE_LABELS,
  LEAD_FIELD_LABELS,
  LEAD_PRIORITY_LABELS,
  LEAD_SOURCE_LABELS,
  LEAD_STATUS_LABELS,
} from '@leadlark/domain/labels';
import { formatMoney } from '@leadlark/domain/money';
import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import { formatRelativeDateTime } from '../../formatting/dates.js';
import { getMemberName } from '../organizations/memberNames.js';

/** A field without a label is internal and is not shown. */
const FIELD_LABELS = {
  ...LEAD_FIELD_LABELS,
  dueAt: 'Time',
  type: 'Type',
  note: 'Note',
  state: 'State',
  title: 'Title',
  body: 'Message',
  color: 'Colour',
  defaultCountry: 'Country',
  currency: 'Currency',
  timeZone: 'Time zone',
};

const VALUE_LABELS_BY_FIELD = {
  source: LEAD_SOURCE_LABELS,
  priority: LEAD_PRIORITY_LABELS,
  status: LEAD_STATUS_LABELS,
  type: FOLLOW_UP_TYPE_LABELS,
  state: FOLLOW_UP_STATE_LABELS,
};

const ENTITY_NAMES = {
  lead: 'lead',
  followUp: 'follow-up',
  category: 'category',
  tag: 'tag',
  template: 'template',
  organization: 'organization',
};

/** context is that of describeActivity. */
export function formatFieldValue(field, value, context) {
  if (value == null || value.length === 0) {
    return field === 'assigneeId' ? 'Unassigned' : 'Empty';
  }
  switch (field) {
    case 'phone':
      return formatPhoneNumber(value);
    case 'value':
      return formatMoney(value, context.currency);
    case 'dueAt':
      return formatRelativeDateTime(value, context.now);
    case 'assigneeId':
      return getMemberName(context.membersByUserId, value);
    case 'categoryId':
      return context.categoriesById.get(value)?.name ?? 'A deleted category';
    case 'tagIds':
      return value.map(tagId => context.tagsById.get(tagId)?.name ?? 'A deleted tag').join(', ');
    default:
      return VALUE_LABELS_BY_FIELD[field]?.[value] ?? String(value);
  }
}

function describeReason({ entity, reason }) {
  if (reason === 'lead_reassigned') {
    return { title: 'Edit not applied', text: 'It arrived after the lead was reassigned.' };
  }
  if (reason === 'record_deleted') {
    const deletedName = ENTITY_NAMES[entity === 'followUp' ? 'lead' : entity];
    return { title: 'Edit not applied', text: `It arrived after the ${deletedName} was deleted.` };
  }
  return {
    title: 'Edit overwritten',
    text: `The ${ENTITY_NAMES[entity]} was changed on two devices before they synced.`,
  };
}

/** A field's keptText is null when the edit was not applied at all. */
export function describeConflict(detail, context) {
  const { overwrittenValues, keptValues } = detail;
  const conflictingFields = Object.keys(FIELD_LABELS)
    .filter(field => field in overwrittenValues)
    .map(field => ({
      label: FIELD_LABELS[field],
      overwrittenText: formatFieldValue(field, overwrittenValues[field], context),
      keptText: field in keptValues ? formatFieldValue(field, keptValues[field], context) : null,
    }));
  return { ...describeReason(detail), conflictingFields };
}
