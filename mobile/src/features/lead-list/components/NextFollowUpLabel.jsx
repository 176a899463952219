import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { spacing } from '../../../design-system/tokens/layout.js';

export function NextFollowUpLabel({ dueText, isOverdue, style }) {
  const { colors } = useTheme();
  const Icon = isOverdue ? ClockAlert : CalendarClock;
  const color = isOverdue ? 'error' : 'textSecondary';

  return (
    <View style={[styles.row, style]}>
      <Icon size={13} color={colors[color]} strokeWidth={2.3} />
      <ThemedText variant={isOverdue ? 'captionBold' : 'caption'} color={color} style={styles.text}>
        {dueText}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
