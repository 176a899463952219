import { planDeletion } from '@leadlark/domain/bulkPlans';
import { TRASH_RETENTION_DAYS } from '@leadlark/domain/limits';
import { useSelector } from 'react-redux';
import { formatCount } from '../../../formatting/text.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { PlanConfirmationSheet } from './PlanConfirmationSheet.jsx';

export function BulkDeletionSheet({ leads, visible, onClose, onSave }) {
  const actor = useSelector(selectCurrentMember);
  const plan = planDeletion(visible ? leads : [], actor);
  const label = `Delete ${formatCount(plan.leadCount, 'lead')}`;

  return (
    <PlanConfirmationSheet
      destructive
      visible={visible}
      onClose={onClose}
      plan={plan}
      title={`${label}?`}
      message={`Open follow-ups are cancelled. You can restore a lead from Trash for ${TRASH_RETENTION_DAYS} days.`}
      confirmLabel={label}
      onConfirm={() => onSave(plan, { verb: 'Deleted', isUndoable: false })}
    />
  );
}
