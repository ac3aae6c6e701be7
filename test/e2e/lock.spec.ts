import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'

async function turnLockOn(app, promptCount = 1) {
  await app.getButton('Settings').click()
  const lockSwitch = app.page.getByRole('switch', { name: 'App lock' })
  await lockSwitch.click()
  for (let index = 0; index < promptCount; index++) await app.enterPasscode()
  await expect(lockSwitch).toBeChecked()
  await app.getButton('Back').click()
}

async function reopenApp(app) {
  await app.setAppState('background')
  await app.setAppState('active')
}

async function expectUnchangedByLock(app, locator) {
  const getBounds = () => locator.evaluate((element) => element.getBoundingClientRect().toJSON())
  const expectedBounds = await getBounds()
  await reopenApp(app)
  for (const screen of await app.page.getByTestId('protected-content').all()) {
    await expect(screen).toHaveCSS('opacity', '0')
    await expect(screen).toHaveAttribute('aria-hidden', 'true')
  }
  await expect(locator).toBeHidden()
  expect(await getBounds()).toEqual(expectedBounds)
  await app.enterPasscode()
  await expect(locator).toBeVisible()
  expect(await getBounds()).toEqual(expectedBounds)
}

test('a return from the background hides the note and its open dialog until authentication succeeds, while recording goes on', async ({
  app,
  page,
}) => {
  await turnLockOn(app)
  await app.createNote()
  await app.getButton('Record').click()
  await app.getButton('More').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Rename/ })
    .click()
  await page.getByRole('textbox').fill('Merger terms')

  await reopenApp(app)
  await app.enterPasscode('0000')
  await expect(page.getByText("Couldn't verify that it's you")).toBeVisible()
  await expect(page.getByTestId('page-canvas')).toBeHidden()
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Merger|Untitled|Pen/)
  expect(await findAccessibilityViolations(page)).toEqual([])
  await expect(app.getButton('Stop')).toBeVisible()

  await app.getButton('Unlock').click()
  await app.enterPasscode()
  await expect(page.getByRole('textbox')).toHaveValue('Merger terms')
  expect(await app.queryDatabase('SELECT state FROM recordings')).toEqual([{ state: 'recording' }])
})

test('the app launches locked, and offers the passcode when no biometrics are enrolled', async ({
  app,
  page,
}) => {
  await turnLockOn(app)
  await app.reloadApp()
  await app.getButton('Cancel').click()
  await app.setConditions({ screenLock: 'passcode' })
  await reopenApp(app)
  await expect(page.getByText('Set up Face ID or Touch ID in device settings')).toBeVisible()
  await expect(page.getByText('No notes yet')).toBeHidden()

  await app.enterPasscode()
  await expect(page.getByText('No notes yet')).toBeVisible()
})

test('each screen keeps its layout, scroll offsets, zoom and typed text under the Lock screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 360 })
  await turnLockOn(app)
  await app.runPageModule('test/fixtures/createDeckNote.page.ts', { pageCount: 6, title: 'Deck' })

  await app.getButton('Settings').click()
  await app.getButton('Open-source licences').scrollIntoViewIfNeeded()
  await expectUnchangedByLock(app, page.getByText('Open-source licences'))
  await app.getButton('Back').click()

  const card = page.getByTestId('note-card')
  await card.getByText('Deck').evaluate((title) => title.scrollIntoView())
  await expectUnchangedByLock(app, card)

  await page.getByTestId('search-field').click()
  await page.getByTestId('search-input').fill('Deck')
  await expectUnchangedByLock(app, page.getByTestId('search-result'))
  await expect(page.getByTestId('search-input')).toHaveValue('Deck')

  await page.getByTestId('search-result').click()
  await app.getButton('Page 3').click()
  await page.mouse.move(700, 220)
  await page.keyboard.down('Control')
  await page.mouse.wheel(0, -60)
  await page.keyboard.up('Control')
  await app.drawStroke([{ x: 700, y: 200 }])
  await expectUnchangedByLock(app, page.locator('[aria-label="Page 3"]'))
  await app.drawStroke([{ x: 700, y: 200 }])
  const [expectedDot, dot] = await app.queryDatabase('SELECT page_id, min_x, min_y FROM strokes')
  expect(dot).toEqual(expectedDot)
})

test.describe('on Android', () => {
  test.use({ previewOptions: { system: 'android', microphone: undefined } })

  test('the microphone prompt does not lock the app', async ({ app, page }) => {
    await turnLockOn(app, 2)
    await app.createNote()
    await app.getButton('Record').click()
    await page.getByRole('button', { name: /sample talk/ }).click()
    await expect(app.getButton('Pause recording')).toBeVisible()
  })
})
