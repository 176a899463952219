import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../../sync/recordSelectors.js';
import { selectCurrency, selectMembersByUserId } from '../organizations/organizationSelectors.js';

/** What describeActivity needs to turn ids and amounts into text. */
export const selectActivityContext = createSelector(
  [
    selectMembersByUserId,
    state => selectRecords(state).category,
    state => selectRecords(state).tag,
    selectCurrency,
  ],
  (membersByUserId, categoriesById, tagsById, currency) => ({
    membersByUserId,
    categoriesById,
    tagsById,
    currency,
  }),
);
