export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that starts each task after the previous one has settled. */
export function createTaskQueue(): TaskQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
