import { createStore } from 'zustand/vanilla'
import { getLock } from '@/features/lock/stores/lock'
import { findRecording, listUnfinalizedRecordings } from '@/features/recordings/api/listRecordings'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getSettings } from '@/features/settings/stores/settings'
import type { Runtime } from '@/runtime/Runtime'
import type { AudioPosition } from '@/types/entities'
import { clampNumber } from '@/utils/clampNumber'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { createTransport, type StopCause } from './createTransport'

export const SKIP_SECONDS = 10

/** A request that waited longer for its file does not pause the recorder, since the user no longer expects that. */
const PAUSE_REQUEST_TIMEOUT_MS = 2000

export interface PlayerState {
  noteId: number | null
  /** The selected recording. */
  recordingId: number | null
  isPlaying: boolean
  isReplayEnabled: boolean
}

const CLOSED_STATE: PlayerState = {
  noteId: null,
  recordingId: null,
  isPlaying: false,
  isReplayEnabled: false,
}

/** The app's one player. Its methods never reject: each failure becomes a notice. */
export const getPlayer = memoizeByScope((runtime: Runtime) => {
  const { notices, i18n } = runtime
  const { clock } = runtime.services
  const recorder = getRecorder(runtime)
  const settings = getSettings(runtime)
  const lock = getLock(runtime)
  const store = createStore<PlayerState>(() => CLOSED_STATE)
  const transport = createTransport(runtime, handleStop)
  let storedDurationMs = 0
  /** The request that is still loading its recording. A later request, or a pause, supersedes it. */
  let pendingPosition: AudioPosition | null = null

  function canPlay(): boolean {
    const { status } = recorder.store.getState()
    return (status === 'idle' || status === 'paused') && !lock.store.getState().isLocked
  }

  function getDurationMs(): number {
    const isOpen = recorder.store.getState().openRecording?.id === store.getState().recordingId
    return isOpen ? recorder.progressStore.getState().elapsedMs : storedDurationMs
  }

  function stopAt(positionMs: number, changes?: Partial<PlayerState>): Promise<void> {
    pendingPosition = null
    const completion = transport.updateTarget({ filePath: null, positionMs })
    store.setState({ ...changes, isPlaying: false })
    recorder.resumeAfterPlayback()
    return completion
  }

  function pausePlayback(): Promise<void> {
    return stopAt(Math.min(transport.getPositionMs(), getDurationMs()))
  }

  function handleStop(cause: StopCause): void {
    void (cause === 'ended' ? stopAt(getDurationMs()) : pausePlayback())
  }

  /** Resolves once the recording's file is not being replaced. */
  async function waitForFile(recordingId: number): Promise<void> {
    const { status, openRecording } = recorder.store.getState()
    if (openRecording?.id === recordingId && status !== 'stopping') return
    const recordings = await listUnfinalizedRecordings(runtime)
    if (recordings.some(({ id }) => id === recordingId)) await recorder.waitForFinalization()
  }

  /** Reads the row for each request, since finalization changes the file and the duration. */
  async function loadPosition(position: AudioPosition, isPlayRequested: boolean): Promise<void> {
    const request = { ...position }
    pendingPosition = request
    const requestTimeMs = clock.getMonotonicTimeMs()
    const recording = await waitForFile(position.recordingId)
      .then(() => findRecording(runtime, position.recordingId))
      .catch((error) => notices.reportError(error, i18n.t('recording.errors.play')))
    const isLate = clock.getMonotonicTimeMs() - requestTimeMs > PAUSE_REQUEST_TIMEOUT_MS
    const shouldPlay = isPlayRequested && (!isLate || canPlay())
    if (recording && shouldPlay && request === pendingPosition) await recorder.pauseForPlayback()
    const isCurrent = request === pendingPosition
    if (isCurrent) pendingPosition = null
    if (!recording || !isCurrent) {
      // The recorder must not stay paused for playback that does not start.
      if (!pendingPosition && !store.getState().isPlaying) recorder.resumeAfterPlayback()
      return
    }
    storedDurationMs = recording.durationMs
    store.setState({ noteId: recording.noteId, recordingId: recording.id })
    const positionMs = clampNumber(position.audioOffsetMs, 0, getDurationMs())
    if (!shouldPlay || !canPlay() || positionMs >= getDurationMs()) return stopAt(positionMs)
    const rate = settings.store.getState().playbackRate
    const completion = transport.updateTarget({ filePath: recording.filePath, positionMs, rate })
    store.setState({ isPlaying: true })
    await completion
  }

  /** Moves within the selected recording, synchronously. Playback goes on if it is running. */
  function seekToOffset(offsetMs: number): Promise<void> {
    if (offsetMs >= getDurationMs()) return stopAt(getDurationMs())
    return transport.updateTarget({ positionMs: Math.max(0, offsetMs) })
  }

  /** Returns where Play starts: the current position, or 0 at the end of the recording. */
  function getResumePosition(): AudioPosition | null {
    const { recordingId } = store.getState()
    const positionMs = transport.getPositionMs()
    if (recordingId === null) return null
    return { recordingId, audioOffsetMs: positionMs < getDurationMs() ? positionMs : 0 }
  }

  function pauseIfBlocked(): void {
    if (store.getState().isPlaying && !canPlay()) void pausePlayback()
  }

  /** Replay would hide the ink that is being written. */
  function disableReplayIfRecording(): void {
    const { noteId, isReplayEnabled } = store.getState()
    if (isReplayEnabled && recorder.store.getState().openRecording?.noteId === noteId) {
      store.setState({ isReplayEnabled: false })
    }
  }

  function closePlayer(): Promise<void> {
    storedDurationMs = 0
    return stopAt(0, CLOSED_STATE)
  }

  lock.store.subscribe(pauseIfBlocked)
  recorder.store.subscribe(({ status }) => {
    pauseIfBlocked()
    if (status !== 'paused') disableReplayIfRecording()
  })
  recorder.subscribeToPenDown(disableReplayIfRecording)
  runtime.onDispose(() => void transport.updateTarget({ filePath: null }))

  return {
    store,
    getDurationMs,
    getPositionMs: transport.getPositionMs,
    subscribeToPosition: transport.subscribeToPosition,
    /** Selects the recording and moves to the position. Playback goes on if it is running. */
    seekTo: (position: AudioPosition): Promise<void> =>
      loadPosition(position, store.getState().isPlaying),
    /** A recorder that is capturing pauses until playback stops. */
    playFrom: (position: AudioPosition): Promise<void> => loadPosition(position, true),
    getResumePosition,
    /** Returns the position up to which Replay shows the ink of `noteId`, or null if it shows all ink. */
    getReplayPosition(noteId: number): AudioPosition | null {
      const { recordingId, ...state } = store.getState()
      if (!state.isReplayEnabled || state.noteId !== noteId || recordingId === null) return null
      const positionMs = transport.getPositionMs()
      // A stroke can end after its recording does.
      return { recordingId, audioOffsetMs: positionMs < getDurationMs() ? positionMs : Infinity }
    },
    async playSelection(): Promise<void> {
      const position = pendingPosition ?? getResumePosition()
      if (position) await loadPosition(position, true)
    },
    seekToOffset,
    skipAudio: (direction: 1 | -1): Promise<void> =>
      seekToOffset(transport.getPositionMs() + direction * SKIP_SECONDS * 1000),
    pausePlayback,
    setPlaybackRate(playbackRate: number): Promise<void> {
      settings.updateSettings({ playbackRate })
      return transport.updateTarget({ rate: playbackRate })
    },
    setReplayEnabled(isReplayEnabled: boolean): void {
      store.setState({ isReplayEnabled })
    },
    /** Releases the file and clears the selection. */
    closePlayer,
  }
})
