import fc from 'fast-check'
import { expect, test } from 'vitest'
import { clusterIdeas } from './clusterIdeas'

test('every idea is in one cluster, near its marker, and no two markers overlap', () => {
  const property = fc.property(fc.array(fc.nat(1000), { maxLength: 200 }), (positions) => {
    const ideas = positions.sort((first, second) => first - second).map((y) => ({ y }))
    const clusters = clusterIdeas(ideas, (idea) => idea.y, 44)

    expect(clusters.flat()).toEqual(ideas)
    clusters.forEach((cluster, index) => {
      expect(cluster.at(-1).y - cluster[0].y).toBeLessThanOrEqual(44)
      if (index > 0) expect(cluster[0].y - clusters[index - 1][0].y).toBeGreaterThan(44)
    })
  })
  fc.assert(property, { seed: 5 })
})
