import { ImageFormat, Skia } from '@shopify/react-native-skia'
import type { FilePath } from '@/services/FileStore'
import type { ImageStore } from '@/services/ImageStore'
import type { BrowserFileStore } from './createFileStore'

const JPEG_QUALITY = 90

export function createImageStore(fileStore: BrowserFileStore): ImageStore {
  const objectUrls = new Map<FilePath, { url: string; lastModified: number }>()

  return {
    async loadImage(path) {
      const data = Skia.Data.fromBytes(await fileStore.readBytes(path))
      const image = Skia.Image.MakeImageFromEncoded(data)
      if (!image) throw new Error(`path ${path} is not a decodable image`)
      return image
    },
    saveImage: async (path, image, format) =>
      fileStore.writeBytes(
        path,
        image.encodeToBytes(format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, JPEG_QUALITY)
      ),
    async getImageUri(path) {
      const file = await fileStore.getFile(path)
      const cachedEntry = objectUrls.get(path)
      if (cachedEntry?.lastModified === file.lastModified) return cachedEntry.url
      if (cachedEntry) URL.revokeObjectURL(cachedEntry.url)
      const url = URL.createObjectURL(file)
      objectUrls.set(path, { url, lastModified: file.lastModified })
      return url
    },
  }
}
