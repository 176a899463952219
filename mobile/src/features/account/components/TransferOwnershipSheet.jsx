import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { selectMemberOptions } from '../../leads/leadOptions.js';
import { selectMembersByUserId } from '../../organizations/organizationSelectors.js';
import { transferOwnership } from '../accountThunks.js';

/** Asks for the new owner, then for a confirmation. */
export function TransferOwnershipSheet({ organizationName, visible, onClose }) {
  const dispatchWithToast = useDispatchWithToast();
  const ownerId = useSelector(state => selectCurrentMember(state).userId);
  const memberOptions = useSelector(selectMemberOptions);
  const membersByUserId = useSelector(selectMembersByUserId);
  const [newOwner, setNewOwner] = useState(null);

  async function handleConfirm() {
    const isTransferred = await dispatchWithToast(transferOwnership(newOwner.id), {
      successMessage: 'Ownership transferred',
      errorMessages: {
        member_inactive: 'That teammate is no longer active.',
        member_not_found: 'That teammate has left the organization.',
      },
    });
    if (isTransferred) {
      setNewOwner(null);
    }
  }

  return (
    <>
      <ChoiceSheet
        visible={visible}
        onClose={onClose}
        title="Choose the new owner"
        options={memberOptions.filter(option => option.value !== ownerId)}
        onChange={userId => setNewOwner(membersByUserId.get(userId))}
      />
      <ConfirmationSheet
        visible={newOwner !== null}
        onClose={() => setNewOwner(null)}
        title="Transfer ownership?"
        message={`${newOwner?.displayName} becomes the owner of ${organizationName}, and you become a manager. Only they can transfer it back.`}
        confirmLabel="Transfer"
        destructive
        onConfirm={handleConfirm}
      />
    </>
  );
}
