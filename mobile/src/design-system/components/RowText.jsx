import { StyleSheet, View } from 'react-native';
import { ThemedText } from './ThemedText.jsx';

/** The label and description that fill the middle of a row. */
export function RowText({ label, description, color = 'textPrimary' }) {
  return (
    <View style={styles.column}>
      <ThemedText variant="bodyBold" color={color} numberOfLines={3}>
        {label}
      </ThemedText>
      {description ? (
        <ThemedText variant="caption" color="textSecondary">
          {description}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
