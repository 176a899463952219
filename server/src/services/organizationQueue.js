import pLimit from 'p-limit';
import { ApiError } from '../apiError.js';

const MAX_PENDING_WRITE_COUNT = 500;

const queuesByPool = new WeakMap();

/**
 * Runs the tasks of one organization one at a time, so that an organization whose clock is locked
 * occupies at most one connection of pool.
 */
export async function enqueueOrganizationTask(pool, orgId, task) {
  const queueByOrgId = queuesByPool.get(pool) ?? new Map();
  queuesByPool.set(pool, queueByOrgId);
  const queue = queueByOrgId.get(orgId) ?? { runTask: pLimit(1), taskCount: 0 };
  queueByOrgId.set(orgId, queue);

  if (queue.taskCount >= MAX_PENDING_WRITE_COUNT) {
    const message = `Organization ${orgId} has ${queue.taskCount} pending writes`;
    throw new ApiError(503, 'service_unavailable', message);
  }
  queue.taskCount += 1;
  try {
    return await queue.runTask(task);
  } finally {
    queue.taskCount -= 1;
    if (queue.taskCount === 0) {
      queueByOrgId.delete(orgId);
    }
  }
}
