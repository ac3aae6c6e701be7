import { expect, test, vi } from 'vitest'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { getPageList } from '@/features/pages/stores/pageList'
import { getSettings } from '@/features/settings/stores/settings'
import { drawScaledImage } from '@/ink/rendering/skiaResources'
import { SNAPSHOT_DIRECTORY } from '@/services/FileStore'
import { deleteNote } from '@/workflows/deleteNote'
import { renderPixels } from '../../../../test/support/createCanvasHarness'
import { createInkHarness } from '../../../../test/support/createInkHarness'
import { createTestRuntime, createTestSession } from '../../../../test/support/createTestRuntime'
import { getPageSnapshots } from './pageSnapshots'

function collectSnapshotPaths(runtime, page) {
  const paths = []
  getPageSnapshots(runtime).subscribeToSnapshot(page, (path) => path && paths.push(path))
  return (index) => vi.waitUntil(() => paths[index], { timeout: 20_000, interval: 10 })
}

test('a snapshot follows edits, replaces its predecessor, and is reused after a relaunch', async () => {
  const { runtime, services, session } = await createTestSession()
  getSettings(runtime).updateSettings({ penStyle: { color: '#000000', width: 60 } })
  const [page] = getPageList(session).store.getState().pages
  const ink = createInkHarness(session)
  ink.dragTool('pen', [100, 100])
  ink.dragTool('pen', [500, 500])
  const waitForPath = collectSnapshotPaths(runtime, page)
  await waitForPath(0)
  ink.dragTool('eraser', [100, 100])
  ink.dragTool('pen', [300, 800])
  ink.dragTool('pen', [700, 100])
  ink.dragTool('eraser', [700, 100])
  const path = await waitForPath(1)

  const image = await services.imageStore.loadImage(path)
  const size = { width: Math.round(page.width / 10), height: Math.round(page.height / 10) }
  const { isDark } = renderPixels(size, (canvas) =>
    drawScaledImage(canvas, image, { x: 0, y: 0, ...size })
  )
  expect([isDark(10, 10), isDark(50, 50), isDark(30, 80)]).toEqual([false, true, true])
  expect(isDark(70, 10)).toBe(false)
  expect(await services.fileStore.listFiles(SNAPSHOT_DIRECTORY)).toMatchObject([{ path }])

  const relaunch = await createTestRuntime(services)
  expect(await collectSnapshotPaths(relaunch.runtime, page)(0)).toBe(path)
  expect(getPageContents(relaunch.runtime).listCachedPages()).toEqual([])
})

test('a snapshot that is saved while its note is deleted leaves no file', async () => {
  const { runtime, services, session } = await createTestSession()
  const { saveImage } = services.imageStore
  services.imageStore.saveImage = async (...parameters) => {
    await deleteNote(runtime, session.noteId)
    await saveImage(...parameters)
  }
  await collectSnapshotPaths(runtime, getPageList(session).store.getState().pages[0])(0)
  expect(await services.fileStore.listFiles(SNAPSHOT_DIRECTORY)).toEqual([])
})
