import { findDuplicateGroups } from '@leadlark/domain/duplicateGroups';
import { createSelector } from '@reduxjs/toolkit';
import { selectLeads } from '../leads/leadSelectors.js';

export const selectDuplicateGroups = createSelector(
  [state => selectLeads(state)],
  findDuplicateGroups,
);
