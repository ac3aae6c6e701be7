import { expect, test } from 'vitest'
import { getMenuPosition } from './getMenuPosition'

const WINDOW_SIZE = { width: 375, height: 800 }
const INSETS = { top: 24, bottom: 20, left: 0, right: 0 }

test.each([
  [
    'below an anchor near the top',
    { x: 150, y: 40 },
    200,
    { left: 72, width: 200, top: 88, maxHeight: 684 },
  ],
  [
    'above an anchor in the bottom corner',
    { x: 331, y: 700 },
    200,
    { left: 167, width: 200, bottom: 104, maxHeight: 664 },
  ],
  [
    'no wider than the window',
    { x: 0, y: 40 },
    500,
    { left: 8, width: 359, top: 88, maxHeight: 684 },
  ],
])('a menu opens %s', (_name, origin, width, expectedPosition) => {
  const anchor = { ...origin, width: 44, height: 44 }
  expect(getMenuPosition(anchor, width, WINDOW_SIZE, INSETS)).toEqual(expectedPosition)
})
