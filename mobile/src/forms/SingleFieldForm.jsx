import { Button } from '../design-system/components/Button.jsx';
import { FormTextField } from '../design-system/components/FormFields.jsx';
import { SubmitErrorBanner } from './SubmitErrorBanner.jsx';
import { useSheetForm } from './useSheetForm.js';

/** A form of one text field and its button, for a sheet. formOptions go to useSheetForm. */
export function SingleFieldForm({ fieldProps, defaultValue = '', submitLabel, ...formOptions }) {
  const { control, submit, isSubmitting } = useSheetForm({
    defaultValues: { [fieldProps.name]: defaultValue },
    ...formOptions,
  });

  return (
    <>
      <FormTextField
        control={control}
        returnKeyType="done"
        onSubmitEditing={fieldProps.multiline ? undefined : submit}
        {...fieldProps}
      />
      <SubmitErrorBanner control={control} />
      <Button label={submitLabel} size="large" loading={isSubmitting} onPress={submit} />
    </>
  );
}
