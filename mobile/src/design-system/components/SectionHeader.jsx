import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/layout.js';
import { Badge } from './Badge.jsx';
import { Button } from './Button.jsx';
import { ThemedText } from './ThemedText.jsx';

/** `tone` colours the count. `action` holds Button props. */
export function SectionHeader({ title, count, tone = 'violet', action, style }) {
  return (
    <View style={[styles.row, style]}>
      <ThemedText role="heading" variant="subheading" style={styles.title}>
        {title}
      </ThemedText>
      {count > 0 && <Badge label={String(count)} tone={tone} />}
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  // Negative margins align the label with the content edge and keep every header the same height.
  action: { marginLeft: 'auto', marginRight: -spacing.md, marginVertical: -spacing.sm },
});
