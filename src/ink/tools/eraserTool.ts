import type { Point } from '@/types/geometry'
import { decodeStrokePoints, decodeStrokePolyline } from '../codec/strokeCodec'
import type { InkEditor } from '../commands/InkEditor'
import { expandBounds, getPointBounds } from '../geometry/bounds'
import {
  canCapsuleIntersectBounds,
  createCapsule,
  findCapsuleSpans,
  getAxisDistance,
  type Capsule,
} from '../geometry/capsule'
import { removeSpans } from '../geometry/removeSpans'
import { convertToPagePoint, findFramesInBounds } from '../layout/pageFrames'
import type { PageFrame } from '../layout/pageLayout'
import type { Stroke } from '../model/pageItems'
import { buildStrokeGeometry } from '../model/strokeGeometry'
import type { Gesture, ToolContext } from './Tool'

/** Exceeds the codec's rounding, so a resting eraser does not cut the same end again. */
const CUT_CLEARANCE = 0.0625

/** In screen points. */
const PATH_TOLERANCE = 0.5

interface EraserOptions {
  mode: 'stroke' | 'partial'
  /** In screen points, so zooming in makes the eraser more precise. */
  width: number
}

/** Coalesced samples are nearly collinear, and each segment costs a pass over the strokes. */
function simplifyPath(path: readonly Point[], tolerance: number): readonly Point[] {
  const ends = [path[0], path[path.length - 1]]
  const chord = createCapsule(ends[0], ends[1], 0)
  return path.every(({ x, y }) => getAxisDistance(chord, x, y) <= tolerance) ? ends : path
}

/** A damaged stroke is hit anywhere near its bounds, so that it can be removed. */
function isStrokeHit(stroke: Stroke, capsules: readonly Capsule[]): boolean {
  const polyline = decodeStrokePolyline(stroke.points)
  return (
    !polyline ||
    capsules.some((capsule) => findCapsuleSpans(polyline, capsule, stroke.width / 2).length > 0)
  )
}

/** Each piece keeps the stroke's paint order, and the times at which it was written. */
function cutStroke(stroke: Stroke, capsules: readonly Capsule[], editor: InkEditor): Stroke[] {
  const points = decodeStrokePoints(stroke.points)
  if (!points) return []
  const spans = capsules.flatMap((capsule) =>
    findCapsuleSpans(points, capsule, stroke.width / 2 + CUT_CLEARANCE)
  )
  return removeSpans(points, spans).map((piece) => ({
    ...stroke,
    ...editor.createStrokeIdentity(),
    ...buildStrokeGeometry(piece.points, stroke),
    startTime: stroke.startTime + piece.startOffsetMs,
    audioOffsetMs:
      stroke.audioOffsetMs === null ? null : stroke.audioOffsetMs + piece.startOffsetMs,
    isIdeaStart: false,
  }))
}

/** Erases ink along the whole path between samples, on every page that it crosses. */
export function startEraserGesture(
  { editor, overlay, layout, zoom, isItemVisible }: ToolContext,
  origin: Point,
  { mode, width }: EraserOptions
): Gesture {
  const radius = width / 2 / zoom
  const transaction = editor.beginTransaction()
  let lastPoint = origin

  function eraseOnPage(frame: PageFrame, documentPath: readonly Point[]): void {
    const page = editor.getPage(frame.page.id)
    if (!page.isLoaded) return
    const path = documentPath.map((point) => convertToPagePoint(point, frame))
    const capsules = path.slice(1).map((point, index) => createCapsule(path[index], point, radius))
    const erasedStrokes: Stroke[] = []
    const pieces: Stroke[] = []
    for (const stroke of page.findStrokes(expandBounds(getPointBounds(path), radius))) {
      const nearCapsules = capsules.filter((capsule) => canCapsuleIntersectBounds(capsule, stroke))
      if (nearCapsules.length === 0 || !isItemVisible(stroke)) continue
      if (!isStrokeHit(stroke, nearCapsules)) continue
      erasedStrokes.push(stroke)
      if (mode === 'partial') pieces.push(...cutStroke(stroke, nearCapsules, editor))
    }
    transaction.applyEdit({
      pageId: page.pageId,
      removed: { strokes: erasedStrokes, images: [] },
      added: { strokes: pieces, images: [] },
    })
  }

  return {
    addSamples(samples) {
      const path = simplifyPath([lastPoint, ...samples], PATH_TOLERANCE / zoom)
      for (const frame of findFramesInBounds(layout, expandBounds(getPointBounds(path), radius))) {
        eraseOnPage(frame, path)
      }
      lastPoint = path[path.length - 1]
      overlay.setState({ eraser: { x: lastPoint.x, y: lastPoint.y, radius } })
    },
    finishGesture() {
      transaction.commitEdits()
      overlay.setState({ eraser: null })
    },
    cancelGesture() {
      transaction.rollBackEdits()
      overlay.setState({ eraser: null })
    },
  }
}
