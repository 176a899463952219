// Workers inherit this. A half-hour offset exposes code that confuses local time with UTC.
process.env.TZ = 'Asia/Kolkata';

// Name prefixes of the dependencies that publish ES modules, JSX, Flow or TypeScript.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro loads these sources too. The worklets plugin misses worklets in their CommonJS builds.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    },
    transform: { '\\.(jsx|mjs)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.cjs'],
    testMatch,
  };
}

module.exports = {
  // The first render of a screen transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  projects: [
    // Logic tests do not depend on the platform, so only this project runs them.
    createProject('ios', ['<rootDir>/**/*.test.{js,jsx}']),
    createProject('android', ['<rootDir>/**/*.test.jsx', '<rootDir>/src/native/**/*.test.js']),
  ],
};
