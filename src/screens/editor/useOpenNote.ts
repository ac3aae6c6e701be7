import { useEffect, useEffectEvent, useState } from 'react'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPlayer } from '@/features/playback/stores/player'
import { prefetchRecordings } from '@/features/recordings/api/listRecordings'
import type { EditorParams } from '@/navigation/types'
import { useRuntime } from '@/runtime/useRuntime'
import { closeNote } from '@/workflows/closeNote'
import { openNote } from '@/workflows/openNote'

interface OpenNote {
  /** Null while the note is opening, and after a failure. */
  session: NoteSession | null
  hasFailed: boolean
  retryOpening: () => void
}

/** Keeps the note open while the calling component is mounted. */
export function useOpenNote(params: EditorParams): OpenNote {
  const runtime = useRuntime()
  const [session, setSession] = useState<NoteSession | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const startOpening = useEffectEvent(async () => {
    // Recordings decide the toolbar's height and the open panels, so the page is laid out only once.
    await prefetchRecordings(runtime, params.noteId)
    // The first render then shows the requested recording and time, not the latest recording at 0:00.
    if (params.audioPosition) await getPlayer(runtime).seekTo(params.audioPosition)
    return openNote(runtime, params)
  })

  useEffect(() => {
    if (hasFailed) return
    const opening = startOpening()
    opening.then(setSession, () => setHasFailed(true))
    return () => {
      setSession(null)
      void opening.then(closeNote, () => undefined)
    }
  }, [params.noteId, hasFailed])

  return {
    session: session?.noteId === params.noteId ? session : null,
    hasFailed,
    retryOpening: () => setHasFailed(false),
  }
}
