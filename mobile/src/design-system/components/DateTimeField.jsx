import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../tokens/layout.js';
import { DateTimeDialog } from './DateTimeDialog.jsx';
import { FieldButton } from './FieldButton.jsx';
import { FieldContainer } from './FieldContainer.jsx';

const PARTS = {
  date: { icon: Calendar, pattern: 'EEE, d MMM yyyy', placeholder: 'Choose date' },
  time: { icon: Clock, pattern: 'HH:mm', placeholder: 'Choose time' },
};

/** `mode` is date, time or datetime. `value` is an ISO string or null; the limits are Dates. */
export function DateTimeField({
  label,
  hint,
  error,
  mode = 'datetime',
  value,
  onChange,
  minimumDate,
  maximumDate,
  disabled,
  style,
}) {
  // Captured on opening, because Android's picker resets its selection when its value changes.
  const [dialogProps, setDialogProps] = useState(null);
  const partNames = mode === 'datetime' ? ['date', 'time'] : [mode];

  function openDialog(partName) {
    Keyboard.dismiss();
    const limits = partName === 'date' ? { minimumDate, maximumDate } : {};
    setDialogProps({ mode: partName, value: value ? new Date(value) : new Date(), ...limits });
  }

  function handleConfirm(date) {
    setDialogProps(null);
    onChange(date.toISOString());
  }

  return (
    <FieldContainer label={label} hint={hint} error={error} style={style}>
      <View style={styles.parts}>
        {partNames.map(partName => (
          <FieldButton
            key={partName}
            label={mode === 'datetime' ? `${label}, ${partName}` : label}
            valueText={value ? format(new Date(value), PARTS[partName].pattern) : ''}
            placeholder={PARTS[partName].placeholder}
            icon={PARTS[partName].icon}
            error={error}
            disabled={disabled}
            onPress={() => openDialog(partName)}
            style={styles.part}
          />
        ))}
      </View>
      {dialogProps && (
        <DateTimeDialog
          {...dialogProps}
          onConfirm={handleConfirm}
          onCancel={() => setDialogProps(null)}
        />
      )}
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  part: { flexGrow: 1, maxWidth: '100%' },
});
