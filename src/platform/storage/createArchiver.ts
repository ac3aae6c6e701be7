import type { ZipEntry } from 'react-native-zip-archive'
import type { Archiver, ExtractionResult } from '@/services/Archiver'
import type { FilePath } from '@/services/FileStore'
import { StorageFullError } from '@/services/StorageFullError'
import { throwIfAborted } from '@/utils/cancellation'
import type { OperationOptions } from '@/utils/longOperation'
import { getErrorCode } from '../getErrorCode'
import type { Sandbox } from './createSandbox'

export type ZipLibrary = Pick<
  typeof import('react-native-zip-archive'),
  | 'BEST_SPEED'
  | 'cancel'
  | 'listContents'
  | 'subscribe'
  | 'unzip'
  | 'unzipWithPassword'
  | 'zip'
  | 'zipWithPassword'
>

const EXTRACTION_RESULTS: Partial<Record<string, ExtractionResult>> = {
  ERR_WRONG_PASSWORD: 'wrongPassword',
  ERR_UNSAFE_PATH: 'unsafePath',
}

function hasUnsafePath({ path }: ZipEntry): boolean {
  return /^([/\\]|[a-z]:)/i.test(path) || path.split(/[/\\]/).includes('..')
}

export function createArchiver(zipArchive: ZipLibrary, sandbox: Sandbox): Archiver {
  // The library's own `signal` option rejects while native code still writes, before a caller can clean up.
  async function runOperation(
    { signal, onProgress }: OperationOptions,
    operation: () => Promise<unknown>
  ): Promise<void> {
    throwIfAborted(signal)
    const cancelOperation = (): void => void zipArchive.cancel()
    const subscription = zipArchive.subscribe(({ progress }) => onProgress?.(progress))
    signal?.addEventListener('abort', cancelOperation)
    try {
      await operation()
    } finally {
      subscription.remove()
      signal?.removeEventListener('abort', cancelOperation)
      throwIfAborted(signal)
    }
  }

  async function listEntries(archivePath: FilePath): Promise<ZipEntry[] | null> {
    return zipArchive.listContents(sandbox.getAbsolutePath(archivePath)).catch(() => null)
  }

  return {
    async createArchive({ archivePath, directory, password, ...options }) {
      // iOS can cancel only a list of sources. A listed directory contributes its contents.
      const sources = [sandbox.getAbsolutePath(directory)]
      const compressionLevel = zipArchive.BEST_SPEED
      // Android adds to an existing archive.
      await sandbox.deletePath(archivePath)
      await runOperation(options, () =>
        sandbox.runWrite(archivePath, (target) =>
          password === null
            ? zipArchive.zip(sources, target, { compressionLevel })
            : zipArchive.zipWithPassword(sources, target, password, {
                compressionLevel,
                encryptionMethod: 'AES-256',
              })
        )
      )
    },
    async inspectArchive(archivePath) {
      const entries = await listEntries(archivePath)
      if (!entries) return { status: 'corrupt' }
      return {
        status: 'readable',
        isEncrypted: entries.some((entry) => entry.isEncrypted),
        uncompressedByteSize: entries.reduce((byteSize, entry) => byteSize + entry.size, 0),
      }
    },
    async extractArchive({ archivePath, directory, password, ...options }) {
      const entries = await listEntries(archivePath)
      if (!entries) return 'corrupt'
      // Android validates a path only when it reaches the entry.
      if (entries.some(hasUnsafePath)) return 'unsafePath'
      const isEncrypted = entries.some((entry) => entry.isEncrypted)
      if (isEncrypted && !password) return 'wrongPassword'

      const source = sandbox.getAbsolutePath(archivePath)
      const target = sandbox.getAbsolutePath(directory)
      try {
        await runOperation(options, () =>
          isEncrypted && password
            ? zipArchive.unzipWithPassword(source, target, password)
            : zipArchive.unzip(source, target)
        )
        return 'extracted'
      } catch (error) {
        throwIfAborted(options.signal)
        const result = EXTRACTION_RESULTS[getErrorCode(error) ?? '']
        if (result) return result
        const writeError = await sandbox.classifyWriteError(error)
        if (writeError instanceof StorageFullError) throw writeError
        return 'corrupt'
      }
    },
  }
}
