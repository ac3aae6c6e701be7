import type { StylusSample } from '@/services/StylusInputView'
import { appendStrokePoint, createStrokePoints } from '../codec/strokePoints'
import { doBoundsIntersect } from '../geometry/bounds'
import { findNearestFrame, getFrameBounds } from '../layout/pageFrames'
import { getNextZOrder } from '../model/createPageContent'
import { NO_ITEMS, type Stroke, type StrokeStyle } from '../model/pageItems'
import { buildStrokeGeometry } from '../model/strokeGeometry'
import type { Gesture, ToolContext } from './Tool'

/** The fields of a stroke that are fixed at pen-down. */
export type StrokeStamp = Pick<
  Stroke,
  'startTime' | 'recordingId' | 'audioOffsetMs' | 'ideaIndex' | 'isIdeaStart'
>

interface PenOptions {
  style: StrokeStyle
  stamp: StrokeStamp
  onStrokeAdded: (stroke: Stroke) => void
}

/** Draws a pen or highlighter stroke on the page nearest to `origin`. */
export function startPenGesture(
  { editor, overlay, layout }: ToolContext,
  origin: StylusSample,
  { style, stamp, onStrokeAdded }: PenOptions
): Gesture {
  const frame = findNearestFrame(layout, origin)
  const pageId = frame.page.id
  const points = createStrokePoints()
  const liveStroke = { ...style, pageId, points }

  function clearOverlay(): void {
    overlay.setState({ liveStroke: null })
  }

  return {
    addSamples(samples) {
      for (const { x, y, pressure, timeMs } of samples) {
        appendStrokePoint(points, x - frame.x, y - frame.y, pressure, timeMs - origin.timeMs)
      }
      overlay.setState({ liveStroke })
    },
    finishGesture() {
      const geometry = buildStrokeGeometry(points, style)
      if (doBoundsIntersect(geometry, getFrameBounds(frame))) {
        const identity = editor.createStrokeIdentity()
        const zOrder = getNextZOrder(editor.getPage(pageId), identity.id)
        const stroke = { ...identity, ...style, ...stamp, ...geometry, zOrder }
        editor.executeEdits([
          { pageId, removed: NO_ITEMS, added: { strokes: [stroke], images: [] } },
        ])
        onStrokeAdded(stroke)
      }
      clearOverlay()
    },
    cancelGesture: clearOverlay,
  }
}
