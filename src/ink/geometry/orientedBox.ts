import type { Bounds, Point } from '@/types/geometry'
import { getPointBounds } from './bounds'
import { createPivotTransform, transformPoint, type Transform } from './transform'

/** The rectangle `x`, `y`, `w`, `h`, turned clockwise around its centre by `rotation` radians. */
export interface OrientedBox {
  readonly x: number
  readonly y: number
  readonly w: number
  readonly h: number
  readonly rotation: number
}

export function getBoxCenter(box: OrientedBox): Point {
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 }
}

/** Returns the corners clockwise, from the one that is top left before rotation. */
export function getBoxCorners(box: OrientedBox): Point[] {
  const rotation = createPivotTransform(getBoxCenter(box), 1, box.rotation)
  return [
    { x: box.x, y: box.y },
    { x: box.x + box.w, y: box.y },
    { x: box.x + box.w, y: box.y + box.h },
    { x: box.x, y: box.y + box.h },
  ].map((corner) => transformPoint(corner, rotation))
}

export function getBoxBounds(box: OrientedBox): Bounds {
  return getPointBounds(getBoxCorners(box))
}

export function expandBox({ x, y, w, h, rotation }: OrientedBox, margin: number): OrientedBox {
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin, rotation }
}

export function isPointInBox(point: Point, box: OrientedBox): boolean {
  const { x, y } = transformPoint(point, createPivotTransform(getBoxCenter(box), 1, -box.rotation))
  return x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h
}

export function transformBox(box: OrientedBox, transform: Transform): OrientedBox {
  const center = transformPoint(getBoxCenter(box), transform)
  const w = box.w * transform.scale
  const h = box.h * transform.scale
  const rotation = (box.rotation + transform.rotation) % (2 * Math.PI)
  return { x: center.x - w / 2, y: center.y - h / 2, w, h, rotation }
}
