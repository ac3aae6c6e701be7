import { throwIfAborted } from './cancellation'

const SLICE_DURATION_MS = 8
const STYLUS_DOWN_SLICE_DURATION_MS = 3

/** `visible` tasks run first. `background` tasks also wait while the stylus is down. */
export type TaskPriority = 'visible' | 'background'

export interface TaskOptions {
  priority: TaskPriority
  signal?: AbortSignal
}

/** Runs long work on the JavaScript thread in short slices, so that input events are not delayed. */
export interface Scheduler {
  /** Advances `steps` until it returns. Each step should take about a millisecond or less. */
  runTask<Result>(steps: Iterator<unknown, Result>, options: TaskOptions): Promise<Result>
  /** For asynchronous loops: resolves in a later slice. */
  waitForSlice(options: TaskOptions): Promise<void>
  setStylusDown(isDown: boolean): void
}

/** Runs one step and returns whether the task has settled. */
type TaskStep = () => boolean

export function createScheduler(): Scheduler {
  const queues: Record<TaskPriority, TaskStep[]> = { visible: [], background: [] }
  let isStylusDown = false
  let isSliceRequested = false

  function findRunnableQueue(): TaskStep[] | null {
    if (queues.visible.length > 0) return queues.visible
    return !isStylusDown && queues.background.length > 0 ? queues.background : null
  }

  function requestSlice(): void {
    if (isSliceRequested || !findRunnableQueue()) return
    isSliceRequested = true
    setTimeout(runSlice, 0)
  }

  function runSlice(): void {
    // A zero timeout can last until the next frame. Requested first, it elapses during this slice.
    isSliceRequested = false
    requestSlice()
    const deadlineMs =
      performance.now() + (isStylusDown ? STYLUS_DOWN_SLICE_DURATION_MS : SLICE_DURATION_MS)
    for (let queue = findRunnableQueue(); queue; queue = findRunnableQueue()) {
      if (queue[0]()) queue.shift()
      if (performance.now() >= deadlineMs) break
    }
  }

  function runTask<Result>(
    steps: Iterator<unknown, Result>,
    { priority, signal }: TaskOptions
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      queues[priority].push(() => {
        try {
          // Runs the generator's `finally` blocks.
          if (signal?.aborted) steps.return?.()
          throwIfAborted(signal)
          const step = steps.next()
          if (step.done) resolve(step.value)
          return step.done === true
        } catch (error) {
          reject(error)
          return true
        }
      })
      requestSlice()
    })
  }

  return {
    runTask,
    waitForSlice: (options) => runTask<void>([].values(), options),
    setStylusDown(isDown) {
      isStylusDown = isDown
      requestSlice()
    },
  }
}
