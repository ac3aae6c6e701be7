import { expect, test, vi } from 'vitest'
import { MAX_PICTURE_DIMENSION } from '@/features/drawing/api/storePicture'
import { getLock } from '@/features/lock/stores/lock'
import { getPageList } from '@/features/pages/stores/pageList'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getSelectionFrame } from '@/ink/tools/selection'
import { waitForDuration } from '../../dev/utils/waitForDuration'
import { createPicture, decodePicture, GPS_MAP_DATUM } from '../../test/fixtures/createPicture'
import { createInkTestSession } from '../../test/support/createInkTestSession'
import { closeNote } from './closeNote'
import { insertPicture } from './insertPicture'

const PAGE_CENTER = [410, 580]

async function createPictureSession(bytes = createPicture(), pageCount = 1) {
  const context = await createInkTestSession(pageCount)
  context.services.filePicker.nextFile = { fileName: 'photo.jpg', bytes }
  return context
}

async function insertAndReloadPicture(sourceBytes) {
  const { session, services, readStoredPages } = await createPictureSession(sourceBytes)
  await insertPicture(session)
  const [image] = (await readStoredPages())[0].images
  expect(services.fileStore.listAllPaths()).toEqual([image.filePath])
  const bytes = Buffer.from(await services.fileStore.readBytes(image.filePath))
  const { width, height, pixels } = decodePicture(bytes)
  const getPixel = (x, y) =>
    [...pixels.subarray((y * width + x) * 4).subarray(0, 4)].map((value) => Math.round(value / 255))
  return { image, bytes, width, height, getPixel }
}

test('a photo with EXIF orientation 6 is stored upright, without its location', async () => {
  const sourceBytes = createPicture({ orientation: 6 })
  const { image, bytes, width, height, getPixel } = await insertAndReloadPicture(sourceBytes)
  expect([width, height, image.w, image.h]).toEqual([64, 96, 64, 96])
  expect(getPixel(32, 10)).toEqual([1, 0, 0, 1])
  expect(getPixel(32, 86)).toEqual([0, 0, 1, 1])
  expect(sourceBytes.includes(GPS_MAP_DATUM)).toBe(true)
  expect([bytes.includes(GPS_MAP_DATUM), bytes.includes('Exif')]).toEqual([false, false])
})

test('a large photo is scaled down, and fits the page', async () => {
  const { image, width, height } = await insertAndReloadPicture(
    createPicture({ width: 4096, height: 512 })
  )
  expect([width, height]).toEqual([MAX_PICTURE_DIMENSION, 256])
  expect(image).toMatchObject({ x: 164, w: 492, h: 61.5 })
})

test('transparency is kept', async () => {
  const { getPixel } = await insertAndReloadPicture(createPicture({ format: 'png' }))
  expect([getPixel(10, 10)[3], getPixel(90, 10)[3]]).toEqual([1, 0])
})

test.each([
  ['an empty file', () => new Uint8Array()],
  ['a text file', () => Buffer.from('not a picture')],
  ['a PNG without its pixel data', () => createPicture({ format: 'png' }).subarray(0, 75)],
])('%s is refused with its cause, and leaves no row or file', async (_, createBytes) => {
  const { session, services, readStoredPages, getNotices } =
    await createPictureSession(createBytes())
  await insertPicture(session)
  expect(getNotices()).toMatchObject([
    { message: "Couldn't insert this picture", detail: expect.stringContaining('damaged') },
  ])
  expect((await readStoredPages())[0].images).toEqual([])
  expect(services.fileStore.listAllPaths()).toEqual([])
})

test('a 400-megapixel picture is refused before its pixels are read', async () => {
  const { session, services, getNotices } = await createPictureSession()
  // On a device, Skia reads only the header when it loads an image. CanvasKit would decode 1.6 GB.
  services.imageStore.loadImage = async () => ({
    width: () => 20_000,
    height: () => 20_000,
    dispose() {},
  })
  await insertPicture(session)
  expect(getNotices()).toMatchObject([{ detail: expect.stringContaining('120 megapixels') }])
})

