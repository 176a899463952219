import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { loadLeadHistory } from '../sync/historyThunks.js';
import { selectOutboxEntries } from '../sync/recordSelectors.js';
import { selectHistoryVersion } from '../sync/syncSelectors.js';
import { useThunkResult } from './useThunkResult.js';

export const selectHistoryRefreshKey = createSelector(
  [selectHistoryVersion, state => selectOutboxEntries(state)],
  (historyVersion, outboxEntries) => ({ historyVersion, outboxEntries }),
);

/** Returns useThunkResult's value. Its data is `{ messages, activities }`, newest first. */
export function useLeadHistory(leadId) {
  const createThunk = useCallback(() => loadLeadHistory(leadId), [leadId]);
  return useThunkResult(createThunk, useSelector(selectHistoryRefreshKey));
}
