import { Button } from '../design-system/components/Button.jsx';
import { FormTextField } from '../design-system/components/FormFields.jsx';
import { SubmitErrorBanner } from './SubmitErrorBanner.jsx';
import { useValidatedForm } from './useValidatedForm.js';

/** A form of one text field and its button, for a sheet. formOptions go to useValidatedForm. */
export function SingleFieldForm({ fieldProps, defaultValue = '', submitLabel, ...formOptions }) {
  const { control, submit, isSubmitting } = useValidatedForm({
    defaultValues: { [fieldProps.name]: defaultValue },
    ...formOptions,
  });

  return (
    <>
      <FormTextField
        control={control}
        returnKeyType="done"
        onSubmitEditing={submit}
        {...fieldProps}
      />
      <SubmitErrorBanner control={control} />
      <Button label={submitLabel} size="large" loading={isSubmitting} onPress={submit} />
    </>
  );
}
