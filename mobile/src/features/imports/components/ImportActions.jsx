import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { usePendingAction } from '../../../design-system/hooks/usePendingAction.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { IMPORT_RESULT_MESSAGES } from '../importErrorMessages.js';
import { canUndoImport } from '../importStatus.js';
import { shareFailedRows, undoImport } from '../leadImportThunks.js';

const TOAST_OPTIONS = { errorMessages: IMPORT_RESULT_MESSAGES };

export function ImportActions({ leadImport, onChange }) {
  const dispatchWithToast = useDispatchWithToast();
  const isOnline = useSelector(selectIsDeviceOnline);
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const [shareRows, isSharing] = usePendingAction(() =>
    dispatchWithToast(shareFailedRows(leadImport.id), TOAST_OPTIONS),
  );
  const hasFailedRows = leadImport.failedCount > 0;
  const canUndo = canUndoImport(leadImport);

  async function confirmUndo() {
    await dispatchWithToast(
      dispatch => dispatch(undoImport(leadImport.id)).then(onChange),
      TOAST_OPTIONS,
    );
    setIsConfirmingUndo(false);
  }

  return (
    <>
      {(hasFailedRows || canUndo) && (
        <SettingsGroup>
          {hasFailedRows && (
            <SettingsRow
              icon={Share2}
              label="Share failed rows"
              description="A file to fix and import again"
              disabled={!isOnline || isSharing}
              onPress={shareRows}
            />
          )}
          {canUndo && (
            <SettingsRow
              icon={Undo2}
              label="Undo import"
              destructive
              disabled={!isOnline}
              onPress={() => setIsConfirmingUndo(true)}
            />
          )}
        </SettingsGroup>
      )}
      <ConfirmationSheet
        visible={isConfirmingUndo}
        onClose={() => setIsConfirmingUndo(false)}
        title="Undo this import?"
        message="Its leads move to Trash. Any that someone has changed, reassigned or contacted since are kept."
        confirmLabel="Move leads to Trash"
        destructive
        onConfirm={confirmUndo}
      />
    </>
  );
}
