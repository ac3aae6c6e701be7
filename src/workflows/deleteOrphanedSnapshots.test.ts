import { expect, test } from 'vitest'
import { readSnapshotPath } from '@/features/canvas/snapshots/snapshotFiles'
import { addPage, deletePage } from '@/features/pages/commands/editPageList'
import { createTestRuntime, createTestSession } from '../../test/support/createTestRuntime'
import { getPages } from '../../test/support/noteEditing'
import { runStartupRecovery } from './runStartupRecovery'

test('a launch after a kill deletes the snapshot of a deleted page, but not of a restored one', async () => {
  const { runtime, services, session } = await createTestSession()
  addPage(session, 'grid')
  const paths = await Promise.all(getPages(session).map((page) => readSnapshotPath(runtime, page)))
  for (const path of paths) await services.fileStore.writeText(path, 'image')
  deletePage(session, 0)
  session.history.undoCommand()
  deletePage(session, 1)
  await runtime.database.flushWrites()

  await runStartupRecovery((await createTestRuntime(services)).runtime)
  expect(services.fileStore.listAllPaths()).toEqual([paths[0]])
  expect(await runtime.database.query.selectFrom('page_deletions').selectAll().execute()).toEqual(
    []
  )
})
