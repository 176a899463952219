import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { showToast } from '../../../design-system/toast.js';
import { DiscardChangesSheet } from '../../../forms/DiscardChangesSheet.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useUnsavedForm } from '../../../forms/useUnsavedForm.js';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { LeadSummaryRow } from '../../leads/components/LeadSummaryRow.jsx';
import { followUpFormSchema } from '../followUpFormSchema.js';
import { editFollowUp, scheduleFollowUp } from '../followUpThunks.js';
import { FollowUpFields } from './FollowUpFields.jsx';

/** Edits followUp or, without it, creates a follow-up that starts with initialDueAt. */
export function FollowUpForm({ lead, followUp, initialDueAt = null, onSaved }) {
  const dispatch = useDispatch();
  const [original] = useState(followUp);
  // One id for the form's lifetime, so that a repeated submit cannot create a second record.
  const [newId] = useState(() => createUuid());
  const { dueAt = initialDueAt, type = 'call', note = '' } = original ?? {};
  const { form, control, submit, isSubmitting } = useValidatedForm({
    schema: followUpFormSchema,
    defaultValues: { dueAt, type, note },
    context: { originalDueAt: original?.dueAt },
    onSubmit: saveFollowUp,
  });
  const { markSaved, discardSheetProps } = useUnsavedForm(
    form,
    `followUp/${original?.id ?? lead.id}`,
  );

  async function saveFollowUp(values) {
    await dispatch(
      original
        ? editFollowUp(original, values)
        : scheduleFollowUp({ id: newId, leadId: lead.id, ...values }),
    );
    markSaved();
    showToast({ message: original ? 'Follow-up saved' : 'Follow-up scheduled' });
    onSaved();
  }

  const footer = (
    <>
      <SubmitErrorBanner control={control} />
      <Button label="Save" size="large" loading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <FormContainer footer={footer}>
      <Card padded={false}>
        <LeadSummaryRow lead={lead} description={formatPhoneNumber(lead.phone)} />
      </Card>
      <FollowUpFields control={control} />
      <DiscardChangesSheet {...discardSheetProps} />
    </FormContainer>
  );
}
