import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import type { BackupNote } from '../format/manifest'
import { readNoteContent } from './readNoteContent'

async function hasSameContent(
  { database, services: { fileStore } }: Runtime,
  noteId: number,
  directory: FilePath,
  note: BackupNote
): Promise<boolean> {
  const { assets, chunks } = await readNoteContent(database, noteId)
  if (assets.length !== note.assets.length || chunks.length !== note.chunks.length) return false
  // Asset files never change, so the creation time and size identify one.
  for (const [index, asset] of assets.entries()) {
    const { created_at, byte_size } = note.assets[index]
    if (
      asset.created_at !== created_at ||
      (await fileStore.getByteSize(asset.file_path)) !== byte_size
    )
      return false
  }
  for (const [index, { readChunk }] of chunks.entries()) {
    if (
      (await readChunk()) !== (await fileStore.readText(`${directory}/${note.chunks[index].entry}`))
    )
      return false
  }
  return true
}

/**
 * `identical`: the library has this title and content, in the original note or in a copy, titled
 * `copyTitle`, from an earlier restore. `different`: it has another version of the note.
 */
export function compareWithLibrary(
  runtime: Runtime,
  directory: FilePath,
  note: BackupNote,
  copyTitle: string
): Promise<'absent' | 'identical' | 'different'> {
  const { uuid, title, modified_at } = note.columns
  return runtime.database.readSnapshot(async () => {
    const versions = await runtime.database.query
      .selectFrom('notes')
      .select(['id', 'uuid', 'title'])
      .where(({ or, and }) => or([and({ uuid }), and({ modified_at, title: copyTitle })]))
      .execute()
    for (const version of versions) {
      const isRenamed = version.uuid === uuid && version.title !== title
      if (!isRenamed && (await hasSameContent(runtime, version.id, directory, note)))
        return 'identical'
    }
    return versions.some((version) => version.uuid === uuid) ? 'different' : 'absent'
  })
}
