import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { ScalePressable } from './ScalePressable.jsx';

export function Card({ onPress, padded = true, selected = false, style, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, padded && styles.padded, selected && styles.selected, style];

  if (onPress) {
    return <ScalePressable haptic="selection" onPress={onPress} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

const createStyles = ({ colors, elevation, radii, spacing }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...elevation.card,
  },
  padded: { padding: spacing.lg },
  selected: { borderColor: colors.textAccent, boxShadow: `inset 0 0 0 1px ${colors.textAccent}` },
});
