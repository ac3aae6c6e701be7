import { concatTransformationMatrix, PDFDocument, pushGraphicsState, rgb } from '@cantoo/pdf-lib'
import { describe, expect, it } from 'vitest'
import { setWritingMargin } from '@/features/documents/api/setWritingMargin'
import { renameNote } from '@/features/notes/api/renameNote'
import { addPage, movePage } from '@/features/pages/commands/editPageList'
import { getSettings } from '@/features/settings/stores/settings'
import { createPdf, createSlideDeck } from '../../../../test/fixtures/createPdf'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import {
  addPictureToPage,
  createOperationRunner,
  drawOnPage,
  exportPdfBytes,
  getPages,
  importPdfBytes,
} from '../../../../test/support/noteEditing'
import {
  findColorBounds,
  getPixelColor,
  measureBoundsError,
  readPdfPages,
} from '../../../../test/support/pdfRendering'
import { exportPdf } from './exportPdf'
import { FILE_CHUNK_BYTE_COUNT, MAX_SOURCE_BYTE_SIZE } from './readFileInChunks'

const RED = [255, 0, 0]
const MAGENTA = [255, 0, 255]
const BLACK = [0, 0, 0]
const WHITE = [255, 255, 255]

async function createSessionWithPdf(bytes) {
  const context = await createTestSession()
  getSettings(context.runtime).updateSettings({ penStyle: { color: '#FF0000', width: 4 } })
  await importPdfBytes(context.session, bytes)
  return context
}

async function exportPages(session) {
  return readPdfPages(await exportPdfBytes(session))
}

