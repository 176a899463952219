import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

const MONDAY = 1;

/**
 * Opens the system dialog once per mode. The library's own component reopens it whenever a callback
 * prop changes, which would reset the user's selection on each render of the parent.
 */
export function AndroidDateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));
  const handleConfirm = useEffectEvent(date => onConfirm(date));
  const handleCancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    // The library also reports the cleanup's dismissal through onDismiss.
    let isOpen = true;
    function cancelIfOpen() {
      if (isOpen) {
        handleCancel();
      }
    }

    DateTimePickerAndroid.open({
      ...getDateOptions(),
      mode,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: cancelIfOpen,
      onError(error) {
        console.error(`DateTimePickerAndroid.open failed for mode ${mode}`, error);
        cancelIfOpen();
      },
    });
    return () => {
      isOpen = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
