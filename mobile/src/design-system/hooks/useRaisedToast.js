import { useContext, useEffect } from 'react';
import { RaisedToastContext } from '../contexts.js';

/** A toast clears one bottom bar or floating button. While `isEnabled`, it clears both. */
export function useRaisedToast(isEnabled) {
  const { setIsRaised } = useContext(RaisedToastContext);

  useEffect(() => {
    setIsRaised(isEnabled);
    return () => setIsRaised(false);
  }, [isEnabled, setIsRaised]);
}
