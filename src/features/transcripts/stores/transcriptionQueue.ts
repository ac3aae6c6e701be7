import { createStore } from 'zustand/vanilla'
import type { Statement } from '@/database/statements'
import { getLock } from '@/features/lock/stores/lock'
import { findRecording } from '@/features/recordings/api/listRecordings'
import { getRecorder } from '@/features/recordings/stores/recorder'
import type { Recording } from '@/features/recordings/types'
import type { Runtime } from '@/runtime/Runtime'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { buildChunkSkip } from '../api/buildChunkSkip'
import { findQueuedRecording } from '../api/findQueuedRecording'
import { TRANSCRIPT_STATE_TOPICS, transcribeRecording } from '../api/transcribeRecording'
import { buildStateTransition, buildTranscriptReset } from '../api/transcriptStatements'

/**
 * Transcribes closed recordings, one at a time, from the moment it is created. The `recordings`
 * table is the queue, so work that a suspension or a kill interrupts resumes from its checkpoint.
 */
export const getTranscriptionQueue = memoizeByScope((runtime: Runtime) => {
  const { database, i18n, notices, services } = runtime
  const lock = getLock(runtime)
  const recorder = getRecorder(runtime)
  const store = createStore<{ activeRecordingId: number | null }>(() => ({
    activeRecordingId: null,
  }))
  const enqueueSkip = createSerialQueue()
  let activeJob: { recording: Recording; controller: AbortController } | null = null
  let pendingChangeCount = 0
  let isDraining = false
  let isDrainRequested = false
  let isDisposed = false

  function isSuspended(): boolean {
    return (
      isDisposed ||
      services.appLifecycle.getAppState() === 'background' ||
      // A recognizer can take the microphone.
      recorder.store.getState().status !== 'idle' ||
      // The authorization prompt must not compete with the unlock prompt.
      lock.store.getState().isLocked
    )
  }

  async function runJob(recording: Recording): Promise<void> {
    activeJob = { recording, controller: new AbortController() }
    store.setState({ activeRecordingId: recording.id })
    try {
      await transcribeRecording(runtime, recording, activeJob.controller.signal)
    } finally {
      activeJob = null
      store.setState({ activeRecordingId: null })
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true
    try {
      while (isDrainRequested && pendingChangeCount === 0 && !isSuspended()) {
        isDrainRequested = false
        const recording = await findQueuedRecording(runtime)
        // A request during the read means that the row or the suspension may have changed.
        if (!recording || isDrainRequested) continue
        await runJob(recording)
        isDrainRequested = true
      }
    } finally {
      isDraining = false
    }
  }

  function updateQueue(): void {
    isDrainRequested = true
    if (isSuspended()) activeJob?.controller.abort()
    else if (!isDraining) drainQueue().catch(notices.reportError)
  }

  /** Deletion removes a job's file, and finalization replaces it. */
  async function abortObsoleteJob(): Promise<void> {
    if (!activeJob) return
    const { recording, controller } = activeJob
    const currentRecording = await findRecording(runtime, recording.id)
    if (currentRecording?.filePath !== recording.filePath) controller.abort()
  }

  /** No job starts until `statements` have committed, since it would read the state that they replace. */
  async function commitChange(recordingId: number, statements: Statement[]): Promise<void> {
    pendingChangeCount++
    isDrainRequested = true
    if (activeJob?.recording.id === recordingId) activeJob.controller.abort()
    await database
      .commitBatch(statements, { mode: 'once', topics: TRANSCRIPT_STATE_TOPICS })
      .catch(notices.reportSaveError)
    pendingChangeCount--
    updateQueue()
  }

  runtime.onDispose(services.appLifecycle.subscribeToAppState(updateQueue))
  lock.store.subscribe(updateQueue)
  recorder.store.subscribe(updateQueue)
  database.subscribeToCommits((topics) => {
    if (!topics.includes('recordings')) return
    abortObsoleteJob().catch(notices.reportError)
    updateQueue()
  })
  runtime.onDispose(() => {
    isDisposed = true
    updateQueue()
  })
  updateQueue()

  return {
    store,
    /** Keeps the words so far, and the checkpoint for `retryTranscription`. */
    cancelTranscription: (recordingId: number): Promise<void> =>
      commitChange(recordingId, [
        buildStateTransition(database, recordingId, 'failed', 'cancelledByUser'),
      ]),
    /** Continues a failed or unavailable transcription from its checkpoint. */
    retryTranscription: (recordingId: number): Promise<void> =>
      commitChange(recordingId, [buildStateTransition(database, recordingId, 'pending')]),
    /** Calls are serialized, so a double tap does not store the same words twice. */
    skipFailedChunk: (recordingId: number): Promise<void> =>
      enqueueSkip(async () => {
        const statements = await buildChunkSkip(runtime, recordingId)
        if (statements.length > 0) await commitChange(recordingId, statements)
      }).catch(notices.reportError),
    /** Replaces the transcript, unless `language` is unavailable, which would leave the user with none. */
    async restartTranscription(recordingId: number, language: string): Promise<void> {
      if (await services.speechRecognizer.isLanguageAvailable(language)) {
        return commitChange(recordingId, buildTranscriptReset(database, recordingId, language))
      }
      notices.showNotice({
        tone: 'warning',
        message: i18n.t('transcript.status.unavailable.title'),
        detail: i18n.t('transcript.restart.unchanged'),
      })
    },
  }
})
