import { AlphaType, type SkImage } from '@shopify/react-native-skia'
import { createAssetPath } from '@/database/filePaths'
import { createSurface, decodeImage, drawScaledImage } from '@/ink/rendering/skiaResources'
import type { FilePath } from '@/services/FileStore'
import type { ImageStore } from '@/services/ImageStore'
import type { Services } from '@/services/Services'
import type { Size } from '@/types/geometry'
import { ClassifiedError } from '@/utils/ClassifiedError'
import { getErrorMessage } from '@/utils/getErrorMessage'

/** In pixels: sharp across a whole page on a 2x screen. */
export const MAX_PICTURE_DIMENSION = 2048

/** Decoding takes 4 bytes a pixel. */
const MAX_SOURCE_PIXEL_COUNT = 120_000_000

const PROBE_RECTANGLE = { x: 0, y: 0, width: 64, height: 64 }

/** `width` and `height` are in pixels. */
export interface StoredPicture extends Size {
  filePath: FilePath
  byteSize: number
}

export class InvalidPictureError extends ClassifiedError<'unreadable' | 'tooLarge'> {
  override readonly name = 'InvalidPictureError'
}

async function loadSourceImage(imageStore: ImageStore, path: FilePath): Promise<SkImage> {
  const image = await imageStore.loadImage(path).catch((error) => {
    throw new InvalidPictureError('unreadable', getErrorMessage(error))
  })
  const pixelCount = image.width() * image.height()
  if (pixelCount > MAX_SOURCE_PIXEL_COUNT) {
    image.dispose()
    throw new InvalidPictureError(
      'tooLarge',
      `pixelCount ${pixelCount} exceeds MAX_SOURCE_PIXEL_COUNT ${MAX_SOURCE_PIXEL_COUNT}`
    )
  }
  return image
}

/** Skia reports no error for missing pixel data; it leaves those pixels transparent. */
function hasVisiblePixels(image: SkImage): boolean {
  const surface = createSurface(PROBE_RECTANGLE.width, PROBE_RECTANGLE.height)
  drawScaledImage(surface.getCanvas(), image, PROBE_RECTANGLE)
  const probe = surface.makeImageSnapshot()
  const pixels = probe.readPixels()
  probe.dispose()
  surface.dispose()
  return pixels?.some((value) => value !== 0) ?? false
}

/** Writes an asset file with the upright pixels of `sourcePath` and none of its metadata. A failure leaves no file. */
export async function storePicture(
  { imageStore, fileStore }: Services,
  sourcePath: FilePath
): Promise<StoredPicture> {
  const source = await loadSourceImage(imageStore, sourcePath)
  const format = source.getImageInfo().alphaType === AlphaType.Opaque ? 'jpeg' : 'png'
  const filePath = createAssetPath(format)
  const picture = decodeImage(source, MAX_PICTURE_DIMENSION)
  try {
    if (!hasVisiblePixels(picture)) {
      throw new InvalidPictureError('unreadable', `sourcePath ${sourcePath} has no visible pixel`)
    }
    await imageStore.saveImage(filePath, picture, format)
    const byteSize = (await fileStore.getByteSize(filePath)) ?? 0
    return { filePath, byteSize, width: picture.width(), height: picture.height() }
  } catch (error) {
    await fileStore.deletePath(filePath)
    throw error
  } finally {
    picture.dispose()
  }
}
