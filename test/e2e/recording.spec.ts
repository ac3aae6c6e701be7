import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'
import { listRecordingRows, readSeconds, waitForElapsedSeconds } from './support/recorderDriver'

function drawLine(app, y) {
  return app.drawStroke([400, 450, 500].map((x) => ({ x, y })))
}

async function openRecordedNote(app, input) {
  await app.runPageModule('test/e2e/support/seedRecordedNote.page.ts', input)
  await app.page.getByTestId('note-card').click()
  await app.page.getByTestId('idea-marker').first().waitFor()
}

async function getTrackPoint(page, fraction) {
  const track = await page.getByTestId('scrubber-track').boundingBox()
  return [track.x + fraction * track.width, track.y + track.height / 2] as const
}

async function hasInk(page, clip) {
  const screenshot = await page.screenshot({ clip })
  return page.evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([Uint8Array.from(bytes)]))
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')
    context.drawImage(bitmap, 0, 0)
    return context.getImageData(0, 0, bitmap.width, bitmap.height).data.some((value) => value < 128)
  }, Array.from(screenshot))
}

test('a marker tapped during a recording plays from its idea, and writing resumes the recording', async ({
  app,
  page,
}) => {
  await app.createNote()
  await app.getButton('Record').click()
  await waitForElapsedSeconds(app, 0)
  await drawLine(app, 300)
  await waitForElapsedSeconds(app, (await readSeconds(app, 'recording-time')) + 3)
  await drawLine(app, 400)
  await expect(page.getByTestId('idea-marker')).toHaveCount(2)
  await expect(page.getByTestId('page-marker')).toHaveCount(2)
  await waitForElapsedSeconds(app, (await readSeconds(app, 'recording-time')) + 2)

  const playback = await page.evaluateHandle(() => ({
    firstReport: new Promise((resolve) =>
      window.inkcueDev.runtime.services.audioEngine.subscribeToPlayer((event) => {
        const barText = document.querySelector('[data-testid=recording-bar]').textContent
        resolve({ ...event, barText })
      })
    ),
  }))
  await page.getByTestId('idea-marker').last().click()
  const { positionMs, barText } = await playback.evaluate(({ firstReport }) => firstReport)
  const [, secondStroke] = await app.queryDatabase(
    'SELECT audio_offset_ms FROM strokes ORDER BY id'
  )
  expect(secondStroke.audio_offset_ms).toBeGreaterThan(2500)
  expect(Math.abs(positionMs - secondStroke.audio_offset_ms)).toBeLessThanOrEqual(500)
  expect(barText).toContain('Paused')

  // A stroke that starts on a page marker is ink, not a tap.
  const { x, y } = await page.getByTestId('page-marker').first().boundingBox()
  await app.drawStroke([30, 80].map((offset) => ({ x: x + offset, y: y + 22 })))
  await expect(app.getButton('Pause recording')).toBeVisible()
  // Replay takes the position of Stop.
  await app.getButton('Stop').dblclick({ delay: 100 })
  await expect.poll(() => listRecordingRows(app)).toMatchObject([{ state: 'finished' }])
  await expect(page.getByTestId('page-marker')).toHaveCount(2)
  await expect(app.getButton('Play')).toBeVisible()
  expect(await app.queryDatabase('SELECT id FROM strokes WHERE recording_id')).toHaveLength(3)
})

test('with the bar off by default, showing it for one note leaves the others unchanged', async ({
  app,
  page,
}) => {
  await app.getButton('Settings').click()
  await page.getByRole('switch', { name: 'Show recording bar by default' }).click()
  await app.getButton('Back').click()
  await app.createNote()
  await expect(app.getButton('Pen')).toBeVisible()
  await expect(app.getButton('Record')).toBeHidden()

  await app.getButton('More').click()
  await app.getButton('Show recording bar').click()
  await expect(app.getButton('Record')).toBeVisible()
  await app.getButton('Back').click()
  await app.createNote()
  await expect(app.getButton('Pen')).toBeVisible()
  await expect(app.getButton('Record')).toBeHidden()
  expect(await app.queryDatabase('SELECT recording_bar_hidden FROM notes ORDER BY id')).toEqual([
    { recording_bar_hidden: 0 },
    { recording_bar_hidden: null },
  ])
})

