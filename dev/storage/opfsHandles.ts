export interface FileHandleEntry {
  path: string
  handle: FileSystemFileHandle
}

/** Resolves to null where `operation` rejects because an entry is missing or of the other kind. */
export async function ignoreMissingEntry<Result>(
  operation: Promise<Result>
): Promise<Result | null> {
  try {
    return await operation
  } catch (error) {
    const name = error instanceof DOMException && error.name
    if (name === 'NotFoundError' || name === 'TypeMismatchError') return null
    throw error
  }
}

/** `path` is relative to the root of the origin private file system. */
export async function resolveParentDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
  const segments = path.split('/').filter(Boolean)
  let parent = await navigator.storage.getDirectory()
  for (const segment of segments.slice(0, -1)) {
    parent = await parent.getDirectoryHandle(segment, options)
  }
  return { parent, name: segments[segments.length - 1] }
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions
): Promise<FileSystemFileHandle> {
  const { parent, name } = await resolveParentDirectory(path, options)
  return parent.getFileHandle(name, options)
}

/** Lists files recursively. A missing directory has no files. */
export async function listFileHandles(directoryPath: string): Promise<FileHandleEntry[]> {
  const directory = await ignoreMissingEntry(
    resolveParentDirectory(directoryPath).then(({ parent, name }) =>
      parent.getDirectoryHandle(name)
    )
  )
  const entries: FileHandleEntry[] = []
  for await (const handle of directory?.values() ?? []) {
    const path = `${directoryPath}/${handle.name}`
    if (handle instanceof FileSystemFileHandle) entries.push({ path, handle })
    else entries.push(...(await listFileHandles(path)))
  }
  return entries
}
