import { planFollowUps } from '@leadlark/domain/bulkPlans';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormChipGroup, FormTextField } from '../../../design-system/components/FormFields.jsx';
import { formatCount } from '../../../formatting/text.js';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { FollowUpTimeField } from '../../follow-ups/components/FollowUpTimeField.jsx';
import { followUpFormSchema } from '../../follow-ups/followUpFormSchema.js';
import { FOLLOW_UP_TYPE_OPTIONS } from '../../follow-ups/followUpOptions.js';

export function BulkFollowUpSheet({ leads, onSave, ...sheetProps }) {
  const { form, control, submit, isSubmitting } = useValidatedForm({
    schema: followUpFormSchema,
    defaultValues: { dueAt: null, type: 'call', note: '' },
    onSubmit: values => onSave(planFollowUps(leads, values), { verb: 'Scheduled for' }),
  });
  const { field, fieldState } = useController({ control, name: 'dueAt' });
  const hasLeads = leads.length > 0;

  // The values survive a dismissal of the sheet, and are discarded with the selection.
  useEffect(() => {
    if (!hasLeads) {
      form.reset();
    }
  }, [form, hasLeads]);

  const footer = (
    <Button
      label={`Schedule ${formatCount(leads.length, 'follow-up')}`}
      size="large"
      loading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <BottomSheet
      title={`Follow up with ${formatCount(leads.length, 'lead')}`}
      footer={footer}
      {...sheetProps}
    >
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
        placeholder="Optional"
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
