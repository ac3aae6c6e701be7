import { getLock } from '@/features/lock/stores/lock'
import type { Runtime } from '@/runtime/Runtime'
import type { PickedFileKind, PickResult } from '@/services/FilePicker'

/** The app can lock behind a picker, so a picked file is returned only once the app is unlocked. */
export async function pickFile(runtime: Runtime, kind: PickedFileKind): Promise<PickResult> {
  const result = await runtime.services.filePicker.pickFile(kind)
  if (result.status === 'picked') await getLock(runtime).waitUntilUnlocked()
  return result
}
