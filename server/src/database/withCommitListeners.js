import { withTransaction } from './withTransaction.js';

/**
 * Calls callback({ client, afterCommit }) in a transaction and returns its result. The listeners
 * passed to afterCommit are called in order after the commit, and never after a rollback.
 */
export async function withCommitListeners(pool, callback) {
  const commitListeners = [];
  const result = await withTransaction(pool, client =>
    callback({ client, afterCommit: listener => commitListeners.push(listener) }),
  );
  for (const listener of commitListeners) {
    listener();
  }
  return result;
}
