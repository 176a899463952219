import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

/**
 * Like useSelector, but keeps the last value while the screen is not focused. A tab stays mounted, and
 * would otherwise scan all records after each edit elsewhere. selector must be memoized.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(undefined);
  const value = useSelector(state =>
    isFocused || lastValue === undefined ? selector(state) : lastValue,
  );
  if (value !== lastValue) {
    setLastValue(value);
  }
  return value;
}
