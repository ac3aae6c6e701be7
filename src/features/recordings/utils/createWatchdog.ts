const TICK_INTERVAL_MS = 500

export interface Watchdog {
  restartTimeout(timeoutMs: number): void
  cancelTimeout(): void
}

/**
 * Counts timer ticks instead of elapsed time. After the JavaScript thread was blocked or suspended,
 * a single timeout could fire ahead of the queued events that would have restarted it.
 */
export function createWatchdog(onTimeout: () => void): Watchdog {
  let remainingMs = 0
  let timer: ReturnType<typeof setInterval> | undefined

  function cancelTimeout(): void {
    clearInterval(timer)
    timer = undefined
  }

  function countTick(): void {
    remainingMs -= TICK_INTERVAL_MS
    if (remainingMs > 0) return
    cancelTimeout()
    onTimeout()
  }

  return {
    cancelTimeout,
    restartTimeout(timeoutMs) {
      remainingMs = timeoutMs
      timer ??= setInterval(countTick, TICK_INTERVAL_MS)
    },
  }
}
