/** Returns `enqueueTask(runTask)`, which runs tasks in order. A failed task does not stop the next. */
export function createSerialQueue() {
  let lastTask = null;

  return function enqueueTask(runTask) {
    lastTask = Promise.allSettled([lastTask]).then(() => runTask());
    return lastTask;
  };
}
