import talkWords from '../../dev/samples/talk/words.json'
import { createAppDriver } from './support/createAppDriver'
import { expect, test } from './support/fixtures'
import { monitorRequests } from './support/monitorRequests'

const SEARCHED_WORD = talkWords.find(({ text }) => text === 'budget')
const CONTENT_TABLES = ['assets', 'pages', 'strokes', 'recordings', 'transcript_words']

function waitForRecorderPosition(page, minPositionMs) {
  return page.evaluate(
    (positionMs) =>
      new Promise<void>((resolve) =>
        window.inkcueDev.runtime.services.audioEngine.subscribeToRecorder(
          (event) => event.type === 'progress' && event.positionMs >= positionMs && resolve()
        )
      ),
    minPositionMs
  )
}

function readContentTables(app) {
  return Promise.all(CONTENT_TABLES.map((table) => app.queryDatabase(`SELECT * FROM ${table}`)))
}

test('writing, recording, transcribing and searching make no network request and survive a reload', async ({
  page,
}) => {
  const requests = monitorRequests(page, process.env.PREVIEW_URL)
  const app = await createAppDriver(page, process.env.PREVIEW_URL)

  await test.step('write while recording', async () => {
    await app.openApp()
    await expect(page.getByText('No notes yet')).toBeVisible()
    await app.createNote()
    await app.getButton('Record').click()
    await app.getButton('Play the sample talk').click()
    await waitForRecorderPosition(page, 1000)
    await app.drawStroke([400, 450, 500].map((x) => ({ x, y: x - 100 })))
    await waitForRecorderPosition(page, SEARCHED_WORD.endMs + 1000)
    await app.getButton('Stop').click()
    await expect
      .poll(() => app.queryDatabase('SELECT state, transcript_state FROM recordings'))
      .toEqual([{ state: 'finished', transcript_state: 'done' }])
    await expect(page.getByTestId('transcript-panel')).toContainText('review the budget')
  })

  await test.step('reload', async () => {
    const expectedRows = await readContentTables(app)
    await app.reloadApp()
    expect(await readContentTables(app)).toEqual(expectedRows)
    await expect(page.getByTestId('note-card')).toHaveCount(1)
  })

  await test.step('search for a spoken word and play from it', async () => {
    await page.getByTestId('search-field').click()
    await page.getByTestId('search-input').fill(SEARCHED_WORD.text)
    await page.getByTestId('search-result').first().click()
    const position = page.getByTestId('playback-position')
    const expectedPosition = new RegExp(`^0:0${Math.floor(SEARCHED_WORD.startMs / 1000)}`)
    await expect(position).toHaveText(expectedPosition)
    await expect(page.getByTestId('idea-marker')).toHaveCount(1)
    await expect(page.getByTestId('transcript-panel')).toContainText('review the budget')
    await app.getButton('Play').click()
    await expect(position).not.toHaveText(expectedPosition)
  })

  expect(requests.otherRequests).toEqual([])
  // The database worker fetches this file, so the monitor also sees the requests of workers.
  expect(requests.staticFilePaths).toContainEqual(expect.stringMatching(/sqlite3.*\.wasm$/))
  expect(app.pageErrors).toEqual([])
})
