import { writeFile } from 'node:fs/promises'
import { test as baseTest, chromium, expect } from '@playwright/test'
import { createWavBlob, quantizeSample, SAMPLES_PER_MS } from '../../dev/audio/wavFormat'
import { CONTEXT_OPTIONS, getLaunchOptions } from './support/chromium'
import { createAppDriver, type AppDriver } from './support/createAppDriver'
import { listRecordingRows, stopRecording, waitForElapsedSeconds } from './support/recorderDriver'

const CLICK_DETECTION = { threshold: 0.3, minGapMs: 100 }
/** Uneven, so that an offset that is wrong by a whole pause does not land on another click. */
const CLICK_INTERVALS_MS = [430, 610, 470, 690, 530]
const CLICK_DURATION_MS = 20
const TRACK_DURATION_MS = 120_000

async function createClickTrack() {
  const samples = new Int16Array(TRACK_DURATION_MS * SAMPLES_PER_MS)
  for (let clickIndex = 0, startMs = 0; startMs < TRACK_DURATION_MS; clickIndex++) {
    for (let index = 0; index < CLICK_DURATION_MS * SAMPLES_PER_MS; index++) {
      const amplitude = 0.8 * Math.sin((2 * Math.PI * index) / SAMPLES_PER_MS)
      samples[startMs * SAMPLES_PER_MS + index] = quantizeSample(amplitude)
    }
    startMs += CLICK_INTERVALS_MS[clickIndex % CLICK_INTERVALS_MS.length]
  }
  return Buffer.from(await createWavBlob(new Blob([samples])).arrayBuffer())
}

const test = baseTest.extend<{ launchApp: () => Promise<AppDriver> }>({
  /** Starts a browser process on the test's own profile, with the click track as its microphone. */
  launchApp: async ({ headless }, provideFixture, testInfo) => {
    const microphoneFilePath = testInfo.outputPath('clicks.wav')
    await writeFile(microphoneFilePath, await createClickTrack())
    const apps: AppDriver[] = []
    await provideFixture(async () => {
      const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
        ...CONTEXT_OPTIONS,
        ...getLaunchOptions({ microphoneFilePath }),
        headless,
      })
      const app = await createAppDriver(context.pages()[0], process.env.PREVIEW_URL)
      apps.push(app)
      await app.openApp({ microphone: 'live' })
      return app
    })
    for (const app of apps) await app.page.context().close()
    expect(apps.flatMap((app) => app.pageErrors)).toEqual([])
  },
})

async function listSavedClickOffsets(app) {
  const [{ file_path: filePath }] = await listRecordingRows(app)
  const input = { filePath, ...CLICK_DETECTION }
  return app.runPageModule('test/e2e/support/findSoundOnsets.page.ts', input)
}

/**
 * Runs in the page, and times clicks without the recorder's audio graph or clock. It reads a clone of
 * the app's microphone track, since Chromium restarts the file for each new stream.
 */
function createClickListener({ threshold, minGapMs }) {
  let originTimeMs = Infinity
  let lastSoundMs = -Infinity
  let onClick = (_timeMs) => {}

  function detectClick(frame) {
    const startMs = frame.timestamp / 1000
    originTimeMs = Math.min(originTimeMs, performance.now() - startMs - frame.duration / 1000)
    const samples = new Float32Array(frame.numberOfFrames)
    frame.copyTo(samples, { planeIndex: 0, format: 'f32-planar' })
    const index = samples.findIndex((sample) => Math.abs(sample) >= threshold)
    const soundMs = startMs + (1000 * index) / frame.sampleRate
    frame.close()
    if (index < 0) return
    if (soundMs - lastSoundMs > minGapMs) onClick(originTimeMs + soundMs)
    lastSoundMs = soundMs
  }

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints)
    const track = stream.getAudioTracks()[0].clone()
    const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: 1000 })
    void readable.pipeTo(new WritableStream({ write: detectClick }))
    return stream
  }
  return {
    /** Resolves to the wall time of the next click. */
    waitForClick() {
      const startTimeMs = performance.now()
      return new Promise<number>((resolve) => {
        onClick = (timeMs) =>
          timeMs >= startTimeMs && resolve(Date.now() - performance.now() + timeMs)
      })
    },
  }
}

test('killing the browser process during a recording loses at most 1 s of audio', async ({
  launchApp,
}) => {
  const app = await launchApp()
  const browser = app.page.context().browser()
  await app.createNote()
  await app.getButton('Record').click()
  await waitForElapsedSeconds(app, 3)
  const browserSession = await browser.newBrowserCDPSession()
  const { processInfo } = await browserSession.send('SystemInfo.getProcessInfo')
  const disconnection = new Promise((resolve) => browser.once('disconnected', resolve))
  const { positionMs } = await app.page.evaluate(
    () => new Promise(window.inkcueDev.runtime.services.audioEngine.subscribeToRecorder)
  )
  // Playwright makes the browser the leader of a process group, so this ends its children too.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL')
  await disconnection

  const relaunchedApp = await launchApp()
  await expect(relaunchedApp.page.getByText('Recording recovered')).toBeVisible()
  const [recording] = await listRecordingRows(relaunchedApp)
  expect(recording).toMatchObject({ state: 'finished', failure_reason: 'terminated' })
  test
    .info()
    .annotations.push({ type: 'lostMs', description: `${positionMs - recording.duration_ms}` })
  expect(recording.duration_ms).toBeGreaterThanOrEqual(positionMs - 1000)
  const lastClickMs = (await listSavedClickOffsets(relaunchedApp)).at(-1)
  expect(lastClickMs).toBeGreaterThan(recording.duration_ms - 1000)
})

test('strokes land within 100 ms of their click in the saved file, across pauses', async ({
  launchApp,
}) => {
  const app = await launchApp()
  await app.createNote()
  const listener = await app.page.evaluateHandle(createClickListener, CLICK_DETECTION)
  const waitForClick = () => listener.evaluate((handle) => handle.waitForClick())

  async function tapAtNextClick(x, y) {
    // The event carries the click's time, as a stylus event carries the time of contact.
    const timestamp = (await waitForClick()) / 1000
    const event = { x, y, timestamp, pointerType: 'pen', button: 'left', clickCount: 1 } as const
    await app.cdpSession.send('Input.dispatchMouseEvent', {
      ...event,
      type: 'mousePressed',
      buttons: 1,
      force: 0.5,
    })
    await app.cdpSession.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' })
  }

  await app.getButton('Record').click()
  await waitForElapsedSeconds(app, 1)
  for (const y of [300, 400, 500]) {
    await tapAtNextClick(400, y)
    await tapAtNextClick(500, y)
    await app.getButton('Pause recording').click()
    await waitForClick()
    await app.getButton('Resume recording').click()
    await expect(app.page.getByTestId('recording-bar')).not.toContainText('Paused')
  }
  await stopRecording(app)

  const clickOffsetsMs = await listSavedClickOffsets(app)
  const strokes = await app.queryDatabase('SELECT audio_offset_ms FROM strokes')
  const errorsMs = strokes.map(({ audio_offset_ms: offsetMs }) =>
    Math.round(Math.min(...clickOffsetsMs.map((clickMs) => Math.abs(offsetMs - clickMs))))
  )
  test.info().annotations.push({ type: 'errorsMs', description: errorsMs.join() })
  expect(errorsMs).toHaveLength(6)
  expect(Math.max(...errorsMs)).toBeLessThanOrEqual(100)
})
