import { expect, test } from 'vitest'
import { createPopulatedNote } from '../../../../test/fixtures/createPopulatedNote'
import { restoreFromBytes, saveBackup } from '../../../../test/support/backupOperations'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'

/** Returns backups of one note from before and after its slides were indexed and its transcription finished. */
async function saveBackupVersions(earlierSegmentCount) {
  const { runtime } = await createTestRuntime()
  const { query } = runtime.database
  await createPopulatedNote(runtime, { wordCounts: [120] })
  const laterBytes = await saveBackup(runtime)
  await runtime.database.commitBatch([
    query.updateTable('pages').set({ pdf_text: null }),
    query.updateTable('recordings').set({ transcript_state: 'failed' }),
    query.deleteFrom('transcript_words').where('segment_index', '>=', earlierSegmentCount),
  ])
  return { earlierBytes: await saveBackup(runtime), laterBytes }
}

test.each([0, 1])(
  'a note is skipped if it was only indexed and transcribed since a backup with %i segments',
  async (segmentCount) => {
    const { earlierBytes, laterBytes } = await saveBackupVersions(segmentCount)
    const { runtime } = await createTestRuntime()
    await restoreFromBytes(runtime, laterBytes)
    expect(await restoreFromBytes(runtime, earlierBytes)).toMatchObject({ skippedCount: 1 })
  }
)

test.each([0, 1])(
  'a backup with more words than the %i segments in the library is added as a copy',
  async (segmentCount) => {
    const { earlierBytes, laterBytes } = await saveBackupVersions(segmentCount)
    const { runtime } = await createTestRuntime()
    await restoreFromBytes(runtime, earlierBytes)
    expect(await restoreFromBytes(runtime, laterBytes)).toMatchObject({ copyCount: 1 })
  }
)

test('a note with a missing asset file is backed up, and equals its backup', async () => {
  const { runtime, services } = await createTestRuntime()
  await createPopulatedNote(runtime)
  await services.fileStore.deletePath(
    services.fileStore.listAllPaths().find((path) => path.endsWith('.png'))
  )
  const bytes = await saveBackup(runtime)
  expect(await restoreFromBytes(runtime, bytes)).toMatchObject({ skippedCount: 1 })
  const target = await createTestRuntime()
  expect(await restoreFromBytes(target.runtime, bytes)).toMatchObject({ addedCount: 1 })
})
