import { createEmitter } from './emitter.js';

export function createFakeNetwork(deviceState) {
  const changes = createEmitter();

  return {
    service: {
      fetchIsOnline: async () => !deviceState.getValues().isAirplaneMode,
      subscribe: changes.subscribe,
    },
    controls: {
      setAirplaneMode(isAirplaneMode) {
        deviceState.setValues({ isAirplaneMode });
        changes.emit(!isAirplaneMode);
      },
    },
    resetProcessState: changes.removeListeners,
  };
}
