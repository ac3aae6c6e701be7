import { existsSync } from 'node:fs'
import type { Page } from '@playwright/test'
import which from 'which'

const EXECUTABLE_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

const DISABLED_FEATURES = [
  // Even headless, each window starts renderer processes for its toolbar, and one in reserve.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // Chromium reads only the last `--disable-features`, so these repeat Playwright's defaults.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
]

export const CONTEXT_OPTIONS = { viewport: { width: 1180, height: 820 }, locale: 'en-US' }

function findChromiumPath() {
  const configuredPath = process.env.CHROMIUM_PATH
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath
    throw new Error(`Chromium was not found: CHROMIUM_PATH ${configuredPath} does not exist.`)
  }
  for (const candidate of EXECUTABLE_CANDIDATES) {
    const executablePath = which.sync(candidate, { nothrow: true })
    if (executablePath) return executablePath
  }
  throw new Error(
    'Chromium was not found on PATH. Install it (Debian: apt-get install chromium), or set CHROMIUM_PATH to a Chromium or Chrome executable.'
  )
}

/** The fake microphone emits a beep each second, or plays `microphoneFilePath` (WAV) once. */
export function getLaunchOptions({
  microphoneFilePath,
  extraArguments = [],
}: { microphoneFilePath?: string; extraArguments?: string[] } = {}) {
  return {
    executablePath: findChromiumPath(),
    args: [
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      ...(microphoneFilePath
        ? [`--use-file-for-fake-audio-capture=${microphoneFilePath}%noloop`]
        : []),
      ...extraArguments,
    ],
  }
}

/** tsx wraps named functions in `__name`, so a function passed to `page.evaluate` can refer to it. */
export async function defineTsxHelpers(page: Page) {
  await page.addInitScript('globalThis.__name = (target) => target')
}
