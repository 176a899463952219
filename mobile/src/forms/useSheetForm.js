import { useFormDraft } from './useFormDraft.js';
import { useValidatedForm } from './useValidatedForm.js';

/**
 * useValidatedForm for a sheet, which a swipe can dismiss. With draftKey, unsaved edits are restored
 * when the form mounts again.
 */
export function useSheetForm({ draftKey, onSubmit, ...formOptions }) {
  const validatedForm = useValidatedForm({ ...formOptions, onSubmit: saveValues });
  const { markSaved } = useFormDraft(validatedForm.form, draftKey);

  async function saveValues(values) {
    await onSubmit(values);
    markSaved();
  }

  return validatedForm;
}
