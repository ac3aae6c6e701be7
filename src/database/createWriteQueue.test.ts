import { afterEach, expect, test, vi } from 'vitest'
import { createNote } from '@/features/notes/api/createNote'
import { StorageFullError } from '@/services/StorageFullError'
import { createTestRuntime } from '../../test/support/createTestRuntime'
import { WRITE_RETRY_DELAY_MS } from './createWriteQueue'
import { createStatement } from './statements'

afterEach(() => void vi.useRealTimers())

async function createQueueFixture() {
  const { runtime, services } = await createTestRuntime()
  const { database } = runtime
  const noteId = await createNote(runtime)
  return {
    runtime,
    database,
    noteId,
    disk: services.disk,
    buildAppend: (text) =>
      createStatement('UPDATE notes SET title = title || ? WHERE id = ?', [text, noteId]),
    readTitle: async () =>
      (
        await database.query
          .selectFrom('notes')
          .select('title')
          .where('id', '=', noteId)
          .executeTakeFirst()
      )?.title,
  }
}

test.each([
  ['database or disk is full', 'storageFull'],
  ['disk I/O error', 'ioError'],
])(
  'batches that fail with "%s" wait visibly and commit in order',
  async (message, expectedFailure) => {
    const { database, disk, buildAppend, readTitle } = await createQueueFixture()
    vi.useFakeTimers()
    disk.beforeWrite = () => {
      throw new Error(message)
    }
    const commits = ['a', 'b', 'c'].map((text) => database.commitBatch([buildAppend(text)]))
    expect(await database.flushWrites()).toBe(false)
    expect(database.writeStatus.getState().failure).toBe(expectedFailure)

    disk.beforeWrite = () => {}
    await vi.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS)
    await Promise.all(commits)
    expect(await readTitle()).toBe('abc')
    expect(database.writeStatus.getState().failure).toBeNull()
  }
)

test('an invalid batch rolls back, rejects and does not block later batches', async () => {
  const { database, buildAppend, readTitle } = await createQueueFixture()
  const invalidCommit = database.commitBatch([buildAppend('a'), buildAppend('x'.repeat(200))])
  const validCommit = database.commitBatch([buildAppend('b')])
  await expect(invalidCommit).rejects.toThrow('CHECK constraint failed')
  await validCommit
  expect(await readTitle()).toBe('b')
})

test('a `once` batch behind a waiting batch rejects and is never applied', async () => {
  const { database, disk, buildAppend, readTitle } = await createQueueFixture()
  disk.isFull = true
  void database.commitBatch([buildAppend('a')])
  await expect(database.commitBatch([buildAppend('b')], { mode: 'once' })).rejects.toThrow(
    StorageFullError
  )
  disk.isFull = false
  await database.flushWrites()
  expect(await readTitle()).toBe('a')
})

test('a deletion runs ahead of waiting batches and discards those of the deleted note', async () => {
  const { runtime, database, disk, noteId, buildAppend, readTitle } = await createQueueFixture()
  const deletedNoteId = await createNote(runtime)
  disk.isFull = true
  const commits = [
    database.commitBatch([buildAppend('discarded')], { noteId: deletedNoteId }),
    database.commitBatch([buildAppend('kept')], { noteId }),
  ]
  await database.flushWrites()
  disk.isFull = false
  await database.commitBatch([buildAppend('deletion,')], {
    mode: 'deletion',
    deletedNoteIds: [deletedNoteId],
  })
  await Promise.all(commits)
  expect(await readTitle()).toBe('deletion,kept')
})

test('the query builder refuses to execute a write', async () => {
  const { database } = await createQueueFixture()
  await expect(database.query.deleteFrom('notes').execute()).rejects.toThrow('commitBatch')
})
