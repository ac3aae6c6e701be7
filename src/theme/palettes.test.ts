import { expect, test } from 'vitest'
import { BUTTON_COLORS } from '@/components/buttonVariants'
import { darkPalette, lightPalette } from './palettes'

const SURFACES = [
  'surface',
  'surfaceSubtle',
  'surfaceSunken',
  'surfaceRaised',
  'infoSurface',
  'warningSurface',
  'errorSurface',
  'actionTint',
]
const TEXT_COLORS = ['text', 'textSecondary', 'actionText', 'dangerText', 'warningText']

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all text has a contrast of 4.5 in the %s palette', (_name, palette) => {
  const pairs = [
    ...SURFACES.flatMap((surface) => TEXT_COLORS.map((text) => [text, surface])),
    ...Object.values(BUTTON_COLORS).map(({ content, fill = 'surface' }) => [content, fill]),
  ]
  const failingPairs = pairs.filter((pair) => {
    const luminances = pair.map((token) => getLuminance(palette[token]) + 0.05)
    return Math.max(...luminances) / Math.min(...luminances) < 4.5
  })
  expect(failingPairs).toEqual([])
})
