import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs'

/** Pixels for each point. */
export const RENDER_SCALE = 2

export interface PageRaster {
  /** In pixels. */
  width: number
  height: number
  /** RGB or RGBA. */
  data: Uint8Array | Uint8ClampedArray
}

/** Reads every page with pdf.js, a parser and renderer that shares no code with the exporter. */
export async function readPdfPages(bytes: Uint8Array) {
  const document = await getDocument({
    data: new Uint8Array(bytes),
    standardFontDataUrl: 'node_modules/pdfjs-dist/standard_fonts/',
    stopAtErrors: true,
    verbosity: 0,
  }).promise
  const pages = []
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber)
    const viewport = page.getViewport({ scale: RENDER_SCALE })
    const { canvas, context } = document.canvasFactory.create(viewport.width, viewport.height)
    await page.render({ canvas, viewport }).promise
    pages.push({
      size: [viewport.width / RENDER_SCALE, viewport.height / RENDER_SCALE],
      text: (await page.getTextContent()).items.map((item) => item.str).join(''),
      annotations: await page.getAnnotations(),
      ref: page.ref,
      raster: context.getImageData(0, 0, canvas.width, canvas.height) as PageRaster,
    })
  }
  await document.destroy()
  return pages
}

export function getPixelColor({ width, height, data }: PageRaster, x: number, y: number) {
  const offset = ((y * width + x) * RENDER_SCALE * data.length) / (width * height)
  return [...data.subarray(offset, offset + 3)]
}

/** Returns `[minX, minY, maxX, maxY]`, in points, of the pixels that are close to a colour. */
export function findColorBounds({ width, height, data }: PageRaster, [red, green, blue]: number[]) {
  const channelCount = data.length / (width * height)
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity]
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += channelCount) {
      const distance =
        Math.abs(data[offset] - red) +
        Math.abs(data[offset + 1] - green) +
        Math.abs(data[offset + 2] - blue)
      if (distance > 40) continue
      minX = Math.min(minX, x)
      minY = Math.min(minY, y)
      maxX = Math.max(maxX, x + 1)
      maxY = Math.max(maxY, y + 1)
    }
  }
  return [minX, minY, maxX, maxY].map((coordinate) => coordinate / RENDER_SCALE)
}

/** The largest distance, in points, between an edge of the colour's bounds and that edge of `expectedBounds`. */
export function measureBoundsError(raster: PageRaster, color: number[], expectedBounds: number[]) {
  const bounds = findColorBounds(raster, color)
  return Math.max(...bounds.map((edge, index) => Math.abs(edge - expectedBounds[index])))
}
