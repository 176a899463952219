import { StyleSheet, View } from 'react-native';
import { Card } from '../../../design-system/components/Card.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';

/** With isEmpty, emptyMessage replaces the caption and the chart. */
export function ChartCard({ title, caption, isEmpty = false, emptyMessage, children }) {
  return (
    <Card style={styles.card}>
      <View>
        <ThemedText role="heading" variant="subheading">
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="textTertiary">
          {isEmpty ? emptyMessage : caption}
        </ThemedText>
      </View>
      {!isEmpty && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
