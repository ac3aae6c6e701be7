import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { EmptyState } from '@/components/EmptyState'
import { formatByteCount } from '@/i18n/formatByteCount'
import { useRuntime } from '@/runtime/useRuntime'
import { formatDuration } from '@/utils/formatDuration'
import { buildAudioFileName } from '../api/exportAudio'
import type { ExportableRecording } from '../api/getExportSource'

interface AudioSummaryProps {
  title: string
  recording: ExportableRecording
}

export function AudioSummary({ title, recording }: AudioSummaryProps): ReactElement {
  const { services, i18n } = useRuntime()
  const { data: byteSize } = useQuery({
    queryKey: ['recordings', 'byteSize', recording.filePath],
    queryFn: () => services.fileStore.getByteSize(recording.filePath),
  })
  const duration = formatDuration(recording.durationMs)
  return (
    <EmptyState
      icon="audio-lines"
      title={buildAudioFileName(title, recording)}
      message={byteSize ? `${duration} · ${formatByteCount(byteSize, i18n)}` : duration}
    />
  )
}
