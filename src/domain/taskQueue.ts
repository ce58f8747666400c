export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time in call order. A rejected task does not affect later ones. */
export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
