import { createWatchdog, type Watchdog } from './createWatchdog'

/**
 * A watchdog that also requires the capture file to stop growing. iOS reports progress from its
 * main thread, so reports stop while that thread is blocked, although capture goes on.
 */
export function createStallDetector(
  getByteSize: () => Promise<number | null>,
  onStall: () => void
): Watchdog {
  const watchdog = createWatchdog(() => void checkFileGrowth())
  /** The file's size is read halfway through the timeout and at its end. */
  let currentCheck: { intervalMs: number; byteSize: number } | null = null

  async function checkFileGrowth(): Promise<void> {
    const check = currentCheck
    const byteSize = (await getByteSize().catch(() => null)) ?? 0
    if (!check || check !== currentCheck) return
    if (byteSize <= check.byteSize) return onStall()
    check.byteSize = byteSize
    watchdog.restartTimeout(check.intervalMs)
  }

  return {
    restartTimeout(timeoutMs) {
      currentCheck = { intervalMs: timeoutMs / 2, byteSize: -Infinity }
      watchdog.restartTimeout(currentCheck.intervalMs)
    },
    cancelTimeout() {
      currentCheck = null
      watchdog.cancelTimeout()
    },
  }
}
