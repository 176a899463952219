import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';

/** `progress` is clamped to 0..1; NaN, as from 0 / 0, counts as 0. `label` is the accessible name. */
export function ProgressBar({ progress, label }) {
  const { solid } = useTheme().tones.violet;
  const styles = useThemedStyles(createStyles);
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: solid }]} />
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
