import { CALL_OUTCOMES } from '@leadlark/domain/constants';
import { CALL_OUTCOME_LABELS } from '@leadlark/domain/labels';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../design-system/components/Button.jsx';
import {
  FormChipGroup,
  FormDateTimeField,
  FormTextField,
} from '../../../design-system/components/FormFields.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useFormDraft } from '../../../forms/useFormDraft.js';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { FollowUpTimeField } from '../../follow-ups/components/FollowUpTimeField.jsx';
import { selectAvailableLead } from '../../leads/leadSelectors.js';
import { ContactOptions } from '../../messages/components/ContactOptions.jsx';
import { buildCallFormValues, callFormSchema, getShouldCompleteFollowUp } from '../callForm.js';

const OUTCOME_OPTIONS = CALL_OUTCOMES.map(value => ({ value, label: CALL_OUTCOME_LABELS[value] }));

/** The content of a call sheet. onDiscard adds the answer "Did not call". */
export function CallForm({ call, draftKey, isTimeEditable = false, onSave, onDiscard }) {
  const lead = useSelector(state => selectAvailableLead(state, call.leadId, call.orgId));
  const { form, control, submit } = useValidatedForm({
    schema: callFormSchema,
    defaultValues: buildCallFormValues(call.startedAt),
    onSubmit: saveCall,
  });
  const { markSaved } = useFormDraft(form, draftKey);
  const values = useWatch({ control });
  const nextDueAt = useController({ control, name: 'nextDueAt' });

  async function saveCall(validValues) {
    await onSave(validValues);
    markSaved();
  }

  function discardCall() {
    markSaved();
    return onDiscard();
  }

  return (
    <>
      <FormChipGroup control={control} name="outcome" label="Outcome" options={OUTCOME_OPTIONS} />
      {isTimeEditable && (
        <FormDateTimeField control={control} name="at" label="Called" maximumDate={new Date()} />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        returnKeyType="done"
      />
      {lead && (
        <FollowUpTimeField
          label="Next follow-up"
          optional
          value={nextDueAt.field.value}
          onChange={nextDueAt.field.onChange}
          error={nextDueAt.fieldState.error?.message}
        />
      )}
      <ContactOptions
        contact={call}
        hasReachedLead={values.outcome === 'connected'}
        shouldMarkContacted={values.shouldMarkContacted}
        shouldCompleteFollowUp={getShouldCompleteFollowUp(values)}
        onChange={(name, value) => form.setValue(name, value, { shouldDirty: true })}
      />
      <SubmitErrorBanner control={control} />
      <View style={styles.buttons}>
        <Button label="Save call" size="large" onPress={submit} />
        {onDiscard && <Button label="Did not call" variant="plain" onPress={discardCall} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
