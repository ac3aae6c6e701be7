import { AlphaType, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia'
import { createAssetPath } from '@/database/filePaths'
import type { FilePath } from '@/services/FileStore'
import type { Services } from '@/services/Services'
import type { Size } from '@/types/geometry'
import { getErrorMessage } from '@/utils/getErrorMessage'

/** In pixels: sharp across a whole page on a 2x screen. */
export const MAX_PICTURE_DIMENSION = 2048

/** Decoding takes 4 bytes a pixel. */
const MAX_SOURCE_PIXEL_COUNT = 120_000_000

/** `width` and `height` are in pixels. */
export interface StoredPicture extends Size {
  filePath: FilePath
  byteSize: number
}

export class InvalidPictureError extends Error {
  override readonly name = 'InvalidPictureError'
  readonly reason: 'unreadable' | 'tooLarge'

  constructor(reason: InvalidPictureError['reason'], message: string) {
    super(message)
    this.reason = reason
  }
}

/** Returns an upright copy of the pixels, no larger than `MAX_PICTURE_DIMENSION`. */
function scaleDownImage(image: SkImage): SkImage {
  const source = Skia.XYWHRect(0, 0, image.width(), image.height())
  const pixelCount = source.width * source.height
  if (pixelCount > MAX_SOURCE_PIXEL_COUNT) {
    throw new InvalidPictureError(
      'tooLarge',
      `pixelCount ${pixelCount} exceeds MAX_SOURCE_PIXEL_COUNT ${MAX_SOURCE_PIXEL_COUNT}`
    )
  }
  const scale = Math.min(1, MAX_PICTURE_DIMENSION / Math.max(source.width, source.height))
  const width = Math.max(1, Math.round(source.width * scale))
  const height = Math.max(1, Math.round(source.height * scale))
  const surface = Skia.Surface.Make(width, height)
  if (!surface) throw new Error(`Could not allocate a surface of width ${width}, height ${height}`)
  try {
    const target = Skia.XYWHRect(0, 0, width, height)
    surface
      .getCanvas()
      .drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.Linear)
    return surface.makeImageSnapshot()
  } finally {
    surface.dispose()
  }
}

/** Writes an asset file with the pixels of `sourcePath` and none of its metadata. A failure leaves no file. */
export async function storePicture(
  { imageStore, fileStore }: Services,
  sourcePath: FilePath
): Promise<StoredPicture> {
  const source = await imageStore.loadImage(sourcePath).catch((error) => {
    throw new InvalidPictureError('unreadable', getErrorMessage(error))
  })
  const format = source.getImageInfo().alphaType === AlphaType.Opaque ? 'jpeg' : 'png'
  const filePath = createAssetPath(format)
  let picture: SkImage | null = null
  try {
    picture = scaleDownImage(source)
    await imageStore.saveImage(filePath, picture, format)
    const byteSize = (await fileStore.getByteSize(filePath)) ?? 0
    return { filePath, byteSize, width: picture.width(), height: picture.height() }
  } catch (error) {
    await fileStore.deletePath(filePath)
    throw error
  } finally {
    source.dispose()
    picture?.dispose()
  }
}
