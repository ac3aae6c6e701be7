import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import type { DeviceConditions } from '../../../dev/device/createSimulatedDevice'
import type { PreviewOptions } from '../../../dev/device/parsePreviewOptions'
import { TEST_PASSCODE } from '../../../dev/device/testPasscode'

const LONG_PRESS_DURATION_MS = 700

/** In points from the top left corner of `page-canvas`. */
export interface PenPoint {
  x: number
  y: number
  pressure?: number
}

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>

/** Drives the preview in `page`, for specs, benchmarks and screenshot scripts. */
export async function createAppDriver(page: Page, previewUrl: string) {
  const cdpSession = await page.context().newCDPSession(page)
  /** Uncaught exceptions, unhandled rejections and `console.error` calls. */
  const pageErrors: string[] = []
  page.on('pageerror', (error) => pageErrors.push(error.stack || error.message))
  page.on('console', (message) => {
    if (message.type() === 'error') pageErrors.push(message.text())
  })

  const getButton = (name: string) => page.getByRole('button', { name, exact: true })

  async function waitForLaunch() {
    try {
      await page.waitForFunction('window.inkcueDev !== undefined', null, { timeout: 60_000 })
    } catch (cause) {
      throw new Error(`The app did not launch. pageErrors: ${pageErrors.join('\n')}`, { cause })
    }
  }

  return {
    page,
    cdpSession,
    pageErrors,
    getButton,
    async openApp(options: Partial<PreviewOptions> = {}) {
      const entries = Object.entries({ menu: 'hidden', ...options }).filter(([, value]) => value)
      await page.goto(`${previewUrl}?${new URLSearchParams(entries)}`)
      await waitForLaunch()
    },
    async reloadApp() {
      await page.reload()
      await waitForLaunch()
    },
    /** Taps New note in the Library and waits for the Editor. */
    async createNote() {
      const name = await page.evaluate(() => window.inkcueDev.runtime.i18n.t('library.newNote'))
      await getButton(name).first().click()
      await page.getByTestId('page-canvas').waitFor()
    },
    /** Draws with a pen. One point is a tap. */
    async drawStroke(points: PenPoint[]) {
      const origin = await page.getByTestId('page-canvas').boundingBox()
      const dispatchPenEvent = (type, { x, y, pressure = 0.5 }: PenPoint) =>
        cdpSession.send('Input.dispatchMouseEvent', {
          type,
          x: origin.x + x,
          y: origin.y + y,
          pointerType: 'pen',
          button: 'left',
          buttons: type === 'mouseReleased' ? 0 : 1,
          clickCount: type === 'mouseMoved' ? 0 : 1,
          force: pressure,
        })
      await dispatchPenEvent('mousePressed', points[0])
      // Awaiting each move would cost one frame each. Sent together, they arrive coalesced and in order.
      await Promise.all(points.slice(1).map((point) => dispatchPenEvent('mouseMoved', point)))
      await dispatchPenEvent('mouseReleased', points.at(-1))
    },
    /** Holds the mouse button down until a row of a `DraggableList` can be dragged. */
    async startLongPress() {
      await page.mouse.down()
      // A timer in the page fires after the app's shorter ones, however busy its thread is.
      await page.evaluate(
        (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
        LONG_PRESS_DURATION_MS
      )
    },
    queryDatabase: (sql: string, parameters: (string | number | null)[] = []) =>
      page.evaluate((query) => window.inkcueDev.queryDatabase(query.sql, query.parameters), {
        sql,
        parameters,
      }),
    setAppState: (appState: 'active' | 'inactive' | 'background') =>
      page.evaluate((state) => window.inkcueDev.setAppState(state), appState),
    setConditions: (conditions: Partial<DeviceConditions>) =>
      page.evaluate((changes) => window.inkcueDev.setConditions(changes), conditions),
    interruptAudio: () => page.evaluate(() => window.inkcueDev.interruptAudio()),
    /** Runs a `*.page.ts` file, named from the project root, inside the app's bundle. */
    runPageModule: <Result>(modulePath: string, input?: unknown) =>
      page.evaluate(
        // Playwright's own serialization is slow for a large input.
        ([path, json]) => window.inkcueDev.runPageModule(path, JSON.parse(json).input),
        [modulePath, JSON.stringify({ input })]
      ) as Promise<Result>,
    /** Answers the simulated authentication prompt. */
    async enterPasscode(passcode = TEST_PASSCODE) {
      const field = page.locator('.system-dialog').getByLabel('Passcode')
      await field.fill(passcode)
      await field.press('Enter')
    },
    /** `file` is a path or `{ name, mimeType, buffer }`. */
    async pickFile(openPicker: () => Promise<unknown>, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()])
      await chooser.setFiles(file)
    },
    /** Returns the file that `startDownload` makes the app share or save. */
    async captureDownload(startDownload: () => Promise<unknown>) {
      const [download] = await Promise.all([page.waitForEvent('download'), startDownload()])
      return {
        fileName: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      }
    },
  }
}
