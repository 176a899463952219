import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { deleteSetting } from '../settingThunks.js';

/** entity is category, tag or template, each of which is also the user's word for it. */
export function DeleteSettingSheet({ entity, recordId, name, onDeleted, ...sheetProps }) {
  const dispatchWithToast = useDispatchWithToast();

  async function handleConfirm() {
    const successMessage = `Deleted “${name}”`;
    if (await dispatchWithToast(deleteSetting(entity, recordId), { successMessage })) {
      onDeleted();
    }
  }

  return (
    <ConfirmationSheet
      title={`Delete this ${entity}?`}
      subtitle={name}
      confirmLabel="Delete"
      destructive
      onConfirm={handleConfirm}
      {...sheetProps}
    />
  );
}
