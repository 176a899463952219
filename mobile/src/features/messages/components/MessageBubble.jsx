import { View } from 'react-native';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';

export function MessageBubble({ body, direction, numberOfLines }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.bubble, direction === 'out' ? styles.outgoing : styles.incoming]}>
      <ThemedText selectable={!numberOfLines} numberOfLines={numberOfLines}>
        {body}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, tones }) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  outgoing: {
    borderBottomRightRadius: spacing.xs,
    borderColor: tones.violet.border,
    backgroundColor: tones.violet.background,
  },
  incoming: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
