import {
  LEAD_PRIORITY_LABELS,
  LEAD_SOURCE_LABELS,
  LEAD_STATUS_LABELS,
} from '@leadlark/domain/labels';
import { createMatchKey } from './headerNames.js';

export const VALUE_MAPPED_FIELDS = ['status', 'source', 'priority', 'assignee'];

const LABELS = {
  status: LEAD_STATUS_LABELS,
  source: LEAD_SOURCE_LABELS,
  priority: LEAD_PRIORITY_LABELS,
};

const SYNONYMS = {
  status: {
    new: ['New lead', 'Open', 'Fresh', 'Created', 'Not contacted'],
    contacted: ['Called', 'Follow up', 'In progress', 'Working'],
    qualified: ['Interested'],
    proposal: [
      'Proposal sent',
      'Quoted',
      'Quotation',
      'Quotation sent',
      'Quote sent',
      'Negotiation',
    ],
    converted: ['Won', 'Closed won', 'Sold'],
    lost: ['Closed lost', 'Not interested', 'Unqualified', 'Junk', 'Dead'],
  },
  source: {
    whatsapp: ['WA'],
    website: ['Web', 'Web form'],
    referral: ['Reference', 'Referred', 'Word of mouth'],
    call: ['Phone', 'Phone call', 'Cold call', 'Inbound call'],
  },
  priority: { low: ['Cold'], medium: ['Normal', 'Warm'], hot: ['Urgent'] },
};

function listKnownValues(field, members) {
  if (field === 'assignee') {
    return members.map(member => ({
      value: member.userId,
      texts: [member.displayName, member.email],
    }));
  }
  return Object.entries(LABELS[field]).map(([value, label]) => ({
    value,
    texts: [label, ...(SYNONYMS[field][value] ?? [])],
  }));
}

/** Text that consists of symbols, such as an emoji, has no match key and stands for itself. */
export function createValueKey(text) {
  return createMatchKey(text) || text;
}

function indexKnownValues(field, members) {
  const valuesByKey = new Map();
  for (const { value, texts } of listKnownValues(field, members)) {
    for (const key of texts.map(createValueKey)) {
      // Two members can share a display name, which then identifies neither.
      valuesByKey.set(key, valuesByKey.has(key) && valuesByKey.get(key) !== value ? null : value);
    }
  }
  return valuesByKey;
}

/**
 * Returns a Map from value key to `{ text, rowCount, value }` for each distinct text of a column.
 * value is null for an unrecognized text. chosenValues, a list of `{ text, value }`, overrides it.
 */
export function buildValueMapping(field, texts, { members, chosenValues = [] }) {
  const valuesByKey = indexKnownValues(field, members);
  for (const { text, value } of chosenValues) {
    valuesByKey.set(createValueKey(text), value);
  }
  const entriesByKey = new Map();
  for (const text of texts) {
    const key = createValueKey(text);
    const entry = entriesByKey.get(key) ?? {
      text,
      rowCount: 0,
      value: valuesByKey.get(key) ?? null,
    };
    entriesByKey.set(key, { ...entry, rowCount: entry.rowCount + 1 });
  }
  return entriesByKey;
}
