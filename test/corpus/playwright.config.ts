import { defineConfig } from '@playwright/test'
import baseConfig from '../e2e/playwright.config'

export default defineConfig({
  ...baseConfig,
  outputDir: '../../test-results/corpus',
  globalSetup: '../e2e/support/globalSetup.ts',
  metadata: { isWhisperAllowed: true },
  // Whisper uses every core.
  workers: 1,
  timeout: 900_000,
})
