import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getIdeaKey } from '@/ink/model/createIdeaIndex'
import type { Stroke } from '@/ink/model/pageItems'
import type { StrokeStamp } from '@/ink/tools/penTool'
import type { Runtime } from '@/runtime/Runtime'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { getInkEditor } from './inkEditor'

/** A longer time from pen-up to the next pen-down starts an idea. */
export const IDEA_PAUSE_MS = 1500

/** Gives strokes their times and groups them into ideas. Like the recorder, it outlives a session. */
export const getStrokeStamper = memoizeByScope((runtime: Runtime) => {
  const { clock } = runtime.services
  let lastStroke: Stroke | null = null
  let lastPenUpTimeMs = 0

  function getIdeaIndex(recordingId: number, penDownTimeMs: number): number {
    if (lastStroke?.recordingId !== recordingId) return 0
    return (lastStroke.ideaIndex ?? 0) + (penDownTimeMs - lastPenUpTimeMs > IDEA_PAUSE_MS ? 1 : 0)
  }

  return {
    /** `penDownTimeMs` is monotonic. */
    createStamp(session: NoteSession, penDownTimeMs: number): StrokeStamp {
      const position = getRecorder(runtime).getAudioPosition(session.noteId, penDownTimeMs)
      const recordingId = position?.recordingId ?? null
      const ideaIndex = position && getIdeaIndex(position.recordingId, penDownTimeMs)
      const ideaKey = getIdeaKey({ recordingId, ideaIndex })
      const pages = getInkEditor(session).listCachedPages()
      return {
        startTime: Math.round(clock.getWallTimeMs() - clock.getMonotonicTimeMs() + penDownTimeMs),
        recordingId,
        audioOffsetMs: position && Math.round(position.audioOffsetMs),
        ideaIndex,
        // Also true if the idea's earlier strokes have been undone or erased.
        isIdeaStart: ideaKey !== null && !pages.some((page) => page.hasIdea(ideaKey)),
      }
    },
    registerStroke(stroke: Stroke, penDownTimeMs: number): void {
      if (stroke.recordingId === null) return
      lastStroke = stroke
      lastPenUpTimeMs = penDownTimeMs + stroke.durationMs
    },
  }
})
