import type { Scheduler } from './createScheduler'

/** A task with at most this many steps completes before `startTask` returns. */
const SYNCHRONOUS_STEP_COUNT = 16

/** Runs one task at a time. Unlike a scheduler task, it can be completed synchronously. */
export interface IncrementalRunner {
  /** Flushes the previous task first. */
  startTask: (steps: Iterator<void, void>) => void
  /** Runs the remaining steps now. */
  flushTask: () => void
  /** Discards the remaining steps. A call from within a step has no effect. */
  cancelTask: () => void
}

export function createIncrementalRunner(
  scheduler: Scheduler,
  onError: (error: unknown) => void
): IncrementalRunner {
  let pendingSteps: Iterator<void, void> | null = null

  function runSteps(maxStepCount: number): void {
    for (let stepCount = 0; pendingSteps && stepCount < maxStepCount; stepCount++) {
      const steps: Iterator<void, void> = pendingSteps
      pendingSteps = null
      if (!steps.next().done) pendingSteps = steps
    }
  }

  function* runWhilePending(steps: Iterator<void, void>): Generator<void, void> {
    while (pendingSteps === steps) yield runSteps(1)
  }

  return {
    startTask(steps) {
      runSteps(Infinity)
      pendingSteps = steps
      runSteps(SYNCHRONOUS_STEP_COUNT)
      if (pendingSteps !== steps) return
      scheduler.runTask(runWhilePending(steps), { priority: 'visible' }).catch(onError)
    },
    flushTask: () => runSteps(Infinity),
    cancelTask() {
      pendingSteps = null
    },
  }
}
