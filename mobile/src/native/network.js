import NetInfo from '@react-native-community/netinfo';

/** isConnected is null while the connection type is unknown, which must not block a sync. */
function isOnline(state) {
  return state.isConnected !== false;
}

/** Call once: NetInfo.configure discards existing listeners. */
export function createNetwork() {
  // On iOS the reachability check would poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // NetInfo.fetch returns a cached state, which iOS does not update in the background.
    fetchIsOnline: async () => isOnline(await NetInfo.refresh()),
    subscribe: listener => NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}
