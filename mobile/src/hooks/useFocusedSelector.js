import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

/**
 * Like useSelector, but keeps its last result while the screen is not focused. A tab stays mounted, and
 * would otherwise scan all records after each edit on another screen. selector must be memoized.
 */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  const lastResultRef = useRef(undefined);
  const result = useSelector(state =>
    isFocused || lastResultRef.current === undefined ? selector(state) : lastResultRef.current,
  );
  useEffect(() => {
    lastResultRef.current = result;
  });
  return result;
}
