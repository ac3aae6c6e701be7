import { expect, test } from 'vitest'
import { reuseUnchangedIdeas } from './compareIdeas'

const IDEA = { key: 'stroke-1', pageId: 1, x: 10, y: 20, labelId: 1, label: 'Budget' }

test.each([
  { key: 'stroke-3' },
  { pageId: 2 },
  { x: 11 },
  { y: 21 },
  { labelId: 2 },
  { label: 'Costs' },
])('only the idea with the change %o gets a new identity', (change) => {
  const ideas = reuseUnchangedIdeas([IDEA, IDEA], [{ ...IDEA }, { ...IDEA, ...change }])
  expect(ideas[0]).toBe(IDEA)
  expect(ideas[1]).toMatchObject(change)
})
