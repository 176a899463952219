import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../design-system/components/ChipGroup.jsx';
import { DateTimeField } from '../../../design-system/components/DateTimeField.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useNow } from '../../../hooks/useNow.js';
import { TIME_PRESETS } from '../timePresets.js';

const NO_TIME_PRESET = { value: 'none', label: 'None', getDueAt: () => null };

/** value is a timestamp or null. With optional, the chip "None" sets null and hides the pickers. */
export function FollowUpTimeField({ label = 'When', value, onChange, error, optional = false }) {
  const now = useNow();
  // "In 1 hour" moves with the clock, so comparing times cannot tell that it was chosen.
  const [lastChoice, setLastChoice] = useState(null);
  const presets = optional ? [NO_TIME_PRESET, ...TIME_PRESETS] : TIME_PRESETS;
  const selectedPreset =
    lastChoice && lastChoice.dueAt === value
      ? lastChoice.preset
      : presets.find(preset => preset.getDueAt(now) === value);

  function choosePreset(presetValue) {
    const preset = presets.find(candidate => candidate.value === presetValue);
    const dueAt = preset.getDueAt(new Date().toISOString());
    setLastChoice({ preset, dueAt });
    onChange(dueAt);
  }

  return (
    <View style={styles.field}>
      <ChipGroup
        label={label}
        options={presets}
        value={selectedPreset?.value}
        onChange={choosePreset}
      />
      {(value !== null || !optional) && (
        <DateTimeField
          label="Due"
          value={value}
          onChange={onChange}
          minimumDate={new Date(now)}
          error={error}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
