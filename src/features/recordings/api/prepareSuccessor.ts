import { getNote } from '@/features/notes/api/getNote'
import type { Runtime } from '@/runtime/Runtime'
import type { EndCause, RecordingFile } from '../types'
import { addPageChangeEvent, listPageChangeEvents } from './pageChangeEvents'
import { prepareRecording } from './prepareRecording'

/** At the duration limit, a note without an edit in this period counts as left recording by mistake. */
const RECENT_EDIT_PERIOD_MS = 15 * 60 * 1000

/** A fault within this duration is likely to recur. It exceeds `FILE_GROWTH_TIMEOUT_MS`. */
export const MIN_STABLE_DURATION_MS = 30_000

interface RecordingEnd {
  cause: EndCause
  durationMs: number
  /** The ended recording was itself started by `prepareSuccessor`. */
  isSuccessor: boolean
  isPausedByUser: boolean
}

async function needsSuccessor(
  runtime: Runtime,
  noteId: number,
  { cause, durationMs, isSuccessor, isPausedByUser }: RecordingEnd
): Promise<boolean> {
  if (isPausedByUser) return false
  const isStable = durationMs >= MIN_STABLE_DURATION_MS
  // Both systems report a crash of their media service as they report a failed write.
  if (cause === 'writeFailed') return isStable
  if (cause === 'stalled') return isStable || (durationMs > 0 && !isSuccessor)
  if (cause !== 'durationLimit') return false
  const { modifiedAt } = await getNote(runtime, noteId)
  return runtime.services.clock.getWallTimeMs() - modifiedAt <= RECENT_EDIT_PERIOD_MS
}

/** Prepares the next recording, if `endedRecording` ends while the user expects capture to go on. */
export async function prepareSuccessor(
  runtime: Runtime,
  endedRecording: RecordingFile,
  end: RecordingEnd
): Promise<RecordingFile | null> {
  if (!(await needsSuccessor(runtime, endedRecording.noteId, end))) return null
  const lastEvent = (await listPageChangeEvents(runtime, endedRecording.id)).pop()
  const recording = await prepareRecording(runtime, endedRecording.noteId)
  if (recording && lastEvent) {
    addPageChangeEvent(runtime, lastEvent.pageId, { recordingId: recording.id, audioOffsetMs: 0 })
  }
  return recording
}
