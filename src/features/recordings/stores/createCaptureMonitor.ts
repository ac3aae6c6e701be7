import { createStore, type StoreApi } from 'zustand/vanilla'
import type { RecorderEvent } from '@/services/AudioEngine'
import type { FilePath } from '@/services/FileStore'
import type { Services } from '@/services/Services'
import type { Unsubscribe } from '@/utils/createEmitter'
import type { EndCause } from '../types'
import { createAudioClock } from '../utils/createAudioClock'
import { createStallDetector } from '../utils/createStallDetector'
import { createStorageMonitor, type StorageMonitor } from '../utils/createStorageMonitor'
import type { Watchdog } from '../utils/createWatchdog'
import { MAX_RECORDING_DURATION_MS } from '../utils/recordingLimits'

/** A Bluetooth microphone can take seconds to deliver its first audio. */
const START_TIMEOUT_MS = 8000
export const STALL_TIMEOUT_MS = 2000

/** Covers one report interval, the successor's commit and the stop call, so that no file exceeds the limit. */
const DURATION_LIMIT_MARGIN_MS = 2000

interface CaptureProgress {
  elapsedMs: number
  /** Input level, 0 to 1. */
  level: number
}

interface CaptureListeners {
  /** The recorder reported a later position. */
  onAdvance: (positionMs: number) => void
  /** Capture cannot or must not go on. */
  onEnd: (cause: EndCause) => void
}

/** Follows the engine's recorder: its position, and every condition that ends a recording. */
export interface CaptureMonitor {
  progressStore: StoreApi<CaptureProgress>
  startMonitoring(capturePath: FilePath): void
  pauseMonitoring(positionMs: number): void
  resumeMonitoring(): void
  stopMonitoring(): void
  getOffsetMs(monotonicTimeMs: number): number
}

export function createCaptureMonitor(
  services: Services,
  { onAdvance, onEnd }: CaptureListeners
): CaptureMonitor {
  const progressStore = createStore<CaptureProgress>(() => ({ elapsedMs: 0, level: 0 }))
  const audioClock = createAudioClock()
  let watchdog: Watchdog | undefined
  let isPaused = false
  let unsubscribe: Unsubscribe | undefined

  function holdAt(positionMs: number): void {
    audioClock.holdAt(positionMs)
    progressStore.setState({ elapsedMs: positionMs, level: 0 })
  }

  // Android suspends timers in the background, so limits are checked on the recorder's events.
  function handleEvent(event: RecorderEvent, storageMonitor: StorageMonitor): void {
    if (event.type === 'interrupted') return onEnd('interrupted')
    if (event.type === 'failed') return storageMonitor.reportWriteFailure()
    const { positionMs, level } = event
    if (isPaused || positionMs <= progressStore.getState().elapsedMs) return
    audioClock.addReport(positionMs, services.clock.getMonotonicTimeMs())
    progressStore.setState({ elapsedMs: positionMs, level })
    watchdog?.restartTimeout(STALL_TIMEOUT_MS)
    storageMonitor.reportPosition(positionMs)
    onAdvance(positionMs)
    if (positionMs >= MAX_RECORDING_DURATION_MS - DURATION_LIMIT_MARGIN_MS) onEnd('durationLimit')
  }

  return {
    progressStore,
    getOffsetMs: (monotonicTimeMs) => Math.round(audioClock.getPositionMs(monotonicTimeMs)),
    startMonitoring(capturePath) {
      const storageMonitor = createStorageMonitor(services.fileStore, capturePath, (cause) => {
        // A check can complete after its own recording has ended.
        if (unsubscribe === subscription) onEnd(cause)
      })
      const subscription = services.audioEngine.subscribeToRecorder((event) =>
        handleEvent(event, storageMonitor)
      )
      unsubscribe = subscription
      isPaused = false
      holdAt(0)
      watchdog = createStallDetector(
        () => services.fileStore.getByteSize(capturePath),
        () => onEnd('stalled')
      )
      watchdog.restartTimeout(START_TIMEOUT_MS)
    },
    pauseMonitoring(positionMs) {
      isPaused = true
      holdAt(positionMs)
      watchdog?.cancelTimeout()
    },
    resumeMonitoring() {
      isPaused = false
      watchdog?.restartTimeout(STALL_TIMEOUT_MS)
    },
    stopMonitoring() {
      unsubscribe?.()
      unsubscribe = undefined
      watchdog?.cancelTimeout()
    },
  }
}
