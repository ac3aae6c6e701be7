import type { SkImage } from '@shopify/react-native-skia'
import { decodeImage, getImageByteCount } from '../rendering/skiaResources'
import type { RasterResource } from './createTileLayer'

/** An image that comes from a file or from the PDF renderer. */
export interface AsyncImage extends RasterResource {
  getImage(): SkImage | null
  /** Loading has not started. */
  isIdle(): boolean
  /** A failure rejects, and leaves it settled without an image. */
  loadImage(): Promise<void>
}

/** `maxSide` limits the decoded image's width and height, in pixels. */
export function createAsyncImage(
  readImage: () => Promise<SkImage | null>,
  maxSide?: number
): AsyncImage {
  let status: 'idle' | 'loading' | 'settled' = 'idle'
  let isDisposed = false
  let image: SkImage | null = null
  let byteCount = 0
  return {
    getImage: () => image,
    getByteCount: () => byteCount,
    isIdle: () => status === 'idle',
    isReady: () => image !== null,
    isSettled: () => status === 'settled',
    async loadImage() {
      status = 'loading'
      try {
        const encodedImage = await readImage()
        if (isDisposed || !encodedImage) return encodedImage?.dispose()
        image = decodeImage(encodedImage, maxSide)
        byteCount = getImageByteCount(image)
      } catch (error) {
        if (!isDisposed) throw error
      } finally {
        status = 'settled'
      }
    },
    dispose() {
      isDisposed = true
      status = 'settled'
      image?.dispose()
      image = null
    },
  }
}
