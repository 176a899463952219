import { useSelector } from 'react-redux';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { selectTotalUnsyncedCount } from '../../../sync/syncSelectors.js';
import { signOut } from '../signOutThunks.js';

export function SignOutSheet({ visible, onClose }) {
  const dispatchWithToast = useDispatchWithToast();
  const unsyncedCount = useSelector(selectTotalUnsyncedCount);
  const hasUnsyncedChanges = unsyncedCount > 0;
  const message = hasUnsyncedChanges
    ? `${formatCount(unsyncedCount, 'change has', 'changes have')} not synced yet and will be lost if you sign out now.`
    : 'Everything is backed up. Reminders stop on this phone until you sign in again.';

  return (
    <ConfirmationSheet
      visible={visible}
      onClose={onClose}
      title="Sign out?"
      message={message}
      confirmLabel={hasUnsyncedChanges ? 'Discard and sign out' : 'Sign out'}
      destructive={hasUnsyncedChanges}
      onConfirm={() => dispatchWithToast(signOut())}
    />
  );
}
