const PATH = 'temporary/probe.png'

async function renderPixels({ pdfRenderer, fileStore }, request) {
  await pdfRenderer.renderRegion({ ...request, scale: 1, outputPath: PATH })
  const bitmap = await createImageBitmap(new Blob([await fileStore.readBytes(PATH)]))
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')
  context.drawImage(bitmap, 0, 0)
  return ({ x, y, width, height }) => context.getImageData(x, y, width, height).data
}

/** Inspects a PDF, then renders its last page whole and by region. */
export default async function probePdfRenderer({ services }, { fileName, base64Pdf }) {
  const path = `temporary/${fileName}`
  await services.fileStore.writeBytes(
    path,
    Uint8Array.from(atob(base64Pdf), (character) => character.charCodeAt(0))
  )
  const inspection = await services.pdfRenderer.inspectDocument(path, 500)
  if (inspection.status !== 'readable') return { inspection }

  const pageIndex = inspection.pageSizes.length - 1
  const page = { x: 0, y: 0, ...inspection.pageSizes[pageIndex] }
  const region = { x: 60, y: 40, width: 200, height: 150 }
  const readPagePixels = await renderPixels(services, { path, pageIndex, region: page })
  const readRegionPixels = await renderPixels(services, { path, pageIndex, region })
  const expectedChannels = readPagePixels(region)
  const pageChannels = readPagePixels(page)
  return {
    inspection,
    text: await services.pdfRenderer.extractPageText(path, 0),
    isBlank: pageChannels.every((value) => value === 255),
    hasYellow: pageChannels.some(
      (red, index) =>
        index % 4 === 0 && Math.min(red, pageChannels[index + 1]) - pageChannels[index + 2] > 100
    ),
    meanRegionDifference:
      readRegionPixels({ ...region, x: 0, y: 0 }).reduce(
        (sum, value, index) => sum + Math.abs(value - expectedChannels[index]),
        0
      ) / expectedChannels.length,
  }
}
