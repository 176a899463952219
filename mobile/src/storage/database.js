/** SQLite on older Android versions binds at most 999 variables in one statement. */
const MAX_KEYS_PER_CALL = 500;

/** Android reads about 2 MB per value. This many UTF-16 code units stay below 500 KB of UTF-8. */
const MAX_VALUE_LENGTH = 160_000;

export class StorageError extends Error {
  /** code is `storage_read_failed`, `storage_write_failed` or `storage_version_unsupported`. */
  constructor(code, message, cause) {
    super(message, { cause });
    this.name = 'StorageError';
    this.code = code;
  }
}

/** Serializes rows as one or more JSON arrays, each within the size limit of a value. */
export function serializeRows(rows) {
  const json = JSON.stringify(rows);
  if (json.length <= MAX_VALUE_LENGTH || rows.length === 1) {
    return [{ rows, json }];
  }
  const middleIndex = Math.ceil(rows.length / 2);
  return [...serializeRows(rows.slice(0, middleIndex)), ...serializeRows(rows.slice(middleIndex))];
}

export function splitIntoBatches(values, batchSize = MAX_KEYS_PER_CALL) {
  const batches = [];
  for (let index = 0; index < values.length; index += batchSize) {
    batches.push(values.slice(index, index + batchSize));
  }
  return batches;
}

/** Packs groups of entries into batches for writeBatch, without dividing any group. */
export function packBatches(entryGroups) {
  const batches = [];
  for (const entries of entryGroups) {
    const lastBatch = batches[batches.length - 1];
    if (lastBatch && lastBatch.length + entries.length <= MAX_KEYS_PER_CALL) {
      lastBatch.push(...entries);
    } else {
      batches.push([...entries]);
    }
  }
  return batches;
}

/** Opens a named key-value database whose values are JSON. */
export function openDatabase(storage, name) {
  const backend = storage.openDatabase(name);
  let lastTask = Promise.resolve();
  let isClosed = false;

  async function translateErrors(code, operation) {
    try {
      return await operation();
    } catch (error) {
      throw new StorageError(code, `${code} in database ${name}: ${error.message}`, error);
    }
  }

  /** Native storage calls have no guaranteed order, so each read-modify-write runs through here. */
  function runExclusive(task) {
    if (isClosed) {
      return Promise.reject(new StorageError('storage_write_failed', `database ${name} is closed`));
    }
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  }

  /** Returns the parsed values in the order of keys, with null for a missing key. */
  function readValues(keys) {
    return translateErrors('storage_read_failed', async () => {
      const values = [];
      for (const batch of splitIntoBatches(keys)) {
        const jsonByKey = await backend.getMany(batch);
        values.push(...batch.map(key => JSON.parse(jsonByKey[key])));
      }
      return values;
    });
  }

  /** Writes up to MAX_KEYS_PER_CALL `{ key, json }` entries atomically. */
  function writeBatch(entries) {
    const jsonByKey = Object.fromEntries(entries.map(({ key, json }) => [key, json]));
    return translateErrors('storage_write_failed', () => backend.setMany(jsonByKey));
  }

  function removeKeys(keys) {
    return translateErrors('storage_write_failed', async () => {
      for (const batch of splitIntoBatches(keys)) {
        await backend.removeMany(batch);
      }
    });
  }

  /** Refuses new tasks and resolves once the queued ones have finished. */
  function close() {
    isClosed = true;
    return lastTask;
  }

  return {
    runExclusive,
    readValues,
    writeBatch,
    removeKeys,
    close,
    readValue: async key => (await readValues([key]))[0],
    writeValue: (key, value) => writeBatch([{ key, json: JSON.stringify(value) }]),
    listKeys: () => translateErrors('storage_read_failed', () => backend.getAllKeys()),
    clear: () => translateErrors('storage_write_failed', () => backend.clear()),
  };
}
