import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { countRemainingDays } from '../trashSelectors.js';

const WARNING_DAY_COUNT = 3;

export function DeletedLeadCard({ lead, now, onRestore }) {
  const remainingDayCount = countRemainingDays(lead, now);

  return (
    <Card style={styles.card}>
      <Avatar name={lead.name} size={40} tone="slate" />
      <View style={styles.texts}>
        <ThemedText variant="bodyBold" numberOfLines={2}>
          {lead.name}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {formatPhoneNumber(lead.phone)}
        </ThemedText>
        <ThemedText
          variant="captionBold"
          color={remainingDayCount <= WARNING_DAY_COUNT ? 'error' : 'textTertiary'}
        >
          {`${formatCount(remainingDayCount, 'day')} left`}
        </ThemedText>
      </View>
      <Button
        label="Restore"
        aria-label={`Restore ${lead.name}`}
        variant="tinted"
        size="small"
        onPress={onRestore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
