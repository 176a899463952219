import { createRuntime } from '@leadlark/mobile/src/app/createRuntime.js';

/**
 * One process of the app. Its requests wait in `requests` as `{ config, resolve }`. Once it has
 * crashed, no write to its storage or keychain takes effect or returns.
 */
export function createAppProcess(services) {
  const { keychain, storage } = services;
  const requests = [];
  let remainingWriteCount = Infinity;

  function guardWrite(write) {
    return argument => {
      remainingWriteCount -= 1;
      return remainingWriteCount < 0 ? new Promise(() => {}) : write(argument);
    };
  }

  function openDatabase(name) {
    const database = storage.openDatabase(name);
    return {
      ...database,
      setMany: guardWrite(database.setMany),
      removeMany: guardWrite(database.removeMany),
      clear: guardWrite(database.clear),
    };
  }

  const runtime = createRuntime({
    apiUrl: 'https://leadlark.test',
    services: {
      ...services,
      httpAdapter: config => new Promise(resolve => requests.push({ config, resolve })),
      storage: { openDatabase },
      keychain: {
        ...keychain,
        setRefreshToken: guardWrite(keychain.setRefreshToken),
        clearRefreshToken: guardWrite(keychain.clearRefreshToken),
      },
    },
  });

  return {
    runtime,
    requests,
    hasCrashed: () => remainingWriteCount < 0,
    crashAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
