import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { resumePlayback } from '@/features/playback/api/resumePlayback'
import { usePlayerState } from '@/features/playback/hooks/usePlayerState'
import { getPlayer } from '@/features/playback/stores/player'

export function PlayButton(): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const isPlaying = usePlayerState((state) => state.isPlaying)
  const hasSelection = usePlayerState((state) => state.noteId === session.noteId)
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      variant="primary"
      label={t(isPlaying ? 'recording.pause' : 'recording.play')}
      isDisabled={!hasSelection}
      onPress={isPlaying ? getPlayer(session.runtime).pausePlayback : () => resumePlayback(session)}
    />
  )
}
