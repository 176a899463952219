import { openDB } from 'idb';

const STORE_NAME = 'values';

/** A storage backend on IndexedDB, because localStorage holds only about 5 MB. */
export function createIndexedDbBackend(namePrefix) {
  return function openDatabase(name) {
    const connection = openDB(`${namePrefix}/${name}`, 1, {
      upgrade: database => database.createObjectStore(STORE_NAME),
    });

    async function runTransaction(mode, createRequests) {
      const transaction = (await connection).transaction(STORE_NAME, mode);
      const requests = Promise.all(createRequests(transaction.store));
      const [results] = await Promise.all([requests, transaction.done]);
      return results;
    }

    return {
      getAllKeys: async () => (await connection).getAllKeys(STORE_NAME),
      async getMany(keys) {
        const values = await runTransaction('readonly', store => keys.map(key => store.get(key)));
        return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
      },
      setMany: entries =>
        runTransaction('readwrite', store =>
          Object.entries(entries).map(([key, value]) => store.put(value, key)),
        ),
      removeMany: keys => runTransaction('readwrite', store => keys.map(key => store.delete(key))),
      clear: async () => (await connection).clear(STORE_NAME),
    };
  };
}
