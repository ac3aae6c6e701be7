import type { Runtime } from '@/runtime/Runtime'
import type { FilePath, FileStore } from '@/services/FileStore'
import type { OperationOptions } from '@/utils/longOperation'
import { getFileExtension } from '@/utils/pathSegments'
import { buildExportFileName } from '../utils/buildExportFileName'
import type { ExportableRecording } from './getExportSource'
import { shareExportFile, type ShareResult } from './shareExportFile'

const PROGRESS_INTERVAL_MS = 200

/** The system copies the file, so no audio passes through JavaScript. Progress is the size of the copy. */
async function copyWithProgress(
  fileStore: FileStore,
  sourcePath: FilePath,
  outputPath: FilePath,
  onProgress: OperationOptions['onProgress']
): Promise<void> {
  const totalByteSize = await fileStore.getByteSize(sourcePath)
  if (!totalByteSize) throw new Error(`sourcePath ${sourcePath} is missing or empty`)
  const timer = setInterval(async () => {
    const copiedByteSize = await fileStore.getByteSize(outputPath).catch(() => null)
    if (copiedByteSize) onProgress?.(copiedByteSize / totalByteSize)
  }, PROGRESS_INTERVAL_MS)
  try {
    await fileStore.copyFile(sourcePath, outputPath)
  } finally {
    clearInterval(timer)
  }
  onProgress?.(1)
}

export function buildAudioFileName(title: string, recording: ExportableRecording): string {
  return buildExportFileName(title, getFileExtension(recording.filePath), recording.fileNameSuffix)
}

/** Shares the audio of a closed recording, unchanged. */
export function exportAudio(
  runtime: Runtime,
  title: string,
  recording: ExportableRecording,
  { signal, onProgress }: OperationOptions = {}
): Promise<ShareResult> {
  const extension = getFileExtension(recording.filePath)
  return shareExportFile(runtime, {
    noteId: recording.noteId,
    fileName: buildAudioFileName(title, recording),
    mimeType: extension === 'm4a' ? 'audio/mp4' : `audio/${extension}`,
    signal,
    writeFile: (outputPath) =>
      copyWithProgress(runtime.services.fileStore, recording.filePath, outputPath, onProgress),
  })
}
