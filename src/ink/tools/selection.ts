import type { Point } from '@/types/geometry'
import {
  expandBox,
  getBoxCenter,
  getBoxCorners,
  transformBox,
  type OrientedBox,
} from '../geometry/orientedBox'
import { createPivotTransform, transformPoint, type Transform } from '../geometry/transform'
import { getItemBounds, type PageItems } from '../model/pageItems'

/** In screen points. */
const INK_FRAME_PADDING = 8
const ROTATION_HANDLE_DISTANCE = 32

/** Items of one page, in paint order. */
export interface Selection extends PageItems {
  readonly pageId: number
  readonly box: OrientedBox
}

/** In page coordinates. */
export interface SelectionFrame {
  box: OrientedBox
  /** The vertices of the outline. Each is a resize handle. */
  corners: Point[]
  rotationHandle: Point | null
}

export function createSelection(pageId: number, { strokes, images }: PageItems): Selection {
  if (strokes.length === 0 && images.length === 1) {
    return { pageId, strokes, images, box: images[0] }
  }
  const { minX, minY, maxX, maxY } = getItemBounds({ strokes, images })
  const box = { x: minX, y: minY, w: maxX - minX, h: maxY - minY, rotation: 0 }
  return { pageId, strokes, images, box }
}

export function canRotateSelection(selection: Selection): boolean {
  return selection.strokes.length === 0
}

/** `zoom` is screen points for each page point. */
export function getSelectionFrame(
  selection: Selection,
  transform: Transform | null,
  zoom: number
): SelectionFrame {
  const box = expandBox(
    transform ? transformBox(selection.box, transform) : selection.box,
    selection.strokes.length > 0 ? INK_FRAME_PADDING / zoom : 0
  )
  const center = getBoxCenter(box)
  const rotationHandle = canRotateSelection(selection)
    ? transformPoint(
        { x: center.x, y: box.y - ROTATION_HANDLE_DISTANCE / zoom },
        createPivotTransform(center, 1, box.rotation)
      )
    : null
  return { box, corners: getBoxCorners(box), rotationHandle }
}
