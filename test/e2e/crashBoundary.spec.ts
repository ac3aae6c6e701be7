import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'

const ERROR_MESSAGE = 'Injected render error'

/** Makes the Editor's toolbar throw in its next render. The handle's `isEnabled` turns that off. */
function injectRenderError(page) {
  return page.evaluateHandle((message) => {
    const { i18n } = window.inkcueDev.runtime
    const fault = { isEnabled: true }
    i18n.t = new Proxy(i18n.t, {
      apply(translate, receiver, parameters) {
        if (fault.isEnabled && parameters[0] === 'editor.toolbar') throw new Error(message)
        return Reflect.apply(translate, receiver, parameters)
      },
    })
    return fault
  }, ERROR_MESSAGE)
}

test('a render error in the Editor keeps the ink and the recording, and Try again reopens the note', async ({
  app,
  page,
}) => {
  await app.createNote()
  await app.getButton('Record').click()
  await app.getButton('Pause recording').waitFor()
  await app.drawStroke([400, 450].map((x) => ({ x, y: 300 })))
  const fault = await injectRenderError(page)
  await page.setViewportSize({ width: 1366, height: 820 })

  await expect(page.getByText('This screen ran into a problem')).toBeVisible()
  await expect(page.getByTestId('live-recording-pill')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])
  for (const pageError of app.pageErrors.splice(0)) expect(pageError).toContain(ERROR_MESSAGE)

  await fault.evaluate((state) => (state.isEnabled = false))
  await app.getButton('Try again').click()
  await expect(page.getByTestId('idea-marker')).toHaveCount(1)
  expect(
    await app.queryDatabase(
      'SELECT state FROM strokes JOIN recordings ON recordings.id = recording_id'
    )
  ).toEqual([{ state: 'recording' }])
})
