import { FilterMode, MipmapMode, type SkCanvas, type SkPaint } from '@shopify/react-native-skia'
import type { Rectangle } from '@/types/geometry'
import { getPaintedBounds } from '../model/strokeGeometry'
import type { CenterLine } from './centerLine'
import { compositeInk } from './highlighterTint'
import { drawPathCommands } from './inkPaint'
import { renderImage } from './skiaResources'
import { buildOutline } from './strokeOutline'

/** A larger chunk, from a fast or magnified stroke, is mostly empty pixels and stays a path. */
const MAX_IMAGE_PIXEL_COUNT = 2 ** 17

/** Image sides are multiples of this many pixels, since Skia reuses only textures of equal size. */
const IMAGE_SIDE_STEP = 16

function getPixelRectangle(line: CenterLine, startIndex: number, endIndex: number): Rectangle {
  const { scale, style } = line
  const sliceRange = (values: number[]): number[] =>
    values.slice(Math.max(0, startIndex - 1), endIndex + 1)
  const roundSide = (side: number): number => Math.ceil(side / IMAGE_SIDE_STEP) * IMAGE_SIDE_STEP
  const bounds = getPaintedBounds({ x: sliceRange(line.x), y: sliceRange(line.y) }, style)
  const x = Math.floor(bounds.minX * scale)
  const y = Math.floor(bounds.minY * scale)
  return {
    x,
    y,
    width: roundSide(bounds.maxX * scale - x + 1),
    height: roundSide(bounds.maxY * scale - y + 1),
  }
}

/**
 * Draws the vertices from `startIndex` up to `endIndex` as a small CPU image. It is anti-aliased
 * like a tile and drawn by a tile's shader, whereas the GPU would compile shaders for a path at the
 * first stroke and tessellate it in every frame.
 */
export function drawStrokeChunk(
  canvas: SkCanvas,
  line: CenterLine,
  startIndex: number,
  endIndex: number,
  paint: SkPaint
): void {
  const outline = buildOutline(line, startIndex, endIndex)
  const { x, y, width, height } = getPixelRectangle(line, startIndex, endIndex)
  const { scale, style } = line
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    return compositeInk(style.tool, paint, (passPaint) =>
      drawPathCommands(canvas, outline, passPaint)
    )
  }
  const image = renderImage(width, height, (imageCanvas) => {
    imageCanvas.translate(-x, -y)
    imageCanvas.scale(scale, scale)
    drawPathCommands(imageCanvas, outline, paint)
  })
  paint.setAntiAlias(false)
  compositeInk(style.tool, paint, (passPaint) =>
    canvas.drawImageRectOptions(
      image,
      { x: 0, y: 0, width, height },
      { x: x / scale, y: y / scale, width: width / scale, height: height / scale },
      FilterMode.Linear,
      MipmapMode.None,
      passPaint
    )
  )
  paint.setAntiAlias(true)
  image.dispose()
}
