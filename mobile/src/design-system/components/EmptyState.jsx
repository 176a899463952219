import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { Button } from './Button.jsx';
import { IconTile } from './IconTile.jsx';
import { ThemedText } from './ThemedText.jsx';

/** The actions hold Button props. `compact` suits a card or a section instead of a whole screen. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
  style,
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.container, !compact && styles.fullSize, style]}>
      {icon && (
        <View style={!compact && styles.iconFrame}>
          <IconTile icon={icon} tone={tone} size={compact ? 44 : 64} />
        </View>
      )}
      <View style={styles.texts}>
        <ThemedText role="heading" variant={compact ? 'bodyBold' : 'heading'} align="center">
          {title}
        </ThemedText>
        {message ? (
          <ThemedText color="textSecondary" align="center">
            {message}
          </ThemedText>
        ) : null}
      </View>
      {action && <Button variant={compact ? 'tinted' : 'primary'} {...action} />}
      {secondaryAction && (
        <Button variant="text" style={styles.secondaryAction} {...secondaryAction} />
      )}
    </View>
  );
}

const createStyles = ({ colors, elevation, spacing }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  fullSize: { flexGrow: 1, gap: spacing.xl, padding: spacing.xxl },
  iconFrame: {
    padding: spacing.sm,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...elevation.raised,
  },
  texts: { maxWidth: 320, gap: spacing.xs },
  secondaryAction: { marginTop: -spacing.sm },
});
