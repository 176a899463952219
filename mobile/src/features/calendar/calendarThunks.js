import { listActiveDismissals } from '@leadlark/domain/suggestions';
import { saveLocalValue } from '../../sync/localValues.js';
import { DISMISSALS_KEY, SCOPE_KEY, selectDismissals, VIEW_KEY } from './calendarSelectors.js';

export function saveCalendarScope(scope) {
  return saveLocalValue(SCOPE_KEY, scope);
}

export function saveCalendarView(view) {
  return saveLocalValue(VIEW_KEY, view);
}

/** Also drops the dismissals that have expired. */
function updateDismissals(computeDismissals) {
  return (dispatch, getState) => {
    const now = new Date().toISOString();
    const dismissals = listActiveDismissals(selectDismissals(getState()), now);
    return dispatch(saveLocalValue(DISMISSALS_KEY, computeDismissals(dismissals, now)));
  };
}

export function dismissSuggestion(leadId) {
  return updateDismissals((dismissals, now) => [...dismissals, { leadId, dismissedAt: now }]);
}

export function restoreSuggestion(leadId) {
  return updateDismissals(dismissals =>
    dismissals.filter(dismissal => dismissal.leadId !== leadId),
  );
}
