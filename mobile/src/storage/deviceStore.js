import { openDatabase } from './database.js';
import { migrateStorage, STORAGE_MIGRATIONS } from './migrations.js';

/** Holds the small JSON values that belong to no organization: the session and the preferences. */
export function createDeviceStore(storage) {
  const database = openDatabase(storage, 'device');
  const { runExclusive } = database;

  /** Stores computeValue(storedValue) and resolves to it. */
  function updateValue(key, computeValue) {
    return runExclusive(async () => {
      const value = computeValue(await database.readValue(key));
      await database.writeValue(key, value);
      return value;
    });
  }

  return {
    updateValue,
    migrate: () => runExclusive(() => migrateStorage(storage, database, STORAGE_MIGRATIONS)),
    readValue: key => runExclusive(() => database.readValue(key)),
    writeValue: (key, value) => runExclusive(() => database.writeValue(key, value)),
    removeValue: key => runExclusive(() => database.removeKeys([key])),
    close: database.close,
  };
}
