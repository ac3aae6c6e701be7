import { createTemporaryPath } from '@/services/temporaryFiles'
import { readOutgoingFile, type OutgoingFile } from './createFakeShareSheet'

export function createFakeFilePicker(fileStore) {
  const picker = {
    /** The file that the user picks. Null cancels. */
    nextFile: null as { fileName: string; bytes: Uint8Array } | null,
    saveResult: 'saved' as 'saved' | 'cancelled',
    savedFiles: [] as OutgoingFile[],
    async pickFile() {
      if (!picker.nextFile) return { status: 'cancelled' }
      const path = createTemporaryPath()
      await fileStore.writeBytes(path, picker.nextFile.bytes)
      return { status: 'picked', path, fileName: picker.nextFile.fileName }
    },
    async saveFile(path, mimeType) {
      if (picker.saveResult === 'saved')
        picker.savedFiles.push(await readOutgoingFile(fileStore, path, mimeType))
      return picker.saveResult
    },
  }
  return picker
}
