import path from 'node:path';

export const MOBILE_DIRECTORY = path.dirname(import.meta.dirname);
export const REPOSITORY_DIRECTORY = path.dirname(MOBILE_DIRECTORY);
export const BUILD_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
export const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
export const REACT_NATIVE_CLI_PATH = path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js');
