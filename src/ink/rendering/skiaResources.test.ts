import { Skia } from '@shopify/react-native-skia'
import { expect, test } from 'vitest'
import { createSurface, decodeImage } from './skiaResources'

test('scaling an image down averages lines that are thinner than a pixel', () => {
  const surface = createSurface(256, 256)
  const canvas = surface.getCanvas()
  canvas.clear(Skia.Color('white'))
  for (let x = 0; x < 256; x += 8) canvas.drawRect({ x, y: 0, width: 1, height: 256 }, Skia.Paint())

  const pixels = decodeImage(surface.makeImageSnapshot(), 32).readPixels()
  const redValues = [...pixels].filter((_, index) => index % 4 === 0)
  const expectedValue = (255 * 7) / 8
  expect(Math.max(...redValues.map((value) => Math.abs(value - expectedValue)))).toBeLessThan(2)
})
