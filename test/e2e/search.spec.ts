import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'
import { CURRENT_WORD_SELECTOR } from './support/observeHighlights'
import { waitForElapsedSeconds } from './support/recorderDriver'

test('searching for a spoken word opens the note at the time it was said', async ({
  app,
  page,
}) => {
  await app.createNote()
  await app.getButton('Record').click()
  await waitForElapsedSeconds(app, 6)
  await app.getButton('Stop').click()
  await app.getButton('Back').click()

  await page.getByTestId('search-field').click()
  await page.getByTestId('search-input').fill('budget')
  const result = page.getByTestId('search-result')
  await expect(result).toHaveText(/budget.*Page 1.*0:04$/)
  await expect(result.getByTestId('search-highlight')).toHaveText('budget')
  await result.click()
  // Without retries, since the first render must already show the position.
  expect(await page.getByTestId('playback-position').textContent()).toBe('0:04')
  await expect(page.locator(CURRENT_WORD_SELECTOR)).toHaveText('budget')

  // The Export sheet outlives its panel, which a narrow window collapses.
  await app.getButton('Export').click()
  await page.setViewportSize({ width: 375, height: 700 })
  await expect(page.getByTestId('transcript-panel')).toBeHidden()
  await expect(page.getByTestId('export-excerpt')).toContainText('budget')
})

test('results follow typing, and every match is reachable', async ({ app, page }) => {
  const notes = Array.from({ length: 12 }, (_, index) => ({
    title: `Talk ${index}`,
    transcript: [0, 1, 2, 3, 4].map((second) => [
      { text: `budget ${index}.${second}`, startMs: second * 1000, endMs: second * 1000 + 500 },
    ]),
  }))
  await app.runPageModule('test/e2e/support/seedSearchableNotes.page.ts', notes)
  await page.getByTestId('search-field').click()
  await expect(page.getByTestId('search-input')).toBeFocused()
  await page.keyboard.type('"budgex')
  await expect(page.getByText('No matches')).toBeVisible()
  await page.keyboard.press('Backspace')

  await expect(page.getByText('budget 11.2')).toBeVisible()
  await expect(page.getByText('budget 11.4')).toBeHidden()
  expect(await findAccessibilityViolations(page)).toEqual([])
  await app.getButton('Show more').first().click()
  await expect(page.getByText('budget 11.4')).toBeVisible()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(page.getByRole('heading', { name: 'Talk 0' })).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [50] })
})
