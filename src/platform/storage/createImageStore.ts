import { ImageFormat, type Skia } from '@shopify/react-native-skia'
import type { ImageStore } from '@/services/ImageStore'
import type { FileSystem, Sandbox } from './createSandbox'

const JPEG_QUALITY = 90

export function createImageStore(
  skia: Pick<typeof Skia, 'Data' | 'Image'>,
  fileSystem: FileSystem,
  sandbox: Sandbox
): ImageStore {
  return {
    async loadImage(path) {
      // On Android, `fromURI` never settles for a missing file. `stat` rejects for one.
      const { size } = await fileSystem.stat(sandbox.getAbsolutePath(path))
      if (size === 0) throw new Error(`path ${path} is empty`)
      const data = await skia.Data.fromURI(sandbox.getFileUri(path))
      const image = skia.Image.MakeImageFromEncoded(data)
      // The image holds its own reference to the bytes.
      data.dispose()
      if (!image) throw new Error(`path ${path} is not an image`)
      return image
    },
    async saveImage(path, image, format) {
      const base64 =
        format === 'png'
          ? image.encodeToBase64(ImageFormat.PNG)
          : image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)
      await sandbox.runWrite(
        path,
        (absolutePath) => fileSystem.writeFile(absolutePath, base64, 'base64'),
        base64.length
      )
    },
    getImageUri: async (path) => sandbox.getFileUri(path),
  }
}
