import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';

/** A decorative icon on a tinted, rounded square. */
export function IconTile({ icon: Icon, tone = 'violet', size = 36 }) {
  const { text, background } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.3) };

  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: background }]}>
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
