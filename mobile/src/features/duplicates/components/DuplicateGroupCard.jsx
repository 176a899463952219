import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { DuplicateLeadRow } from './DuplicateLeadRow.jsx';

/** An import can give hundreds of leads one office number. */
const MAX_SHOWN_LEAD_COUNT = 4;

export function DuplicateGroupCard({ group, now, onCompare }) {
  const phoneText = formatPhoneNumber(group.phone);

  return (
    <Card padded={false}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="subheading">
          {phoneText}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {formatCount(group.leads.length, 'lead')}
        </ThemedText>
      </View>
      {group.leads.slice(0, MAX_SHOWN_LEAD_COUNT).map(lead => (
        <DuplicateLeadRow key={lead.id} lead={lead} now={now} />
      ))}
      <Button
        label={group.leads.length > 2 ? 'Compare two at a time' : 'Compare'}
        accessibilityHint={phoneText}
        icon={GitCompareArrows}
        variant="tinted"
        onPress={onCompare}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  button: { margin: spacing.lg, marginTop: spacing.sm },
});
