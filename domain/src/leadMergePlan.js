// `leads` is a pair, the older lead first. A choice is the index of the lead whose value is kept.
import { LEAD_PRIORITIES, OPEN_LEAD_STATUSES } from './constants.js';
import { MAX_TEXT_LENGTH } from './limits.js';
import { countCodePoints } from './text.js';

/** The choice that keeps the notes of both leads. */
export const COMBINED_CHOICE = 'combined';

const CHOOSABLE_FIELDS = [
  'name',
  'phone',
  'status',
  'assigneeId',
  'priority',
  'value',
  'email',
  'categoryId',
  'source',
  'notes',
];

/** In ascending order of preference. A new enquiry outranks an old lost lead. */
const RANKED_VALUES_BY_FIELD = {
  status: ['lost', ...OPEN_LEAD_STATUSES, 'converted'],
  priority: LEAD_PRIORITIES,
};

function combineNotes(leads) {
  return leads.map(lead => lead.notes).join('\n\n');
}

function combineIds([first, second], field) {
  return [...new Set([...first[field], ...second[field]])];
}

export function canCombineNotes(leads) {
  return leads.every(lead => lead.notes) && countCodePoints(combineNotes(leads)) <= MAX_TEXT_LENGTH;
}

export function listDifferingFields([first, second]) {
  return CHOOSABLE_FIELDS.filter(field => first[field] !== second[field]);
}

/** Prefers both notes, the higher status or priority, a known value, then the older lead. */
export function getDefaultChoice(leads, field) {
  if (field === 'notes' && canCombineNotes(leads)) {
    return COMBINED_CHOICE;
  }
  const [firstValue, secondValue] = leads.map(lead => lead[field]);
  const rankedValues = RANKED_VALUES_BY_FIELD[field];
  if (rankedValues) {
    return rankedValues.indexOf(secondValue) > rankedValues.indexOf(firstValue) ? 1 : 0;
  }
  const isFirstUnknown = !firstValue || (field === 'source' && firstValue === 'other');
  return isFirstUnknown ? 1 : 0;
}

/**
 * The lead with the chosen status survives. Changing the status of the other lead instead would date
 * a conversion or loss to the merge, and is not always allowed.
 */
function chooseTargetIndex(leads, status) {
  const [first, second] = leads;
  if (first.convertedAt && second.convertedAt) {
    return second.convertedAt < first.convertedAt ? 1 : 0;
  }
  return leads.findIndex(lead => lead.status === status);
}

/**
 * Returns `{ source, target, values }`: source is merged into target, which first receives values.
 * choices maps a differing field to its choice; an absent field gets the default.
 */
export function planLeadMerge(leads, choices) {
  const values = {
    tagIds: combineIds(leads, 'tagIds'),
    distinctLeadIds: combineIds(leads, 'distinctLeadIds'),
  };
  for (const field of listDifferingFields(leads)) {
    const choice = choices[field] ?? getDefaultChoice(leads, field);
    values[field] = choice === COMBINED_CHOICE ? combineNotes(leads) : leads[choice][field];
  }
  const targetIndex = chooseTargetIndex(leads, values.status ?? leads[0].status);
  return { source: leads[1 - targetIndex], target: leads[targetIndex], values };
}
