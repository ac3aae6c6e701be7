import { getIdeaKey } from '../model/createIdeaIndex'
import type { PageContent } from '../model/createPageContent'
import type { PageEdit } from '../model/PageEdit'

function buildReassignment(ideaKey: number, pages: readonly PageContent[]): PageEdit[] {
  const candidates = pages.flatMap(({ pageId, listIdeaStrokes }) =>
    listIdeaStrokes(ideaKey).map((stroke) => ({ pageId, stroke }))
  )
  if (candidates.length === 0 || candidates.some(({ stroke }) => stroke.isIdeaStart)) return []
  // The audio offset comes first, since the wall clock can be set back.
  const { pageId, stroke } = candidates.reduce((earliest, candidate) => {
    const order =
      (candidate.stroke.audioOffsetMs ?? 0) - (earliest.stroke.audioOffsetMs ?? 0) ||
      candidate.stroke.startTime - earliest.stroke.startTime ||
      candidate.stroke.id - earliest.stroke.id
    return order < 0 ? candidate : earliest
  })
  return [
    {
      pageId,
      removed: { strokes: [stroke], images: [] },
      added: { strokes: [{ ...stroke, isIdeaStart: true }], images: [] },
    },
  ]
}

/** For each idea whose first stroke `appliedEdits` erased, makes its earliest remaining stroke the start. */
export function buildIdeaReassignments(
  appliedEdits: readonly PageEdit[],
  pages: readonly PageContent[]
): PageEdit[] {
  const listStartKeys = (side: 'removed' | 'added'): (number | null)[] =>
    appliedEdits.flatMap((edit) =>
      edit[side].strokes.filter((stroke) => stroke.isIdeaStart).map(getIdeaKey)
    )
  const ideaKeys = new Set(listStartKeys('removed'))
  for (const ideaKey of listStartKeys('added')) ideaKeys.delete(ideaKey)
  return [...ideaKeys].flatMap((ideaKey) =>
    ideaKey === null ? [] : buildReassignment(ideaKey, pages)
  )
}
