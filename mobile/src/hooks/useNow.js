import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsAppActive } from '../app/deviceSlice.js';

const MINUTE_MS = 60_000;

/** Returns the current timestamp, refreshed at each full minute and on return to the foreground. */
export function useNow() {
  const [now, setNow] = useState(() => new Date().toISOString());
  const isAppActive = useSelector(selectIsAppActive);

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    const nextMinute = (Math.floor(Date.parse(now) / MINUTE_MS) + 1) * MINUTE_MS;
    const delay = Math.min(MINUTE_MS, Math.max(1, nextMinute - Date.now()));
    const timer = setTimeout(() => setNow(new Date().toISOString()), delay);
    return () => clearTimeout(timer);
  }, [isAppActive, now]);

  return now;
}
