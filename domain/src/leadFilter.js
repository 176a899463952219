import { isFollowUpOverdue } from './followUps.js';
import { leadFilterSchema } from './schemas/recordSchemas.js';

export const EMPTY_LEAD_FILTER = leadFilterSchema.getDefault();

const FILTER_KEYS = Object.keys(EMPTY_LEAD_FILTER);

const LEAD_FIELDS_BY_FILTER_KEY = {
  statuses: 'status',
  priorities: 'priority',
  sources: 'source',
  categoryIds: 'categoryId',
  assigneeIds: 'assigneeId',
};

const CONDITION_PREDICATES = {
  never_contacted: lead => lead.lastContactAt === null,
  no_follow_up: (lead, { nextFollowUpsByLeadId }) => !nextFollowUpsByLeadId.has(lead.id),
  overdue: (lead, { nextFollowUpsByLeadId, now }) => {
    const followUp = nextFollowUpsByLeadId.get(lead.id);
    return followUp !== undefined && isFollowUpOverdue(followUp, now);
  },
};

function createPredicate(filterKey, values, context) {
  if (filterKey === 'conditions') {
    return lead => values.some(condition => CONDITION_PREDICATES[condition](lead, context));
  }
  if (filterKey === 'tagIds') {
    return lead => lead.tagIds.some(tagId => values.includes(tagId));
  }
  const field = LEAD_FIELDS_BY_FILTER_KEY[filterKey];
  return lead => values.includes(lead[field]);
}

/**
 * Returns the leads that match at least one value of each non-empty list in filter. context is
 * `{ nextFollowUpsByLeadId, now }`.
 */
export function filterLeads(leads, filter, context) {
  let matchingLeads = leads;
  for (const filterKey of FILTER_KEYS) {
    if (filter[filterKey].length > 0) {
      matchingLeads = matchingLeads.filter(createPredicate(filterKey, filter[filterKey], context));
    }
  }
  return matchingLeads;
}

/** Ignores the order of the values in each list. */
export function areLeadFiltersEqual(first, second) {
  return FILTER_KEYS.every(
    filterKey =>
      first[filterKey].length === second[filterKey].length &&
      first[filterKey].every(value => second[filterKey].includes(value)),
  );
}

export function isLeadFilterEmpty(filter) {
  return areLeadFiltersEqual(filter, EMPTY_LEAD_FILTER);
}

/**
 * Follows merged tags, and removes the ids of deleted tags, deleted categories and departed members,
 * which the user could neither see nor deselect.
 */
export function resolveLeadFilter(filter, { tagsById, categoriesById, membersByUserId }) {
  const tagIds = new Set(filter.tagIds.map(id => tagsById.get(id)?.mergedIntoId ?? id));
  return {
    ...filter,
    tagIds: Array.from(tagIds).filter(id => tagsById.get(id)?.deleted === false),
    categoryIds: filter.categoryIds.filter(id => categoriesById.get(id)?.deleted === false),
    assigneeIds: filter.assigneeIds.filter(
      id => id === null || membersByUserId.get(id)?.departed === false,
    ),
  };
}
