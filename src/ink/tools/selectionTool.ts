import type { Point } from '@/types/geometry'
import { clampNumber } from '@/utils/clampNumber'
import { expandBox, getBoxCenter, getBoxCorners, isPointInBox } from '../geometry/orientedBox'
import {
  appendTranslation,
  createPivotTransform,
  createTranslation,
  transformPoint,
  type Transform,
} from '../geometry/transform'
import { convertToPagePoint, findNearestFrame, getPageFrame } from '../layout/pageFrames'
import type { PageFrame } from '../layout/pageLayout'
import { getSelectionFrame, type Selection } from './selection'
import type { Gesture, ToolContext } from './Tool'

/** In screen points. */
const HANDLE_HIT_RADIUS = 22
const INNER_HANDLE_HIT_RADIUS = 10
const DRAG_THRESHOLD = 3

const MIN_SELECTION_SIZE = 12
const RIGHT_ANGLE = Math.PI / 2
const ROTATION_SNAP_ANGLE = Math.PI / 60

/** Maps the pointer's position on the selection's page to the selection's transform. */
type DragMapping = (point: Point) => Transform

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y)
}

/** Keeps the selection large enough to drag, and no larger than its page. */
export function clampSelectionScale({ box }: Selection, frame: PageFrame, scale: number): number {
  const size = Math.max(box.w, box.h)
  const maxSize = Math.max(frame.width, frame.height)
  return clampNumber(scale, Math.min(1, MIN_SELECTION_SIZE / size), Math.max(1, maxSize / size))
}

function createResizeMapping(
  selection: Selection,
  frame: PageFrame,
  cornerIndex: number,
  origin: Point
): DragMapping {
  const corners = getBoxCorners(selection.box)
  const pivot = corners[(cornerIndex + 2) % corners.length]
  const diagonalX = corners[cornerIndex].x - pivot.x
  const diagonalY = corners[cornerIndex].y - pivot.y
  return ({ x, y }) => {
    const projection = (x - origin.x) * diagonalX + (y - origin.y) * diagonalY
    const scale = 1 + projection / (diagonalX ** 2 + diagonalY ** 2)
    return createPivotTransform(pivot, clampSelectionScale(selection, frame, scale), 0)
  }
}

function createRotationMapping({ box }: Selection, origin: Point): DragMapping {
  const center = getBoxCenter(box)
  const getAngle = ({ x, y }: Point): number => Math.atan2(y - center.y, x - center.x)
  return (point) => {
    const angle = box.rotation + getAngle(point) - getAngle(origin)
    const uprightAngle = Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE
    const rotation = Math.abs(angle - uprightAngle) < ROTATION_SNAP_ANGLE ? uprightAngle : angle
    return createPivotTransform(center, 1, rotation - box.rotation)
  }
}

function findDragMapping(
  selection: Selection,
  frame: PageFrame,
  origin: Point,
  zoom: number
): DragMapping | null {
  const { box, corners, rotationHandle } = getSelectionFrame(selection, null, zoom)
  const isInside = isPointInBox(origin, box)
  // Inside the frame handles are smaller, or a small selection could not be moved.
  const hitRadius = (isInside ? INNER_HANDLE_HIT_RADIUS : HANDLE_HIT_RADIUS) / zoom
  if (rotationHandle && getDistance(origin, rotationHandle) <= hitRadius) {
    return createRotationMapping(selection, origin)
  }
  const distances = corners.map((corner) => getDistance(origin, corner))
  const minDistance = Math.min(...distances)
  if (minDistance <= hitRadius) {
    return createResizeMapping(selection, frame, distances.indexOf(minDistance), origin)
  }
  if (!isPointInBox(origin, expandBox(box, DRAG_THRESHOLD / zoom))) return null
  return ({ x, y }) => createTranslation(Math.round(x - origin.x), Math.round(y - origin.y))
}

/** Moves, resizes or rotates the selection. Returns null if `documentOrigin` is not on it or a handle. */
export function startSelectionGesture(
  { overlay, layout, zoom, transformSelection }: ToolContext,
  documentOrigin: Point
): Gesture | null {
  const { selection } = overlay.getState()
  if (!selection) return null
  const frame = getPageFrame(layout, selection.pageId)
  const origin = convertToPagePoint(documentOrigin, frame)
  const getTransform = findDragMapping(selection, frame, origin, zoom)
  if (!getTransform) return null
  let transform: Transform | null = null

  return {
    addSamples(samples) {
      const point = convertToPagePoint(samples[samples.length - 1], frame)
      if (!transform && getDistance(point, origin) * zoom < DRAG_THRESHOLD) return
      transform = getTransform(point)
      overlay.setState({ selectionTransform: transform })
    },
    finishGesture() {
      if (!transform) return
      const documentTransform = appendTranslation(transform, frame.x, frame.y)
      const center = transformPoint(getBoxCenter(selection.box), documentTransform)
      const targetFrame = findNearestFrame(layout, center)
      const targetTransform = appendTranslation(documentTransform, -targetFrame.x, -targetFrame.y)
      transformSelection(selection, targetTransform, targetFrame)
    },
    cancelGesture: () => overlay.setState({ selectionTransform: null }),
  }
}