describe('exportPdf', () => {
  it("keeps selectable text and the note's page order across two documents", async () => {
    const { session } = await createSessionWithPdf(await createSlideDeck(2))
    await importPdfBytes(session, await createPdf([{ text: 'Handout', size: [300, 400] }]))
    addPage(session, 'blank')
    movePage(session, 3, 0)

    const pages = await exportPages(session)
    expect(pages.map((page) => page.text)).toEqual(['Slide 2', 'Slide 1', 'Handout', ''])
    expect(pages[3].size).toEqual([300, 400])
  })

  it.each([0, 90, 180, 270])(
    'places ink within 1 pt on a cropped page rotated by %i degrees, and in its margin',
    async (rotation) => {
      const source = await PDFDocument.load(
        await createPdf([{ size: [600, 600], cropBox: [150, 170, 200, 300], rotation }])
      )
      source.getPage(0).drawRectangle({ x: 0, y: 0, width: 600, height: 600 })
      const { session } = await createSessionWithPdf(await source.save())
      const [{ width, height }] = getPages(session)
      drawOnPage(session, 0, [
        [20, 30],
        [70, 130],
      ])
      const [page] = await exportPages(session)
      expect(page.size).toEqual([width, height])
      expect(measureBoundsError(page.raster, RED, [18, 28, 72, 132])).toBeLessThan(1)

      await setWritingMargin(session, true)
      drawOnPage(session, 0, [[width + 40, 150]])
      const [{ size, raster }] = await exportPages(session)
      expect(size).toEqual([width * 1.4, height])
      expect(measureBoundsError(raster, RED, [18, 28, width + 42, 152])).toBeLessThan(1)
      expect(findColorBounds(raster, BLACK)).toEqual([0, 0, width, height])
    }
  )

  it('places ink correctly after content that leaves its transform in effect', async () => {
    const source = await PDFDocument.create()
    source
      .addPage([200, 200])
      .pushOperators(concatTransformationMatrix(2, 0, 0, 2, 30, 30), pushGraphicsState())
    const { session } = await createSessionWithPdf(await source.save())
    drawOnPage(session, 0, [[50, 60]])

    const [{ raster }] = await exportPages(session)
    expect(measureBoundsError(raster, RED, [48, 58, 52, 62])).toBeLessThan(1)
  })

  it('shows ink above an opaque form field', async () => {
    const source = await PDFDocument.create()
    const options = {
      x: 20,
      y: 150,
      width: 100,
      height: 30,
      backgroundColor: rgb(1, 0, 1),
      borderWidth: 0,
    }
    source
      .getForm()
      .createTextField('name')
      .addToPage(source.addPage([200, 200]), options)
    const { session } = await createSessionWithPdf(await source.save())
    drawOnPage(session, 0, [[50, 35]])

    const [{ raster }] = await exportPages(session)
    expect(getPixelColor(raster, 50, 35)).toEqual(RED)
    expect(measureBoundsError(raster, MAGENTA, [20, 20, 120, 50])).toBeLessThan(1)
  })

  it('tints black to a dark shade of the highlighter, and leaves pen ink opaque above it', async () => {
    const { session } = await createSessionWithPdf(
      await createPdf([{ text: 'I', size: [200, 200] }])
    )
    drawOnPage(
      session,
      0,
      [
        [10, 65],
        [150, 65],
      ],
      'highlighter'
    )
    getSettings(session.runtime).updateSettings({ penStyle: { color: '#0000FF', width: 4 } })
    drawOnPage(session, 0, [[120, 65]])

    const [{ raster }] = await exportPages(session)
    expect(getPixelColor(raster, 45, 65)).toEqual([89, 63, 0])
    expect(getPixelColor(raster, 90, 65)).toEqual([0xff, 0xe5, 0x66])
    expect(getPixelColor(raster, 120, 65)).toEqual([0, 0, 255])
  })

  it.each([
    ['png', WHITE],
    ['jpg', BLACK],
  ])('draws a rotated %s picture below the ink', async (extension, bottomColor) => {
    const { session } = await createSessionWithPdf(await createPdf([{ size: [300, 300] }]))
    drawOnPage(session, 0, [[170, 150]])
    const box = { x: 100, y: 110, w: 100, h: 80, rotation: Math.PI / 2 }
    await addPictureToPage(session, 0, box, extension)

    const [{ raster }] = await exportPages(session)
    expect(measureBoundsError(raster, MAGENTA, [150, 100, 190, 200])).toBeLessThan(2)
    expect(getPixelColor(raster, 120, 150)).toEqual(bottomColor)
    expect(getPixelColor(raster, 170, 150)).toEqual(RED)
  })

  it('reads and writes a large document in chunks, with exact object offsets', async () => {
    const source = await PDFDocument.load(await createSlideDeck(1))
    const padding = source.context.stream(' '.repeat(3 * FILE_CHUNK_BYTE_COUNT))
    source
      .getPage(0)
      .node.addAnnot(
        source.context.register(source.context.obj({ Padding: source.context.register(padding) }))
      )
    const { session, services } = await createSessionWithPdf(await source.save())
    const { appendBytes, readBytes } = services.fileStore
    const chunkLengths = []
    services.fileStore.appendBytes = (path, bytes) => {
      chunkLengths.push(bytes.length)
      return appendBytes(path, bytes)
    }
    services.fileStore.readBytes = (path, range) => {
      if (path.startsWith('assets/')) chunkLengths.push(range.length)
      return readBytes(path, range)
    }

    const file = Buffer.from(await exportPdfBytes(session)).toString('latin1')
    expect(chunkLengths).toHaveLength(8)
    expect(Math.max(...chunkLengths)).toBe(FILE_CHUNK_BYTE_COUNT)
    const table = file.slice(Number(file.match(/startxref\n(\d+)/)[1]))
    const offsets = [...table.matchAll(/(\d{10}) 00000 n/g)].map((match) => Number(match[1]))
    expect(table).toMatch(/^xref\n/)
    expect(offsets).toHaveLength(file.match(/\nendobj/g).length)
    expect(offsets).toEqual(offsets.map((_, index) => file.indexOf(`\n${index + 1} 0 obj`) + 1))
  })

  it('shares the file under the title of the note, then deletes it', async () => {
    const { runtime, session, services } = await createTestSession()
    await renameNote(runtime, session.noteId, 'Q3: budget')
    await exportPdf(session, createOperationRunner())

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { fileName: 'Q3 budget.pdf', mimeType: 'application/pdf' },
    ])
    expect(await services.fileStore.listFiles('temporary')).toEqual([])
  })

  it.each([
    ['cancelled', (_services, controller) => controller.abort(), []],
    ['out of space', (services) => (services.disk.isFull = true), [{ message: 'Storage full' }]],
  ])(
    'shares nothing and leaves no file when %s',
    async (_name, interruptExport, expectedNotices) => {
      const { runtime, session, services } = await createSessionWithPdf(await createSlideDeck(3))
      await exportPdf(
        session,
        createOperationRunner(({ controller }) => interruptExport(services, controller))
      )

      expect(services.shareSheet.sharedFiles).toEqual([])
      expect(await services.fileStore.listFiles('temporary')).toEqual([])
      expect(runtime.notices.store.getState().notices).toMatchObject(expectedNotices)
    }
  )

  it('states the size limit for a larger imported document', async () => {
    const { runtime, session, services } = await createSessionWithPdf(await createSlideDeck(1))
    services.fileStore.getByteSize = async () => MAX_SOURCE_BYTE_SIZE + 1
    await exportPdf(session, createOperationRunner())

    expect(runtime.notices.store.getState().notices).toMatchObject([
      { message: "Couldn't export this note", detail: expect.stringContaining('150 MB') },
    ])
  })
})
