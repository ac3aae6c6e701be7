import { ImageFormat, Skia } from '@shopify/react-native-skia'

export function createFakeImageStore(fileStore) {
  return {
    async loadImage(path) {
      const image = Skia.Image.MakeImageFromEncoded(
        Skia.Data.fromBytes(await fileStore.readBytes(path))
      )
      if (!image) throw new Error(`path ${path} is not an image`)
      return image
    },
    saveImage: (path, image, format) =>
      fileStore.writeBytes(
        path,
        image.encodeToBytes(format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, 90)
      ),
    getImageUri: async (path) => `file:///${path}`,
  }
}
