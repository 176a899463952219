import { View } from 'react-native';
import { FieldContainer } from '../../../design-system/components/FieldContainer.jsx';
import { OptionRow } from '../../../design-system/components/OptionRow.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';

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
