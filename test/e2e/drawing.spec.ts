import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'

/** `coordinates` is `x0, y0, x1, y1, ...` on the canvas. */
function dragPen(app, ...coordinates) {
  return app.drawStroke(
    coordinates.flatMap((x, index) => (index % 2 === 0 ? [{ x, y: coordinates[index + 1] }] : []))
  )
}

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true })
const readStrokes = (app) =>
  app.queryDatabase(
    'SELECT id, page_id, tool, color, width, min_x, max_x, min_y FROM strokes ORDER BY id'
  )
const readImages = (app) => app.queryDatabase('SELECT x, w, h, rotation FROM image_items')

test.beforeEach(({ app }) => app.createNote())

test('each tool remembers its colour and width after a reload', async ({ app, page }) => {
  await app.getButton('Colour and width').click()
  await getRadio(page, '4.5 pt').click()
  expect(await findAccessibilityViolations(page)).toEqual([])
  await getRadio(page, 'Red').click()
  await app.getButton('Highlighter').click()
  await app.getButton('Colour and width').click()
  await getRadio(page, 'Green').click()

  await app.reloadApp()
  await page.getByTestId('note-card').click()
  await app.getButton('Pen').click()
  await dragPen(app, 300, 200, 500, 200)
  await app.getButton('Highlighter').click()
  await dragPen(app, 300, 200, 500, 200)
  await expect
    .poll(() => readStrokes(app))
    .toMatchObject([
      { tool: 'pen', color: '#DC2626', width: 4.5 },
      { tool: 'highlighter', color: '#A7F3A0', width: 16 },
    ])
})

test('the eraser removes whole strokes or parts, and undo restores them', async ({ app, page }) => {
  await dragPen(app, 300, 300, 600, 300)
  await expect.poll(() => readStrokes(app)).toHaveLength(1)
  const initialStrokes = await readStrokes(app)
  await app.getButton('Eraser').click()
  await dragPen(app, 450, 250, 450, 350)
  await expect.poll(() => readStrokes(app)).toEqual([])
  await app.getButton('Undo').click()

  await app.getButton('Tool options').click()
  await getRadio(page, 'Partial').click()
  await page.keyboard.press('Escape')
  await expect(getRadio(page, 'Partial')).toBeHidden()
  await dragPen(app, 450, 250, 450, 350)
  await expect.poll(() => readStrokes(app)).toHaveLength(2)
  await app.getButton('Undo').click()
  await expect.poll(() => readStrokes(app)).toEqual(initialStrokes)
  await app.getButton('Redo').click()
  await expect.poll(() => readStrokes(app)).toHaveLength(2)
})

test('lassoed ink can be moved, resized, recoloured, duplicated and deleted', async ({
  app,
  page,
}) => {
  const readStroke = async () => (await readStrokes(app))[0]
  await dragPen(app, 300, 200, 400, 300)
  await app.getButton('Lasso').click()
  await dragPen(app, 270, 170, 430, 170, 430, 330, 270, 330)
  await expect(page.getByRole('toolbar', { name: 'Selection' })).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
  const original = await readStroke()

  await dragPen(app, 350, 250, 450, 250, 550, 250)
  await expect.poll(async () => (await readStroke()).min_x).toBeGreaterThan(original.min_x + 100)
  await dragPen(app, 610, 310, 715, 415)
  await expect.poll(async () => (await readStroke()).width).toBeCloseTo(4, 1)
  await app.getButton('Duplicate').click()
  await app.getButton('Change colour').click()
  await getRadio(page, 'Blue').click()
  await expect
    .poll(() => readStrokes(app))
    .toMatchObject([{ color: '#111827' }, { color: '#2563EB' }])
  await app.getButton('Delete').click()
  await expect.poll(() => readStrokes(app)).toMatchObject([{ id: original.id }])
  await expect(page.getByRole('toolbar', { name: 'Selection' })).toBeHidden()
})

test('ink can be selected and moved to another page without dragging', async ({ app }) => {
  const [firstPage] = await app.queryDatabase('SELECT id FROM pages')
  await app.getButton('Add page').click()
  await dragPen(app, 300, 300, 400, 340)
  await expect.poll(() => readStrokes(app)).toMatchObject([{ page_id: firstPage.id + 1 }])
  const [original] = await readStrokes(app)
  for (const name of [
    'Lasso',
    'Tool options',
    'Select all on this page',
    'Move or resize',
    'Move right',
    'Move to previous page',
  ]) {
    await app.getButton(name).click()
  }
  await expect
    .poll(() => readStrokes(app))
    .toMatchObject([{ page_id: firstPage.id, min_x: original.min_x + 10 }])
})

test('a picture can be inserted, moved and rotated, and a bad file is refused', async ({
  app,
  page,
}) => {
  const pickPicture = (buffer) =>
    app.pickFile(() => app.getButton('Insert picture').click(), {
      name: 'picture.png',
      mimeType: 'image/png',
      buffer,
    })
  await pickPicture(
    await page.screenshot({ clip: { x: 0, y: 0, width: 450, height: 300 }, scale: 'css' })
  )
  await expect.poll(() => readImages(app)).toMatchObject([{ w: 450, h: 300, rotation: 0 }])
  const [original] = await readImages(app)
  await dragPen(app, 660, 440, 560, 440)
  await expect.poll(async () => (await readImages(app))[0].x).toBeLessThan(original.x - 50)
  await app.getButton('Rotate').click()

  await pickPicture(Buffer.from('not a picture'))
  await expect(page.getByText("Couldn't insert this picture")).toBeVisible()
  expect(await readImages(app)).toMatchObject([{ w: 450, rotation: Math.PI / 2 }])
  expect(await readStrokes(app)).toEqual([])
})
