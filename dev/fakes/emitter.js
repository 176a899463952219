/** A listener set for one event. `node:events` is unavailable in the browser. */
export function createEmitter() {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Calls the listeners synchronously, and resolves when the promises they return have. */
    async emit(...values) {
      await Promise.all([...listeners].map(listener => listener(...values)));
    },
    removeListeners: () => listeners.clear(),
  };
}
