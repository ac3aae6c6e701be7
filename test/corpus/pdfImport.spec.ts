import { expect, test } from '../e2e/support/fixtures'
import { listExpectedPdfs } from './expectedPdfs'

for (const { fileName, filePath, displayedPages, refusal } of listExpectedPdfs()) {
  test(`${fileName} ${refusal ? 'is refused' : 'imports at its displayed page sizes'}`, async ({
    app,
    page,
  }) => {
    await app.createNote()
    await app.pickFile(() => app.getButton('Import document').click(), filePath)
    if (refusal) await expect(page.getByText(refusal)).toBeVisible()

    const expectedPages = refusal ? [] : displayedPages
    await expect
      .poll(() =>
        app.queryDatabase(
          "SELECT width, height FROM pages WHERE background = 'pdf' ORDER BY page_index"
        )
      )
      .toEqual(
        expectedPages.map(({ width, height }) => ({
          width: expect.closeTo(width),
          height: expect.closeTo(height),
        }))
      )
    expect(await app.queryDatabase('SELECT id FROM assets')).toHaveLength(refusal ? 0 : 1)
  })
}
