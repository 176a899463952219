import { LEAD_PRIORITIES } from './constants.js';

export const DEFAULT_LEAD_SORT = 'created';

const ASCENDING = 1;
const DESCENDING = -1;
const MAX_TIMESTAMP = '9999-12-31T23:59:59.999Z';

function sortIndexes(keys, direction) {
  return keys
    .map((key, index) => index)
    .sort((first, second) => {
      if (keys[first] === keys[second]) {
        return first - second;
      }
      return keys[first] > keys[second] ? direction : -direction;
    });
}

/** Returns a stable sort function that reuses its previous order while the keys are unchanged. */
function createCachedSort(direction) {
  let previousKeys = [];
  let indexes = [];
  return (items, getKey) => {
    const keys = items.map(getKey);
    if (
      keys.length !== previousKeys.length ||
      keys.some((key, index) => key !== previousKeys[index])
    ) {
      previousKeys = keys;
      indexes = sortIndexes(keys, direction);
    }
    return indexes.map(index => items[index]);
  };
}

/**
 * Returns sortLeads(leads, sort, nextFollowUpsByLeadId), which breaks ties by newest first. Sorting
 * is the slowest step of updating a large list, and it is skipped for an edit that changes no key.
 */
export function createLeadSorter() {
  const sortByCreation = createCachedSort(DESCENDING);
  const sortByPriority = createCachedSort(DESCENDING);
  const sortByDueTime = createCachedSort(ASCENDING);

  return function sortLeads(leads, sort, nextFollowUpsByLeadId) {
    const newestLeads = sortByCreation(leads, lead => lead.createdAt);
    if (sort === 'priority') {
      return sortByPriority(newestLeads, lead => LEAD_PRIORITIES.indexOf(lead.priority));
    }
    if (sort === 'next_follow_up') {
      return sortByDueTime(
        newestLeads,
        lead => nextFollowUpsByLeadId.get(lead.id)?.dueAt ?? MAX_TIMESTAMP,
      );
    }
    return newestLeads;
  };
}
