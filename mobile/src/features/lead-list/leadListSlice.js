import { EMPTY_LEAD_FILTER } from '@leadlark/domain/leadFilter';
import { DEFAULT_LEAD_SORT } from '@leadlark/domain/leadSort';
import { createSlice } from '@reduxjs/toolkit';
import { sessionChanged, signedIn, signedOut } from '../auth/sessionSlice.js';

const initialState = {
  /** The organization that the rest of this state belongs to. */
  orgId: null,
  query: '',
  filter: EMPTY_LEAD_FILTER,
  sort: DEFAULT_LEAD_SORT,
  /** The view that was applied last. filter and sort may have been edited since. */
  viewId: null,
  /** `list` or `board` */
  layout: 'list',
};

const leadListSlice = createSlice({
  name: 'leadList',
  initialState,
  reducers: {
    queryChanged(state, { payload: query }) {
      state.query = query;
    },
    filterChanged(state, { payload: changedLists }) {
      Object.assign(state.filter, changedLists);
    },
    filterCleared(state) {
      return { ...state, query: '', filter: EMPTY_LEAD_FILTER, viewId: null };
    },
    sortChanged(state, { payload: sort }) {
      state.sort = sort;
    },
    viewApplied(state, { payload: { id, filter, sort } }) {
      return { ...state, query: '', filter, sort, viewId: id };
    },
    layoutChanged(state, { payload: layout }) {
      state.layout = layout;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedIn, (state, { payload }) => ({ ...initialState, orgId: payload.activeOrgId }))
      .addCase(signedOut, () => initialState)
      .addCase(sessionChanged, (state, { payload: { activeOrgId = state.orgId } }) =>
        activeOrgId === state.orgId ? state : { ...initialState, orgId: activeOrgId },
      );
  },
});

export const {
  queryChanged,
  filterChanged,
  filterCleared,
  sortChanged,
  viewApplied,
  layoutChanged,
} = leadListSlice.actions;
export const leadListReducer = leadListSlice.reducer;
