/** Rejects when `promise` has not settled in time. The native work behind it continues. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  operationName: string,
  timeoutMilliseconds: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMilliseconds} ms.`)),
      timeoutMilliseconds,
    );
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
