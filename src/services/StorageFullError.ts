/** A write failed because the disk has no free space. Any service that writes can reject with it. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError'
}
