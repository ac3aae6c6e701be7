import { getNote } from '@/features/notes/api/getNote'
import type { Runtime } from '@/runtime/Runtime'
import type { EndCause, RecordingFile } from '../types'
import { addPageChangeEvent, listPageChangeEvents } from './pageChangeEvents'
import { startCapture } from './startCapture'

/** At the duration limit, a note without an edit in this period counts as left recording by mistake. */
const RECENT_EDIT_PERIOD_MS = 15 * 60 * 1000

async function hasRecentEdit(runtime: Runtime, noteId: number): Promise<boolean> {
  const { modifiedAt } = await getNote(runtime, noteId)
  return runtime.services.clock.getWallTimeMs() - modifiedAt <= RECENT_EDIT_PERIOD_MS
}

/** Starts the successor of a recording that ended while the user expects capture to go on. */
export async function continueCapture(
  runtime: Runtime,
  endedRecording: RecordingFile,
  cause: EndCause,
  durationMs: number
): Promise<RecordingFile | null> {
  const shouldContinue =
    // A recorder that never advanced would stall again, without end.
    (cause === 'stalled' && durationMs > 0) ||
    (cause === 'durationLimit' && (await hasRecentEdit(runtime, endedRecording.noteId)))
  if (!shouldContinue) return null
  const lastEvent = (await listPageChangeEvents(runtime, endedRecording.id)).pop()
  const recording = await startCapture(runtime, endedRecording.noteId)
  if (recording && lastEvent) {
    addPageChangeEvent(runtime, lastEvent.pageId, { recordingId: recording.id, audioOffsetMs: 0 })
  }
  return recording
}
