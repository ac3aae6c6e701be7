import { describe, expect, it } from 'vitest'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { createNote } from '@/features/notes/api/createNote'
import { getNote } from '@/features/notes/api/getNote'
import { getNoteLayout } from '@/features/notes/session/noteLayout'
import { listPages } from '@/features/pages/api/listPages'
import { addPage, movePage } from '@/features/pages/commands/editPageList'
import { getPageList } from '@/features/pages/stores/pageList'
import { createSlideDeck } from '../../test/fixtures/createPdf'
import { createTestSession } from '../../test/support/createTestRuntime'
import { drawOnPage, getPages, importPdfBytes } from '../../test/support/noteEditing'
import { closeNote } from './closeNote'
import { openNote } from './openNote'

function getCurrentPageId(session) {
  return getPageList(session).store.getState().currentPageId
}

describe('opening and closing a note', () => {
  it('returns to the last page, unless another one is requested', async () => {
    const { runtime, session } = await createTestSession()
    const { noteId } = session
    addPage(session, 'grid')
    addPage(session, 'grid')
    movePage(session, 2, 1)
    const pages = getPages(session)
    void closeNote(session)

    expect(getCurrentPageId(await openNote(runtime, { noteId }))).toBe(pages[1].id)
    const pageId = pages[2].id
    expect(getCurrentPageId(await openNote(runtime, { noteId, pageId }))).toBe(pageId)
  })

  it('saves the last page while the note is still open', async () => {
    const { runtime, session } = await createTestSession()
    addPage(session, 'grid')
    await expect.poll(() => getNote(runtime, session.noteId)).toMatchObject({ lastPageIndex: 1 })
  })

  it('shows the edits that still wait on a full disk, and saves them once there is space', async () => {
    const { runtime, services, session } = await createTestSession()
    const { noteId } = session
    services.disk.isFull = true
    addPage(session, 'blank')
    drawOnPage(session, 1, [[10, 10]])
    getNoteLayout(session).updateLayout({ transcriptWidth: 400 })
    const pages = getPages(session)
    void closeNote(session)

    const reopenedSession = await openNote(runtime, { noteId })
    expect(getPageList(reopenedSession).store.getState()).toEqual({
      pages,
      currentPageId: pages[1].id,
    })
    expect(getNoteLayout(reopenedSession).store.getState().transcriptWidth).toBe(400)
    expect((await getPageContents(runtime).loadPage(pages[1].id)).strokeCount).toBe(1)

    addPage(reopenedSession, 'grid')
    services.disk.isFull = false
    await closeNote(reopenedSession)
    await runtime.database.flushWrites()
    expect(await listPages(runtime, noteId)).toHaveLength(3)
    expect(getPages(await openNote(runtime, { noteId }))).toHaveLength(3)
  })

  it('keeps the file that the history of another open note needs', async () => {
    const { runtime, services, session } = await createTestSession()
    const otherSession = await openNote(runtime, { noteId: await createNote(runtime) })
    await importPdfBytes(otherSession, await createSlideDeck(1))
    otherSession.history.undoCommand()

    await closeNote(session)
    expect(await services.fileStore.listFiles('assets')).toHaveLength(1)
    await closeNote(otherSession)
    expect(await services.fileStore.listFiles('assets')).toEqual([])
  })

  it('rejects for a missing note and still opens the next one', async () => {
    const { runtime, session } = await createTestSession()
    await expect(openNote(runtime, { noteId: 99 })).rejects.toThrow('noteId 99 does not exist')
    expect(getPages(await openNote(runtime, { noteId: session.noteId }))).toHaveLength(1)
  })
})
