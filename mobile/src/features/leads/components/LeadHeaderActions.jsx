import { TRASH_RETENTION_DAYS } from '@leadlark/domain/limits';
import { canDeleteLead } from '@leadlark/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { deleteLead } from '../leadThunks.js';

export function LeadHeaderActions({ lead }) {
  const navigation = useNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const canDelete = useSelector(state => canDeleteLead(selectCurrentMember(state), lead));
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function confirmDeletion() {
    setIsDeleteSheetOpen(false);
    // Leaving first keeps "Not available" from showing during the transition.
    navigation.goBack();
    return dispatchWithToast(deleteLead(lead.id), { successMessage: 'Lead deleted' });
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit lead"
        onPress={() => navigation.navigate(ROUTES.leadForm, { leadId: lead.id })}
      />
      {canDelete && (
        <IconButton icon={Trash} label="Delete lead" onPress={() => setIsDeleteSheetOpen(true)} />
      )}
      <ConfirmationSheet
        visible={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        title="Delete this lead?"
        subtitle={lead.name}
        message={`Its follow-ups will be cancelled. You can restore the lead from Trash for ${TRASH_RETENTION_DAYS} days.`}
        confirmLabel="Delete"
        destructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
