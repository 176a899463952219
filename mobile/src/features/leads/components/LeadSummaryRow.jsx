import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../design-system/components/Avatar.jsx';
import { rowStyles } from '../../../design-system/components/rowStyles.js';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { LeadStatusBadge } from './LeadStatusBadge.jsx';

/** The status badge wraps under the name on a narrow screen or with large text. */
export function LeadSummaryRow({ lead, description, onPress, style }) {
  const content = (
    <View style={[rowStyles.row, style]}>
      <Avatar name={lead.name} size={40} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <ThemedText variant="bodyBold" numberOfLines={2} style={styles.name}>
            {lead.name}
          </ThemedText>
          <LeadStatusBadge status={lead.status} />
        </View>
        <ThemedText variant="caption" color="textSecondary">
          {description}
        </ThemedText>
      </View>
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <ScalePressable
      aria-label={lead.name}
      accessibilityHint={description}
      haptic="selection"
      onPress={onPress}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  name: { flexShrink: 1 },
});
