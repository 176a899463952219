import { NativeModules } from 'react-native';

/**
 * Returns notifee's real JavaScript with a spy on each method, so that its argument validation
 * still runs. Only the native module is replaced.
 */
export function createNotifeeWithSpies() {
  NativeModules.NotifeeApiModule = new Proxy(
    { ANDROID_API_LEVEL: 36 },
    { get: (constants, propertyName) => constants[propertyName] ?? (async () => {}) },
  );
  const library = jest.requireActual('@notifee/react-native');
  for (const [name, member] of Object.entries(library.default)) {
    if (typeof member === 'function') {
      library.default[name] = jest.fn(member);
    }
  }
  return library;
}
