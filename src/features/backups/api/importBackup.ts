import { MAX_NOTE_TITLE_LENGTH } from '@/features/notes/api/renameNote'
import { getNoteDisplayTitle } from '@/features/notes/utils/getNoteDisplayTitle'
import type { Runtime } from '@/runtime/Runtime'
import { throwIfAborted } from '@/utils/cancellation'
import { scaleProgress, scaleProgressToStep, type OperationOptions } from '@/utils/longOperation'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import { createUuid } from '@/utils/uuid'
import type { BackupNote, Manifest } from '../format/manifest'
import { commitRestoreBatch } from './commitRestoreBatch'
import { compareWithLibrary } from './compareWithLibrary'
import type { ExtractedBackup } from './extractBackup'
import { insertRestoredNote } from './insertRestoredNote'

/** The share of the progress bar for comparing notes. The rest is for inserting them. */
const COMPARISON_PROGRESS_FRACTION = 0.2

export interface RestoreSummary {
  addedCount: number
  /** Notes that the library has in another version. They are added as copies. */
  copyCount: number
  skippedCount: number
}

function buildCopyTitle({ i18n: { t } }: Runtime, note: BackupNote): string {
  const suffix = ` ${t('backup.copySuffix')}`
  return (
    normalizeSingleLine(
      getNoteDisplayTitle(note.columns, t),
      MAX_NOTE_TITLE_LENGTH - suffix.length
    ) + suffix
  )
}

/** Returns a notebook id for each index in `notebookIndexes`. A notebook matches an existing one by uuid, then by title. */
async function resolveNotebookIds(
  { database }: Runtime,
  manifest: Manifest,
  notebookIndexes: ReadonlySet<number>
): Promise<number[]> {
  const existingNotebooks = await database.query.selectFrom('notebooks').selectAll().execute()
  const notebookIds: number[] = []
  for (const [index, notebook] of manifest.notebooks.entries()) {
    if (!notebookIndexes.has(index)) continue
    const match =
      existingNotebooks.find(({ uuid }) => uuid === notebook.uuid) ??
      existingNotebooks.find(({ title }) => title === notebook.title)
    const id = match?.id ?? database.allocateId('notebooks')
    notebookIds[index] = id
    if (match) continue
    await commitRestoreBatch(database, [
      database.query.insertInto('notebooks').values({ ...notebook, id, sort_order: id }),
      database.query.insertInto('recovery_journal').values({ notebook_id: id }),
    ])
  }
  return notebookIds
}

/** Adds the notes that the library lacks, and changes no existing row. After a rejection, `recovery_journal` lists what to roll back. */
export async function importBackup(
  runtime: Runtime,
  { directory, manifest }: ExtractedBackup,
  options: OperationOptions
): Promise<RestoreSummary> {
  const { database } = runtime
  const newNotes: BackupNote[] = []
  let copyCount = 0
  // A notebook is restored if it is empty in the backup or receives a note.
  const notebookIndexes = new Set(manifest.notebooks.keys())

  for (const [index, note] of manifest.notes.entries()) {
    throwIfAborted(options.signal)
    options.onProgress?.((COMPARISON_PROGRESS_FRACTION * index) / manifest.notes.length)
    notebookIndexes.delete(note.notebook_index)
    const copyTitle = buildCopyTitle(runtime, note)
    const comparison = await compareWithLibrary(runtime, directory, note, copyTitle)
    if (comparison === 'absent') newNotes.push(note)
    if (comparison === 'different') {
      newNotes.push({ ...note, columns: { ...note.columns, uuid: createUuid(), title: copyTitle } })
      copyCount++
    }
  }

  for (const note of newNotes) notebookIndexes.add(note.notebook_index)
  const notebookIds = await resolveNotebookIds(runtime, manifest, notebookIndexes)
  const insertOptions = scaleProgress(options, COMPARISON_PROGRESS_FRACTION, 1)
  for (const [index, note] of newNotes.entries()) {
    await insertRestoredNote(
      runtime,
      { directory, note, notebookId: notebookIds[note.notebook_index] },
      scaleProgressToStep(insertOptions, index, newNotes.length)
    )
  }

  throwIfAborted(options.signal)
  await database.commitBatch([database.query.deleteFrom('recovery_journal')], {
    mode: 'once',
    topics: ['notebooks', 'notes', 'recordings', 'search'],
  })
  return {
    addedCount: newNotes.length - copyCount,
    copyCount,
    skippedCount: manifest.notes.length - newNotes.length,
  }
}
