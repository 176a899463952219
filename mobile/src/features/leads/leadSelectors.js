import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../../sync/recordSelectors.js';

/** Includes deleted leads. */
export function selectLeadsById(state, orgId) {
  return selectRecords(state, orgId).lead;
}

/** The leads that the user can see, without deleted ones, in no particular order. */
export const selectLeads = createSelector([selectLeadsById], leadsById =>
  Array.from(leadsById.values()).filter(lead => !lead.deleted),
);

/** A lead keeps the ids of deleted tags. */
export function getLeadTags(lead, tagsById) {
  return lead.tagIds.map(tagId => tagsById.get(tagId)).filter(tag => tag && !tag.deleted);
}

/** A lead keeps the id of a deleted category. */
export function getLeadCategory(lead, categoriesById) {
  const category = categoriesById.get(lead.categoryId);
  return category && !category.deleted ? category : null;
}

/** Returns the lead, or the lead that it was merged into. Returns null if that is deleted or absent. */
export function selectAvailableLead(state, leadId, orgId) {
  const lead = selectLeadsById(state, orgId).get(leadId);
  if (lead?.mergedIntoId) {
    return selectAvailableLead(state, lead.mergedIntoId, orgId);
  }
  return lead && !lead.deleted ? lead : null;
}

export const selectOpenFollowUpIds = createSelector(
  [state => selectRecords(state).followUp, (state, leadId) => leadId],
  (followUpsById, leadId) =>
    Array.from(followUpsById.values())
      .filter(followUp => followUp.leadId === leadId && followUp.state === 'scheduled')
      .map(followUp => followUp.id),
);
