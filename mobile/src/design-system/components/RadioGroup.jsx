import { View } from 'react-native';
import { FieldContainer } from './FieldContainer.jsx';
import { OptionRow } from './OptionRow.jsx';
import { SettingsGroup } from './SettingsGroup.jsx';

export function RadioGroup({ label, hint, options, value, onChange }) {
  return (
    <FieldContainer label={label} hint={hint}>
      <View role="radiogroup" aria-label={label}>
        <SettingsGroup>
          {options.map(option => (
            <OptionRow
              key={option.value}
              option={option}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </SettingsGroup>
      </View>
    </FieldContainer>
  );
}
