import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';

function assertSelectableDate(date, { minimumDate, maximumDate }) {
  if (minimumDate && date < startOfDay(minimumDate)) {
    throw new RangeError(`date ${date.toISOString()} is before minimumDate`);
  }
  if (maximumDate && date > endOfDay(maximumDate)) {
    throw new RangeError(`date ${date.toISOString()} is after maximumDate`);
  }
}

/** The dialog renders nothing. In a component test, call the controls inside `act`. */
export function createFakeDateTimePicker() {
  let mountedProps = null;

  function Dialog(props) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return null;
  }

  function requireMountedProps() {
    if (mountedProps === null) {
      throw new Error('dateTimePicker.Dialog is not mounted');
    }
    return mountedProps;
  }

  return {
    service: { Dialog },
    controls: {
      getDateTimePickerProps: () => mountedProps,
      confirmDateTimePicker(date) {
        const props = requireMountedProps();
        if (props.mode === 'date') {
          assertSelectableDate(date, props);
        }
        props.onConfirm(date);
      },
      cancelDateTimePicker() {
        requireMountedProps().onCancel();
      },
    },
  };
}
