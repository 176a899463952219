import { AppState } from 'react-native';

/** During launch, iOS can also report 'unknown' or null. */
function normalizeState(state) {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appState = {
  getState: () => normalizeState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};
