import { TRASH_RETENTION_DAYS } from '@leadlark/domain/limits';
import { canDeleteLead } from '@leadlark/domain/permissions';
import { compareTimestamps, getElapsedDays } from '@leadlark/domain/timestamps';
import { isLeadRestorable } from '@leadlark/domain/trash';
import { createSelector } from '@reduxjs/toolkit';
import { selectCurrentMember } from '../../sync/recordSelectors.js';
import { selectLeadsById } from '../leads/leadSelectors.js';

/** The deleted leads that the user may restore, the most recently deleted first. */
export const selectRestorableLeads = createSelector(
  [state => selectLeadsById(state), state => selectCurrentMember(state), (state, now) => now],
  (leadsById, member, now) =>
    Array.from(leadsById.values())
      .filter(lead => isLeadRestorable(lead, now) && canDeleteLead(member, lead))
      .sort((first, second) => compareTimestamps(second.deletedAt, first.deletedAt)),
);

/** Rounds up. deletedAt can be later than now, because it comes from the server's clock. */
export function countRemainingDays(lead, now) {
  return Math.ceil(TRASH_RETENTION_DAYS - Math.max(0, getElapsedDays(lead.deletedAt, now)));
}
