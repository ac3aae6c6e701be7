import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { usePlayerState } from '@/features/playback/hooks/usePlayerState'
import { useRecordings } from '@/features/recordings/api/listRecordings'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'

export interface TimelineRecording {
  id: number
  /** Null while the recording is open. */
  durationMs: number | null
}

/** The recording that the bar shows: the one being captured, or else the player's. Null if the note has none. */
export function useTimelineRecording(): TimelineRecording | null {
  const { noteId } = useNoteSession()
  const recordings = useRecordings(noteId).data ?? []
  const selectedId = usePlayerState((state) => state.recordingId)
  const isPaused = useRecorderState(({ status }) => status === 'paused')
  const openId = useRecorderState(({ openRecording }) =>
    openRecording?.noteId === noteId ? openRecording.id : null
  )
  const selectedRecording = recordings.find(({ id }) => id === selectedId) ?? recordings.at(-1)
  if (openId !== null && (!isPaused || !selectedRecording || selectedRecording.id === openId)) {
    return { id: openId, durationMs: null }
  }
  return selectedRecording ?? null
}
