import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { deletePage } from '@/features/pages/commands/editPageList'
import { getSettings } from '@/features/settings/stores/settings'
import { createTestSession } from '../support/createTestRuntime'
import { drawOnPage, exportPdfBytes, getPages, importPdfBytes } from '../support/noteEditing'
import { measureBoundsError, RENDER_SCALE, type PageRaster } from '../support/pdfRendering'
import { listExpectedPdfs } from './expectedPdfs'

const WHITE = [255, 255, 255]
const INK_BOUNDS = [28, 6, 72, 142]
const MAX_RENDERED_PAGE_COUNT = 8

/** A comment icon that overlaps a flattened annotation is drawn above it, whatever their order was. */
const MAX_OTHER_PIXEL_COUNT = 100

function openInPoppler(input: Uint8Array) {
  const warnings = new Set<string>()

  function runCommand(command: string, options: string) {
    const { error, status, stdout, stderr } = spawnSync(command, options.split(' '), {
      input,
      maxBuffer: 2 ** 28,
    })
    if (error) throw error
    expect(status).toBe(0)
    for (const line of stderr.toString().split('\n')) warnings.add(line)
    return stdout
  }

  return {
    warnings,
    /** The size of each page, and its words with their positions. */
    pageTexts: runCommand('pdftotext', '-cropbox -bbox - -')
      .toString()
      .match(/<page.*?<\/page>/gs),
    renderPage(pageNumber: number): PageRaster {
      const image = runCommand(
        'pdftoppm',
        `-cropbox -r ${72 * RENDER_SCALE} -f ${pageNumber} -l ${pageNumber} -`
      )
      const [header, width, height] = image
        .toString('latin1', 0, 30)
        .match(/^P6\n(\d+) (\d+)\n255\n/)
      return { width: Number(width), height: Number(height), data: image.subarray(header.length) }
    },
  }
}

/**
 * `inkMask` is white where pixels differ near the ink; `otherPixelCount` counts those that differ
 * elsewhere. The last row and column are skipped, since they are only partly inside the page.
 */
function compareRasters({ width, height, data }: PageRaster, expected: PageRaster) {
  expect([width, height]).toEqual([expected.width, expected.height])
  const [, , maxInkX, maxInkY] = INK_BOUNDS.map((edge) => (edge + 10) * RENDER_SCALE)
  const mask = new Uint8Array(data.length)
  const otherPixels = new Set()
  for (let offset = 0; offset < 3 * width * (height - 1); offset++) {
    if (Math.abs(data[offset] - expected.data[offset]) <= 8) continue
    const pixelIndex = Math.floor(offset / 3)
    const x = pixelIndex % width
    if (x < maxInkX && pixelIndex / width < maxInkY) mask.set(WHITE, 3 * pixelIndex)
    else if (x < width - 1) otherPixels.add(pixelIndex)
  }
  return { inkMask: { width, height, data: mask }, otherPixelCount: otherPixels.size }
}

const importablePdfs = listExpectedPdfs().filter(({ refusal }) => !refusal)

describe.each(importablePdfs)('$fileName', ({ filePath, pageCount }) => {
  it.each(pageCount > 1 ? [0, 1] : [0])(
    'renders in Poppler as the original with its ink, with %i deleted pages',
    async (deletedPageCount) => {
      const sourceBytes = readFileSync(filePath)
      const { runtime, session } = await createTestSession()
      getSettings(runtime).updateSettings({ penStyle: { color: '#00FF80', width: 4 } })
      await importPdfBytes(session, sourceBytes)
      if (deletedPageCount > 0) deletePage(session, 1)
      const pageNumbers = getPages(session).map((page) => page.pdf.pageNumber)
      for (const index of pageNumbers.keys())
        drawOnPage(session, index, [
          [70, 8],
          [30, 140],
        ])

      const source = openInPoppler(sourceBytes)
      const exported = openInPoppler(await exportPdfBytes(session))
      expect(exported.pageTexts).toEqual(pageNumbers.map((number) => source.pageTexts[number - 1]))
      const step = Math.ceil(pageNumbers.length / MAX_RENDERED_PAGE_COUNT)
      for (let index = 0; index < pageNumbers.length; index += step) {
        const { inkMask, otherPixelCount } = compareRasters(
          exported.renderPage(index + 1),
          source.renderPage(pageNumbers[index])
        )
        expect(measureBoundsError(inkMask, WHITE, INK_BOUNDS), `index ${index}`).toBeLessThan(1)
        expect(otherPixelCount, `index ${index}`).toBeLessThanOrEqual(MAX_OTHER_PIXEL_COUNT)
      }
      expect([...source.warnings]).toEqual(expect.arrayContaining([...exported.warnings]))
    }
  )
})
