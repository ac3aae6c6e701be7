import { createSpeech, SPEECH_WORD_INTERVAL_MS } from '../fixtures/createSpeech'
import type { AppDriver } from './support/createAppDriver'
import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'
import { CURRENT_WORD_SELECTOR, observeHighlights } from './support/observeHighlights'
import { waitForElapsedSeconds } from './support/recorderDriver'

const HIGHLIGHT_TOLERANCE_MS = 300

function createWords(text: string) {
  const texts = text.split(' ')
  return createSpeech(texts.length).map((word, index) => ({ ...word, text: texts[index] }))
}

async function openTranscribedNote(app: AppDriver, ...recordings) {
  await app.runPageModule('test/e2e/support/seedTranscribedNote.page.ts', {
    title: 'Lecture 1/2',
    recordings,
  })
  await app.page.getByTestId('note-card').click()
}

function getWord(app: AppDriver, text: string) {
  return app.page.getByTestId('transcript-word').filter({ hasText: text }).first()
}

test('a finished recording is transcribed, and the highlight matches the audio', async ({
  app,
  page,
}) => {
  await app.createNote()
  await app.getButton('Record').click()
  await app.getButton('Show transcript').click()
  await expect(page.getByText('Recording in progress')).toBeVisible()
  await waitForElapsedSeconds(app, 5)
  await app.getButton('Stop').click()
  await expect(getWord(app, 'budget')).toBeVisible()
  expect(await app.queryDatabase('SELECT transcript_state FROM recordings')).toEqual([
    { transcript_state: 'done' },
  ])

  const words = await app.queryDatabase('SELECT text, start_ms, end_ms FROM transcript_words')
  const listHighlights = await observeHighlights(page)
  await app.getButton('Play').click()
  await expect.poll(async () => (await listHighlights()).length).toBeGreaterThanOrEqual(5)
  for (const { text, audioPositionMs } of await listHighlights()) {
    const word = words.find((candidate) => candidate.text === text)
    expect(audioPositionMs).toBeGreaterThanOrEqual(word.start_ms - HIGHLIGHT_TOLERANCE_MS)
    expect(audioPositionMs).toBeLessThanOrEqual(word.end_ms + HIGHLIGHT_TOLERANCE_MS)
  }
})

test('a plain text export has the words in order with [mm:ss] markers', async ({ app, page }) => {
  const words = createSpeech(400)
  await openTranscribedNote(app, { words })
  await app.getButton('Export').click()
  await expect(page.getByTestId('export-excerpt')).toContainText('[00:00] Today we look')
  expect(await findAccessibilityViolations(page)).toEqual([])

  const file = await app.captureDownload(() => app.getButton('Save or share').click())
  const paragraphs = [...file.bytes.toString().matchAll(/^\[(\d\d):(\d\d)\] (.+)$/gm)]
  const exportedWords = []
  for (const [, minutes, seconds, text] of paragraphs) {
    const startMs = exportedWords.length * SPEECH_WORD_INTERVAL_MS
    expect(Number(minutes) * 60 + Number(seconds)).toBe(Math.floor(startMs / 1000))
    exportedWords.push(...text.split(' '))
  }
  expect(paragraphs.length).toBeGreaterThan(4)
  expect(exportedWords).toEqual(words.map((word) => word.text))
  expect(file.fileName).toBe('Lecture 1 2.txt')
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a long transcript follows the audio, except after the user scrolls', async ({
  app,
  page,
}) => {
  await openTranscribedNote(app, { words: createSpeech(3000) })
  const currentWord = page.locator(CURRENT_WORD_SELECTOR)
  await getWord(app, 'mitochondria').click()
  await expect(page.getByTestId('playback-position')).toHaveText(/^0:(0[7-9]|1\d)/)

  await page.getByRole('slider', { name: /position/i }).click()
  await expect(page.getByTestId('playback-position')).toHaveText(/^(8:5|9:)/)
  await expect(currentWord).toBeInViewport()
  expect(await page.getByTestId('transcript-word').count()).toBeLessThan(400)

  await page.getByTestId('transcript-list').hover()
  await expect(async () => {
    await page.mouse.wheel(0, -600)
    await expect(page.getByRole('button', { name: /^Go to [56]:/ }).first()).toBeAttached({
      timeout: 100,
    })
  }).toPass({ intervals: [0] })
  await expect(currentWord).not.toBeInViewport()

  await app.getButton('Follow audio').click()
  await expect(currentWord).toBeInViewport()
  await expect(app.getButton('Follow audio')).toBeHidden()
})

test('a correction shows in the panel, and transcribing again asks before discarding it', async ({
  app,
  page,
}) => {
  await openTranscribedNote(app, { words: createWords('The budget is fifty thousand.') })
  const panel = page.getByTestId('transcript-panel')
  await app.getButton('Correct words').click()
  await getWord(app, 'fifty').click()
  await expect(page.getByRole('textbox', { name: 'Text at 0:00' })).toBeFocused()
  await page.keyboard.type('fifteen')
  await app.getButton('Save').click()
  await expect(panel).toContainText('The budget is fifteen thousand.')
  await app.getButton('Done').click()

  await app.setConditions({ recognizer: 'failing' })
  for (const answer of ['Cancel', 'Discard and transcribe']) {
    await expect(getWord(app, 'fifteen')).toBeVisible()
    await app.getButton('Transcribe again').click()
    await page.getByRole('button', { name: /^Deutsch/ }).click()
    await page.getByLabel('Discard your corrections?').getByRole('button', { name: answer }).click()
  }
  await expect(panel).toContainText('Transcription failed')

  await app.setConditions({ recognizer: 'unavailable' })
  await app.getButton('Try again').click()
  await expect(panel).toContainText('On-device transcription not available for this language')
})

test('Chinese has no spaces, Hebrew runs right to left, and silence has its own message', async ({
  app,
  page,
}) => {
  await openTranscribedNote(
    app,
    { language: 'zh-CN', words: createWords('我们 讨论 预算 问题。') },
    { language: 'he-IL', words: createWords('iPad הוא המכשיר שלנו.') },
    { words: [] }
  )
  const panel = page.getByTestId('transcript-panel')
  await expect(panel).toContainText('No speech found')

  await app.getButton('Previous transcript').click()
  const getWordX = async (text) => (await getWord(app, text).boundingBox()).x
  expect(await getWordX('iPad')).toBeGreaterThan(await getWordX('הוא'))
  expect(await getWordX('הוא')).toBeGreaterThan(await getWordX('שלנו'))

  await app.getButton('Previous transcript').click()
  await expect(panel).toContainText('我们讨论预算问题。')
  expect(await findAccessibilityViolations(page)).toEqual([])
})
