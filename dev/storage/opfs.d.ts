// TypeScript declares sync access handles only in its `webworker` library, which conflicts with `dom`.
interface FileSystemSyncAccessHandle {
  getSize(): number
  write(bytes: Uint8Array, options: { at: number }): number
  truncate(byteSize: number): void
  flush(): void
  close(): void
}

interface FileSystemFileHandle {
  createSyncAccessHandle(): Promise<FileSystemSyncAccessHandle>
  move(parent: FileSystemDirectoryHandle, name: string): Promise<void>
}
