import { expect } from '@playwright/test'
import type { AppDriver } from './createAppDriver'

/** Reads an element whose text is `m:ss`. */
export async function readSeconds({ page }: AppDriver, testId: string) {
  const [minutes, seconds] = (await page.getByTestId(testId).textContent()).split(':').map(Number)
  return minutes * 60 + seconds
}

/** Waits until the open recording is at least `seconds` long. */
export async function waitForElapsedSeconds(app: AppDriver, seconds: number) {
  await expect
    .poll(() => readSeconds(app, 'recording-time'), { intervals: [100] })
    .toBeGreaterThanOrEqual(seconds)
}

export function listRecordingRows(app: AppDriver) {
  return app.queryDatabase(
    'SELECT state, failure_reason, duration_ms, file_path FROM recordings JOIN assets ON assets.id = asset_id'
  )
}

export async function stopRecording(app: AppDriver) {
  await app.getButton('Stop').click()
  await expect.poll(async () => (await listRecordingRows(app)).at(-1).state).toBe('finished')
}
