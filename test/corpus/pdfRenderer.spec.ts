import { readFileSync } from 'node:fs'
import { expect, test } from '../e2e/support/fixtures'
import { getCorpusPath } from './corpusFiles'

const EXPECTED_DOCUMENTS = JSON.parse(readFileSync(getCorpusPath('pdf', 'expected.json'), 'utf8'))

function probePdf(app, fileName) {
  const base64Pdf = readFileSync(getCorpusPath('pdf', fileName), 'base64')
  return app.runPageModule('test/corpus/probePdfRenderer.page.ts', { fileName, base64Pdf })
}

test('the pdf.js stand-in reports displayed sizes and renders a region like the whole page', async ({
  app,
}) => {
  for (const [fileName, expected] of Object.entries(EXPECTED_DOCUMENTS)) {
    await test.step(fileName, async () => {
      const { inspection, isBlank, meanRegionDifference } = await probePdf(app, fileName)
      const { needsPassword, pageCount, displayedPages } = expected
      if (needsPassword) return expect(inspection).toEqual({ status: 'passwordProtected' })
      if (pageCount > 500) return expect(inspection).toEqual({ status: 'tooManyPages', pageCount })
      expect(inspection.pageSizes).toHaveLength(pageCount)
      for (const { width, height } of displayedPages) {
        expect(inspection.pageSizes).toContainEqual({
          width: expect.closeTo(width, 1),
          height: expect.closeTo(height, 1),
        })
      }
      expect(isBlank).toBe(false)
      expect(meanRegionDifference).toBeLessThan(1)
    })
  }
})

test('the pdf.js stand-in extracts Japanese text and draws annotations', async ({ app }) => {
  expect((await probePdf(app, 'japanese.pdf')).text).toMatch(/\p{Script=Hiragana}{3}/u)
  expect((await probePdf(app, 'annotations.pdf')).hasYellow).toBe(true)
})
