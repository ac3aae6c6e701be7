import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, PDFString } from '@cantoo/pdf-lib'
import { describe, expect, it } from 'vitest'
import { setWritingMargin } from '@/features/documents/api/setWritingMargin'
import { deletePage } from '@/features/pages/commands/editPageList'
import { createTestSession } from '../../../../../test/support/createTestRuntime'
import { drawOnPage, exportPdfBytes, importPdfBytes } from '../../../../../test/support/noteEditing'
import { getPixelColor, readPdfPages } from '../../../../../test/support/pdfRendering'

/** Three slides that share their resources. Everything that only slide 2 shows contains `SECRET`. */
async function createInterlinkedDeck() {
  const document = await PDFDocument.create()
  const { context, catalog } = document
  const addObject = (entries) => context.register(context.obj(entries))
  const addStream = (contents, entries?) => context.register(context.flateStream(contents, entries))
  const formatText = (text) => `BT /Sans 12 Tf 20 100 Td (${text}) Tj ET `
  const addForm = (contents, entries?) =>
    addStream(contents, { Subtype: 'Form', BBox: [0, 0, 200, 200], ...entries })
  const addAnnotation = (Subtype, entries) => addObject({ Subtype, Rect: [0, 0, 9, 9], ...entries })
  const [first, second, third] = [1, 2, 3].map(() => document.addPage([200, 200]))

  const Resources = context.nextRef()
  const hiddenLayer = addObject({ Type: 'OCG', Name: PDFString.of('Answers') })
  const imageEntries = { Subtype: 'Image', Width: 12, Height: 1, BitsPerComponent: 8 }
  context.assign(
    Resources,
    context.obj({
      Font: { Sans: addObject({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' }) },
      Properties: { Answers: hiddenLayer },
      XObject: {
        Logo: addForm('/Inner#2bmark Do', { Resources, PieceInfo: addStream('SECRET source') }),
        'Inner+mark': addForm('/Square Do'),
        Square: addForm('0 0 1 rg 150 150 50 50 re f'),
        Chart: addForm(formatText('SECRET chart')),
        Photo: addStream('SECRET photo', { ...imageEntries, ColorSpace: 'DeviceGray' }),
      },
    })
  )
  const field = context.nextRef()
  const widgets = ['', 'SECRET field'].map((value) =>
    addAnnotation('Widget', { Parent: field, V: PDFString.of(value) })
  )
  context.assign(field, context.obj({ Kids: widgets }))
  const pageEntries = [
    {
      Contents: [addStream(formatText('First')), addStream('/Logo Do')],
      Annots: [
        addAnnotation('Link', { Dest: [second.ref, 'Fit'] }),
        addAnnotation('Link', { A: { S: 'GoTo', D: PDFString.of('second') } }),
        addAnnotation('Link', { A: { S: 'GoTo', D: PDFString.of('third') } }),
        addAnnotation('Link', { A: { S: 'URI', URI: PDFString.of('https://example.org/') } }),
        addAnnotation('Text', { Contents: PDFString.of('A comment'), P: second.ref }),
        widgets[0],
      ],
    },
    {
      Contents: addStream(`${formatText('SECRET text')}/Chart Do /Photo Do`),
      Annots: [widgets[1]],
    },
    { Contents: addStream(`${formatText('Third')}/OC /Answers BDC 150 150 50 50 re f EMC`) },
  ]
  for (const [index, page] of [first, second, third].entries()) {
    const entries = context.obj({ ...pageEntries[index], Resources }).entries()
    for (const [key, value] of entries) page.node.set(key, value)
  }
  const names = [
    PDFString.of('second'),
    [second.ref, 'Fit'],
    PDFString.of('third'),
    { D: [third.ref, 'Fit'] },
  ]
  catalog.set(PDFName.of('Names'), context.obj({ Dests: { Kids: [addObject({ Names: names })] } }))
  catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: [hiddenLayer], D: { OFF: [hiddenLayer] } })
  )
  return document.save({ updateFieldAppearances: false })
}

async function exportDeck({ deletesSecondSlide }) {
  const { session } = await createTestSession()
  await importPdfBytes(session, await createInterlinkedDeck())
  if (deletesSecondSlide) deletePage(session, 1)
  return exportPdfBytes(session)
}

/** Searches every object, whether or not a page references it. */
async function findSecrets(bytes) {
  const objects = (await PDFDocument.load(bytes)).context.enumerateIndirectObjects()
  const contents = objects.map(([, object]) =>
    object instanceof PDFRawStream ? Buffer.from(decodePDFRawStream(object).decode()) : object
  )
  return (
    contents
      .join()
      .match(/SECRET \w+/g)
      ?.sort() ?? []
  )
}

describe('exporting imported pages', () => {
  it('leaves no object with the text or images of a deleted slide', async () => {
    expect(await findSecrets(await exportDeck({ deletesSecondSlide: false }))).toEqual([
      'SECRET chart',
      'SECRET field',
      'SECRET photo',
      'SECRET text',
    ])
    expect(await findSecrets(await exportDeck({ deletesSecondSlide: true }))).toEqual([])
  })

  it('keeps nested resources, hidden layers, comments and the links whose destinations remain', async () => {
    const [first, third] = await readPdfPages(await exportDeck({ deletesSecondSlide: true }))

    expect([first.text, third.text]).toEqual(['First', 'Third'])
    expect(getPixelColor(first.raster, 175, 25)).toEqual([0, 0, 255])
    expect(getPixelColor(third.raster, 175, 25)).toEqual([255, 255, 255])
    expect(first.annotations).toMatchObject([
      { subtype: 'Link', dest: [third.ref, { name: 'Fit' }] },
      { subtype: 'Link', url: 'https://example.org/' },
      { subtype: 'Text', contentsObj: { str: 'A comment' } },
      { subtype: 'Widget' },
    ])
  })

  it('keeps annotations outside the crop box out of the writing margin', async () => {
    const document = await PDFDocument.create()
    const addObject = (entries) => document.context.register(document.context.obj(entries))
    const page = document.addPage([400, 200])
    page.setCropBox(0, 0, 200, 200)
    const N = document.context.register(
      document.context.stream('1 0 0 rg 0 0 1 1 re f', { Subtype: 'Form', BBox: [0, 0, 1, 1] })
    )
    page.node.addAnnot(addObject({ Subtype: 'Square', Rect: [150, 50, 250, 150], AP: { N } }))
    page.node.addAnnot(addObject({ Subtype: 'Text', Rect: [220, 10, 240, 30] }))
    const QuadPoints = [20, 30, 40, 30, 20, 10, 40, 10]
    page.node.addAnnot(addObject({ Subtype: 'Highlight', Rect: [220, 10, 240, 30], QuadPoints }))
    const { session } = await createTestSession()
    await importPdfBytes(session, await document.save())
    await setWritingMargin(session, true)
    drawOnPage(session, 0, [[10, 10]])

    const [{ size, raster, annotations }] = await readPdfPages(await exportPdfBytes(session))
    expect(size).toEqual([280, 200])
    expect(getPixelColor(raster, 175, 100)).toEqual([255, 0, 0])
    expect(getPixelColor(raster, 225, 100)).toEqual([255, 255, 255])
    expect(annotations).toMatchObject([{ subtype: 'Highlight' }])
  })
})
