export function createFakeBackgroundFetch() {
  let registeredTask = null;

  return {
    service: {
      async registerTask(task) {
        registeredTask = task;
      },
    },
    controls: {
      async runBackgroundFetch() {
        if (registeredTask === null) {
          throw new Error('backgroundFetch.registerTask has not been called in this process');
        }
        await registeredTask();
      },
    },
    resetProcessState() {
      registeredTask = null;
    },
  };
}
