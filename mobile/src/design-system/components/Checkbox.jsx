import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../tokens/layout.js';
import { RowText } from './RowText.jsx';
import { ScalePressable } from './ScalePressable.jsx';
import { SelectionMark } from './SelectionMark.jsx';

export function Checkbox({ label, checked, onChange }) {
  return (
    <ScalePressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      haptic="selection"
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <SelectionMark checked={checked} />
      <RowText label={label} />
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
