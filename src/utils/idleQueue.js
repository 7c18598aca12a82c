const IDLE_TIMEOUT_MS = 1000;

/**
 * Returns startWhenIdle(startTask). Both it and startTask return a stop function.
 * Pending tasks start together, so that the store batches their notifications.
 */
export const createIdleQueue = () => {
  const pendingTasks = new Set();

  const startPendingTasks = () =>
    pendingTasks.forEach(task => {
      pendingTasks.delete(task);
      task.stopTask = task.startTask();
    });

  return startTask => {
    const task = {startTask, stopTask: () => pendingTasks.delete(task)};
    if (pendingTasks.size === 0) {
      requestIdleCallback(startPendingTasks, {timeout: IDLE_TIMEOUT_MS});
    }
    pendingTasks.add(task);
    return () => task.stopTask();
  };
};
