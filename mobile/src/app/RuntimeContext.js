import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the result of createRuntime. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
