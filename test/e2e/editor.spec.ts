import { createSlideDeck } from '../fixtures/createPdf'
import { readPdfPages } from '../support/pdfRendering'
import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'

const STROKE = [
  { x: 400, y: 250 },
  { x: 480, y: 290 },
]

function importFile(app, bytes) {
  const file = { name: 'slides.pdf', mimeType: 'application/pdf', buffer: Buffer.from(bytes) }
  return app.pickFile(() => app.getButton('Import document').click(), file)
}

async function openDeck(app, pageCount, title?) {
  await app.runPageModule('test/fixtures/createDeckNote.page.ts', { pageCount, title })
  await app.page.getByTestId('note-card').click()
}

async function reopenNote(app) {
  await app.getButton('Back').click()
  await app.page.getByTestId('note-card').click()
}

/** Leaves the mouse button down. */
async function startDrag(app, locator, { deltaX = 0, deltaY = 0, isLongPress = false }) {
  const { page } = app
  await locator.hover()
  const { x, y, width, height } = await locator.boundingBox()
  await (isLongPress ? app.startLongPress() : page.mouse.down())
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 4 })
}

function pollColumn(app, sql) {
  return expect.poll(async () => (await app.queryDatabase(sql)).flatMap(Object.values))
}

function pollWidth(locator) {
  return expect.poll(async () => (await locator.boundingBox()).width)
}

test('a 10-page PDF imports without a grid, saves ink on page 3 and exports with its margin', async ({
  app,
  page,
}) => {
  await app.createNote()
  await importFile(app, 'not a document')
  await expect(page.getByText("Couldn't import this document")).toBeVisible()

  await importFile(app, await createSlideDeck(10))
  await expect(page.getByTestId('page-thumbnail')).toHaveCount(10)
  await pollColumn(app, 'SELECT background FROM pages').toEqual(Array(10).fill('pdf'))
  await app.getButton('Page 3').click()
  await app.drawStroke(STROKE)
  await pollColumn(app, 'SELECT page_index FROM strokes JOIN pages ON pages.id = page_id').toEqual([
    2,
  ])

  await app.getButton('More').click()
  await page.getByRole('switch', { name: 'Writing margin' }).click()
  const { fileName, bytes } = await app.captureDownload(() => app.getButton('Export PDF').click())
  expect(fileName).toBe('slides.pdf')
  expect((await readPdfPages(bytes))[2]).toMatchObject({ text: 'Slide 3', size: [1008, 405] })
})

test('a note remembers its title and a transcript panel dragged to 400 pt', async ({
  app,
  page,
}) => {
  await app.createNote()
  await page.getByTestId('note-title').click()
  await page.getByRole('textbox').fill('Cell biology')
  await page.keyboard.press('Enter')
  await app.getButton('Show transcript').click()
  const panel = page.getByTestId('transcript-panel')

  await startDrag(app, page.getByRole('slider', { name: 'Transcript panel width' }), {
    deltaX: -100,
  })
  await pollWidth(panel).toBe(400)
  await pollColumn(app, 'SELECT transcript_width FROM notes').toEqual([300])
  await page.mouse.up()
  await startDrag(app, page.getByRole('slider', { name: 'Page list width' }), { deltaX: 400 })
  await page.mouse.up()
  await pollColumn(app, 'SELECT page_list_width, transcript_width FROM notes').toEqual([400, 400])
  expect(await findAccessibilityViolations(page)).toEqual([])

  await reopenNote(app)
  await pollWidth(panel).toBe(400)
  await app.getButton('Show pages').click()
  await expect(page.getByTestId('note-title')).toHaveText('Cell biology')
})

test('pages can be dragged, added and deleted, and each edit can be undone', async ({
  app,
  page,
}) => {
  await openDeck(app, 3)
  const pollOrder = () => pollColumn(app, 'SELECT pdf_page_number FROM pages ORDER BY page_index')

  await startDrag(app, app.getButton('Page 1'), { deltaY: 250, isLongPress: true })
  await page.mouse.up()
  await pollOrder().toEqual([2, 3, 1])
  await app.getButton('Add page').click()
  await app.getButton('Actions for page 2').click()
  await app.getButton('Delete page').click()
  await pollOrder().toEqual([2, 1, null])

  await app.getButton('Undo').click({ clickCount: 3 })
  await pollOrder().toEqual([1, 2, 3])
})

test('a 500-page note mounts few thumbnails and reopens at its last page', async ({
  app,
  page,
}) => {
  await openDeck(app, 500)
  await app.getButton('Page 1').hover()
  const dispatchTouch = (type, touchPoints) =>
    app.cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints })
  // Sent together, the events cannot be slow enough for a long press.
  await Promise.all([
    dispatchTouch('touchStart', [{ x: 100, y: 600 }]),
    ...[500, 400, 300].map((y) => dispatchTouch('touchMove', [{ x: 100, y }])),
  ])
  await expect(app.getButton('Page 1')).not.toBeInViewport()
  await dispatchTouch('touchCancel', [])
  await page.mouse.wheel(0, 100_000)
  await app.getButton('Page 498').click()

  await reopenNote(app)
  await expect(app.getButton('Page 498').locator('img')).toBeInViewport()
  expect(await page.getByTestId('page-thumbnail').count()).toBeLessThan(50)
  await app.drawStroke(STROKE)
  await pollColumn(app, 'SELECT page_index FROM strokes JOIN pages ON pages.id = page_id').toEqual([
    497,
  ])
})

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' })

  test('no toolbar control clips or overlaps, and the recording bar wraps below 700 pt', async ({
    app,
    page,
  }) => {
    await openDeck(app, 1, 'Réunion du conseil d’administration sur le budget prévisionnel')
    const toolbar = page.getByTestId('editor-toolbar')
    const findLayoutFaults = (card: Element) => {
      const cardBox = card.getBoundingClientRect()
      const boxes = [...card.querySelectorAll('[role=button]')].map((button) =>
        button.getBoundingClientRect()
      )
      const faultyBoxes = boxes.filter(
        (box, index) =>
          box.width < 44 ||
          box.right > cardBox.right ||
          boxes
            .slice(0, index)
            .some((other) => other.right > box.left + 0.5 && other.bottom > box.top)
      )
      return { faultyBoxes, rowCount: new Set(boxes.map((box) => box.top)).size }
    }

    for (const width of [375, 700, 699, 820, 1180, 1366]) {
      await page.setViewportSize({ width, height: 820 })
      await expect
        .poll(() => toolbar.evaluate(findLayoutFaults), `width ${width}`)
        .toEqual({ faultyBoxes: [], rowCount: width < 700 ? 2 : 1 })
    }
  })
})
