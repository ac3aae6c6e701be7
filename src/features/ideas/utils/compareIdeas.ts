import { shallow } from 'zustand/vanilla/shallow'
import type { Idea } from '../types'

/** A key determines the recording and the stroke group. */
function isSameIdea(first: Idea | undefined, second: Idea): boolean {
  return (
    first?.key === second.key &&
    first.audioOffsetMs === second.audioOffsetMs &&
    first.pageId === second.pageId &&
    first.x === second.x &&
    first.y === second.y &&
    first.labelId === second.labelId &&
    first.label === second.label
  )
}

/** Keeps the identity of unchanged ideas, so that a new idea renders only its own markers and row. */
export function reuseUnchangedIdeas(
  previousIdeas: readonly Idea[],
  ideas: readonly Idea[]
): Idea[] {
  return ideas.map((idea, index) =>
    isSameIdea(previousIdeas[index], idea) ? previousIdeas[index] : idea
  )
}

/** For `memo`. Clustering creates new arrays, so `ideas` is compared by element. */
export function areClusterPropsEqual<Props extends { ideas: readonly Idea[] }>(
  { ideas: previousIdeas, ...previousProps }: Props,
  { ideas, ...props }: Props
): boolean {
  return (
    ideas.length === previousIdeas.length &&
    ideas.every((idea, index) => idea === previousIdeas[index]) &&
    shallow(previousProps, props)
  )
}
