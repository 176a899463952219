import { useDispatch, useSelector } from 'react-redux';
import { object, string } from 'yup';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { showToast } from '../../../design-system/toast.js';
import { formatCount } from '../../../formatting/text.js';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { selectLeads } from '../../leads/leadSelectors.js';
import { deleteOrganization } from '../accountThunks.js';

const confirmationSchema = object({
  confirmation: string().trim().uppercase().oneOf(['DELETE'], 'Type DELETE to continue.'),
});

function DeleteOrganizationForm({ organizationName }) {
  const dispatch = useDispatch();
  const leadCount = useSelector(state => selectLeads(state).length);
  const { control, submit, isSubmitting } = useValidatedForm({
    schema: confirmationSchema,
    defaultValues: { confirmation: '' },
    onSubmit: async () => {
      await dispatch(deleteOrganization());
      showToast({ message: 'Organization deleted' });
    },
  });

  return (
    <>
      <ThemedText color="textSecondary">
        {`${organizationName}, its ${formatCount(leadCount, 'lead')} and all history are erased for every member. This cannot be undone, so export what you need first.`}
      </ThemedText>
      <FormTextField
        control={control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SubmitErrorBanner control={control} />
      <Button
        label="Delete for everyone"
        variant="destructive"
        size="large"
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}

export function DeleteOrganizationSheet({ organizationName, visible, onClose }) {
  return (
    <BottomSheet visible={visible} onClose={onClose} title="Delete this organization?">
      <DeleteOrganizationForm organizationName={organizationName} />
    </BottomSheet>
  );
}
