import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { ApiError } from '../apiError.js';

const PARSE_TIMEOUT_MS = 60_000;
const MAX_HEAP_MEGABYTES = 224;
const MAX_QUEUED_FILE_COUNT = 16;
const RETRY_AFTER_SECONDS = 10;

/**
 * Returns `parseFile(parserName, buffer, settings)`, which runs a parser of parserWorker.js. One
 * thread parses one file at a time, which bounds the memory of a server process. The thread starts
 * on demand and does not keep the process alive.
 */
export function createFileParser({
  timeoutMs = PARSE_TIMEOUT_MS,
  maxHeapMegabytes = MAX_HEAP_MEGABYTES,
} = {}) {
  const threadPool = new Piscina({
    filename: new URL('./parserWorker.js', import.meta.url).href,
    name: 'runParser',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5000,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes, maxYoungGenerationSizeMb: 16 },
  });
  // Files wait here instead of in Piscina's queue, so that waiting does not count towards timeoutMs.
  const queue = pLimit(1);

  async function runTask(task) {
    try {
      return await threadPool.run(task, { signal: AbortSignal.timeout(timeoutMs) });
    } catch (error) {
      if (error.name === 'AbortError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
        const message = `parsing exceeded ${timeoutMs} ms or ${maxHeapMegabytes} MB`;
        throw new ApiError(422, 'file_too_complex', message);
      }
      throw error;
    }
  }

  return async function parseFile(parserName, buffer, settings) {
    if (queue.pendingCount >= MAX_QUEUED_FILE_COUNT) {
      throw new ApiError(
        429,
        'rate_limited',
        `${queue.pendingCount} files are waiting for the parser`,
        {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        },
      );
    }
    const { result, fileError } = await queue(runTask, { parserName, bytes: buffer, settings });
    if (fileError) {
      throw new ApiError(422, fileError.code, fileError.message, fileError.details);
    }
    return result;
  };
}
