import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'

test('settings persist, and About states that there is no network access', async ({
  app,
  page,
}) => {
  await app.getButton('Settings').click()
  await page.getByRole('switch', { name: 'Left-handed layout' }).click()
  await page.getByRole('button', { name: /Transcription language/ }).click()
  await page.getByRole('button', { name: /Deutsch/ }).click()

  await app.reloadApp()
  await app.getButton('Settings').click()
  await expect(page.getByRole('switch', { name: 'Left-handed layout' })).toBeChecked()
  await expect(page.getByText(/Deutsch · .*vailable on this device/)).toBeVisible()
  await expect(page.getByText('Inkcue has no network access')).toBeVisible()
  expect(await findAccessibilityViolations(page)).toEqual([])

  await app.getButton('Open-source licences').click()
  await page.getByRole('button', { name: /MIT/ }).first().click()
  await expect(page.getByText('Permission is hereby granted')).toBeVisible()
})

test('an encrypted backup restores an earlier version of a note beside the current one', async ({
  app,
  page,
}) => {
  const password = 'correct horse battery'
  await app.createNote()
  await app.drawStroke([
    { x: 500, y: 300 },
    { x: 600, y: 340 },
  ])
  await app.getButton('Back').click()
  await app.getButton('Settings').click()
  await page.getByRole('button', { name: /Back up all notes/ }).click()
  await page.getByLabel('Password', { exact: true }).fill(password)
  await app.getButton('Back up').click()
  await expect(page.getByText("The passwords don't match.")).toBeVisible()
  await page.getByLabel('Confirm password').fill(password)
  const backup = await app.captureDownload(() => app.getButton('Back up').click())
  await expect(page.getByText(/Last backup: \w+ \d+, \d{4}/)).toBeVisible()

  await app.getButton('Back').click()
  await page.getByTestId('note-card').click()
  await app.getButton('Add page').click()
  await app.getButton('Back').click()
  await app.getButton('Settings').click()
  await app.pickFile(() => page.getByRole('button', { name: /Restore from a backup/ }).click(), {
    name: backup.fileName,
    mimeType: 'application/zip',
    buffer: backup.bytes,
  })
  await page.getByLabel('Password', { exact: true }).fill('wrong password')
  await app.getButton('Restore').click()
  await expect(page.getByText('Wrong password. Try again.')).toBeVisible()
  await page.getByLabel('Password', { exact: true }).fill(password)
  await app.getButton('Restore').click()

  await expect(page.getByText('1 note restored')).toBeVisible()
  await app.getButton('Back').click()
  await expect(page.getByTestId('note-card')).toHaveText([
    /Untitled note/,
    /Untitled note \(restored\)/,
  ])
})
