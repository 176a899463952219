import { formatPhoneNumber } from '@leadlark/domain/phoneNumbers';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { selectLeadsById } from '../../leads/leadSelectors.js';
import { countRemainingDays } from '../trashSelectors.js';

const WARNING_DAY_COUNT = 3;
/** With less room for the name, the button wraps under it. */
const MIN_IDENTITY_WIDTH = 150;

export function DeletedLeadCard({ lead, now, onRestore }) {
  const { fontScale } = useWindowDimensions();
  const isRestored = useSelector(state => selectLeadsById(state).get(lead.id)?.deleted === false);
  const remainingDayCount = countRemainingDays(lead, now);

  return (
    <Card style={styles.card}>
      <View style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}>
        <Avatar name={lead.name} size={40} tone={isRestored ? undefined : 'slate'} />
        <View style={styles.texts}>
          <ThemedText variant="bodyBold" numberOfLines={2}>
            {lead.name}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {formatPhoneNumber(lead.phone)}
          </ThemedText>
          {isRestored ? (
            <ThemedText variant="captionBold" color="success">
              Restored
            </ThemedText>
          ) : (
            <ThemedText
              variant="captionBold"
              color={remainingDayCount <= WARNING_DAY_COUNT ? 'error' : 'textTertiary'}
            >
              {`${formatCount(remainingDayCount, 'day')} left`}
            </ThemedText>
          )}
        </View>
      </View>
      <Button
        label="Restore"
        aria-label={`Restore ${lead.name}`}
        variant="tinted"
        size="small"
        disabled={isRestored}
        onPress={onRestore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
  },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
