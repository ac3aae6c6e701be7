import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import type { Idea } from '../types'

/**
 * Groups `ideas`, sorted by `getPosition`, so that the first ideas of any two clusters are more than
 * `minDistance` apart. It reads a number of positions that is logarithmic in the idea count.
 */
export function clusterIdeas(
  ideas: readonly Idea[],
  getPosition: (idea: Idea) => number,
  minDistance: number
): Idea[][] {
  const clusters: Idea[][] = []
  for (let startIndex = 0; startIndex < ideas.length;) {
    const endPosition = getPosition(ideas[startIndex]) + minDistance
    const endIndex = findLastIndexAtOrBefore(ideas, endPosition, getPosition) + 1
    clusters.push(ideas.slice(startIndex, endIndex))
    startIndex = endIndex
  }
  return clusters
}
