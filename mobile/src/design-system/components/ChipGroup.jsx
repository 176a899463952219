import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { toggleValue } from '../selection.js';
import { spacing } from '../tokens/layout.js';
import { Chip } from './Chip.jsx';
import { FieldContainer } from './FieldContainer.jsx';

/** With `multiple`, `value` is an array. An option is { value, label, tone, icon, disabled }. */
export function ChipGroup({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  multiple = false,
  style,
}) {
  const selectedValues = multiple ? value : [value];

  return (
    <FieldContainer label={label} hint={hint} error={error} style={[styles.field, style]}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map(option => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              label={option.label}
              tone={option.tone}
              icon={multiple && isSelected ? Check : option.icon}
              disabled={option.disabled}
              selected={isSelected}
              onPress={() => onChange(multiple ? toggleValue(value, option.value) : option.value)}
            />
          );
        })}
      </View>
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
