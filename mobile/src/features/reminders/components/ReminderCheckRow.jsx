import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { IconTile } from '../../../design-system/components/IconTile.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';

const TONES_BY_RESULT = { passed: 'green', failed: 'amber', unknown: 'slate' };

export function ReminderCheckRow({ check }) {
  const { title, icon, result, statusLabel, explanation, steps = [], fix } = check;
  const dispatchWithToast = useDispatchWithToast();
  const tone = TONES_BY_RESULT[result];

  return (
    <View style={styles.row}>
      <View accessible aria-label={`${title}: ${statusLabel}`} style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titleLine}>
          <ThemedText variant="bodyBold">{title}</ThemedText>
          <Badge label={statusLabel} tone={tone} />
        </View>
      </View>
      {explanation ? <ThemedText>{explanation}</ThemedText> : null}
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <ThemedText variant="bodyBold" color="textAccent" style={styles.stepNumber}>
            {index + 1}.
          </ThemedText>
          <ThemedText color="textSecondary" style={styles.stepText}>
            {step}
          </ThemedText>
        </View>
      ))}
      {fix && (
        <Button
          label={fix.label}
          variant="tinted"
          style={styles.button}
          onPress={() => dispatchWithToast(fix.createThunk())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  step: { flexDirection: 'row', gap: spacing.xs },
  stepNumber: { minWidth: spacing.lg },
  stepText: { flex: 1 },
  button: { marginVertical: spacing.xs },
});
