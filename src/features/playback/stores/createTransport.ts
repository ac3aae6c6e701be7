import { getAudioQueue } from '@/features/recordings/stores/audioQueue'
import { createAudioClock } from '@/features/recordings/utils/createAudioClock'
import type { Runtime } from '@/runtime/Runtime'
import type { PlayerEvent } from '@/services/AudioEngine'
import type { FilePath } from '@/services/FileStore'
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter'

interface TransportTarget {
  /** The file to play, or null for silence. */
  filePath: FilePath | null
  positionMs: number
  rate: number
}

export type StopCause = 'ended' | 'interrupted' | 'failed'

/** Keeps the engine's player at a target that changes at once, however slow the engine's calls are. */
export interface Transport {
  /** Resolves once the engine has followed. Changes made during an engine call are merged into one. */
  updateTarget(changes: Partial<TransportTarget>): Promise<void>
  /** Decreases only through `updateTarget`. */
  getPositionMs: () => number
  /** Reports each frame while playing, and each change of the target. */
  subscribeToPosition: (listener: (positionMs: number) => void) => Unsubscribe
}

export function createTransport(runtime: Runtime, onStop: (cause: StopCause) => void): Transport {
  const { services, notices, i18n } = runtime
  const audioClock = createAudioClock()
  const positions = createEmitter<number>()
  let target: TransportTarget = { filePath: null, positionMs: 0, rate: 1 }
  let appliedTarget = target
  let isSeekPending = false
  let lastPositionMs = 0
  let reportCount = 0
  let isFrameRequested = false
  let unsubscribe: Unsubscribe | undefined

  function getPositionMs(): number {
    // Replay redraws from a checkpoint for any step back, so report jitter must not cause one.
    const estimateMs = audioClock.getPositionMs(services.clock.getMonotonicTimeMs())
    lastPositionMs = Math.max(lastPositionMs, estimateMs)
    return lastPositionMs
  }

  function emitPosition(): void {
    positions.emitEvent(getPositionMs())
    if (target.filePath === null || isFrameRequested) return
    isFrameRequested = true
    requestAnimationFrame(() => {
      isFrameRequested = false
      if (target.filePath !== null) emitPosition()
    })
  }

  function handleEvent(event: PlayerEvent): void {
    // Until the engine has followed, its events describe an earlier target.
    if (appliedTarget !== target) {
      if (event.type !== 'progress') appliedTarget = { ...appliedTarget, filePath: null }
    } else if (event.type === 'progress') {
      // The first report can precede the audio output, and would keep the clock ahead of the sound.
      if (++reportCount === 2) audioClock.holdAt(target.positionMs, target.rate)
      audioClock.addReport(event.positionMs, services.clock.getMonotonicTimeMs())
    } else onStop(event.type)
  }

  async function applyTarget(): Promise<void> {
    if (appliedTarget === target) return
    const { audioEngine } = services
    const nextTarget = target
    const { filePath, positionMs, rate } = nextTarget
    const shouldSeek = isSeekPending
    isSeekPending = false
    if (filePath === null) {
      const hasPlayer = unsubscribe !== undefined
      unsubscribe?.()
      unsubscribe = undefined
      if (hasPlayer) await audioEngine.stopPlayback()
    } else {
      unsubscribe ??= audioEngine.subscribeToPlayer(handleEvent)
      if (filePath === appliedTarget.filePath) {
        if (rate !== appliedTarget.rate) await audioEngine.setPlaybackRate(rate)
        if (shouldSeek) await audioEngine.seekPlayback(positionMs)
      }
      // Also true if playback ended during the calls above.
      if (filePath !== appliedTarget.filePath) {
        await audioEngine.startPlayback(filePath, { positionMs, rate })
      }
    }
    appliedTarget = nextTarget
  }

  return {
    getPositionMs,
    subscribeToPosition: positions.addListener,
    updateTarget(changes) {
      target = { ...target, positionMs: getPositionMs(), ...changes }
      isSeekPending ||= changes.positionMs !== undefined
      lastPositionMs = target.positionMs
      reportCount = 0
      audioClock.holdAt(target.positionMs, target.rate)
      const completion = getAudioQueue(runtime)(applyTarget).catch((error) => {
        notices.reportError(error, i18n.t('recording.errors.play'))
        onStop('failed')
      })
      emitPosition()
      return completion
    },
  }
}
