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
