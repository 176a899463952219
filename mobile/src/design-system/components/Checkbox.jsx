import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../tokens/layout.js';
import { RowText } from './RowText.jsx';
import { ScalePressable } from './ScalePressable.jsx';
import { SelectionMark } from './SelectionMark.jsx';

export function Checkbox({ label, description, checked, onChange, disabled, style }) {
  return (
    <ScalePressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={description}
      haptic="selection"
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <SelectionMark checked={checked} />
      <RowText label={label} description={description} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
