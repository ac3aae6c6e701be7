import type { SkImage } from '@shopify/react-native-skia'
import type { ImageItem } from '@/ink/model/pageItems'
import { createAsyncImage, type AsyncImage } from '@/ink/tiles/createAsyncImage'
import type { ImageCache } from '@/ink/tiles/createImageCache'
import type { ImageStore } from '@/services/ImageStore'
import { clampNumber } from '@/utils/clampNumber'

/** Range of the longer side of a decoded picture, in pixels. */
const MIN_SIDE = 128
const MAX_SIDE = 4096

interface SizedImage extends AsyncImage {
  filePath: string
  maxSide: number
}

/** Decoded pictures, each at the power of two that covers its displayed size. */
export interface ItemImages {
  requestImage(item: ImageItem, scale: number): AsyncImage
  /** Returns the largest decoded size, or null if there is none. */
  findImage(item: ImageItem): SkImage | null
  dispose(): void
}

export function createItemImages(imageStore: ImageStore, cache: ImageCache): ItemImages {
  const group = cache.createGroup<SizedImage>()

  function findLargestEntry({ filePath }: ImageItem): SizedImage | undefined {
    return group
      .listEntries()
      .filter((entry) => entry.filePath === filePath && entry.isReady())
      .sort((first, second) => second.maxSide - first.maxSide)[0]
  }

  return {
    requestImage({ filePath, w, h }, scale) {
      const displayedSide = clampNumber(Math.max(w, h) * scale, MIN_SIDE, MAX_SIDE)
      const maxSide = 2 ** Math.ceil(Math.log2(displayedSide))
      return group.getEntry(`${maxSide}:${filePath}`, () => ({
        ...createAsyncImage(() => imageStore.loadImage(filePath), maxSide),
        filePath,
        maxSide,
      }))
    },
    findImage: (item) => findLargestEntry(item)?.getImage() ?? null,
    dispose: () => group.deleteEntries(),
  }
}
