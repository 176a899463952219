import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ChoiceSheet } from './ChoiceSheet.jsx';
import { FieldButton } from './FieldButton.jsx';
import { FieldContainer } from './FieldContainer.jsx';

/** A field that opens a ChoiceSheet, which receives the remaining props. */
export function SelectField({
  label,
  hint,
  error,
  placeholder = 'Choose',
  icon,
  options,
  value,
  multiple = false,
  disabled,
  style,
  ...sheetProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = multiple ? value : [value];
  const selectedOptions = options.filter(option => selectedValues.includes(option.value));

  return (
    <FieldContainer label={label} hint={hint} error={error} style={style}>
      <FieldButton
        label={label}
        valueText={selectedOptions.map(option => option.label).join(', ')}
        placeholder={placeholder}
        error={error}
        tone={multiple ? undefined : selectedOptions[0]?.tone}
        icon={icon}
        trailingIcon={ChevronDown}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        multiple={multiple}
        {...sheetProps}
      />
    </FieldContainer>
  );
}
