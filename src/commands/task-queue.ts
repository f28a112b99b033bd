/** Runs tasks one at a time, in order, and synchronously while it is idle. */
export class TaskQueue {
  private tail: Promise<void> | null = null;

  run<Result>(task: () => Promise<Result>): Promise<Result>;
  run<Result>(task: () => Result): Result | Promise<Result>;
  run(task: () => unknown): unknown {
    const result = this.tail ? this.tail.then(task) : task();
    if (result instanceof Promise) {
      const releaseQueue = (): void => {
        if (this.tail === tail) {
          this.tail = null;
        }
      };
      const tail = result.then(releaseQueue, releaseQueue);
      this.tail = tail;
    }
    return result;
  }
}
