import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/layout.js';
import { Chip } from './Chip.jsx';
import { FieldContainer } from './FieldContainer.jsx';

/** An option is { value, label, tone, icon, disabled }. */
export function ChipGroup({ label, hint, error, options, value, onChange }) {
  return (
    <FieldContainer label={label} hint={hint} error={error} style={styles.field}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            tone={option.tone}
            icon={option.icon}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
