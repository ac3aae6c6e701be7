import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { insertPicture } from '@/workflows/insertPicture'
import { decodePicture } from '../fixtures/createPicture'
import { createInkTestSession } from '../support/createInkTestSession'
import { getCorpusPath } from './corpusFiles'

const readImageFile = (fileName) => readFileSync(getCorpusPath('images', fileName))
const expectations = Object.entries(JSON.parse(readImageFile('expected.json').toString()))
const [uprightFileName] = expectations.find(([, expected]) => expected.exifOrientation === 1)
const uprightPixels = decodePicture(readImageFile(uprightFileName)).pixels

test.each(expectations)('%s is stored as it is displayed', async (fileName, expected) => {
  const { session, services, readStoredPages } = await createInkTestSession()
  services.filePicker.nextFile = { fileName, bytes: readImageFile(fileName) }
  await insertPicture(session)

  const [image] = (await readStoredPages())[0].images
  const bytes = await services.fileStore.readBytes(image.filePath)
  const { width, height, pixels } = decodePicture(bytes)
  expect([width, height]).toEqual([expected.displayedWidth, expected.displayedHeight])
  expect(image.w / image.h).toBeCloseTo(width / height)
  expect(image.filePath.split('.').at(-1)).toBe(expected.format.toLowerCase())
  expect(pixels.some((value, index) => index % 4 === 3 && value < 255)).toBe(
    expected.hasTransparency
  )
  expect(Buffer.from(bytes).includes('Exif')).toBe(false)
  if (expected.exifOrientation === null) return
  // The photos differ only in a digit, so a mirrored or inverted one would be far from the first.
  const totalError = pixels.reduce(
    (sum, value, index) => sum + Math.abs(value - uprightPixels[index]),
    0
  )
  expect(totalError / pixels.length).toBeLessThan(3)
})
