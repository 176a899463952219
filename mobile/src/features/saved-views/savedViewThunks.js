import { v4 as createUuid } from 'uuid';
import { saveChanges } from '../../sync/outboxThunks.js';
import { selectFilter, selectSort } from '../lead-list/leadListSelectors.js';
import { viewApplied } from '../lead-list/leadListSlice.js';

/** Stores the list's filter and sort in the view id or, without id, in a new view. */
export function saveCurrentView({ id = createUuid(), name }) {
  return async (dispatch, getState) => {
    const values = { name, filter: selectFilter(getState()), sort: selectSort(getState()) };
    await dispatch(saveChanges([{ entity: 'savedView', id, values }]));
    dispatch(viewApplied({ id, ...values }));
  };
}

export function renameSavedView(id, name) {
  return saveChanges([{ entity: 'savedView', id, values: { name } }]);
}

export function deleteSavedView(id) {
  return saveChanges([{ entity: 'savedView', id, op: 'delete' }]);
}
