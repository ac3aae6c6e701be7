import { getViewport } from '@/features/canvas/stores/viewport'
import { addPicture } from '@/features/drawing/api/addPicture'
import { InvalidPictureError, storePicture } from '@/features/drawing/api/storePicture'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { isSessionOpen } from '@/features/notes/session/sessionRegistry'
import { getPageList } from '@/features/pages/stores/pageList'
import { getBoxBounds } from '@/ink/geometry/orientedBox'
import { convertToPagePoint, getFrameBounds, getPageFrame } from '@/ink/layout/pageFrames'
import type { PageFrame } from '@/ink/layout/pageLayout'
import { convertToDocumentPoint } from '@/ink/layout/viewportGeometry'
import { createSystemSettingsAction } from '@/runtime/createSystemSettingsAction'
import type { FilePath } from '@/services/FileStore'
import type { Bounds } from '@/types/geometry'
import { pickFile } from './pickFile'
import { runExclusivePicker } from './runExclusivePicker'

/** In screen points. If less of the page is visible, the picture goes to the page's centre. */
const MIN_VISIBLE_SIZE = 120

function getVisibleArea(session: NoteSession, frame: PageFrame): Bounds {
  const { transform, limits } = getViewport(session).sharedViewport.get()
  const [topLeft, bottomRight] = [
    { x: limits.contentArea.minX, y: limits.contentArea.minY },
    { x: limits.contentArea.maxX, y: limits.contentArea.maxY },
  ].map((viewPoint) => convertToPagePoint(convertToDocumentPoint(transform, viewPoint), frame))
  const minX = Math.max(0, topLeft.x)
  const minY = Math.max(0, topLeft.y)
  const maxX = Math.min(frame.width, bottomRight.x)
  const maxY = Math.min(frame.height, bottomRight.y)
  return Math.min(maxX - minX, maxY - minY) * transform.zoom >= MIN_VISIBLE_SIZE
    ? { minX, minY, maxX, maxY }
    : getFrameBounds(frame)
}

async function insertPickedFile(
  session: NoteSession,
  path: FilePath,
  pageId: number
): Promise<void> {
  const { runtime } = session
  const pageList = getPageList(session)
  try {
    const picture = await storePicture(runtime.services, path)
    if (!isSessionOpen(session)) {
      runtime.notices.showNotice({
        tone: 'error',
        message: runtime.i18n.t('drawing.picture.failed'),
        detail: runtime.i18n.t('drawing.picture.noteClosed'),
      })
      return await runtime.services.fileStore.deletePath(picture.filePath)
    }
    const layout = getViewport(session).getLayout()
    // The page can have been deleted while the picture was being stored.
    const frame =
      layout.framesByPageId.get(pageId) ??
      getPageFrame(layout, pageList.store.getState().currentPageId)
    const image = addPicture(session, frame.page.id, getVisibleArea(session, frame), picture)
    pageList.showPage({ pageId: frame.page.id, bounds: getBoxBounds(image) })
  } finally {
    await runtime.services.fileStore.deletePath(path)
  }
}

async function pickAndInsertPicture(session: NoteSession): Promise<void> {
  const { runtime } = session
  const { notices, i18n } = runtime
  const { currentPageId } = getPageList(session).store.getState()
  try {
    const result = await pickFile(runtime, 'picture')
    if (result.status === 'picked') await insertPickedFile(session, result.path, currentPageId)
    if (result.status === 'permissionDenied') {
      notices.showNotice({
        tone: 'warning',
        message: i18n.t('drawing.picture.permissionDenied'),
        detail: i18n.t('drawing.picture.permissionDetail'),
        action: createSystemSettingsAction(runtime),
      })
    }
  } catch (cause) {
    const message = i18n.t('drawing.picture.failed')
    if (!(cause instanceof InvalidPictureError)) return notices.reportError(cause, message)
    const detail = i18n.t(`drawing.picture.${cause.reason}`)
    notices.showNotice({ tone: 'error', message, detail, cause })
  }
}

/** Asks for a picture and adds it to the page that is current now. Never rejects: a failure becomes a notice. */
export function insertPicture(session: NoteSession): Promise<void> {
  return runExclusivePicker(session, () => pickAndInsertPicture(session))
}
