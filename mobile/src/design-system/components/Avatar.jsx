import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { getInitials } from '../initials.js';
import { radii } from '../tokens/layout.js';
import { ThemedText } from './ThemedText.jsx';

// Red and slate would read as an error and as an inactive person.
const AVATAR_TONES = ['violet', 'amber', 'cyan', 'green', 'blue', 'pink'];

function getToneForName(name) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** Decorative: the name must also appear as text or in the parent's accessibility label. */
export function Avatar({ name, size = 44, tone }) {
  const initials = getInitials(name ?? '');
  const toneName = tone ?? (name ? getToneForName(name) : 'slate');
  const { text, background } = useTheme().tones[toneName];
  const textSize = { fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.56) };

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      {initials ? (
        <ThemedText variant="captionBold" tone={toneName} allowFontScaling={false} style={textSize}>
          {initials}
        </ThemedText>
      ) : (
        <User size={size / 2} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
