/** Options of a long-running operation. */
export interface OperationOptions {
  /** Aborting makes the operation reject with `CancellationError`. */
  signal?: AbortSignal
  /** Receives the completed fraction, 0 to 1. */
  onProgress?: (fraction: number) => void
}

/** Runs `operation` while showing its progress under the translated `title`, and settles as it does. */
export type OperationRunner = <Result>(
  title: string,
  operation: (options: Required<OperationOptions>) => Promise<Result>
) => Promise<Result>

/** Returns the options for a step that covers the progress range from `start` to `end`. */
export function scaleProgress(
  { signal, onProgress }: OperationOptions,
  start: number,
  end: number
): OperationOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) }
}

/** Returns the options for step `stepIndex` of `stepCount` equal steps. */
export function scaleProgressToStep(
  options: OperationOptions,
  stepIndex: number,
  stepCount: number
): OperationOptions {
  return scaleProgress(options, stepIndex / stepCount, (stepIndex + 1) / stepCount)
}
