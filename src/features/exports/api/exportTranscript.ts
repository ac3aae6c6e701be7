import type { Runtime } from '@/runtime/Runtime'
import { encodeUtf8 } from '@/utils/encodeUtf8'
import type { OperationOptions } from '@/utils/longOperation'
import { TRANSCRIPT_FORMATS } from '../transcript/transcriptFormats'
import {
  writeTranscriptDocument,
  type TranscriptDocument,
} from '../transcript/writeTranscriptDocument'
import { buildExportFileName } from '../utils/buildExportFileName'
import { shareExportFile, type ShareResult } from './shareExportFile'

export function exportTranscript(
  runtime: Runtime,
  document: TranscriptDocument,
  options: OperationOptions = {}
): Promise<ShareResult> {
  const { extension, mimeType } = TRANSCRIPT_FORMATS[document.formatName]
  const [{ noteId, fileNameSuffix }] = document.recordings
  const suffix = document.recordings.length === 1 ? fileNameSuffix : undefined
  return shareExportFile(runtime, {
    noteId,
    fileName: buildExportFileName(document.title, extension, suffix),
    mimeType,
    signal: options.signal,
    async writeFile(outputPath) {
      await writeTranscriptDocument(runtime, document, {
        ...options,
        appendText: (text) => runtime.services.fileStore.appendBytes(outputPath, encodeUtf8(text)),
      })
    },
  })
}
