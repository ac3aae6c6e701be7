import { expect, test } from 'vitest'
import { setWritingMargin } from '@/features/documents/api/setWritingMargin'
import { createSlideDeck } from '../../test/fixtures/createPdf'
import { createPicture } from '../../test/fixtures/createPicture'
import { createTestSession } from '../../test/support/createTestRuntime'
import { dumpLibrary } from '../../test/support/dumpLibrary'
import { listNotices } from '../../test/support/listNotices'
import { getPages, importPdfBytes } from '../../test/support/noteEditing'
import { closeNote } from './closeNote'
import { deleteLoadedPage } from './deleteLoadedPage'
import { insertPicture } from './insertPicture'

const slideDeck = await createSlideDeck(1)

const NOTE_CLOSED_NOTICE = { tone: 'error', detail: expect.stringContaining('You left the note') }

test.each([
  ['an import', (session) => importPdfBytes(session, slideDeck), [NOTE_CLOSED_NOTICE]],
  ['a picture', insertPicture, [NOTE_CLOSED_NOTICE]],
  ['a page deletion', (session) => deleteLoadedPage(session, getPages(session)[0].id), []],
  ['a margin change', (session) => setWritingMargin(session, false), []],
])('%s that outlives its session changes nothing', async (_name, startEdit, expectedNotices) => {
  const { runtime, services, session } = await createTestSession()
  await importPdfBytes(session, slideDeck)
  await setWritingMargin(session, true)
  await runtime.database.flushWrites()
  const expectedLibrary = await dumpLibrary(services)
  const expectedPaths = services.fileStore.listAllPaths()
  services.filePicker.nextFile = { fileName: 'Photo.jpg', bytes: createPicture() }

  await Promise.all([startEdit(session), closeNote(session)])
  await runtime.database.flushWrites()

  expect(await dumpLibrary(services)).toEqual(expectedLibrary)
  expect(services.fileStore.listAllPaths()).toEqual(expectedPaths)
  expect(listNotices(runtime)).toMatchObject(expectedNotices)
})
