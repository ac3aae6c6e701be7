import talkWords from '../../dev/samples/talk/words.json'
import { expect, test } from './support/fixtures'

test.use({ previewOptions: { menu: 'visible' } })

test('the developer menu loads sample notes, and a second tab takes them over once the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.getButton('Developer menu').click()
  await app.getButton('Load sample notes').click()
  await expect
    .poll(() => app.queryDatabase('SELECT text, start_ms FROM transcript_words ORDER BY start_ms'))
    .toEqual(talkWords.map(({ text, startMs }) => ({ text, start_ms: startMs })))
  await expect
    .poll(() => app.queryDatabase('SELECT id FROM strokes WHERE is_idea_start'))
    .toHaveLength(5)

  const secondPage = await context.newPage()
  await secondPage.goto(page.url())
  await expect(secondPage.getByText('Inkcue is open in another tab')).toBeVisible()
  await page.close()
  await expect(secondPage.getByTestId('note-card')).toHaveCount(4)
})
