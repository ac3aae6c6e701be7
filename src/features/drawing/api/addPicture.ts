import { buildAssetInsert } from '@/database/assets'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getNextZOrder } from '@/ink/model/createPageContent'
import { NO_ITEMS, type ImageItem } from '@/ink/model/pageItems'
import { createSelection } from '@/ink/tools/selection'
import type { Bounds } from '@/types/geometry'
import { getInkEditor } from '../stores/inkEditor'
import { getToolController } from '../stores/toolController'
import type { StoredPicture } from './storePicture'

/** The largest part of the area's width or height that a new picture covers. */
const MAX_AREA_FRACTION = 0.6
const MIN_PICTURE_SIZE = 48

/** Centres `picture` in `area` of the page as one undo step, and selects it. */
export function addPicture(
  session: NoteSession,
  pageId: number,
  area: Bounds,
  { filePath, byteSize, width, height }: StoredPicture
): ImageItem {
  const { runtime } = session
  const { clock } = runtime.services
  const editor = getInkEditor(session)
  const controller = getToolController(session)
  controller.finishGesture()

  const addedAt = clock.getWallTimeMs()
  const asset = { kind: 'image', filePath, byteSize, createdAt: addedAt } as const
  const { assetId, statement } = buildAssetInsert(runtime.database, asset)
  const position = getRecorder(runtime).getAudioPosition(session.noteId, clock.getMonotonicTimeMs())
  const scale = Math.min(
    Math.max(1, MIN_PICTURE_SIZE / Math.max(width, height)),
    ((area.maxX - area.minX) * MAX_AREA_FRACTION) / width,
    ((area.maxY - area.minY) * MAX_AREA_FRACTION) / height
  )
  const identity = editor.createImageIdentity()
  const image: ImageItem = {
    ...identity,
    assetId,
    filePath,
    x: (area.minX + area.maxX - width * scale) / 2,
    y: (area.minY + area.maxY - height * scale) / 2,
    w: width * scale,
    h: height * scale,
    rotation: 0,
    zOrder: getNextZOrder(editor.getPage(pageId), identity.id),
    addedAt,
    recordingId: position?.recordingId ?? null,
    audioOffsetMs: position && Math.round(position.audioOffsetMs),
  }
  const added = { strokes: [], images: [image] }
  editor.executeEdits([{ pageId, removed: NO_ITEMS, added }], [statement])
  controller.overlay.setState({ selection: createSelection(pageId, added) })
  return image
}
