/**
 * Runs start(defer) and returns its result with a `close` function, which runs the deferred
 * callbacks in reverse order. If start throws, they run at once. Node 20 has no
 * AsyncDisposableStack.
 */
export async function startWithCleanup(start) {
  const callbacks = [];

  async function close() {
    while (callbacks.length > 0) {
      await callbacks.pop()();
    }
  }

  try {
    const result = await start(callback => callbacks.push(callback));
    return { ...result, close };
  } catch (error) {
    await close();
    throw error;
  }
}
