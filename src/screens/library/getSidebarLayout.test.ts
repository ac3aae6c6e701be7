import { expect, test } from 'vitest'
import { getSidebarLayout } from './getSidebarLayout'

test.each([
  [699, 1, { sidebarWidth: 264, isDrawer: true }],
  [700, 1, { sidebarWidth: 264, isDrawer: false }],
  [375, 2, { sidebarWidth: 331, isDrawer: true }],
  [700, 2, { sidebarWidth: 384, isDrawer: true }],
  [1180, 2, { sidebarWidth: 384, isDrawer: false }],
])('windowWidth %i at fontScale %i gives %o', (windowWidth, fontScale, expectedLayout) => {
  expect(getSidebarLayout(windowWidth, fontScale)).toEqual(expectedLayout)
})
