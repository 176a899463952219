const { Dimensions } = require('react-native');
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

// The preset reports a fontScale of 2, which selects the layouts for large text.
beforeEach(() => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
});

// Reanimated warns about each dependency array that @gorhom/bottom-sheet passes to its hooks.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native view handles, so each scrollable bottom sheet logs this.
const SCROLLABLE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== SCROLLABLE_HANDLE_WARNING) {
    logWarning(message, ...details);
  }
};

// These library components update from their own timers, which a test cannot wrap in act().
const SELF_UPDATING_COMPONENTS = ['Animated(View)', 'BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (message, ...details) => {
  const isActWarning = typeof message === 'string' && message.includes('not wrapped in act');
  if (!isActWarning || !SELF_UPDATING_COMPONENTS.includes(details[0])) {
    logError(message, ...details);
  }
};
