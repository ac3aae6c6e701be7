import type { Point } from '@/types/geometry'
import type { Polyline } from '../codec/strokePoints'
import { getPolylineBounds } from '../geometry/bounds'
import { createPolygonMask } from '../geometry/createPolygonMask'
import { convertToPagePoint, findFramesInBounds } from '../layout/pageFrames'
import type { PageFrame } from '../layout/pageLayout'
import { countItems, NO_ITEMS, type PageItems } from '../model/pageItems'
import { findItemAtPoint, findItemsInMask, isTap } from './hitTesting'
import { createSelection, type Selection } from './selection'
import type { Gesture, ToolContext } from './Tool'

/** In screen points. */
const TAP_TOLERANCE = 8
const MASK_ROW_HEIGHT = 2

/** Selects what a loop encloses, or the item under a tap. A loop over two pages selects on the one where it encloses more items. */
export function startLassoGesture(
  { editor, overlay, layout, zoom, isItemVisible }: ToolContext,
  origin: Point
): Gesture {
  const lassoPath: Polyline = { x: [], y: [] }

  function findItems(frame: PageFrame, isTapGesture: boolean): PageItems {
    const page = editor.getPage(frame.page.id)
    if (!page.isLoaded) return NO_ITEMS
    if (isTapGesture) {
      const point = convertToPagePoint(origin, frame)
      return findItemAtPoint(page, point, TAP_TOLERANCE / zoom, isItemVisible)
    }
    const polygon = {
      x: lassoPath.x.map((x) => x - frame.x),
      y: lassoPath.y.map((y) => y - frame.y),
    }
    return findItemsInMask(page, createPolygonMask(polygon, MASK_ROW_HEIGHT / zoom), isItemVisible)
  }

  return {
    addSamples(samples) {
      for (const { x, y } of samples) {
        lassoPath.x.push(x)
        lassoPath.y.push(y)
      }
      overlay.setState({ lassoPath })
    },
    finishGesture() {
      const pathBounds = getPolylineBounds(lassoPath)
      let selection: Selection | null = null
      for (const frame of findFramesInBounds(layout, pathBounds)) {
        const items = findItems(frame, isTap(pathBounds, zoom))
        if (countItems(items) > countItems(selection ?? NO_ITEMS)) {
          selection = createSelection(frame.page.id, items)
        }
      }
      overlay.setState({ lassoPath: null, selection })
    },
    cancelGesture: () => overlay.setState({ lassoPath: null }),
  }
}