test('a full disk shows "Storage full" and adds nothing', async () => {
  const { ink, session, services, getNotices } = await createPictureSession()
  services.disk.beforeWrite = (operation) =>
    (services.disk.isFull ||= operation.includes('assets/'))
  await insertPicture(session)
  expect(getNotices()).toMatchObject([{ message: 'Storage full' }])
  expect([ink.getItems().images, services.fileStore.listAllPaths()]).toEqual([[], []])
})

test('cancelling the picker is silent, and a permission error links to the settings', async () => {
  const { session, services, getNotices } = await createInkTestSession()
  await insertPicture(session)
  expect(getNotices()).toEqual([])
  services.filePicker.pickFile = async () => ({ status: 'permissionDenied' })
  await insertPicture(session)
  getNotices()[0].action.onPress()
  expect(services.permissionManager.settingsOpenCount).toBe(1)
})

test('a picker that locks the app adds one picture after the unlock, on the requested page', async () => {
  const { ink, runtime, session, services, readStoredPages } = await createPictureSession(
    undefined,
    2
  )
  await getLock(runtime).setLockEnabled(true)
  const insertions = [insertPicture(session), insertPicture(session)]
  services.appLifecycle.setAppState('background')
  services.appLifecycle.setAppState('active')
  getPageList(session).showPage({ pageId: ink.getPageIds()[0] })
  await waitForDuration(0)
  expect(await readStoredPages()).toMatchObject([{ images: [] }, { images: [] }])

  await getLock(runtime).unlockApp()
  await Promise.all(insertions)
  expect((await readStoredPages()).map(({ images }) => images.length)).toEqual([0, 1])
})

test('a deleted picture is restored by undo, and loses its file only when the note closes', async () => {
  const { ink, session, services, readStoredPages } = await createPictureSession()
  await insertPicture(session)
  const initialPages = await readStoredPages()
  ink.actions.deleteSelection()
  session.history.undoCommand()
  expect(await readStoredPages()).toEqual(initialPages)
  expect(services.fileStore.listAllPaths()).toEqual([initialPages[0].images[0].filePath])
  session.history.redoCommand()
  await closeNote(session)
  expect(services.fileStore.listAllPaths()).toEqual([])
})

test('the rotation handle turns a picture around its centre, and snaps to right angles', async () => {
  const { ink, session } = await createPictureSession()
  await insertPicture(session)
  const { x, y } = getSelectionFrame(ink.getSelection(), null, 1).rotationHandle
  ink.dragTool('pen', [x, y, PAGE_CENTER[0] + 100, PAGE_CENTER[1] + 3])
  expect(ink.getItems()).toMatchObject({
    strokes: [],
    images: [
      { x: expect.closeTo(362), y: expect.closeTo(548), w: 96, h: 64, rotation: Math.PI / 2 },
    ],
  })
})

test('a pen tap beside a new picture deselects it without a dot, and the pen then writes on it', async () => {
  const { ink, session } = await createPictureSession()
  await insertPicture(session)
  ink.dragTool('pen', [50, 50])
  expect([ink.getSelection(), ink.getStrokes()]).toEqual([null, []])
  ink.dragTool('pen', PAGE_CENTER)
  expect(ink.getStrokes()).toHaveLength(1)
})

test('a lasso selects a picture only if it encloses most of it, and the eraser leaves it', async () => {
  const { ink, session } = await createPictureSession()
  await insertPicture(session)
  ink.dragTool('eraser', [300, 580, 500, 580])
  ink.dragTool('pen', PAGE_CENTER)
  ink.selectRectangle(395, 565, 425, 595)
  expect(ink.getSelection()).toMatchObject({ strokes: [{}], images: [] })
  ink.selectRectangle(366, 552, 454, 608)
  expect(ink.getSelection()).toMatchObject({ strokes: [{}], images: [{}] })
})

test('a picture added while recording seeks to that moment', async ({ onTestFinished }) => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const { ink, runtime, session } = await createPictureSession()
  await getRecorder(runtime).startRecording(session.noteId)
  await vi.advanceTimersByTimeAsync(3000)
  await insertPicture(session)
  const seeks = []
  ink.controller.subscribeToSeeks((position) => seeks.push(position))
  ink.dragTool('seek', PAGE_CENTER)
  expect(seeks).toMatchObject([{ audioOffsetMs: 3000 }])
})
