import { MAX_LOST_REASON_LENGTH } from '@leadlark/domain/limits';
import { useController } from 'react-hook-form';
import { Checkbox } from '../../../design-system/components/Checkbox.jsx';
import { FormChipGroup, FormTextField } from '../../../design-system/components/FormFields.jsx';
import { formatCount } from '../../../formatting/text.js';

const COMMON_REASON_OPTIONS = [
  'Price too high',
  'Chose a competitor',
  'Not interested',
  'No response',
].map(reason => ({ value: reason, label: reason }));

/** Edits the form values lostReason and shouldCancelFollowUps. */
export function LostReasonFields({ control, openFollowUpCount }) {
  const { field: cancelField } = useController({ control, name: 'shouldCancelFollowUps' });

  return (
    <>
      <FormChipGroup
        control={control}
        name="lostReason"
        label="Common reasons"
        options={COMMON_REASON_OPTIONS}
      />
      <FormTextField
        control={control}
        name="lostReason"
        label="Lost reason"
        placeholder="Optional"
        maxLength={MAX_LOST_REASON_LENGTH}
        returnKeyType="done"
      />
      {openFollowUpCount > 0 && (
        <Checkbox
          label={`Cancel ${formatCount(openFollowUpCount, 'open follow-up')}`}
          checked={cancelField.value}
          onChange={cancelField.onChange}
        />
      )}
    </>
  );
}
