import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { radii, spacing } from '../tokens/layout.js';
import { Button } from './Button.jsx';
import { ThemedText } from './ThemedText.jsx';

const MIN_CONTENT_WIDTH = 200;
const ICONS_BY_TONE = { red: CircleAlert, amber: TriangleAlert, green: CircleCheck };

/** `action` holds Button props. It moves below the message when both do not fit on one line. */
export function Banner({ message, title, tone = 'violet', icon, action, style }) {
  const { text, background, border } = useTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const Icon = icon ?? ICONS_BY_TONE[tone] ?? Info;

  return (
    <View style={[styles.banner, { backgroundColor: background, borderColor: border }, style]}>
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
      >
        <View style={styles.icon}>
          <Icon size={18} color={text} />
        </View>
        <View style={styles.texts}>
          {title ? (
            <ThemedText variant="bodyBold" tone={tone}>
              {title}
            </ThemedText>
          ) : null}
          {message ? <ThemedText>{message}</ThemedText> : null}
        </View>
      </View>
      {action && (
        <Button variant="text" size="small" tone={tone} style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 10 },
  icon: { paddingTop: spacing.xxs },
  texts: { flex: 1 },
  action: { marginLeft: 'auto', marginRight: -spacing.sm, marginVertical: -spacing.md },
});
