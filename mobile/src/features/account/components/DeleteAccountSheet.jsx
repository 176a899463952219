import { passwordField } from '@leadlark/domain/schemas/accountSchemas';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { showToast } from '../../../design-system/toast.js';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { selectTotalUnsyncedCount } from '../../../sync/syncSelectors.js';
import { PasswordField } from '../../auth/components/PasswordField.jsx';
import { deleteAccount } from '../accountThunks.js';
import { UnsyncedLossBanner } from './UnsyncedLossBanner.jsx';

const passwordSchema = object({ password: passwordField });

const FIELD_ERRORS_BY_CODE = {
  incorrect_password: { field: 'password', message: 'That is not your password.' },
};

function DeleteAccountForm() {
  const dispatch = useDispatch();
  const unsyncedCount = useSelector(selectTotalUnsyncedCount);
  const [ownedTeamNames, setOwnedTeamNames] = useState([]);

  async function requestDeletion(values) {
    try {
      await dispatch(deleteAccount(values));
      showToast({ message: 'Your account has been deleted' });
    } catch (error) {
      if (error.code !== 'ownership_transfer_required') {
        throw error;
      }
      setOwnedTeamNames(error.details.organizations.map(({ name }) => name));
    }
  }

  const { control, submit, isSubmitting } = useValidatedForm({
    schema: passwordSchema,
    defaultValues: { password: '' },
    fieldErrorsByCode: FIELD_ERRORS_BY_CODE,
    onSubmit: requestDeletion,
  });

  return (
    <>
      <ThemedText color="textSecondary">
        Organizations where you work alone are erased with all their leads. You leave your teams,
        which keep the leads you worked on. This cannot be undone.
      </ThemedText>
      <UnsyncedLossBanner changeCount={unsyncedCount} />
      <PasswordField control={control} returnKeyType="done" />
      {ownedTeamNames.length > 0 && (
        <Banner
          tone="amber"
          title={`You still own ${ownedTeamNames.join(', ')}`}
          message="A team needs an owner. Transfer ownership or delete the organization first."
        />
      )}
      <SubmitErrorBanner control={control} />
      <Button
        label="Delete my account"
        variant="destructive"
        size="large"
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}

export function DeleteAccountSheet({ visible, onClose }) {
  return (
    <BottomSheet visible={visible} onClose={onClose} title="Delete your account?">
      <DeleteAccountForm />
    </BottomSheet>
  );
}
