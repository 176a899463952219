import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';

const NEW_LEAD_VALUES = {
  name: '',
  phone: '',
  email: '',
  source: 'other',
  priority: 'medium',
  status: 'new',
  lostReason: '',
  shouldCancelFollowUps: true,
  categoryId: null,
  tagIds: [],
  value: '',
  notes: '',
};

export function buildNewLeadValues(assigneeId) {
  return { ...NEW_LEAD_VALUES, assigneeId };
}

/** leadSchema casts each of these back to the stored value, so an untouched field is not sent. */
export function convertLeadToFormValues(lead) {
  return {
    name: lead.name,
    phone: formatPhoneNumber(lead.phone),
    email: lead.email ?? '',
    source: lead.source,
    priority: lead.priority,
    status: lead.status,
    lostReason: lead.lostReason ?? '',
    shouldCancelFollowUps: lead.status !== 'lost',
    assigneeId: lead.assigneeId,
    categoryId: lead.categoryId,
    tagIds: lead.tagIds,
    value: lead.value?.replace(/\.00$/, '') ?? '',
    notes: lead.notes,
  };
}
