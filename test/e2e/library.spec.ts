import { INDEX_LEAF_QUERY, listIndexTerms } from '../support/listIndexTerms'
import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'

const SEED_MODULE = 'test/e2e/support/seedSearchableNotes.page.ts'

async function selectOption(app, title, optionName) {
  await app.getButton(`Options for ${title}`).click()
  await app.getButton(optionName).click()
}

async function submitText(page, text) {
  await page.getByRole('textbox').fill(text)
  await page.keyboard.press('Enter')
}

/** Counts the dark pixels of the card's latest thumbnail image. */
function countInkPixels(card) {
  return card.evaluate((element) => {
    const image = [...element.querySelectorAll('img')].at(-1)
    if (!image?.naturalWidth) return null
    const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d')
    context.drawImage(image, 0, 0)
    const { data } = context.getImageData(0, 0, image.naturalWidth, image.naturalHeight)
    return data.filter((value, index) => index % 4 === 0 && value < 128).length
  })
}

/** Searches every stored file, the database and its write-ahead log included. */
function countFilesContaining(page, text) {
  return page.evaluate(async (searchText) => {
    const directories = [await navigator.storage.getDirectory()]
    let fileCount = 0
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') directories.push(handle)
        else if ((await (await handle.getFile()).text()).includes(searchText)) fileCount++
      }
    }
    return fileCount
  }, text)
}

test('a fresh install shows "No notes yet", and a double tap on New note creates one empty grid page', async ({
  app,
  page,
}) => {
  await expect(page.getByText('No notes yet')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
  await app.getButton('New note').evaluate((button: HTMLElement) => {
    button.click()
    button.click()
  })
  await page.getByTestId('page-canvas').waitFor()
  expect(await app.queryDatabase('SELECT background FROM pages')).toEqual([{ background: 'grid' }])
  expect(await app.queryDatabase('SELECT id FROM strokes')).toEqual([])
  await app.getButton('Back').click()
  await expect(app.getButton('My notes, 1 note')).toBeVisible()
})

test('an edited note comes first, with a current thumbnail', async ({ app, page }) => {
  await app.runPageModule(SEED_MODULE, [{ title: 'Older' }, { title: 'Newer' }])
  const cards = page.getByTestId('note-card')
  await expect(cards).toHaveText([/Newer/, /Older/])
  await expect.poll(() => countInkPixels(cards.last())).toBe(0)
  await cards.last().click()
  await app.drawStroke([
    { x: 400, y: 300 },
    { x: 500, y: 350 },
    { x: 600, y: 300 },
  ])
  await app.getButton('Back').click()
  await expect(cards).toHaveText([/Older/, /Newer/])
  await expect.poll(() => countInkPixels(cards.first())).toBeGreaterThan(20)
})

test('notes are renamed, sorted and moved, and the sort order is remembered', async ({
  app,
  page,
}) => {
  await app.runPageModule(SEED_MODULE, [{ title: 'Été' }, { title: 'Week 2' }, {}])
  const cards = page.getByTestId('note-card')
  await selectOption(app, 'Untitled note', 'Rename')
  await app.setConditions({ isStorageFull: true })
  await submitText(page, 'Week 10')
  await expect(page.getByRole('dialog').getByText('Storage full')).toBeVisible()
  await app.setConditions({ isStorageFull: false })
  await app.getButton('Save').click()
  await expect(cards).toHaveText([/Week 10/, /Week 2/, /Été/])

  await app.getButton('Sort').click()
  await expect(app.getButton('Date modified')).toHaveAttribute('aria-pressed', 'true')
  expect(await findAccessibilityViolations(page)).toEqual([])
  await app.getButton('Title').click()
  await expect(cards).toHaveText([/Été/, /Week 2/, /Week 10/])
  await app.reloadApp()
  await expect(cards).toHaveText([/Été/, /Week 2/, /Week 10/])

  await selectOption(app, 'Week 2', 'Move')
  await page.getByRole('dialog').getByRole('button', { name: 'New notebook' }).click()
  await submitText(page, 'Biology')
  await app.getButton('Biology, 1 note').click()
  await expect(cards).toHaveText([/Week 2/])
})

test('notebooks are created, renamed, reordered by menu and by drag, and deleted', async ({
  app,
  page,
}) => {
  await app.runPageModule(SEED_MODULE, [{ title: 'Cells' }])
  const notebooks = page.getByRole('button', { name: /^(My notes|Meetings), / })
  await app.getButton('New notebook').click()
  await expect(app.getButton('Create')).toBeDisabled()
  const longTitle = 'W'.repeat(80)
  await submitText(page, longTitle)
  await expect(page.getByText('No notes yet')).toBeVisible()
  await expect(app.getButton('Sort')).toBeInViewport({ ratio: 1 })
  await expect(app.getButton(`${longTitle}, 0 notes`).getByText('0')).toBeInViewport({ ratio: 1 })
  await selectOption(app, longTitle, 'Rename')
  await submitText(page, 'Meetings')
  await selectOption(app, 'Meetings', 'Move up')
  await expect(notebooks).toHaveText([/Meetings/, /My notes/])

  const { x, y, height } = await notebooks.first().boundingBox()
  await page.mouse.move(x + 60, y + height / 2)
  await app.startLongPress()
  await page.mouse.move(x + 60, y + 1.8 * height, { steps: 8 })
  await page.mouse.up()
  await expect(notebooks).toHaveText([/My notes/, /Meetings/])

  await page.setViewportSize({ width: 699, height: 820 })
  await app.getButton('Notebooks').click()
  await selectOption(app, 'My notes', 'Delete')
  await expect(page.getByText('This deletes the notebook and its note: 1 page.')).toBeVisible()
  await app.getButton('Delete').click()
  await expect(notebooks).toHaveText([/Meetings/])
  await app.getButton('All notes, 0 notes').click()
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a note deleted on a full disk leaves no word in any file or in the index', async ({
  app,
  page,
}) => {
  await app.runPageModule(SEED_MODULE, [
    { title: 'Kept', transcript: 'quokk' },
    { title: 'quokka', label: 'quokkalabel', slideText: 'quokkaslide', transcript: 'a quokkaword' },
  ])
  // Reading a file rejects while the app is writing it.
  await expect(async () =>
    expect(await countFilesContaining(page, 'quokka')).toBeGreaterThan(0)
  ).toPass()
  await selectOption(app, 'quokka', 'Delete')
  await expect(page.getByText('1 page and 1 recording with its transcript')).toBeVisible()
  await app.setConditions({ isStorageFull: true })
  await app.getButton('Delete').click()
  await expect(page.getByTestId('note-card')).toHaveText([/Kept/])
  await expect(page.getByTestId('note-card')).toHaveAccessibleName(/has audio$/)

  await expect.poll(() => app.queryDatabase('SELECT id FROM pending_purges')).toEqual([])
  await expect(async () => expect(await countFilesContaining(page, 'quokka')).toBe(0)).toPass()
  const terms = listIndexTerms(await app.queryDatabase(INDEX_LEAF_QUERY))
  expect(terms.filter((term) => term.startsWith('quokk'))).toEqual(['quokk'])
})
