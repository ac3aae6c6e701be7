import type { AudioPosition } from '@/types/entities'
import type { Point } from '@/types/geometry'
import { convertToPagePoint, findNearestFrame } from '../layout/pageFrames'
import type { PageItem } from '../model/pageItems'
import { findItemAtPoint } from './hitTesting'
import { interceptTap } from './interceptTap'
import type { Gesture, ToolContext } from './Tool'

/** In screen points: half of a touch target. */
const SEEK_TOLERANCE = 22

/** A tap reports the nearest item that has audio, or null if the items there have none. */
export function startSeekGesture(
  { editor, layout, zoom, isItemVisible }: ToolContext,
  origin: Point,
  onHit: (position: AudioPosition | null) => void
): Gesture {
  const frame = findNearestFrame(layout, origin)

  function findItem(isCandidate: (item: PageItem) => boolean): PageItem | undefined {
    const page = editor.getPage(frame.page.id)
    const point = convertToPagePoint(origin, frame)
    const { strokes, images } = findItemAtPoint(page, point, SEEK_TOLERANCE / zoom, isCandidate)
    return strokes[0] ?? images[0]
  }

  return interceptTap(null, zoom, () => {
    const hitItem =
      findItem((item) => item.recordingId !== null && isItemVisible(item)) ??
      findItem(isItemVisible)
    if (!hitItem) return
    const { recordingId, audioOffsetMs } = hitItem
    onHit(recordingId === null || audioOffsetMs === null ? null : { recordingId, audioOffsetMs })
  })
}
