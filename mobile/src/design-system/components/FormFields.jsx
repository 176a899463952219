import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from './ChipGroup.jsx';
import { DateTimeField } from './DateTimeField.jsx';
import { SelectField } from './SelectField.jsx';
import { TextField } from './TextField.jsx';

export function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef(null);
  // react-hook-form needs the input for setFocus and to focus the first invalid field.
  useImperativeHandle(field.ref, () => inputRef.current);

  return (
    <TextField
      ref={inputRef}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

function useValueFieldProps({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    ...fieldProps,
  };
}

export function FormChipGroup(props) {
  return <ChipGroup {...useValueFieldProps(props)} />;
}

export function FormSelectField(props) {
  return <SelectField {...useValueFieldProps(props)} />;
}

export function FormDateTimeField(props) {
  return <DateTimeField {...useValueFieldProps(props)} />;
}
