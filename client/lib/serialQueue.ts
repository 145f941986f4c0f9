/** Runs asynchronous operations one at a time, in the order of the calls. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(operation, operation);
    this.tail = result;
    return result;
  }
}
