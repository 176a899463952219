import { leadSchema } from '@leadlark/domain/schemas/recordSchemas';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { LostReasonFields } from './LostReasonFields.jsx';

const lostReasonSchema = leadSchema.pick(['lostReason']);

/**
 * Calls `onConfirm({ lostReason, shouldCancelFollowUps })` and shows the error if that rejects. The
 * caller closes the sheet.
 */
export function LostReasonSheet({ openFollowUpCount, onConfirm, ...sheetProps }) {
  return (
    <BottomSheet title="Why was it lost?" {...sheetProps}>
      <LostReasonForm openFollowUpCount={openFollowUpCount} onConfirm={onConfirm} />
    </BottomSheet>
  );
}

function LostReasonForm({ openFollowUpCount, onConfirm }) {
  const { control, submit } = useValidatedForm({
    schema: lostReasonSchema,
    defaultValues: { lostReason: '', shouldCancelFollowUps: true },
    onSubmit: onConfirm,
  });

  return (
    <>
      <LostReasonFields control={control} openFollowUpCount={openFollowUpCount} />
      <SubmitErrorBanner control={control} />
      <Button label="Mark as lost" variant="destructive" size="large" onPress={submit} />
    </>
  );
}
