import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../design-system/components/ChipGroup.jsx';
import { DateTimeField } from '../../../design-system/components/DateTimeField.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { DATE_RANGE_OPTIONS } from '../dateRanges.js';

export function DateRangeField({ value, error, onChange }) {
  return (
    <View style={styles.fields}>
      <ChipGroup
        label="Created"
        options={DATE_RANGE_OPTIONS}
        value={value.preset}
        onChange={preset => onChange({ ...value, preset })}
      />
      {value.preset === 'custom' && (
        <>
          <DateTimeField
            label="From"
            mode="date"
            value={value.from}
            onChange={from => onChange({ ...value, from })}
          />
          <DateTimeField
            label="To"
            mode="date"
            hint="Both days are included."
            error={error}
            value={value.to}
            onChange={to => onChange({ ...value, to })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
