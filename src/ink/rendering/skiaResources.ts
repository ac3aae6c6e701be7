import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia'
import type { Bounds, Rectangle } from '@/types/geometry'

const BYTES_PER_PIXEL = 4

/** Skia skips a picture whose cull rectangle is off screen, so this one covers any content. */
const UNBOUNDED_RECTANGLE: Rectangle = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 }

export function convertToRectangle({ minX, minY, maxX, maxY }: Bounds): Rectangle {
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY }
}

export function getImageRectangle(image: SkImage): Rectangle {
  return { x: 0, y: 0, width: image.width(), height: image.height() }
}

export function getImageByteCount(image: SkImage): number {
  return image.width() * image.height() * BYTES_PER_PIXEL
}

/** The picture holds its own references to what is drawn, so those objects may be disposed first. */
export function recordPicture(drawContent: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder()
  try {
    drawContent(recorder.beginRecording(UNBOUNDED_RECTANGLE))
    return recorder.finishRecordingAsPicture()
  } finally {
    recorder.dispose()
  }
}

/** Passes a new anti-aliased paint to `drawContent`, then disposes it. */
export function drawWithPaint(drawContent: (paint: SkPaint) => void): void {
  const paint = Skia.Paint()
  drawContent(paint)
  paint.dispose()
}

/** A CPU surface. Unlike GPU textures, its snapshots are valid on every thread. */
export function createSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height)
  if (!surface) throw new Error(`Cannot allocate a surface of width ${width}, height ${height}`)
  return surface
}

/** Runs `drawContent` on a transparent CPU surface. The caller disposes the image. */
export function renderImage(
  width: number,
  height: number,
  drawContent: (canvas: SkCanvas) => void
): SkImage {
  const surface = createSurface(width, height)
  try {
    drawContent(surface.getCanvas())
    return surface.makeImageSnapshot()
  } finally {
    surface.dispose()
  }
}

/**
 * Returns the pixels of `source`, scaled down to at most `maxSide` on each side, and disposes
 * `source`. Skia decodes an image when it is first drawn, which would otherwise block the UI thread.
 */
export function decodeImage(source: SkImage, maxSide = Infinity): SkImage {
  try {
    const scale = maxSide / Math.max(source.width(), source.height())
    return scale < 1 ? scaleImage(source, scale) : copyPixels(source)
  } finally {
    source.dispose()
  }
}

function copyPixels(source: SkImage): SkImage {
  const { width, height } = getImageRectangle(source)
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul }
  const pixels = source.readPixels(0, 0, info)
  const data = pixels instanceof Uint8Array ? Skia.Data.fromBytes(pixels) : null
  const image = data && Skia.Image.MakeImage(info, data, width * BYTES_PER_PIXEL)
  data?.dispose()
  if (!image) throw new Error(`Cannot decode an image of width ${width}, height ${height}`)
  return image
}

function scaleImage(source: SkImage, scale: number): SkImage {
  const width = Math.ceil(source.width() * scale)
  const height = Math.ceil(source.height() * scale)
  return renderImage(width, height, (canvas) =>
    drawScaledImage(canvas, source, { x: 0, y: 0, width, height })
  )
}

export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  destination: Rectangle,
  // The native binding accepts null but throws for undefined.
  paint: SkPaint | null = null
): void {
  // `drawImageRectOptions` ignores mipmaps, so it drops thin lines when it scales down.
  canvas.save()
  canvas.translate(destination.x, destination.y)
  canvas.scale(destination.width / image.width(), destination.height / image.height())
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint)
  canvas.restore()
}
