import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { listRecordings } from '@/features/recordings/api/listRecordings'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { isRecordingClosed } from '@/features/recordings/utils/isRecordingClosed'
import type { AudioPosition } from '@/types/entities'
import type { Unsubscribe } from '@/utils/createEmitter'
import { getAutoScroll } from '../stores/autoScroll'
import { getPlayer } from '../stores/player'

/**
 * Keeps one of the note's recordings selected in the player: that of `initialPosition`, the one
 * just paused or stopped, or the latest. Unsubscribing closes the player.
 */
export function bindPlayerToNote(
  session: NoteSession,
  initialPosition?: AudioPosition
): Unsubscribe {
  const { runtime, noteId } = session
  const player = getPlayer(runtime)
  const autoScroll = getAutoScroll(session)
  let isBound = true
  let pendingSelectionCount = 0

  async function selectPosition(position: AudioPosition): Promise<void> {
    pendingSelectionCount++
    await autoScroll.seekWithoutScrolling(() => player.seekTo(position))
    pendingSelectionCount--
  }

  async function repairSelection(): Promise<void> {
    const recordings = await listRecordings(runtime, noteId)
    const { recordingId } = player.store.getState()
    if (!isBound || pendingSelectionCount > 0) return
    if (recordings.some(({ id }) => id === recordingId)) return
    const latestRecording = recordings.filter(isRecordingClosed).pop()
    if (latestRecording) await selectPosition({ recordingId: latestRecording.id, audioOffsetMs: 0 })
    else if (recordingId !== null) await player.closePlayer()
  }

  function requestRepair(): void {
    repairSelection().catch((error) =>
      runtime.notices.reportError(error, runtime.i18n.t('recording.errors.loadRecordings'))
    )
  }

  const subscriptions = [
    runtime.database.subscribeToCommits((topics) => {
      if (topics.includes('recordings')) requestRepair()
    }),
    getRecorder(runtime).store.subscribe(({ status, openRecording, isPausedForPlayback }) => {
      const isCaptureSuspended =
        status === 'stopping' || (status === 'paused' && !isPausedForPlayback)
      if (isCaptureSuspended && openRecording?.noteId === noteId) {
        void selectPosition({ recordingId: openRecording.id, audioOffsetMs: 0 })
      }
    }),
  ]
  if (initialPosition) void selectPosition(initialPosition).then(requestRepair)
  else requestRepair()

  return () => {
    isBound = false
    subscriptions.forEach((unsubscribe) => unsubscribe())
    // The next note's Editor can mount before this one unmounts.
    const isOwner = player.store.getState().noteId === noteId || pendingSelectionCount > 0
    if (isOwner) void player.closePlayer()
  }
}
