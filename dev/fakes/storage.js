// Android reads a row through a cursor window of about 2 MB.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
// SQLite before 3.32 binds at most 999 variables, and a batch binds one per key.
const MAX_BATCH_KEY_COUNT = 999;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns an `openDatabase(name)` function whose databases are Maps. */
export function createMemoryBackend() {
  const databases = new Map();

  return function openDatabase(name) {
    if (!databases.has(name)) {
      databases.set(name, new Map());
    }
    const values = databases.get(name);
    return {
      getAllKeys: () => [...values.keys()],
      getMany: keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
      setMany: entries => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
      removeMany: keys => keys.forEach(key => values.delete(key)),
      clear: () => values.clear(),
    };
  };
}

function assertBatchSize(keys) {
  if (keys.length > MAX_BATCH_KEY_COUNT) {
    throw new Error(`keys.length must be at most ${MAX_BATCH_KEY_COUNT}, received ${keys.length}`);
  }
}

function assertStorableValue(key, value) {
  if (typeof value !== 'string') {
    throw new TypeError(`value of "${key}" must be a string, received ${typeof value}`);
  }
  // Encoding every value would distort the benchmarks that use this fake.
  const canExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (canExceedLimit && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
    throw new Error(`value of "${key}" must be at most ${MAX_VALUE_BYTES} bytes`);
  }
}

export function createFakeStorage(deviceState, openBackendDatabase = createMemoryBackend()) {
  function assertReadable() {
    if (deviceState.getValues().isStorageUnreadable) {
      throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    }
  }

  function assertFreeSpace() {
    if (deviceState.getValues().isStorageFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
  }

  function openDatabase(name) {
    const database = openBackendDatabase(name);
    return {
      async getAllKeys() {
        assertReadable();
        return database.getAllKeys();
      },
      async getMany(keys) {
        assertReadable();
        assertBatchSize(keys);
        return database.getMany(keys);
      },
      async setMany(entries) {
        assertFreeSpace();
        assertBatchSize(Object.keys(entries));
        Object.entries(entries).forEach(([key, value]) => assertStorableValue(key, value));
        await database.setMany(entries);
      },
      async removeMany(keys) {
        assertBatchSize(keys);
        await database.removeMany(keys);
      },
      async clear() {
        await database.clear();
      },
    };
  }

  return {
    service: { openDatabase },
    controls: {
      setStorageFull: isStorageFull => deviceState.setValues({ isStorageFull }),
      setStorageUnreadable: isStorageUnreadable => deviceState.setValues({ isStorageUnreadable }),
    },
  };
}
