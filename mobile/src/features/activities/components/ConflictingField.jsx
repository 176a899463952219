import { View } from 'react-native';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';

export function ConflictingField({ field: { label, keptText, overwrittenText }, textProps }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.field}>
      <ThemedText variant="captionBold" color="textSecondary">
        {label}
      </ThemedText>
      {keptText !== null && <ThemedText {...textProps}>Kept: {keptText}</ThemedText>}
      <ThemedText color="textSecondary" {...textProps}>
        {keptText === null ? 'Not applied' : 'Overwritten'}: {overwrittenText}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  field: {
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
