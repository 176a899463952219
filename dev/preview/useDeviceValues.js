import { useSyncExternalStore } from 'react';

export function useDeviceValues({ deviceState }) {
  return useSyncExternalStore(deviceState.subscribe, deviceState.getValues);
}
