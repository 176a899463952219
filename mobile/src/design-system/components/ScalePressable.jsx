import { useContext } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { HapticsContext } from '../contexts.js';
import { motion } from '../tokens/motion.js';

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.45;

/** The base of every control. `haptic` is selection, impact, success, or null for none. */
export function ScalePressable({
  role = 'button',
  haptic = 'impact',
  disabled = false,
  onPress,
  onLongPress,
  style,
  ...pressableProps
}) {
  const haptics = useContext(HapticsContext);
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressedScale;
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const { pressedOpacity } = motion;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * interpolate(pressProgress.get(), [0, 1], [1, pressedOpacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function animatePress(progress) {
    pressProgress.set(withTiming(progress, { duration: motion.durationMs.fast }));
  }

  function handlePress() {
    if (haptic) {
      haptics?.triggerFeedback(haptic);
    }
    onPress?.();
  }

  function handleLongPress() {
    haptics?.triggerFeedback('impact');
    onLongPress();
  }

  return (
    <ReanimatedPressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onLongPress={onLongPress ? handleLongPress : undefined}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
