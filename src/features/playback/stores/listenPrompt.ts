import { createStore } from 'zustand/vanilla'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { memoizeByScope } from '@/utils/memoizeByScope'

type PlaybackStart = () => Promise<void>

/** Playback pauses a running recording, so a tap that may be accidental asks first. */
export const getListenPrompt = memoizeByScope(({ runtime }: NoteSession) => {
  const store = createStore<{ pendingStart: PlaybackStart | null }>(() => ({ pendingStart: null }))

  function dismissPrompt(): void {
    store.setState({ pendingStart: null })
  }

  return {
    store,
    dismissPrompt,
    async requestPlayback(startPlayback: PlaybackStart): Promise<void> {
      const { status } = getRecorder(runtime).store.getState()
      if (status === 'idle' || status === 'paused' || status === 'stopping') await startPlayback()
      else store.setState({ pendingStart: startPlayback })
    },
    async confirmPrompt(): Promise<void> {
      const { pendingStart } = store.getState()
      dismissPrompt()
      await pendingStart?.()
    },
  }
})
