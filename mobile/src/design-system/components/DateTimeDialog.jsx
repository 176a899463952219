import { set } from 'date-fns/set';
import { useContext } from 'react';
import { DateTimePickerContext } from '../contexts.js';
import { useTheme } from '../hooks/useTheme.js';

/**
 * The platform's picker, open while mounted. `onConfirm` receives the Date `value` with only its
 * day (mode "date") or only its hours and minutes (mode "time") replaced.
 */
export function DateTimeDialog({ mode, value, onConfirm, ...dialogProps }) {
  const { Dialog } = useContext(DateTimePickerContext);
  const { colorScheme } = useTheme();

  function handleConfirm(pickedDate) {
    const [day, time] = mode === 'date' ? [pickedDate, value] : [value, pickedDate];
    onConfirm(
      set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 }),
    );
  }

  return (
    <Dialog
      mode={mode}
      value={value}
      colorScheme={colorScheme}
      onConfirm={handleConfirm}
      {...dialogProps}
    />
  );
}
