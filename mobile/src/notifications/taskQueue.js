/**
 * Returns enqueueTask(task), which runs async functions one at a time and resolves to the result of
 * task. A function that is already waiting is not added again; its callers share that run.
 */
export function createTaskQueue() {
  const waitingRuns = new Map();
  let lastRun = Promise.resolve();

  return function enqueueTask(task) {
    if (!waitingRuns.has(task)) {
      const run = lastRun.then(() => {
        waitingRuns.delete(task);
        return task();
      });
      waitingRuns.set(task, run);
      lastRun = run.catch(() => {});
    }
    return waitingRuns.get(task);
  };
}
