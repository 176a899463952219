const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} = require('react-native-reanimated');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Reanimated warns about each dependency array that @gorhom/bottom-sheet passes to its hooks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
