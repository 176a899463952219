import { Button } from '../../../design-system/components/Button.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { DiscardChangesSheet } from '../../../forms/DiscardChangesSheet.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';

/** settingForm is the result of useSettingForm. */
export function SettingFormContainer({ settingForm, children }) {
  const { control, submit, isSubmitting, discardSheetProps } = settingForm;
  const footer = (
    <>
      <SubmitErrorBanner control={control} />
      <Button label="Save" size="large" loading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <>
      <FormContainer footer={footer}>{children}</FormContainer>
      <DiscardChangesSheet {...discardSheetProps} />
    </>
  );
}
