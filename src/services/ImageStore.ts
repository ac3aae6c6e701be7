import type { SkImage } from '@shopify/react-native-skia'
import type { FilePath } from './FileStore'

export type ImageFileFormat = 'png' | 'jpeg'

/** Transfers images between files and Skia without converting their bytes in JavaScript. */
export interface ImageStore {
  /** Applies EXIF orientation. The caller disposes the image. Rejects if the file is missing or not an image. */
  loadImage(path: FilePath): Promise<SkImage>
  /** Encodes the pixels only, so the file has no metadata. */
  saveImage(path: FilePath, image: SkImage, format: ImageFileFormat): Promise<void>
  /** A URI for React Native's `Image`, which caches by URI: never reuse a path for other pixels. */
  getImageUri(path: FilePath): Promise<string>
}
