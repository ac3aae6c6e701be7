/** Pictures, PDFs and audio that `assets` rows reference. Private and excluded from system backups. */
export const ASSET_DIRECTORY = 'assets'

/** Derived images, in one subdirectory for each note id. Private, and safe to delete at any time. */
export const SNAPSHOT_DIRECTORY = 'snapshots'

/** Picked files, exports and intermediate output. Deleted at launch; the only directory that can be shared. */
export const TEMPORARY_DIRECTORY = 'temporary'

/**
 * A `/`-separated relative path. `TEMPORARY_DIRECTORY` is in the system's cache directory; every
 * other path is in the app's private data directory.
 */
export type FilePath = string

export interface FileEntry {
  path: FilePath
  byteSize: number
}

export interface ByteRange {
  offset: number
  length: number
}

/**
 * The app's private files. Every write creates missing parent directories, replaces an existing
 * destination, and rejects with `StorageFullError` when the disk is full.
 */
export interface FileStore {
  /** Reads the file, or the part of `range` that is inside it. Rejects if the file is missing. */
  readBytes(path: FilePath, range?: ByteRange): Promise<Uint8Array>
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>
  /** Creates the file if it is missing. */
  appendBytes(path: FilePath, bytes: Uint8Array): Promise<void>
  /** Reads UTF-8 text. */
  readText(path: FilePath): Promise<string>
  /** Writes UTF-8 text. */
  writeText(path: FilePath, text: string): Promise<void>
  /** Resolves to null if the file is missing. */
  getByteSize(path: FilePath): Promise<number | null>
  /** Lists files recursively. A missing directory has no files. */
  listFiles(directory: FilePath): Promise<FileEntry[]>
  moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>
  copyFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>
  /** Deletes a file, or a directory recursively. Resolves if `path` is missing. */
  deletePath(path: FilePath): Promise<void>
  getFreeByteCount(): Promise<number>
}
