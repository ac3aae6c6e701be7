import type { Point } from '@/types/geometry'

/** Scales and rotates around the origin, then translates. */
export interface Transform {
  scale: number
  /** Radians, clockwise. */
  rotation: number
  translateX: number
  translateY: number
}

export function createTranslation(translateX: number, translateY: number): Transform {
  return { scale: 1, rotation: 0, translateX, translateY }
}

/** Returns the transform that scales and rotates around `pivot`. */
export function createPivotTransform(pivot: Point, scale: number, rotation: number): Transform {
  const movedPivot = transformPoint(pivot, { scale, rotation, translateX: 0, translateY: 0 })
  return { scale, rotation, translateX: pivot.x - movedPivot.x, translateY: pivot.y - movedPivot.y }
}

export function appendTranslation(transform: Transform, deltaX: number, deltaY: number): Transform {
  return {
    ...transform,
    translateX: transform.translateX + deltaX,
    translateY: transform.translateY + deltaY,
  }
}

export function transformPoint({ x, y }: Point, transform: Transform): Point {
  const cosine = Math.cos(transform.rotation) * transform.scale
  const sine = Math.sin(transform.rotation) * transform.scale
  return {
    x: x * cosine - y * sine + transform.translateX,
    y: x * sine + y * cosine + transform.translateY,
  }
}
