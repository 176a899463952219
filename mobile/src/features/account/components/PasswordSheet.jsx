import { passwordChangeSchema } from '@leadlark/domain/schemas/accountSchemas';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { showToast } from '../../../design-system/toast.js';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { PasswordField } from '../../auth/components/PasswordField.jsx';
import { changePassword } from '../accountThunks.js';

const FIELD_ERRORS_BY_CODE = {
  incorrect_password: { field: 'currentPassword', message: 'That is not your current password.' },
};

function PasswordForm({ onChanged }) {
  const dispatch = useDispatch();
  const { form, control, submit, isSubmitting } = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldErrorsByCode: FIELD_ERRORS_BY_CODE,
    onSubmit: async values => {
      await dispatch(changePassword(values));
      showToast({ message: 'Password changed' });
      onChanged();
    },
  });

  return (
    <>
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        isNewPassword
        onSubmitEditing={submit}
      />
      <SubmitErrorBanner control={control} />
      <Button label="Save password" size="large" loading={isSubmitting} onPress={submit} />
    </>
  );
}

export function PasswordSheet({ visible, onClose }) {
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Change password"
      subtitle="Your other devices will be signed out."
    >
      <PasswordForm onChanged={onClose} />
    </BottomSheet>
  );
}
