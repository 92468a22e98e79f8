/** Runs asynchronous tasks one at a time, in the order of their submission. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();
  private readonly waitingTasks = new Map<string, Promise<unknown>>();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller handles a rejection through `result`; the next task runs regardless.
    this.lastTask = result.catch(() => {});
    return result;
  }

  /** Like `run`, but shares the result of a task with this `name` that has not started yet. */
  coalesce<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
    const result =
      (this.waitingTasks.get(name) as Promise<Result> | undefined) ??
      this.run(() => {
        this.waitingTasks.delete(name);
        return task();
      });
    this.waitingTasks.set(name, result);
    return result;
  }
}
