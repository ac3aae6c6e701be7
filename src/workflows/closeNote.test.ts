import { expect, test } from 'vitest'
import { listPages } from '@/features/pages/api/listPages'
import { createSlideDeck } from '../../test/fixtures/createPdf'
import { createTestSession } from '../../test/support/createTestRuntime'
import { drawOnPage, getPages, importPdfBytes } from '../../test/support/noteEditing'
import { closeNote } from './closeNote'
import { openNote } from './openNote'

test('an import whose file arrives after the note closed does not replace the page of its next session', async () => {
  const { runtime, services, session } = await createTestSession()
  const { noteId } = session
  const pendingImport = importPdfBytes(session, await createSlideDeck(2))
  void closeNote(session)
  const nextSession = await openNote(runtime, { noteId })
  await pendingImport
  drawOnPage(nextSession, 0, [[10, 10]])
  await runtime.database.flushWrites()

  expect(await listPages(runtime, noteId)).toEqual(getPages(nextSession))
  expect(await runtime.database.query.selectFrom('strokes').select('id').execute()).toHaveLength(1)
  expect(services.fileStore.listAllPaths()).toEqual([])
})
