import { buildSearchEntry, searchLeads } from '@leadlark/domain/leadSearch';
import { TRASH_RETENTION_DAYS } from '@leadlark/domain/limits';
import { canDeleteLead } from '@leadlark/domain/permissions';
import { compareTimestamps, getElapsedDays } from '@leadlark/domain/timestamps';
import { isLeadRestorable } from '@leadlark/domain/trash';
import { createSelector } from '@reduxjs/toolkit';
import { selectCurrentMember } from '../../sync/recordSelectors.js';
import { selectLeadsById } from '../leads/leadSelectors.js';
import { selectOrganization, selectTags } from '../organizations/organizationSelectors.js';

/** Takes (state, now) and returns the deleted leads that the user may restore. */
export const selectRestorableLeads = createSelector(
  [state => selectLeadsById(state), state => selectCurrentMember(state), (state, now) => now],
  (leadsById, member, now) =>
    Array.from(leadsById.values()).filter(
      lead => isLeadRestorable(lead, now) && canDeleteLead(member, lead),
    ),
);

/** A bulk deletion gives its leads one deletedAt, so the id keeps their order stable. */
function compareDeletedLeads(first, second) {
  return compareTimestamps(second.deletedAt, first.deletedAt) || (first.id < second.id ? -1 : 1);
}

const selectSearchEntries = createSelector(
  [
    (state, { now }) => selectRestorableLeads(state, now),
    (state, { retainedLeads }) => retainedLeads,
  ],
  (restorableLeads, retainedLeads) => {
    const leadsById = new Map([...retainedLeads, ...restorableLeads].map(lead => [lead.id, lead]));
    return Array.from(leadsById.values()).sort(compareDeletedLeads).map(buildSearchEntry);
  },
);

/**
 * Takes (state, { now, query, retainedLeads }) and returns the matching leads, the most recently deleted
 * first. retainedLeads are deleted versions of leads that stay in the list after their restoration.
 */
export const selectTrashLeads = createSelector(
  [
    selectSearchEntries,
    (state, { query }) => query,
    state => selectTags(state),
    state => selectOrganization(state).defaultCountry,
  ],
  (entries, query, tags, defaultCountry) => searchLeads(entries, query, { tags, defaultCountry }),
);

/** Rounds up. deletedAt can be later than now, because it comes from the server's clock. */
export function countRemainingDays(lead, now) {
  return Math.ceil(TRASH_RETENTION_DAYS - Math.max(0, getElapsedDays(lead.deletedAt, now)));
}
