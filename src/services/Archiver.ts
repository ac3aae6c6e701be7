import type { OperationOptions } from '@/utils/longOperation'
import type { FilePath } from './FileStore'

export interface ArchiveRequest extends OperationOptions {
  archivePath: FilePath
  /** Entry names are relative to this directory. */
  directory: FilePath
  /** AES-256 password, or null for an unencrypted archive. */
  password: string | null
}

export type ArchiveInspection =
  { status: 'readable'; isEncrypted: boolean; uncompressedByteSize: number } | { status: 'corrupt' }

export type ExtractionResult = 'extracted' | 'wrongPassword' | 'corrupt' | 'unsafePath'

/** Creates and extracts zip files without loading their entries into JavaScript memory. */
export interface Archiver {
  createArchive(request: ArchiveRequest): Promise<void>
  inspectArchive(archivePath: FilePath): Promise<ArchiveInspection>
  /** Writes nothing outside `directory`. The caller deletes partial output. */
  extractArchive(request: ArchiveRequest): Promise<ExtractionResult>
}
