import { useRef, useState } from 'react';

/** Returns [runAction, isPending]. runAction does nothing while the promise of `action` is pending. */
export function usePendingAction(action) {
  // A second tap can arrive before the state update renders, so the guard reads a ref.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...args) {
    if (isPendingRef.current) {
      return;
    }
    const result = action(...args);
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
