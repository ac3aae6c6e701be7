import type { Stroke } from './pageItems'

/** Exceeds the number of 1.5 s pauses in the longest recording. */
const IDEA_KEY_STRIDE = 2 ** 20

/** Returns a key that the strokes of one idea share, or null for a stroke without audio. */
export function getIdeaKey({
  recordingId,
  ideaIndex,
}: Pick<Stroke, 'recordingId' | 'ideaIndex'>): number | null {
  return recordingId === null || ideaIndex === null
    ? null
    : recordingId * IDEA_KEY_STRIDE + ideaIndex
}

export interface IdeaIndex {
  addStroke: (stroke: Stroke) => void
  removeStroke: (stroke: Stroke) => void
  hasIdea: (ideaKey: number) => boolean
  listIdeaStrokes: (ideaKey: number) => Stroke[]
}

export function createIdeaIndex(): IdeaIndex {
  const ideas = new Map<number | null, Map<number, Stroke>>()
  return {
    addStroke(stroke) {
      const ideaKey = getIdeaKey(stroke)
      if (ideaKey === null) return
      const strokesById = ideas.get(ideaKey)
      if (strokesById) strokesById.set(stroke.id, stroke)
      else ideas.set(ideaKey, new Map([[stroke.id, stroke]]))
    },
    removeStroke: (stroke) => void ideas.get(getIdeaKey(stroke))?.delete(stroke.id),
    hasIdea: (ideaKey) => (ideas.get(ideaKey)?.size ?? 0) > 0,
    listIdeaStrokes: (ideaKey) => [...(ideas.get(ideaKey)?.values() ?? [])],
  }
}
