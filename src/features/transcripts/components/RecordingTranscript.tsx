import { useCallback, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import type { Recording } from '@/features/recordings/types'
import { isRecordingClosed } from '@/features/recordings/utils/isRecordingClosed'
import { useRuntime } from '@/runtime/useRuntime'
import type { AudioPosition } from '@/types/entities'
import { useTranscriptStatus } from '../api/getTranscriptStatus'
import { useRestartDialog } from '../hooks/useRestartDialog'
import { useWordTracker } from '../hooks/useWordTracker'
import { getTranscriptionQueue } from '../stores/transcriptionQueue'
import { getDisplayState } from '../utils/getDisplayState'
import { CorrectionDialog, type CorrectionTarget } from './CorrectionDialog'
import { SegmentList } from './SegmentList'
import type { WordPressHandler } from './SegmentRow'
import { TranscriptActions } from './TranscriptActions'
import { TranscriptFallback } from './TranscriptFallback'
import { TranscriptStatusMessage } from './TranscriptStatusMessage'

interface RecordingTranscriptProps {
  recording: Recording
  onSeek: (position: AudioPosition) => void
  onExport: () => void
}

export function RecordingTranscript({
  recording,
  onSeek,
  onExport,
}: RecordingTranscriptProps): ReactElement {
  const runtime = useRuntime()
  const statusQuery = useTranscriptStatus(recording.id)
  const tracker = useWordTracker(recording.id)
  const openRecordingId = useRecorderState((state) => state.openRecording?.id)
  // The row of a recording that is starting exists before `openRecording` does.
  const isStarting = useRecorderState(({ status }) => status === 'starting')
  const isOtherJobActive = useStore(
    getTranscriptionQueue(runtime).store,
    ({ activeRecordingId }) => activeRecordingId !== null && activeRecordingId !== recording.id
  )
  const [isCorrecting, setIsCorrecting] = useState(false)
  const [correctionTarget, setCorrectionTarget] = useState<CorrectionTarget | null>(null)
  const { openRestartDialog, restartDialog } = useRestartDialog(recording.id, recording.language)

  const handleWordPress = useCallback<WordPressHandler>(
    (segment, word) => {
      if (isCorrecting) return setCorrectionTarget({ segment, word })
      onSeek({ recordingId: segment.recordingId, audioOffsetMs: word.startMs })
    },
    [isCorrecting, onSeek]
  )

  const status = statusQuery.data
  if (!status) return <TranscriptFallback query={statusQuery} />
  const displayState = getDisplayState(status, {
    isCapturing:
      openRecordingId === recording.id || (isStarting && recording.state === 'recording'),
    isQueueBusy: openRecordingId !== undefined || isOtherJobActive,
  })
  const hasText = status.segmentCount > 0

  return (
    <>
      {displayState && (
        <TranscriptStatusMessage
          recordingId={recording.id}
          status={status}
          displayState={displayState}
          onChangeLanguage={openRestartDialog}
        />
      )}
      {hasText && (
        <SegmentList
          recordingId={recording.id}
          language={status.language}
          tracker={tracker}
          onWordPress={handleWordPress}
        />
      )}
      {isRecordingClosed(recording) && (
        <TranscriptActions
          canCorrect={hasText}
          isCorrecting={isCorrecting}
          onCorrectingChange={setIsCorrecting}
          onRestart={openRestartDialog}
          onExport={onExport}
        />
      )}
      {correctionTarget && (
        <CorrectionDialog {...correctionTarget} onClose={() => setCorrectionTarget(null)} />
      )}
      {restartDialog}
    </>
  )
}
