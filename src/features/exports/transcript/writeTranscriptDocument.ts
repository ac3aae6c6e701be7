import { listSegments } from '@/features/transcripts/api/listSegments'
import type { Runtime } from '@/runtime/Runtime'
import { formatDuration } from '@/utils/formatDuration'
import type { OperationOptions } from '@/utils/longOperation'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import type { ExportableRecording } from '../api/getExportSource'
import { createParagraphBuilder, type HeadingLabel } from './createParagraphBuilder'
import { TRANSCRIPT_FORMATS, type TranscriptFormatName } from './transcriptFormats'

/** Keeps each read short, since other reads and writes share the connection. */
const PAGE_SEGMENT_COUNT = 50

export interface TranscriptDocument {
  title: string
  recordings: readonly ExportableRecording[]
  formatName: TranscriptFormatName
  /** WebVTT always has times. */
  hasTimestamps: boolean
}

interface WriteOptions extends OperationOptions {
  /** Receives the document in order. Returning `stop` ends it early. */
  appendText: (text: string) => Promise<void> | 'stop' | 'continue'
}

async function listHeadingLabels(
  { database }: Runtime,
  recordingId: number
): Promise<HeadingLabel[]> {
  const rows = await database.query
    .selectFrom('idea_labels')
    .select(['text', 'audio_offset_ms'])
    .where('recording_id', '=', recordingId)
    .orderBy('audio_offset_ms')
    .execute()
  return rows
    .map((row) => ({ text: normalizeSingleLine(row.text), audioOffsetMs: row.audio_offset_ms }))
    .filter((label) => label.text !== '')
}

function describeRecording(
  { i18n }: Runtime,
  { startedAt, durationMs }: ExportableRecording
): string {
  const date = new Intl.DateTimeFormat(i18n.language, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  }).format(startedAt)
  return i18n.t('exports.document.details', { date, duration: formatDuration(durationMs) })
}

/** Streams the document one page of segments at a time. Resolves to whether it wrote all of it. */
export async function writeTranscriptDocument(
  runtime: Runtime,
  { title, recordings, formatName, hasTimestamps }: TranscriptDocument,
  { appendText, signal, onProgress }: WriteOptions
): Promise<boolean> {
  const { i18n, scheduler } = runtime
  const format = TRANSCRIPT_FORMATS[formatName]
  const hasRecordingHeadings = recordings.length > 1
  const totalSegmentCount = recordings.reduce((sum, { segmentCount }) => sum + segmentCount, 0)
  const blocks = [format.formatTitle(normalizeSingleLine(title))]
  let completedSegmentCount = 0
  let separator = ''

  function takeText(): string {
    if (blocks.length === 0) return ''
    const text = `${separator}${blocks.splice(0).join('\n\n')}\n`
    separator = '\n'
    return text
  }

  for (const recording of recordings) {
    if (hasRecordingHeadings) blocks.push(format.formatHeading(recording.name, 2))
    blocks.push(format.formatRemark(describeRecording(runtime, recording)))
    const paragraphs = createParagraphBuilder(await listHeadingLabels(runtime, recording.id), {
      onHeading: (text) => blocks.push(format.formatHeading(text, hasRecordingHeadings ? 3 : 2)),
      onParagraph: (words) => blocks.push(format.formatParagraph(words, hasTimestamps)),
    })
    for (let index = 0; index < recording.segmentCount; index += PAGE_SEGMENT_COUNT) {
      if ((await appendText(takeText())) === 'stop') return false
      await scheduler.waitForSlice({ priority: 'visible', signal })
      const segmentCount = Math.min(PAGE_SEGMENT_COUNT, recording.segmentCount - index)
      const segments = await listSegments(runtime, recording.id, index, segmentCount)
      segments.forEach(paragraphs.addSegment)
      completedSegmentCount += segmentCount
      onProgress?.(completedSegmentCount / totalSegmentCount)
    }
    paragraphs.flushBlocks(Infinity)
    if (recording.segmentCount === 0) {
      blocks.push(format.formatRemark(i18n.t('exports.document.noTranscript')))
    } else if (recording.transcriptState !== 'done') {
      blocks.push(format.formatRemark(i18n.t('exports.document.incomplete')))
    }
  }
  await appendText(takeText())
  return true
}
