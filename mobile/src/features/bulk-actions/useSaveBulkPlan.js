import { useStore } from 'react-redux';
import { usePendingAction } from '../../design-system/hooks/usePendingAction.js';
import { showToast } from '../../design-system/toast.js';
import { formatCount } from '../../formatting/text.js';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast.js';
import { saveChanges } from '../../sync/outboxThunks.js';
import { selectUndoPlan } from './bulkActionSelectors.js';
import { describeSkippedLeads } from './describeSkippedLeads.js';

/**
 * Returns [savePlan, isSaving]. savePlan(plan, { verb, isUndoable }) reports the outcome in a toast
 * such as "Assigned 3 leads.", and calls onSaved if any lead changed.
 */
export function useSaveBulkPlan(onSaved) {
  const store = useStore();
  const dispatchWithToast = useDispatchWithToast();

  async function saveWithToast(plan, { verb, isUndoable = true }) {
    const skippedText = describeSkippedLeads(plan);
    if (plan.leadCount === 0) {
      showToast({ type: 'info', message: `Nothing changed.\n${skippedText}`.trim() });
      return false;
    }
    const undoPlan = () =>
      saveWithToast(selectUndoPlan(store.getState(), plan), {
        verb: 'Undone for',
        isUndoable: false,
      });
    return dispatchWithToast(saveChanges(plan.changes), {
      successMessage: `${verb} ${formatCount(plan.leadCount, 'lead')}.\n${skippedText}`.trim(),
      toastAction: isUndoable ? { label: 'Undo', onPress: undoPlan } : undefined,
    });
  }

  return usePendingAction(async (plan, options) => {
    if (await saveWithToast(plan, options)) {
      onSaved();
    }
  });
}
