import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'

test.use({ hasTouch: true })

/** Whether the displayed pixel is dark. */
async function hasInkAt(page, x, y) {
  const screenshot = await page.screenshot({ clip: { x, y, width: 1, height: 1 } })
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')
      context.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0)
      return context.getImageData(0, 0, 1, 1).data[0] < 150
    },
    [...screenshot]
  )
}

/** Moves each finger from `from` to `to`, and rests before lifting so that no momentum follows. */
async function dragFingers(app, fingers) {
  const dispatchTouches = (type, fraction) =>
    app.cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ from, to }, id) => ({
        id,
        x: from[0] + (to[0] - from[0]) * fraction,
        y: from[1] + (to[1] - from[1]) * fraction,
      })),
    })
  await dispatchTouches('touchStart', 0)
  for (const fraction of [0.25, 0.5, 0.75, 1]) await dispatchTouches('touchMove', fraction)
  await app.page.waitForTimeout(200)
  await app.cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

const countStrokes = async (app) => (await app.queryDatabase('SELECT id FROM strokes')).length

test('a stylus tap leaves a dot that is drawn, saved and erasable', async ({ app, page }) => {
  await app.createNote()
  await app.drawStroke([{ x: 600, y: 400, pressure: 1 }])
  await expect.poll(() => hasInkAt(page, 600, 400)).toBe(true)
  await expect.poll(() => countStrokes(app)).toBe(1)

  await app.reloadApp()
  await page.getByTestId('note-card').click()
  await expect(page.getByRole('img', { name: 'Content of page 1 of 1' })).toHaveAttribute(
    'aria-busy',
    'false'
  )
  await expect.poll(() => hasInkAt(page, 600, 400)).toBe(true)
  await app.getButton('Eraser').click()
  await app.drawStroke([{ x: 600, y: 400 }])
  await expect.poll(() => hasInkAt(page, 600, 400)).toBe(false)
})

test('one finger draws, two fingers pan and a pinch zooms', async ({ app, page }) => {
  await app.createNote()
  await dragFingers(app, [{ from: [500, 500], to: [700, 500] }])
  await expect.poll(() => hasInkAt(page, 600, 500)).toBe(true)

  await dragFingers(app, [
    { from: [500, 700], to: [500, 500] },
    { from: [700, 700], to: [700, 500] },
  ])
  await expect.poll(() => hasInkAt(page, 600, 300)).toBe(true)

  await dragFingers(app, [
    { from: [580, 300], to: [300, 300] },
    { from: [620, 300], to: [900, 300] },
  ])
  await expect(page.getByRole('button', { name: /view controls/ })).toContainText('800%')
  await expect.poll(() => hasInkAt(page, 600, 303)).toBe(true)
  expect(await countStrokes(app)).toBe(1)
})

test('the wheel and the view controls scroll and zoom', async ({ app, page }) => {
  await app.createNote()
  await app.getButton('Add page').click()
  const summary = page.getByRole('button', { name: /view controls/ })
  await expect(summary).toContainText('2 / 2')
  await page.mouse.move(600, 400)
  await page.mouse.wheel(0, -5000)
  await expect(summary).toContainText('1 / 2')

  await summary.click()
  for (let count = 0; count < 3; count++) await app.getButton('Scroll down').click()
  await expect(summary).toContainText('2 / 2')
  const fittedSummary = await summary.innerText()
  await app.getButton('Zoom in').click()
  await expect(summary).toContainText('150%')
  await app.getButton('Fit to width').click()
  await expect(summary).toHaveText(fittedSummary)
  expect(await findAccessibilityViolations(page)).toEqual([])
})
