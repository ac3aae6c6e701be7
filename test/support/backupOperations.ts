import { createBackup } from '@/features/backups/api/createBackup'
import { restoreBackup } from '@/workflows/restoreBackup'
import { createOperationRunner } from './noteEditing'

/** Returns the bytes that the fake file picker was asked to save. */
export async function saveBackup(
  runtime,
  { noteId = null, password = null, onProgress = undefined } = {}
) {
  await createBackup(runtime, { noteId, password }, createOperationRunner(onProgress))
  return runtime.services.filePicker.savedFiles.pop()?.bytes
}

/** Answers each password request with the next of `passwords`, then cancels. */
export function restoreFromBytes(runtime, bytes, { passwords = [], onProgress = undefined } = {}) {
  runtime.services.filePicker.nextFile = { fileName: 'backup.zip', bytes }
  return restoreBackup(runtime, {
    runOperation: createOperationRunner(onProgress),
    requestPassword: async () => passwords.shift() ?? null,
  })
}
