export class CancellationError extends Error {
  override readonly name = 'CancellationError'

  constructor() {
    super('The operation was cancelled through its AbortSignal')
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError()
}
