/** Options of a long-running operation. */
export interface OperationOptions {
  /** Aborting makes the operation reject with `CancellationError`. */
  signal?: AbortSignal
  /** Receives the completed fraction, 0 to 1. */
  onProgress?: (fraction: number) => void
}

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

/** Returns the options for a step that covers the progress range from `start` to `end`. */
export function scaleProgress(
  { signal, onProgress }: OperationOptions,
  start: number,
  end: number
): OperationOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) }
}
