import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { ChipGroup } from '../../../design-system/components/ChipGroup.jsx';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useIsLargeText } from '../../../design-system/hooks/useIsLargeText.js';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { sizes, spacing } from '../../../design-system/tokens/layout.js';
import { LEAD_STATUS_OPTIONS } from '../leadOptions.js';

const STEPS = LEAD_STATUS_OPTIONS.filter(option => option.value !== 'lost');
const MARKER_SIZE = 28;
const MARKER_CENTER = MARKER_SIZE / 2;

/** Shows the statuses from new to converted. */
export function StatusStepper({ status, onChange }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const currentIndex = STEPS.findIndex(step => step.value === status);
  const colorName = status === 'converted' ? 'success' : 'textAccent';

  // Five large labels do not fit in one row.
  if (isLargeText) {
    return <ChipGroup options={STEPS} value={status} onChange={onChange} />;
  }
  return (
    <View role="radiogroup" aria-label="Status" style={styles.stepper}>
      <StepperTrack
        stepCount={STEPS.length}
        currentIndex={currentIndex}
        color={colors[colorName]}
      />
      {STEPS.map(({ value, label }, index) => (
        <ScalePressable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={index === currentIndex}
          haptic={value === 'converted' ? 'success' : 'selection'}
          onPress={() => onChange(value)}
          style={styles.step}
        >
          <StepMarker
            isComplete={index < currentIndex || status === 'converted'}
            isCurrent={index === currentIndex}
            color={colors[colorName]}
          />
          <ThemedText
            variant={index === currentIndex ? 'captionBold' : 'caption'}
            color={index === currentIndex ? colorName : 'textSecondary'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </ThemedText>
        </ScalePressable>
      ))}
    </View>
  );
}

function StepperTrack({ stepCount, currentIndex, color }) {
  const { colors } = useTheme();
  const getStepCenter = index => `${((index + 0.5) / stepCount) * 100}%`;
  const lineProps = { x1: getStepCenter(0), y1: MARKER_CENTER, y2: MARKER_CENTER, strokeWidth: 3 };

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={MARKER_SIZE}>
        <Line {...lineProps} x2={getStepCenter(stepCount - 1)} stroke={colors.border} />
        {currentIndex > 0 && (
          <Line {...lineProps} x2={getStepCenter(currentIndex)} stroke={color} />
        )}
      </Svg>
    </View>
  );
}

function StepMarker({ isComplete, isCurrent, color }) {
  const { colors } = useTheme();
  const center = { cx: MARKER_CENTER, cy: MARKER_CENTER };

  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} style={styles.marker}>
      {isCurrent && <Circle {...center} r={MARKER_CENTER} fill={color} fillOpacity={0.2} />}
      <Circle
        {...center}
        r={isComplete || isCurrent ? 9 : 7}
        fill={isComplete ? color : colors.surface}
        stroke={isComplete || isCurrent ? color : colors.borderStrong}
        strokeWidth={2}
      />
      {isCurrent && !isComplete && <Circle {...center} r={4.5} fill={color} />}
      {isComplete && (
        <Path
          d="M10 14.2l2.8 2.8 5.2-5.6"
          fill="none"
          stroke={colors.surface}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', marginHorizontal: -spacing.md },
  step: { flex: 1, minHeight: sizes.touchTarget, gap: spacing.xs },
  marker: { alignSelf: 'center' },
  // At 320 points the longest labels are wider than a step, and their neighbours are narrower.
  label: { marginHorizontal: -spacing.xs, maxWidth: '120%', fontSize: 11, letterSpacing: -0.3 },
});
