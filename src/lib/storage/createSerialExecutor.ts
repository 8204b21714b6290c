export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a function that runs tasks one at a time, in call order, even after one rejects. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
