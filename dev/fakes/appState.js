import { createEmitter } from './emitter.js';

export function createFakeAppState(deviceState) {
  const changes = createEmitter();

  // A process that the system starts for a headless task reports 'background'.
  const getState = () => (deviceState.getValues().appStatus === 'active' ? 'active' : 'background');

  function setAppStatus(appStatus) {
    if (appStatus !== deviceState.getValues().appStatus) {
      deviceState.setValues({ appStatus, foregroundUrl: null });
      changes.emit(getState());
    }
  }

  return {
    service: { getState, subscribe: changes.subscribe },
    controls: {
      leaveApp: () => setAppStatus('background'),
      returnToApp: () => setAppStatus('active'),
    },
    resetProcessState: changes.removeListeners,
  };
}
