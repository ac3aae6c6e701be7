import { createStore } from 'zustand/vanilla'
import type { Runtime } from '@/runtime/Runtime'
import type { AudioPosition } from '@/types/entities'
import { createEmitter } from '@/utils/createEmitter'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { waitForState } from '@/utils/waitForState'
import { finalizeRecording, OUTCOMES_BY_END_CAUSE } from '../api/finalizeRecording'
import { prepareRecording } from '../api/prepareRecording'
import { prepareSuccessor } from '../api/prepareSuccessor'
import { startCapture } from '../api/startCapture'
import { updateRecording } from '../api/updateRecording'
import type { EndCause, RecordingFile } from '../types'
import {
  dismissRecorderNotices,
  showConsentReminder,
  showEndNotice,
} from '../utils/recordingNotices'
import { getAudioQueue } from './audioQueue'
import { createCaptureMonitor } from './createCaptureMonitor'

/** The stored duration replaces the file's if a recovered file cannot be finalized. */
const DURATION_CHECKPOINT_INTERVAL_MS = 10_000

export interface RecorderState {
  /** `resuming` lasts until the engine reports a position past the pause. */
  status: 'idle' | 'starting' | 'recording' | 'paused' | 'resuming' | 'stopping'
  /** Null while `idle` or `starting`. */
  openRecording: RecordingFile | null
  /** The pause ends when playback stops, or at the next pen-down. */
  isPausedForPlayback: boolean
}

