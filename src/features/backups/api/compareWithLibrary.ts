import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import { omitColumns } from '../format/chunkCodec'
import type { BackupNote } from '../format/manifest'
import type { ContentTable, TABLE_FORMATS } from '../format/tableFormats'
import { readNoteContent } from './readNoteContent'

/** Slide indexing and transcription change these columns without an edit. */
const DERIVED_COLUMNS: { [Table in ContentTable]?: (keyof (typeof TABLE_FORMATS)[Table])[] } = {
  pages: ['pdf_text'],
  recordings: ['transcript_state', 'transcript_failure_reason', 'transcript_checkpoint'],
}

function includesChunk(table: ContentTable, libraryChunk: string, backupChunk: string): boolean {
  // Transcription only appends rows.
  if (table === 'transcript_words') return libraryChunk.startsWith(backupChunk.slice(0, -1))
  const columns = DERIVED_COLUMNS[table]
  return columns
    ? omitColumns(table, libraryChunk, columns) === omitColumns(table, backupChunk, columns)
    : libraryChunk === backupChunk
}

/** The library's note may have been indexed or transcribed further since the backup. */
async function hasSameContent(
  { database, services: { fileStore } }: Runtime,
  noteId: number,
  directory: FilePath,
  note: BackupNote
): Promise<boolean> {
  const { assets, chunks } = await readNoteContent(database, noteId)
  if (assets.length !== note.assets.length) return false
  if (chunks.slice(note.chunks.length).some(({ table }) => table !== 'transcript_words'))
    return false
  // Asset files never change, so the creation time and size identify one.
  for (const [index, asset] of assets.entries()) {
    const { created_at, byte_size } = note.assets[index]
    if (
      asset.created_at !== created_at ||
      ((await fileStore.getByteSize(asset.file_path)) ?? 0) !== byte_size
    )
      return false
  }
  for (const [index, { entry, table }] of note.chunks.entries()) {
    if (chunks.at(index)?.table !== table) return false
    const backupChunk = await fileStore.readText(`${directory}/${entry}`)
    if (!includesChunk(table, await chunks[index].readChunk(), backupChunk)) return false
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
