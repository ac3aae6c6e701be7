import { getFileName } from '@/utils/pathSegments'

export interface OutgoingFile {
  fileName: string
  mimeType: string
  bytes: Uint8Array
}

export async function readOutgoingFile(
  fileStore,
  path: string,
  mimeType: string
): Promise<OutgoingFile> {
  return { fileName: getFileName(path), mimeType, bytes: await fileStore.readBytes(path) }
}

export function createFakeShareSheet(fileStore) {
  const sharedFiles: OutgoingFile[] = []
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      sharedFiles.push(await readOutgoingFile(fileStore, path, mimeType))
      return 'shared'
    },
  }
}
