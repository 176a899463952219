import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runNode } from './projectFiles.js';

const CODEGEN_NAME_BY_PACKAGE = {
  '@react-native-async-storage/async-storage': 'AsyncStorageSpec',
  '@react-native-clipboard/clipboard': 'rnclipboard',
  '@react-native-community/datetimepicker': 'RNDateTimePickerCGen',
  '@react-native-community/netinfo': 'RNCNetInfoSpec',
  '@react-native-documents/picker': 'rndocumentpickerCGen',
  'react-native-background-fetch': 'RNBackgroundFetchSpec',
  'react-native-bootsplash': 'RNBootSplashSpec',
  'react-native-gesture-handler': 'rngesturehandler_codegen',
  'react-native-get-random-values': 'RNGetRandomValuesSpec',
  'react-native-haptic-feedback': 'RNHapticFeedbackSpec',
  'react-native-keychain': 'RNKeychainSpec',
  'react-native-reanimated': 'rnreanimated',
  'react-native-safe-area-context': 'safeareacontext',
  'react-native-screens': 'rnscreens',
  'react-native-share': 'RNShareSpec',
  'react-native-svg': 'rnsvg',
  'react-native-worklets': 'rnworklets',
};
// notifee has no codegen specification and runs through the interoperability layer.
const NATIVE_PACKAGE_NAMES = ['@notifee/react-native', ...Object.keys(CODEGEN_NAME_BY_PACKAGE)];

test.each(['android', 'ios'])('autolinking finds every native package for %s', platform => {
  const { dependencies } = JSON.parse(runNode(['../node_modules/react-native/cli.js', 'config']));

  const linkedPackageNames = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );

  expect(linkedPackageNames.sort()).toEqual(NATIVE_PACKAGE_NAMES);
});

describe('codegen', () => {
  let outputDirectory;

  beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'leadlark-codegen-'));
  });

  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  test.each(['android', 'ios'])('generates a header for every specification for %s', platform => {
    const expectedFileNames = Object.values(CODEGEN_NAME_BY_PACKAGE).map(name => `${name}.h`);

    runNode(
      [
        '../node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        '--forceOutputPath',
      ],
      { TMPDIR: outputDirectory },
    );

    const fileNames = readdirSync(outputDirectory, { recursive: true }).map(filePath =>
      path.basename(filePath),
    );
    expect(fileNames).toEqual(expect.arrayContaining(expectedFileNames));
  });
});
