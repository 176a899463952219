const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { devDependencies } = require('./package.json');

const defaultConfig = getDefaultConfig(__dirname);

// An optional dependency of react-native-calendars, for an agenda list that the app does not use.
const MOMENT_PATH_PATTERN = /[/\\]node_modules[/\\]moment[/\\]/;

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, MOMENT_PATH_PATTERN] },
  // Without the runtime's version, Babel copies its newer helpers into every module that uses them.
  transformer: { enableBabelRuntime: devDependencies['@babel/runtime'] },
  // Metro resolves files only in mobile/ and these directories, which excludes dev/ and server/.
  watchFolders: [path.join(__dirname, '../domain'), path.join(__dirname, '../node_modules')],
});
