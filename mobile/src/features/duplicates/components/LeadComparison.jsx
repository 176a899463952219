import {
  getDefaultChoice,
  listDifferingFields,
  planLeadMerge,
} from '@leadlark/domain/leadMergePlan';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button.jsx';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useNow } from '../../../hooks/useNow.js';
import { DuplicateLeadRow } from './DuplicateLeadRow.jsx';
import { FieldChoiceGroup } from './FieldChoiceGroup.jsx';

/** onMerge receives the result of planLeadMerge. */
export function LeadComparison({ leads, onMerge, onKeepBoth }) {
  const now = useNow();
  const [choices, setChoices] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);
  const fields = listDifferingFields(leads);

  async function confirmMerge() {
    await onMerge(planLeadMerge(leads, choices));
    setIsConfirming(false);
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Keep both"
        variant="outlined"
        size="large"
        onPress={onKeepBoth}
        style={styles.button}
      />
      <Button
        label="Merge"
        size="large"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
    </View>
  );

  return (
    <FormContainer footer={footer}>
      <SettingsGroup footer="Different people who share a phone? Choose Keep both.">
        {leads.map(lead => (
          <DuplicateLeadRow key={lead.id} lead={lead} now={now} />
        ))}
      </SettingsGroup>
      <View>
        <ThemedText role="heading" variant="subheading">
          {fields.length > 0 ? 'Choose what to keep' : 'The details are the same'}
        </ThemedText>
        <ThemedText color="textSecondary">
          Tags, follow-ups, messages and history are always combined.
        </ThemedText>
      </View>
      {fields.map(field => (
        <FieldChoiceGroup
          key={field}
          leads={leads}
          field={field}
          choice={choices[field] ?? getDefaultChoice(leads, field)}
          onChange={choice => setChoices({ ...choices, [field]: choice })}
        />
      ))}
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Merge into one lead?"
        message="The details that you did not choose are discarded. A merge cannot be undone."
        confirmLabel="Merge leads"
        onConfirm={confirmMerge}
      />
    </FormContainer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
