import path from 'node:path';

export const MOBILE_DIRECTORY = path.dirname(import.meta.dirname);
export const REPOSITORY_DIRECTORY = path.dirname(MOBILE_DIRECTORY);
export const BUILD_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
