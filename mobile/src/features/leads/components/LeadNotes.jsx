import { leadSchema } from '@leadlark/domain/schemas/recordSchemas';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useFormDraft } from '../../../forms/useFormDraft.js';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { saveLead } from '../leadThunks.js';

const notesSchema = leadSchema.pick(['notes']);

export function LeadNotes({ lead }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const hasNotes = lead.notes !== '';
  const label = hasNotes ? 'Edit' : 'Add';

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Notes"
        action={{ label, 'aria-label': `${label} notes`, onPress: () => setIsSheetOpen(true) }}
      />
      {hasNotes ? (
        <Card>
          <ThemedText selectable>{lead.notes}</ThemedText>
        </Card>
      ) : (
        <ThemedText color="textSecondary">Nothing noted yet.</ThemedText>
      )}
      <BottomSheet visible={isSheetOpen} onClose={closeSheet} title={`${label} notes`}>
        <NotesForm lead={lead} onSaved={closeSheet} />
      </BottomSheet>
    </View>
  );
}

function NotesForm({ lead, onSaved }) {
  const dispatch = useDispatch();
  // A colleague's notes that sync while the form is open are then kept in the timeline.
  const [originalLead] = useState(lead);
  const { form, control, submit } = useValidatedForm({
    schema: notesSchema,
    defaultValues: { notes: originalLead.notes },
    onSubmit: saveNotes,
  });
  const { markSaved } = useFormDraft(form, `notes/${lead.id}`);

  async function saveNotes(values) {
    await dispatch(saveLead(lead.id, values, originalLead));
    markSaved();
    onSaved();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What do they need?"
        multiline
        autoFocus
      />
      <SubmitErrorBanner control={control} />
      <Button label="Save notes" size="large" onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
