import { afterEach, expect, test, vi } from 'vitest'
import { TEMPORARY_DIRECTORY } from '@/services/FileStore'
import { StorageFullError } from '@/services/StorageFullError'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import { exportAudio } from './exportAudio'
import { getExportSource } from './getExportSource'
import { ANDROID_SHARE_RETENTION_MS } from './shareExportFile'

afterEach(() => void vi.useRealTimers())

async function createFixture() {
  const { runtime, services, session } = await createTestSession()
  await createTestRecording(runtime, session.noteId)
  const {
    title,
    recordings: [recording],
  } = await getExportSource(runtime, session.noteId)
  await services.fileStore.writeBytes(recording.filePath, Uint8Array.of(1, 2, 3))
  return {
    services,
    shareAudio: (options?) => exportAudio(runtime, title, recording, options),
    listTemporaryFiles: () => services.fileStore.listFiles(TEMPORARY_DIRECTORY),
  }
}

test('shares a copy of the audio and deletes the copy', async () => {
  const { services, shareAudio } = await createFixture()
  expect(await shareAudio()).toBe('shared')
  expect(services.shareSheet.sharedFiles).toEqual([
    { fileName: 'Untitled note.m4a', mimeType: 'audio/mp4', bytes: Uint8Array.of(1, 2, 3) },
  ])
  expect(services.fileStore.listAllPaths()).toEqual([expect.stringMatching(/^assets\//)])
})

test('on Android the file stays until the share target has had time to read it', async () => {
  const { services, shareAudio, listTemporaryFiles } = await createFixture()
  services.appLifecycle.systemName = 'android'
  vi.useFakeTimers()
  await shareAudio()
  await vi.advanceTimersByTimeAsync(ANDROID_SHARE_RETENTION_MS - 1)
  expect(await listTemporaryFiles()).toHaveLength(1)
  await vi.advanceTimersByTimeAsync(1)
  expect(await listTemporaryFiles()).toEqual([])
})

test('a cancellation during the copy shares nothing and leaves no file', async () => {
  const { services, shareAudio, listTemporaryFiles } = await createFixture()
  const controller = new AbortController()
  const outcome = shareAudio({ signal: controller.signal, onProgress: () => controller.abort() })
  await expect(outcome).rejects.toMatchObject({ name: 'CancellationError' })
  expect(services.shareSheet.sharedFiles).toEqual([])
  expect(await listTemporaryFiles()).toEqual([])
})

test('a full disk or a failing share sheet rejects and leaves no file', async () => {
  const { services, shareAudio, listTemporaryFiles } = await createFixture()
  vi.spyOn(services.shareSheet, 'shareFile').mockRejectedValue(new Error('No activity'))
  await expect(shareAudio()).rejects.toThrow('No activity')
  services.disk.isFull = true
  await expect(shareAudio()).rejects.toThrow(StorageFullError)
  expect(await listTemporaryFiles()).toEqual([])
})
