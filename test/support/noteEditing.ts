import { ImageFormat, Skia } from '@shopify/react-native-skia'
import { buildAssetInsert } from '@/database/assets'
import { createAssetPath } from '@/database/filePaths'
import { getInkEditor } from '@/features/drawing/stores/inkEditor'
import { getToolController } from '@/features/drawing/stores/toolController'
import { exportPdf } from '@/features/exports/pdf/exportPdf'
import { getPageList } from '@/features/pages/stores/pageList'
import { getPageLayout } from '@/ink/layout/pageLayout'
import { NO_ITEMS } from '@/ink/model/pageItems'
import { importDocument } from '@/workflows/importDocument'

/** An `OperationRunner` without a dialog. `onProgress` receives `{ title, fraction, controller }`. */
export function createOperationRunner(onProgress?) {
  return (title, operation) => {
    const controller = new AbortController()
    return operation({
      signal: controller.signal,
      onProgress: (fraction) => onProgress?.({ title, fraction, controller }),
    })
  }
}

export function getPages(session) {
  return getPageList(session).store.getState().pages
}

export async function importPdfBytes(session, bytes, runOperation = createOperationRunner()) {
  session.runtime.services.filePicker.nextFile = { fileName: 'Slides.pdf', bytes }
  await importDocument(session, runOperation)
}

/** Throws the cause of a failure that the app would show. */
export async function exportPdfBytes(session): Promise<Uint8Array> {
  const { notices, services } = session.runtime
  await exportPdf(session, createOperationRunner())
  const sharedFile = services.shareSheet.sharedFiles.pop()
  if (!sharedFile) throw notices.store.getState().notices.at(-1).cause
  return sharedFile.bytes
}

/** Draws one stroke through `points`, which are `[x, y]` in page coordinates. */
export function drawOnPage(session, pageIndex: number, points: number[][], tool = 'pen') {
  const frame = getPageLayout(getPages(session)).frames[pageIndex]
  const samples = points.map(([x, y], index) => ({
    x: frame.x + x,
    y: frame.y + y,
    pressure: 0.5,
    timeMs: 8 * index,
  }))
  const controller = getToolController(session)
  controller.selectTool(tool)
  controller.handleBatch({ phase: 'down', samples, isEraser: false }, 1)
  controller.handleBatch({ phase: 'up', samples: samples.slice(-1), isEraser: false }, 1)
}

/** Adds a picture whose top half is magenta. Its bottom half is black in a JPEG and transparent in a PNG. */
export async function addPictureToPage(session, pageIndex: number, box, extension = 'png') {
  const { database, services } = session.runtime
  const surface = Skia.Surface.Make(64, 64)!
  const paint = Skia.Paint()
  paint.setColor(Skia.Color('#FF00FF'))
  surface.getCanvas().drawRect({ x: 0, y: 0, width: 64, height: 32 }, paint)
  const format = extension === 'png' ? ImageFormat.PNG : ImageFormat.JPEG
  const bytes = surface.makeImageSnapshot().encodeToBytes(format, 95)
  const filePath = createAssetPath(extension)
  await services.fileStore.writeBytes(filePath, bytes)
  const { assetId, statement } = buildAssetInsert(database, {
    kind: 'image',
    filePath,
    byteSize: bytes.length,
    createdAt: 0,
  })
  const editor = getInkEditor(session)
  const image = {
    ...editor.createImageIdentity(),
    ...{ assetId, filePath, zOrder: 0, addedAt: 0, recordingId: null, audioOffsetMs: null },
    rotation: 0,
    ...box,
  }
  const pageId = getPages(session)[pageIndex].id
  editor.executeEdits(
    [{ pageId, removed: NO_ITEMS, added: { strokes: [], images: [image] } }],
    [statement]
  )
}
