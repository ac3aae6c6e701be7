import { chromium, type BrowserContextOptions } from '@playwright/test'
import type { PreviewOptions } from '../../../dev/device/parsePreviewOptions'
import { CONTEXT_OPTIONS, defineTsxHelpers, getLaunchOptions } from './chromium'
import { createAppDriver, type AppDriver } from './createAppDriver'
import { startPreviewServer } from './startPreviewServer'

type LaunchApp = (
  contextOptions?: BrowserContextOptions,
  previewOptions?: Partial<PreviewOptions>
) => Promise<AppDriver>

/** For scripts, such as screenshot sessions. Each `launchApp` call gives a freshly installed app. */
export async function runPreviewSession(runScript: (launchApp: LaunchApp) => Promise<void>) {
  const launchOptions = getLaunchOptions()
  const { url, stopServer } = await startPreviewServer({ isMinified: false })
  const browser = await chromium.launch(launchOptions)
  const apps: AppDriver[] = []
  try {
    await runScript(async (contextOptions, previewOptions) => {
      const page = await browser.newPage({ ...CONTEXT_OPTIONS, ...contextOptions })
      await defineTsxHelpers(page)
      const app = await createAppDriver(page, url)
      apps.push(app)
      await app.openApp({ microphone: 'sample', ...previewOptions })
      return app
    })
  } finally {
    for (const pageError of apps.flatMap((app) => app.pageErrors)) console.error(pageError)
    await browser.close()
    await stopServer()
  }
}
