import type { OperationOptions } from './cancellation'

/** Runs `operation` while showing its progress under the translated `title`, and settles as it does. */
export type OperationRunner = <Result>(
  title: string,
  operation: (options: Required<OperationOptions>) => Promise<Result>
) => Promise<Result>
