/** The first await enters the microtask queue, which Node empties before the next tick. */
async function drainMicrotasks() {
  await Promise.resolve();
  await new Promise(resolve => process.nextTick(resolve));
}

/** Replaces the named globals with those of a fake-timers clock. Returns the function that undoes it. */
export function replaceGlobals(clock, names) {
  const originalValues = Object.fromEntries(names.map(name => [name, globalThis[name]]));
  Object.assign(globalThis, Object.fromEntries(names.map(name => [name, clock[name]])));
  return () => Object.assign(globalThis, originalValues);
}

/**
 * Runs callback, and the promise callbacks that it causes, with the time and the timers of clock. No
 * I/O callback runs in between, so neither the server nor another device sees that clock.
 */
export async function runWithClock(clock, callback) {
  await drainMicrotasks();
  const restoreGlobals = replaceGlobals(clock, [
    'Date',
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
  ]);
  try {
    callback();
    await drainMicrotasks();
  } finally {
    restoreGlobals();
  }
}
