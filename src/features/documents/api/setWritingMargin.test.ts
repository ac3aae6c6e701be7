import { describe, expect, it } from 'vitest'
import { listPages } from '@/features/pages/api/listPages'
import { addPage } from '@/features/pages/commands/editPageList'
import { StorageFullError } from '@/services/StorageFullError'
import { createSlideDeck } from '../../../../test/fixtures/createPdf'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import { listNotices } from '../../../../test/support/listNotices'
import {
  addPictureToPage,
  drawOnPage,
  getPages,
  importPdfBytes,
} from '../../../../test/support/noteEditing'
import { setWritingMargin } from './setWritingMargin'

async function createDeckWithMargin(pageCount) {
  const context = await createTestSession()
  await importPdfBytes(context.session, await createSlideDeck(pageCount))
  await setWritingMargin(context.session, true)
  return context
}

async function readMarginWidths({ runtime, noteId }) {
  await runtime.database.flushWrites()
  return (await listPages(runtime, noteId)).map((page) => page.marginWidth)
}

describe('setWritingMargin', () => {
  it('applies to imported pages only, including those of a later import', async () => {
    const { session } = await createDeckWithMargin(1)
    addPage(session, 'grid')
    await importPdfBytes(session, await createSlideDeck(1))
    expect(await readMarginWidths(session)).toEqual([288, 0, 288])
    expect(getPages(session)[1].width).toBe(720 + 288)
  })

  it('keeps a margin that has ink or a picture, and says so', async () => {
    const { runtime, session } = await createDeckWithMargin(3)
    drawOnPage(session, 0, [[100, 100]])
    await addPictureToPage(session, 2, { x: 700, y: 0, w: 100, h: 100 })
    drawOnPage(session, 1, [[800, 100]])
    await setWritingMargin(session, false)

    expect(await readMarginWidths(session)).toEqual([0, 288, 288])
    expect(listNotices(runtime)).toMatchObject([
      { message: 'The margin stays on 2 pages, where it has notes.' },
    ])
    session.history.undoCommand()
    expect(await readMarginWidths(session)).toEqual([288, 288, 288])
  })

  it('removes no margin while its ink waits on a full disk', async () => {
    const { services, session } = await createDeckWithMargin(1)
    services.disk.isFull = true
    drawOnPage(session, 0, [[800, 100]])
    await expect(setWritingMargin(session, false)).rejects.toThrow(StorageFullError)
    expect(getPages(session)[0].marginWidth).toBe(288)
  })
})
