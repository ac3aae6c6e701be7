import process from 'node:process'
import { runPreviewSession } from '../test/e2e/support/runPreviewSession.ts'

// Usage: npx tsx scripts/captureScreenshots.mjs [output directory]
const outputDirectory = process.argv[2] ?? '.cache/screenshots'
/** Tiles and thumbnails are drawn in the background, and nothing signals the last one. */
const RENDER_DELAY_MS = 4000

async function captureScreenshot(page, name) {
  await page.waitForTimeout(RENDER_DELAY_MS)
  await page.screenshot({ path: `${outputDirectory}/${name}.png` })
}

await runPreviewSession(async (launchApp) => {
  for (const colorScheme of ['light', 'dark']) {
    const { page } = await launchApp({ colorScheme })
    await page.evaluate('window.inkcueDev.createSampleNotes()')
    await captureScreenshot(page, `library-${colorScheme}`)
    await page.getByTestId('search-field').click()
    await page.getByTestId('search-input').fill('solar')
    await captureScreenshot(page, `search-${colorScheme}`)
    await page.getByTestId('search-result').filter({ hasText: 'cost more' }).click()
    await captureScreenshot(page, `editor-${colorScheme}`)
  }
})
