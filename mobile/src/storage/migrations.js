import { StorageError } from './database.js';

const VERSION_KEY = 'version';

/** Element n is an async function of the storage service that upgrades version n + 1 to n + 2. */
export const STORAGE_MIGRATIONS = [];

/** Upgrades the device's storage to the current version. Returns whether it was empty. */
export async function migrateStorage(storage, deviceDatabase, migrations) {
  const currentVersion = migrations.length + 1;
  const storedVersion = await deviceDatabase.readValue(VERSION_KEY);
  if (storedVersion === null) {
    await deviceDatabase.writeValue(VERSION_KEY, currentVersion);
    return { isNewInstallation: true };
  }
  if (storedVersion > currentVersion) {
    throw new StorageError(
      'storage_version_unsupported',
      `storage version ${storedVersion} is newer than the supported version ${currentVersion}`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](storage);
    await deviceDatabase.writeValue(VERSION_KEY, version + 1);
  }
  return { isNewInstallation: false };
}
