const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro resolves files only in mobile/ and these directories, which excludes dev/ and server/.
  watchFolders: [path.join(__dirname, '../domain'), path.join(__dirname, '../node_modules')],
});
