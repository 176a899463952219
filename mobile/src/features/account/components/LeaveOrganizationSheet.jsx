import { useSelector } from 'react-redux';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { selectUnsyncedCount } from '../../../sync/syncSelectors.js';
import { leaveOrganization } from '../accountThunks.js';
import { UnsyncedLossBanner } from './UnsyncedLossBanner.jsx';

const ERROR_MESSAGES = {
  ownership_transfer_required: 'You are now the owner. Transfer ownership before you leave.',
};

export function LeaveOrganizationSheet({ organizationName, visible, onClose }) {
  const dispatchWithToast = useDispatchWithToast();
  const unsyncedCount = useSelector(selectUnsyncedCount);

  function handleConfirm() {
    return dispatchWithToast(leaveOrganization(), {
      successMessage: `You left ${organizationName}`,
      errorMessages: ERROR_MESSAGES,
    });
  }

  return (
    <ConfirmationSheet
      visible={visible}
      onClose={onClose}
      title="Leave this organization?"
      message={`Your leads stay with ${organizationName} and are removed from this phone. You need an invite code to come back.`}
      confirmLabel="Leave"
      destructive
      onConfirm={handleConfirm}
    >
      <UnsyncedLossBanner changeCount={unsyncedCount} />
    </ConfirmationSheet>
  );
}
