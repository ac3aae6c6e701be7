import { format } from 'date-fns/format'
import { buildExportFileName } from '@/features/exports/utils/buildExportFileName'
import { getLock } from '@/features/lock/stores/lock'
import { getNote } from '@/features/notes/api/getNote'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getSettings } from '@/features/settings/stores/settings'
import type { Runtime } from '@/runtime/Runtime'
import type { ArchiveRequest } from '@/services/Archiver'
import { runInTemporaryDirectory } from '@/services/temporaryFiles'
import { scaleProgress, type OperationRunner } from '@/utils/longOperation'
import type { Manifest } from '../format/manifest'
import { reportMissingAssets } from '../utils/reportMissingAssets'
import { requireFreeSpace, requireIdleRecorder } from './preconditions'
import { readNoteContent } from './readNoteContent'
import { writeBackupEntries } from './writeBackupEntries'

/** The share of the progress bar for writing entries. The rest is for compressing and encrypting them. */
const ENTRY_PROGRESS_FRACTION = 0.4

interface BackupRequest {
  /** Null selects the whole library. */
  noteId: number | null
  password: string | null
}

async function writeArchive(
  runtime: Runtime,
  noteId: number | null,
  request: ArchiveRequest
): Promise<Manifest> {
  const { database } = runtime
  const { archiver, fileStore } = runtime.services
  requireIdleRecorder(runtime)
  await getRecorder(runtime).waitForFinalization()
  await database.requireSavedWrites()

  const assets =
    noteId === null
      ? await database.query.selectFrom('assets').select('byte_size').execute()
      : (await readNoteContent(database, noteId)).assets
  // Each asset exists twice: as an entry file and in the archive.
  await requireFreeSpace(fileStore, 2 * assets.reduce((sum, asset) => sum + asset.byte_size, 0))
  const manifest = await database.readSnapshot(() =>
    writeBackupEntries(
      runtime,
      noteId,
      request.directory,
      scaleProgress(request, 0, ENTRY_PROGRESS_FRACTION)
    )
  )
  await archiver.createArchive({
    ...request,
    ...scaleProgress(request, ENTRY_PROGRESS_FRACTION, 1),
  })
  // Frees the space that saving to this device needs.
  await fileStore.deletePath(request.directory)
  return manifest
}

/** Writes a backup file and asks the user where to save it. */
export function createBackup(
  runtime: Runtime,
  { noteId, password }: BackupRequest,
  runOperation: OperationRunner
): Promise<'saved' | 'cancelled'> {
  const { clock, filePicker, fileStore } = runtime.services
  const { t } = runtime.i18n
  const lock = getLock(runtime)
  return runInTemporaryDirectory(fileStore, async (temporaryDirectory) => {
    const createdAt = clock.getWallTimeMs()
    const title = noteId === null ? t('common.appName') : (await getNote(runtime, noteId)).title
    const fileName = buildExportFileName(
      title,
      'zip',
      t('backup.fileNameSuffix', { date: format(createdAt, 'yyyy-MM-dd') })
    )
    const archivePath = `${temporaryDirectory}/${fileName}`
    const manifest = await runOperation(t('backup.backingUp'), (options) =>
      // Keyboards differ in how they compose accents, so both directions use the NFC form.
      writeArchive(runtime, noteId, {
        ...options,
        archivePath,
        directory: `${temporaryDirectory}/entries`,
        password: password?.normalize('NFC') ?? null,
      })
    )
    // The app can lock during a long backup, and the save dialog would open above the Lock screen.
    await lock.waitUntilUnlocked()
    const result = await filePicker.saveFile(archivePath, 'application/zip')
    if (result === 'saved') {
      if (noteId === null) getSettings(runtime).updateSettings({ lastBackupAt: createdAt })
      reportMissingAssets(runtime, manifest)
    }
    return result
  })
}
