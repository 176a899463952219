import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { ApiError } from '../apiError.js';

const PARSE_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 1000;
const MAX_HEAP_MEGABYTES = 160;
const MAX_QUEUED_FILE_COUNT = 16;
const RETRY_AFTER_SECONDS = 10;

/**
 * A process, because a worker thread that exceeds its heap limit in one allocation aborts the whole
 * server, and a damaged workbook of 6 kB is enough to cause that.
 */
function startParserProcess(maxHeapMegabytes) {
  return fork(new URL('./parserProcess.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${maxHeapMegabytes}`, '--max-semi-space-size=4'],
    // The parsers keep wall times in local Date fields, and UTC has no daylight saving gaps.
    env: { TZ: 'UTC' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
}

function isRunning(child) {
  return (
    Boolean(child?.connected) &&
    !child.killed &&
    child.exitCode === null &&
    child.signalCode === null
  );
}

/** Returns the child's reply, or `{ isOverLimit: true }` when a signal ends the child first. */
async function sendTask(child, task, timeoutMs) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
  try {
    // A failed write means that the child has ended, which the exit event reports.
    child.send(task, () => {});
    return await Promise.race([
      once(child, 'message', { signal }).then(([reply]) => reply),
      once(child, 'exit', { signal }).then(([exitCode]) =>
        exitCode === null
          ? { isOverLimit: true }
          : { error: new Error(`Parser process exited with code ${exitCode}`) },
      ),
    ]);
  } finally {
    clearTimeout(timer);
    abortController.abort();
  }
}

/**
 * Returns `parseFile(parserName, buffer, settings)`, which runs a parser of parserProcess.js. One
 * child process parses one file at a time. It starts on demand and ends when idle.
 */
export function createFileParser({
  timeoutMs = PARSE_TIMEOUT_MS,
  maxHeapMegabytes = MAX_HEAP_MEGABYTES,
} = {}) {
  const queue = pLimit(1);
  let child = null;
  let idleTimer = null;

  async function runTask(task) {
    clearTimeout(idleTimer);
    if (!isRunning(child)) {
      child = startParserProcess(maxHeapMegabytes);
      await once(child, 'spawn');
    }
    try {
      return await sendTask(child, task, timeoutMs);
    } finally {
      idleTimer = setTimeout(() => child.kill(), IDLE_TIMEOUT_MS);
    }
  }

  return async function parseFile(parserName, buffer, settings) {
    if (queue.pendingCount >= MAX_QUEUED_FILE_COUNT) {
      const message = `${queue.pendingCount} files are waiting for the parser`;
      throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
    const { result, fileError, isOverLimit, error } = await queue(runTask, {
      parserName,
      buffer,
      settings,
    });
    if (isOverLimit) {
      const message = `parsing exceeded ${timeoutMs} ms or ${maxHeapMegabytes} MB`;
      throw new ApiError(422, 'file_too_complex', message);
    }
    if (fileError) {
      throw new ApiError(422, fileError.code, fileError.message, fileError.details);
    }
    if (error) {
      throw error;
    }
    return result;
  };
}
