import type { Runtime } from '@/runtime/Runtime'
import type { FileEntry, FilePath } from '@/services/FileStore'
import { CancellationError } from '@/utils/cancellation'
import type { OperationRunner } from '@/utils/longOperation'
import { BackupError, createDamageError } from '../BackupError'
import { MANIFEST_ENTRY, parseManifest, type Manifest } from '../format/manifest'
import { requireFreeSpace } from './preconditions'

export interface RestorePrompts {
  runOperation: OperationRunner
  /** Resolves to null if the user cancels. */
  requestPassword: (wasRejected: boolean) => Promise<string | null>
}

export interface ExtractedBackup {
  directory: FilePath
  manifest: Manifest
}

async function extractEntries(
  { services, i18n }: Runtime,
  archivePath: FilePath,
  directory: FilePath,
  prompts: RestorePrompts
): Promise<void> {
  const inspection = await services.archiver.inspectArchive(archivePath)
  if (inspection.status === 'corrupt')
    throw createDamageError('The file has no readable zip directory')
  await requireFreeSpace(services.fileStore, inspection.uncompressedByteSize)

  for (let attemptIndex = 0; ; attemptIndex++) {
    const password = inspection.isEncrypted ? await prompts.requestPassword(attemptIndex > 0) : null
    if (inspection.isEncrypted && password === null) throw new CancellationError()
    const result = await prompts.runOperation(i18n.t('backup.opening'), (options) =>
      services.archiver.extractArchive({
        ...options,
        archivePath,
        directory,
        password: password?.normalize('NFC') ?? null,
      })
    )
    if (result === 'extracted') return
    if (result === 'unsafePath')
      throw new BackupError({ reason: result }, 'An entry name leaves the output directory')
    if (result === 'corrupt' || !inspection.isEncrypted)
      throw createDamageError(`extractArchive returned ${result}`)
    await services.fileStore.deletePath(directory)
  }
}

/** A desktop that zips an unzipped backup again puts its entries in a directory. */
function findManifestDirectory(files: readonly FileEntry[]): FilePath {
  const suffix = `/${MANIFEST_ENTRY}`
  const manifests = files.filter(({ path }) => path.endsWith(suffix))
  if (manifests.length === 1) return manifests[0].path.slice(0, -suffix.length)
  throw new BackupError(
    { reason: manifests.length === 0 ? 'notBackup' : 'multipleBackups' },
    `The archive has ${manifests.length} entries named ${MANIFEST_ENTRY}`
  )
}

/** Extracts the archive into `outputDirectory`, and checks that it has each entry that its manifest lists. */
export async function extractBackup(
  runtime: Runtime,
  archivePath: FilePath,
  outputDirectory: FilePath,
  prompts: RestorePrompts
): Promise<ExtractedBackup> {
  const { fileStore } = runtime.services
  await extractEntries(runtime, archivePath, outputDirectory, prompts)

  const files = await fileStore.listFiles(outputDirectory)
  const directory = findManifestDirectory(files)
  const byteSizesByPath = new Map(files.map(({ path, byteSize }) => [path, byteSize]))
  const manifest = parseManifest(await fileStore.readText(`${directory}/${MANIFEST_ENTRY}`))
  for (const file of manifest.notes.flatMap((note) => [...note.assets, ...note.chunks])) {
    const path = `${directory}/${file.entry}`
    const hasWrongSize = 'byte_size' in file && file.byte_size !== byteSizesByPath.get(path)
    if (hasWrongSize || !byteSizesByPath.delete(path)) {
      throw createDamageError(`entry ${file.entry} is missing, listed twice or of the wrong size`)
    }
  }
  return { directory, manifest }
}
