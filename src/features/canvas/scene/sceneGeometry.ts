import type { SkCanvas } from '@shopify/react-native-skia'
import type { Bounds, Point } from '@/types/geometry'

/**
 * The coordinate system of a recorded scene. Skia computes in 32-bit floats, which lose whole
 * pixels hundreds of pages down a document, so a scene is recorded relative to a nearby origin.
 */
export interface SceneSpace {
  /** In document coordinates. */
  origin: Point
  /** Pixels for each point at which tiles are rasterized. */
  scale: number
}

export function snapToPixel({ x, y }: Point, scale: number): Point {
  return { x: Math.round(x * scale) / scale, y: Math.round(y * scale) / scale }
}

export function convertToPageBounds(bounds: Bounds, frame: Point): Bounds {
  return {
    minX: bounds.minX - frame.x,
    minY: bounds.minY - frame.y,
    maxX: bounds.maxX - frame.x,
    maxY: bounds.maxY - frame.y,
  }
}

/** Runs `drawContent` in page coordinates. The page starts on a pixel, so tiles are not resampled. */
export function drawInFrame(
  canvas: SkCanvas,
  { origin, scale }: SceneSpace,
  frame: Point,
  drawContent: () => void
): void {
  const { x, y } = snapToPixel(frame, scale)
  canvas.save()
  canvas.translate(x - origin.x, y - origin.y)
  drawContent()
  canvas.restore()
}
