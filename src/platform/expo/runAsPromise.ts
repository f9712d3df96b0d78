/** Adapts a synchronous native call to an asynchronous interface: an exception becomes a rejection. */
export function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
