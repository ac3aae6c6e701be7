import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { getPlayer } from '@/features/playback/stores/player'
import { useRecordings } from '@/features/recordings/api/listRecordings'
import type { AudioPosition } from '@/types/entities'
import { RecordingPager } from './RecordingPager'
import { RecordingTranscript } from './RecordingTranscript'
import { TranscriptFallback } from './TranscriptFallback'

interface TranscriptPanelProps {
  onSeek: (position: AudioPosition) => void
  onExport: (recordingId: number) => void
}

/** Shows the player's recording. The user can read another one without interrupting playback. */
export function TranscriptPanel({ onSeek, onExport }: TranscriptPanelProps): ReactElement {
  const { t } = useTranslation()
  const { runtime, noteId } = useNoteSession()
  const player = getPlayer(runtime)
  const recordingsQuery = useRecordings(noteId)
  const [shownId, setShownId] = useState(() => player.store.getState().recordingId)
  useEffect(
    () =>
      player.store.subscribe(({ recordingId, isPlaying }, previous) => {
        const hasStarted = isPlaying && !previous.isPlaying
        if (hasStarted || recordingId !== previous.recordingId) setShownId(recordingId)
      }),
    [player]
  )

  const recordings = recordingsQuery.data
  if (!recordings) return <TranscriptFallback query={recordingsQuery} />
  const recording = recordings.find(({ id }) => id === shownId) ?? recordings.at(-1)
  if (!recording) {
    return (
      <EmptyState
        icon="captions"
        title={t('transcript.empty.title')}
        message={t('transcript.empty.detail')}
      />
    )
  }

  return (
    <View style={styles.panel}>
      {recordings.length > 1 && (
        <RecordingPager recordings={recordings} recording={recording} onSelect={setShownId} />
      )}
      <RecordingTranscript
        key={recording.id}
        recording={recording}
        onSeek={onSeek}
        onExport={() => onExport(recording.id)}
      />
    </View>
  )
}

const styles = StyleSheet.create({ panel: { flex: 1 } })
