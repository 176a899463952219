import { StyleSheet, View } from 'react-native';
import { ThemedText } from './ThemedText.jsx';

/** Puts a label above a control, and its error or hint below. */
export function FieldContainer({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <ThemedText variant="label" color="textSecondary">
          {label}
        </ThemedText>
      ) : null}
      {children}
      {error ? (
        // Text, unlike View, ignores aria-live.
        <ThemedText role="alert" accessibilityLiveRegion="polite" variant="caption" color="error">
          {error}
        </ThemedText>
      ) : null}
      {hint && !error ? (
        <ThemedText variant="caption" color="textTertiary">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
