import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { motion } from '../tokens/motion.js';
import { IconTile } from './IconTile.jsx';
import { rowStyles } from './rowStyles.js';
import { RowText } from './RowText.jsx';
import { ScalePressable } from './ScalePressable.jsx';

const THUMB_SIZE = 22;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;
const THUMB_ANIMATION = { duration: motion.durationMs.fast };

/** The whole row is the control, because the switch alone is smaller than a touch target. */
export function SwitchRow({ label, description, icon, tone, value, onChange }) {
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, THUMB_ANIMATION) }],
  }));

  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowText label={label} description={description} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ScalePressable>
  );
}

const createStyles = ({ colors, radii, tones }) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.controlInactive,
  },
  activeTrack: { backgroundColor: tones.violet.solid },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textOnPrimary,
  },
});
