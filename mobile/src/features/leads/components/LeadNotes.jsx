import { leadSchema } from '@leadlark/domain/schemas/recordSchemas';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { SingleFieldForm } from '../../../forms/SingleFieldForm.jsx';
import { saveLead } from '../leadThunks.js';

const notesSchema = leadSchema.pick(['notes']);

const NOTES_FIELD_PROPS = {
  name: 'notes',
  label: 'Notes',
  placeholder: 'What do they need?',
  multiline: true,
  returnKeyType: 'default',
  autoFocus: true,
};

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

  async function saveNotes(values) {
    await dispatch(saveLead(lead.id, values, originalLead));
    onSaved();
  }

  return (
    <SingleFieldForm
      schema={notesSchema}
      fieldProps={NOTES_FIELD_PROPS}
      defaultValue={originalLead.notes}
      draftKey={`notes/${lead.id}`}
      submitLabel="Save notes"
      onSubmit={saveNotes}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
