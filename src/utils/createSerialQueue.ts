export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>

/** Returns a function that starts each operation after all earlier ones have settled. */
export function createSerialQueue(): SerialQueue {
  let lastOperation: Promise<unknown> = Promise.resolve()
  return (operation) => {
    const result = lastOperation.then(operation)
    lastOperation = result.catch(() => undefined)
    return result
  }
}
