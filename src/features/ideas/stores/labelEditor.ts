import { createStore } from 'zustand/vanilla'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'
import { getPlayer } from '@/features/playback/stores/player'
import { getRecorder } from '@/features/recordings/stores/recorder'
import type { AudioPosition } from '@/types/entities'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { saveIdeaLabel } from '../api/saveIdeaLabel'
import type { LabelTarget } from '../types'

/** Holds the label being typed outside the bar and the list, which change when a recording ends. */
export const getLabelEditor = memoizeByScope((session: NoteSession) => {
  const { runtime, noteId } = session
  const { notices, i18n } = runtime
  const store = createStore<{ target: LabelTarget | null }>(() => ({ target: null }))

  /** Returns the position of what the user hears: playback, or else the live recording. */
  function findCurrentPosition(): AudioPosition | null {
    const player = getPlayer(runtime)
    const { recordingId, isPlaying } = player.store.getState()
    const timeMs = runtime.services.clock.getMonotonicTimeMs()
    const livePosition = getRecorder(runtime).getAudioPosition(noteId, timeMs)
    if (recordingId === null || (livePosition && !isPlaying)) return livePosition
    return { recordingId, audioOffsetMs: player.getPositionMs() }
  }

  return {
    store,
    editLabel: (target: LabelTarget): void => store.setState({ target }),
    closeEditor: (): void => store.setState({ target: null }),
    /** The label gets the position of this call, however long typing takes. */
    addLabel(): void {
      const position = findCurrentPosition()
      if (!position) return
      const pageId = getPageList(session).store.getState().currentPageId
      store.setState({
        target: { ...position, pageId, ideaIndex: null, labelId: null, label: null },
      })
    },
    async removeLabel(target: LabelTarget): Promise<void> {
      const restoreLabel = (): void =>
        void saveIdeaLabel(session, target, target.label ?? '').catch(notices.reportSaveError)
      try {
        await saveIdeaLabel(session, target, '')
        notices.showNotice({
          tone: 'info',
          message: i18n.t('recording.labels.removed'),
          action: { label: i18n.t('recording.labels.restore'), onPress: restoreLabel },
        })
      } catch (error) {
        notices.reportSaveError(error)
      }
    },
  }
})
