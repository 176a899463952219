/** The system ends a background task after 30 seconds, and then runs the app's tasks less often. */
const BACKGROUND_TIMEOUT_MS = 20_000;

/** Resolves when promise does or when the timeout elapses. The work itself is not cancelled. */
export async function waitWithBackgroundTimeout(promise) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, BACKGROUND_TIMEOUT_MS);
  });
  try {
    await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
