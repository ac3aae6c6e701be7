import { test as baseTest, expect } from '@playwright/test'
import type { PreviewOptions } from '../../../dev/device/parsePreviewOptions'
import { createAppDriver, type AppDriver } from './createAppDriver'

export { expect }

export const test = baseTest.extend<{ previewOptions: Partial<PreviewOptions>; app: AppDriver }>({
  previewOptions: [{}, { option: true }],
  /** A freshly installed app, on the Library. The test fails if the page reports an error. */
  app: async ({ page, previewOptions }, provideFixture) => {
    const app = await createAppDriver(page, process.env.PREVIEW_URL)
    await app.openApp({ microphone: 'sample', ...previewOptions })
    await provideFixture(app)
    expect(app.pageErrors).toEqual([])
  },
})
