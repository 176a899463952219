import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { Card } from './Card.jsx';

const PULSE_DURATION_MS = 800;

/** Pulsing cards in the shape of a list. Reanimated skips the pulse under reduced motion. */
export function LoadingSkeleton({ rowCount = 4, label = 'Loading', style }) {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[styles.list, style, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.shape, styles.avatar]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.caption]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radii.pill, backgroundColor: colors.skeleton },
  avatar: { width: 44, height: 44 },
  title: { width: '68%', height: 14 },
  caption: { width: '42%', height: 10 },
});
