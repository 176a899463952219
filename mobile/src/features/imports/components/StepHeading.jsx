import { View } from 'react-native';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';

export function StepHeading({ steps, stepIndex }) {
  const styles = useThemedStyles(createStyles);
  const { title, instruction } = steps[stepIndex];

  return (
    <View style={styles.container}>
      <View style={styles.track}>
        {steps.map((step, index) => (
          <View key={step.name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
      <ThemedText variant="captionBold" color="textAccent">
        {`Step ${stepIndex + 1} of ${steps.length}`}
      </ThemedText>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary">{instruction}</ThemedText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, tones }) => ({
  container: { gap: spacing.xxs },
  track: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.skeleton },
  reached: { backgroundColor: tones.violet.solid },
});
