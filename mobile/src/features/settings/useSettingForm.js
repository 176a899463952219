import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { showToast } from '../../design-system/toast.js';
import { useUnsavedForm } from '../../forms/useUnsavedForm.js';
import { useValidatedForm } from '../../forms/useValidatedForm.js';
import { saveSetting } from './settingThunks.js';

/**
 * The state of a screen that saves one record of entity and goes back; pass the result to
 * SettingFormContainer. original is absent for a new record. closeForm goes back without asking.
 */
export function useSettingForm({ entity, original, draftKey, successMessage, ...formOptions }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const validatedForm = useValidatedForm({ ...formOptions, onSubmit: saveValues });
  const { markSaved, discardSheetProps } = useUnsavedForm(validatedForm.form, draftKey);

  function closeForm() {
    markSaved();
    navigation.goBack();
  }

  async function saveValues(values) {
    await dispatch(saveSetting(entity, values, original));
    showToast({ message: successMessage });
    closeForm();
  }

  return { ...validatedForm, closeForm, discardSheetProps };
}
