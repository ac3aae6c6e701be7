import { JpegEmbedder, PDFName, PDFStream, type PDFContext, type PDFRef } from '@cantoo/pdf-lib'
import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia'
import type { Size } from '@/types/geometry'

const JPEG_FIRST_BYTE = 0xff
const JPEG_QUALITY = 95

interface Bitmap extends Size {
  colorType: ColorType
  pixels: Uint8Array
}

function decodeBitmap(bytes: Uint8Array): Bitmap {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes))
  if (!image) throw new Error(`bytes of length ${bytes.length} are not an image`)
  const info = { width: image.width(), height: image.height(), colorType: ColorType.RGBA_8888 }
  const pixels = image.readPixels(0, 0, { ...info, alphaType: AlphaType.Unpremul })
  image.dispose()
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`readPixels failed for width ${info.width} and height ${info.height}`)
  }
  return { ...info, pixels }
}

function extractAlphaChannel({ width, height, pixels }: Bitmap): Bitmap {
  const alpha = new Uint8Array(width * height)
  for (let index = 0; index < alpha.length; index++) alpha[index] = pixels[4 * index + 3]
  return { width, height, colorType: ColorType.Gray_8, pixels: alpha }
}

function encodeJpeg({ pixels, ...info }: Bitmap): Uint8Array {
  const image = Skia.Image.MakeImage(
    { ...info, alphaType: AlphaType.Opaque },
    Skia.Data.fromBytes(pixels),
    pixels.length / info.height
  )
  if (!image) throw new Error(`MakeImage failed for colorType ${info.colorType}`)
  const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
  image.dispose()
  return bytes
}

async function embedJpeg(context: PDFContext, bytes: Uint8Array): Promise<PDFRef> {
  return (await JpegEmbedder.for(bytes)).embedIntoContext(context)
}

/**
 * Registers a JPEG or PNG file as an image. Skia converts a PNG to a JPEG with a soft mask, since
 * pdf-lib would decompress and compress it in JavaScript, which blocks for seconds.
 */
export async function embedPicture(context: PDFContext, bytes: Uint8Array): Promise<PDFRef> {
  if (bytes[0] === JPEG_FIRST_BYTE) return embedJpeg(context, bytes)
  const bitmap = decodeBitmap(bytes)
  const colorRef = await embedJpeg(context, encodeJpeg(bitmap))
  const maskRef = await embedJpeg(context, encodeJpeg(extractAlphaChannel(bitmap)))
  context.lookup(colorRef, PDFStream).dict.set(PDFName.of('SMask'), maskRef)
  return colorRef
}
