import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { getNote } from '@/features/notes/api/getNote'
import { getNoteDisplayTitle } from '@/features/notes/utils/getNoteDisplayTitle'
import { listRecordings } from '@/features/recordings/api/listRecordings'
import type { Recording } from '@/features/recordings/types'
import { getTranscriptStatus } from '@/features/transcripts/api/getTranscriptStatus'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'

export interface ExportableRecording extends Recording {
  name: string
  /** Set if the note has other recordings, whose files need other names. */
  fileNameSuffix?: string
  segmentCount: number
}

/** What a note offers for export. */
export interface ExportSource {
  title: string
  recordings: ExportableRecording[]
}

export async function getExportSource(runtime: Runtime, noteId: number): Promise<ExportSource> {
  const { t } = runtime.i18n
  const recordings = await listRecordings(runtime, noteId)
  return {
    title: getNoteDisplayTitle(await getNote(runtime, noteId), t),
    recordings: await Promise.all(
      recordings.map(async (recording, index) => {
        const name = t('recording.list.name', { number: index + 1 })
        const status = await getTranscriptStatus(runtime, recording.id)
        return {
          ...recording,
          name,
          fileNameSuffix: recordings.length > 1 ? name : undefined,
          segmentCount: status?.segmentCount ?? 0,
        }
      })
    ),
  }
}

export function useExportSource(noteId: number): UseQueryResult<ExportSource> {
  const runtime = useRuntime()
  return useQuery({
    queryKey: ['transcripts', 'exportSource', noteId],
    queryFn: () => getExportSource(runtime, noteId),
    // Titles and recordings change under other topics, while the Export sheet is closed.
    gcTime: 0,
  })
}
