import { useController } from 'react-hook-form';
import { FormChipGroup, FormTextField } from '../../../design-system/components/FormFields.jsx';
import { FOLLOW_UP_TYPE_OPTIONS } from '../followUpOptions.js';
import { FollowUpTimeField } from './FollowUpTimeField.jsx';

/** The fields of followUpFormSchema. */
export function FollowUpFields({ control }) {
  const { field, fieldState } = useController({ control, name: 'dueAt' });

  return (
    <>
      <FollowUpTimeField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormChipGroup control={control} name="type" label="Type" options={FOLLOW_UP_TYPE_OPTIONS} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What to bring up (optional)"
        multiline
      />
    </>
  );
}
