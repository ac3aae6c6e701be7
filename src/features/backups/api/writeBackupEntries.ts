import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import { throwIfAborted } from '@/utils/cancellation'
import { scaleProgressToStep, type OperationOptions } from '@/utils/longOperation'
import { getFileExtension } from '@/utils/pathSegments'
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MANIFEST_ENTRY,
  NOTE_COLUMNS,
  type BackupNote,
  type Manifest,
} from '../format/manifest'
import { readNoteContent } from './readNoteContent'
import { selectIncompleteNoteIds } from './selectIncompleteNoteIds'

/** Writes the files of a backup of one note, or of the library if `noteId` is null. Use it inside `readSnapshot`. */
export async function writeBackupEntries(
  { database, services: { fileStore } }: Runtime,
  noteId: number | null,
  outputDirectory: FilePath,
  options: OperationOptions
): Promise<Manifest> {
  const notes = await database.query
    .selectFrom('notes')
    .select(['id', 'notebook_id', ...NOTE_COLUMNS])
    .$if(noteId !== null, (query) => query.where('id', '=', noteId))
    // After a failed rollback such a note is incomplete, and would make the whole backup unrestorable.
    .$if(noteId === null, (query) => query.where('id', 'not in', selectIncompleteNoteIds(database)))
    .orderBy('id')
    .execute()
  const notebooks = await database.query
    .selectFrom('notebooks')
    .selectAll()
    .$if(noteId !== null, (query) => query.where('id', '=', notes[0].notebook_id))
    .orderBy('sort_order')
    .execute()
  let entryCount = 0

  async function writeNoteEntries(
    id: number,
    { signal, onProgress }: OperationOptions
  ): Promise<Pick<BackupNote, 'assets' | 'chunks'>> {
    const content = await readNoteContent(database, id)
    const assets: BackupNote['assets'] = []
    const chunks: BackupNote['chunks'] = []

    function startEntry(): { entry: string; path: FilePath } {
      throwIfAborted(signal)
      onProgress?.(
        (assets.length + chunks.length) / (content.assets.length + content.chunks.length)
      )
      const entry = String(++entryCount)
      return { entry, path: `${outputDirectory}/${entry}` }
    }

    for (const { kind, file_path, created_at } of content.assets) {
      const { entry, path } = startEntry()
      const byteSize = await fileStore.getByteSize(file_path)
      // One missing file must not prevent the backup of everything else.
      await (byteSize === null
        ? fileStore.writeText(path, '')
        : fileStore.copyFile(file_path, path))
      const extension = getFileExtension(file_path)
      assets.push({ entry, kind, extension, byte_size: byteSize ?? 0, created_at })
    }
    for (const { table, readChunk } of content.chunks) {
      const { entry, path } = startEntry()
      await fileStore.writeText(path, await readChunk())
      chunks.push({ entry, table })
    }
    return { assets, chunks }
  }

  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    notebooks: notebooks.map(({ uuid, title, created_at }) => ({ uuid, title, created_at })),
    notes: [],
  }
  for (const [index, { id, notebook_id, ...columns }] of notes.entries()) {
    manifest.notes.push({
      notebook_index: notebooks.findIndex((notebook) => notebook.id === notebook_id),
      columns,
      ...(await writeNoteEntries(id, scaleProgressToStep(options, index, notes.length))),
    })
  }
  await fileStore.writeText(`${outputDirectory}/${MANIFEST_ENTRY}`, JSON.stringify(manifest))
  return manifest
}
