import { BackHandler, TextInput } from 'react-native';

const backListeners = new Set();

/** Defines the React Native APIs that the app uses and react-native-web lacks. */
export function installRendererPolyfills() {
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

  BackHandler.addEventListener = (_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  };
}

/** Calls the back listeners newest first, as Android does. Returns whether one handled the press. */
export function dispatchBackPress() {
  return [...backListeners].reverse().some(listener => listener());
}

/** A browser scrolls a view with `overflow: hidden` to reveal a focused input. A phone never does. */
function resetClippedViewScroll({ target }) {
  if (target instanceof Element && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}
