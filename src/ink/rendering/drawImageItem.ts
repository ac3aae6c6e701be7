import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia'
import { lightPalette } from '@/theme/palettes'
import { getBoxCenter } from '../geometry/orientedBox'
import type { ImageItem } from '../model/pageItems'
import { FADED_OPACITY } from './inkPaint'
import { drawScaledImage, drawWithPaint } from './skiaResources'

export const DEGREES_PER_RADIAN = 180 / Math.PI

/** Draws a grey box while `image` is null, so a picture whose file is missing can still be selected. */
export function drawImageItem(
  canvas: SkCanvas,
  item: ImageItem,
  image: SkImage | null,
  isFaded = false
): void {
  const center = getBoxCenter(item)
  const rectangle = { x: item.x, y: item.y, width: item.w, height: item.h }
  canvas.save()
  canvas.rotate(item.rotation * DEGREES_PER_RADIAN, center.x, center.y)
  drawWithPaint((paint) => {
    paint.setColor(Skia.Color(lightPalette.surfaceSunken))
    if (isFaded) paint.setAlphaf(FADED_OPACITY)
    if (image) drawScaledImage(canvas, image, rectangle, paint)
    else canvas.drawRect(rectangle, paint)
  })
  canvas.restore()
}