/** The app's one recorder. Its methods never reject: each failure becomes a notice. */
export const getRecorder = memoizeByScope((runtime: Runtime) => {
  const { services, notices, i18n } = runtime
  const store = createStore<RecorderState>(() => ({
    status: 'idle',
    openRecording: null,
    isPausedForPlayback: false,
  }))
  const enqueueAudioCall = getAudioQueue(runtime)
  // Finalizing hours of audio takes seconds, and must not delay the next recording.
  const enqueueFinalization = createSerialQueue()
  const penDowns = createEmitter()
  const monitor = createCaptureMonitor(services, { onAdvance: handleAdvance, onEnd: endRecording })
  let checkpointMs = 0
  let isSuccessor = false
  /** Set from the start of the engine's pause call, unlike the status. */
  let isPausedByUser = false

  function hasStatus(...statuses: RecorderState['status'][]): boolean {
    return statuses.includes(store.getState().status)
  }

  function saveState(state: 'recording' | 'paused', durationMs: number): void {
    const { openRecording } = store.getState()
    if (!openRecording) return
    checkpointMs = durationMs
    updateRecording(runtime, openRecording, { state, durationMs, failureReason: null })
  }

  function handleAdvance(positionMs: number): void {
    if (hasStatus('resuming')) store.setState({ status: 'recording' })
    else if (positionMs - checkpointMs < DURATION_CHECKPOINT_INTERVAL_MS) return
    saveState('recording', positionMs)
  }

  function setOpenRecording(openRecording: RecordingFile | null): void {
    checkpointMs = 0
    isPausedByUser = false
    if (openRecording) monitor.startMonitoring(openRecording.filePath)
    store.setState({ status: openRecording ? 'recording' : 'idle', openRecording })
  }

  function endRecording(cause: EndCause): void {
    const { openRecording } = store.getState()
    if (!openRecording || hasStatus('stopping')) return
    const durationMs = monitor.progressStore.getState().elapsedMs
    monitor.stopMonitoring()
    saveState(hasStatus('paused') ? 'paused' : 'recording', durationMs)
    store.setState({ status: 'stopping', isPausedForPlayback: false })
    void enqueueAudioCall(async () => {
      // Before the stop, so that no database call lengthens the gap between the two files.
      const end = { cause, durationMs, isSuccessor, isPausedByUser }
      const successor = await prepareSuccessor(runtime, openRecording, end).catch(
        notices.reportError
      )
      await services.audioEngine.stopRecording().catch(notices.reportError)
      const nextRecording = successor ? await startCapture(runtime, successor) : null
      isSuccessor = nextRecording !== null
      enqueueFinalization(() =>
        finalizeRecording(runtime, openRecording, OUTCOMES_BY_END_CAUSE[cause], durationMs)
      ).catch((error) => notices.reportError(error, i18n.t('recording.errors.finalize')))
      setOpenRecording(nextRecording)
      showEndNotice(runtime, cause, { durationMs, isContinued: isSuccessor })
    })
  }

  function pauseCapture(isPausedForPlayback: boolean): Promise<void> {
    return enqueueAudioCall(async () => {
      if (!hasStatus('recording', 'resuming')) return
      isPausedByUser = !isPausedForPlayback
      // First, so that a slow call does not count as a stall, which would start a new recording.
      monitor.pauseMonitoring(monitor.getOffsetMs(services.clock.getMonotonicTimeMs()))
      const positionMs = await services.audioEngine.pauseRecording()
      if (hasStatus('stopping')) return
      monitor.pauseMonitoring(positionMs)
      saveState('paused', positionMs)
      store.setState({ status: 'paused', isPausedForPlayback })
    }).catch(() => endRecording('interrupted'))
  }

  async function resumeRecording(): Promise<void> {
    if (!hasStatus('paused')) return
    isPausedByUser = false
    store.setState({ status: 'resuming', isPausedForPlayback: false })
    await enqueueAudioCall(async () => {
      await services.audioEngine.resumeRecording()
      if (hasStatus('resuming')) monitor.resumeMonitoring()
    }).catch(() => endRecording('stalled'))
  }

  function resumeAfterPlayback(): void {
    if (store.getState().isPausedForPlayback) void resumeRecording()
  }

  /** Resolves once the microphone is released. Finalization goes on in the background. */
  async function stopCapture(): Promise<void> {
    await waitForState(store, () => !hasStatus('starting', 'stopping'))
    endRecording('stopped')
    await waitForState(store, () => !hasStatus('stopping'))
  }

  /** Resolves once no ended recording is still having its file replaced. */
  function waitForFinalization(): Promise<void> {
    return waitForState(store, ({ status }) => status !== 'stopping').then(() =>
      enqueueFinalization(() => Promise.resolve())
    )
  }

  runtime.onDispose(
    services.appLifecycle.subscribeToAppState((appState) => {
      // Outside the app, nothing shows that the recording is paused. iOS reports `inactive` first,
      // and can refuse to start the microphone once the app is in the background.
      if (appState !== 'active') resumeAfterPlayback()
    })
  )
  runtime.onDispose(() => {
    monitor.stopMonitoring()
    if (hasStatus('idle')) return
    enqueueAudioCall(() => services.audioEngine.stopRecording()).catch(notices.reportError)
  })

  return {
    store,
    /** Changes about ten times a second while capturing. */
    progressStore: monitor.progressStore,
    async startRecording(noteId: number): Promise<void> {
      if (!hasStatus('idle')) return
      store.setState({ status: 'starting' })
      await enqueueAudioCall(async () => {
        const recording = await prepareRecording(runtime, noteId)
        setOpenRecording(recording && (await startCapture(runtime, recording)))
      })
      if (!hasStatus('recording')) return
      dismissRecorderNotices(runtime)
      showConsentReminder(runtime)
    },
    pauseRecording: (): Promise<void> => pauseCapture(false),
    /** Leaves a pause that the user made as it is, so that it does not end by itself. */
    pauseForPlayback: (): Promise<void> => pauseCapture(true),
    resumeRecording,
    resumeAfterPlayback,
    stopCapture,
    /** Resolves once the microphone is released and the recording is finalized. */
    async stopRecording(): Promise<void> {
      await stopCapture()
      await waitForFinalization()
    },
    enqueueFinalization,
    waitForFinalization,
    /** Returns null unless the open recording belongs to `noteId`. While paused, the offset is that of the pause. */
    getAudioPosition(noteId: number, monotonicTimeMs: number): AudioPosition | null {
      const { openRecording } = store.getState()
      if (openRecording?.noteId !== noteId || hasStatus('stopping')) return null
      return { recordingId: openRecording.id, audioOffsetMs: monitor.getOffsetMs(monotonicTimeMs) }
    },
    notifyPenDown(): void {
      resumeAfterPlayback()
      penDowns.emitEvent()
    },
    subscribeToPenDown: penDowns.addListener,
  }
})
