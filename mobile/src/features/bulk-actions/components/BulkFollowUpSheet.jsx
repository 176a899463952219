import { planFollowUps } from '@leadlark/domain/bulkPlans';
import { useEffect } from 'react';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { formatCount } from '../../../formatting/text.js';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { FollowUpFields } from '../../follow-ups/components/FollowUpFields.jsx';
import { followUpFormSchema } from '../../follow-ups/followUpFormSchema.js';

export function BulkFollowUpSheet({ leads, onSave, ...sheetProps }) {
  const { form, control, submit, isSubmitting } = useValidatedForm({
    schema: followUpFormSchema,
    defaultValues: { dueAt: null, type: 'call', note: '' },
    onSubmit: values => onSave(planFollowUps(leads, values), { verb: 'Scheduled for' }),
  });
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
      <FollowUpFields control={control} />
    </BottomSheet>
  );
}
