import { getRecorder } from '@/features/recordings/stores/recorder'
import type { Runtime } from '@/runtime/Runtime'
import type { FileStore } from '@/services/FileStore'
import { BackupError } from '../BackupError'

/** The snapshot would hold back the recorder's writes, and an open recording has no complete file. */
export function requireIdleRecorder(runtime: Runtime): void {
  const { status } = getRecorder(runtime).store.getState()
  if (status !== 'idle')
    throw new BackupError({ reason: 'recordingOpen' }, `The recorder has status ${status}`)
}

export async function requireFreeSpace(
  fileStore: FileStore,
  requiredByteCount: number
): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount()
  if (freeByteCount >= requiredByteCount) return
  throw new BackupError(
    { reason: 'insufficientSpace', missingByteCount: requiredByteCount - freeByteCount },
    `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`
  )
}