test.describe('with the microphone denied', () => {
  test.use({ previewOptions: { microphone: 'denied' } })

  test('Record shows the permission message and creates no recording', async ({ app, page }) => {
    await app.createNote()
    await app.getButton('Record').click()
    await expect(page.getByText('Microphone access is off — enable in Settings')).toBeVisible()
    await expect(app.getButton('Open device settings')).toBeVisible()
    expect(await listRecordingRows(app)).toEqual([])
  })
})

test('a live recording stays visible outside its note, and a full disk ends it with playable audio', async ({
  app,
  page,
}) => {
  const pill = page.getByTestId('live-recording-pill')
  await app.createNote()
  await app.getButton('Record').click()
  await app.getButton('Pause recording').click()
  await expect(pill).toBeHidden()
  await app.getButton('Back').click()
  await expect(pill).toContainText('Paused')
  await app.getButton('Resume recording').click()
  await waitForElapsedSeconds(app, 2)

  await app.setConditions({ isStorageFull: true })
  await expect(page.getByText(/^Recording stopped at/)).toBeVisible()
  await expect(pill).toBeHidden()
  await page.getByTestId('note-card').click()
  await app.getButton('Play').click()
  await expect.poll(() => readSeconds(app, 'playback-position')).toBeGreaterThanOrEqual(1)
})

test('Replay hides ink and redraws it in time order, and scrubbing works both ways', async ({
  app,
  page,
}) => {
  await openRecordedNote(app, { durationSeconds: 90, ideaIntervalMs: 30_000 })
  await expect(page.getByTestId('transcript-panel')).toBeVisible()
  await expect(page.getByTestId('page-marker')).toHaveCount(2)
  const clips = []
  for (const marker of await page.getByTestId('page-marker').all()) {
    const box = await marker.boundingBox()
    clips.push({ ...box, x: box.x + box.width, width: 120 })
  }
  const readInk = async () => [await hasInk(page, clips[0]), await hasInk(page, clips[1])]
  const seekToSeconds = async (seconds) =>
    page.mouse.click(...(await getTrackPoint(page, seconds / 90)))
  await expect.poll(readInk).toEqual([true, true])

  await app.getButton('Replay').click()
  await expect.poll(readInk).toEqual([false, false])
  for (const [seconds, expectedInk] of [
    [30, [true, false]],
    [60, [true, true]],
  ] as const) {
    await seekToSeconds(seconds - 1)
    await expect.poll(readInk, { intervals: [100] }).toEqual(expectedInk)
    expect(await readSeconds(app, 'playback-position')).toBeGreaterThanOrEqual(seconds)
  }

  await app.getButton('Pause').click()
  await seekToSeconds(59.5)
  await expect.poll(readInk).toEqual([true, false])
  await seekToSeconds(60.5)
  await expect.poll(readInk).toEqual([true, true])
})

test('crowded markers cluster, a drag from one scrubs, and an idea takes a searchable label', async ({
  app,
  page,
}) => {
  await openRecordedNote(app, { durationSeconds: 200, ideaIntervalMs: 6000 })
  await page.getByTestId('idea-marker').first().hover()
  await page.mouse.down()
  await page.mouse.move(...(await getTrackPoint(page, 0.7525)), { steps: 3 })
  await page.mouse.up()
  await expect(page.getByTestId('playback-position')).toHaveText('2:30')

  await app.getButton('2 ideas from 0:18').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Idea at 0:24' }).click()
  await expect(page.getByTestId('playback-position')).toHaveText(/^0:(2[4-9]|3\d)/)
  await app.getButton('Pause').click()

  await page.getByRole('tab', { name: 'Ideas' }).click()
  await app.getButton('Add a label at 0:24').click()
  await page.getByRole('textbox', { name: 'Label at 0:24' }).fill('Travel costs')
  await app.getButton('Save').click()
  await expect(page.getByTestId('idea-list')).toContainText('Travel costs')
  expect(await findAccessibilityViolations(page)).toEqual([])

  await app.getButton('Back').click()
  await page.getByTestId('search-field').click()
  await page.getByTestId('search-input').fill('travel')
  await page.getByTestId('search-result').click()
  await expect(page.getByTestId('playback-position')).toHaveText('0:24')
})
