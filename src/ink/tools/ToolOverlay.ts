import type { Point } from '@/types/geometry'
import type { Polyline, StrokePoints } from '../codec/strokePoints'
import type { Transform } from '../geometry/transform'
import type { StrokeStyle } from '../model/pageItems'
import type { Selection } from './selection'

export interface LiveStroke extends StrokeStyle {
  readonly pageId: number
  /** In page coordinates. Grows in place, and holds exactly the samples that will be saved. */
  readonly points: StrokePoints
}

interface EraserCursor extends Point {
  radius: number
}

/** What the canvas draws above the pages. */
export interface ToolOverlay {
  /** One object for each gesture. Cleared after its stroke has been added to the page. */
  liveStroke: LiveStroke | null
  /** In document coordinates. */
  eraser: EraserCursor | null
  /** In document coordinates. Grows in place. */
  lassoPath: Polyline | null
  selection: Selection | null
  /**
   * Set while the selection is dragged, in the coordinates of its page. The page still has the
   * untransformed items; this is cleared after they have been replaced.
   */
  selectionTransform: Transform | null
}
