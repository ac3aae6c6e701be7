import type { InkTool } from '@/types/entities'
import { clampNumber } from '@/utils/clampNumber'
import { splitIntoChunks } from '@/utils/splitIntoChunks'
import { getBoxCenter } from '../geometry/orientedBox'
import {
  appendTranslation,
  createTranslation,
  transformPoint,
  type Transform,
} from '../geometry/transform'
import type { PageFrame } from '../layout/pageLayout'
import type { PageEdit } from '../model/PageEdit'
import { NO_ITEMS, type PageItems, type Stroke } from '../model/pageItems'
import { createSelection, type Selection } from '../tools/selection'
import type { InkEditor } from './InkEditor'
import { transformImages, transformStrokes } from './transformItems'

const DUPLICATE_OFFSET = 20

/** Scaling this many strokes takes one to two milliseconds in an interpreter. */
const STEP_STROKE_COUNT = 12

export interface SelectionEdit {
  edits: PageEdit[]
  /** What is selected afterwards. */
  selection: Selection | null
}

function buildReplacement(selection: Selection, pageId: number, added: PageItems): SelectionEdit {
  const edits =
    pageId === selection.pageId
      ? [{ pageId, removed: selection, added }]
      : [...buildDeletion(selection).edits, { pageId, removed: NO_ITEMS, added }]
  return { edits, selection: createSelection(pageId, added) }
}

/** Keeps the selection's centre on the page, where it can be selected again. */
function clampToPage(selection: Selection, transform: Transform, frame: PageFrame): Transform {
  const { x, y } = transformPoint(getBoxCenter(selection.box), transform)
  return appendTranslation(
    transform,
    Math.round(clampNumber(x, 0, frame.width) - x),
    Math.round(clampNumber(y, 0, frame.height) - y)
  )
}

/**
 * `transform` maps the coordinates of the selection's page to those of `targetFrame`. Scaling encodes
 * every position again, so it proceeds in short steps.
 */
export function* buildTransformation(
  selection: Selection,
  transform: Transform,
  targetFrame: PageFrame
): Generator<void, SelectionEdit> {
  const clampedTransform = clampToPage(selection, transform, targetFrame)
  const strokes: Stroke[] = []
  for (const chunk of splitIntoChunks(selection.strokes, STEP_STROKE_COUNT)) {
    strokes.push(...transformStrokes(chunk, clampedTransform))
    if (transform.scale !== 1) yield
  }
  const images = transformImages(selection.images, clampedTransform)
  return buildReplacement(selection, targetFrame.page.id, { strokes, images })
}

/** Affects one tool's strokes, since a pen colour would make a highlighter hide its text. */
export function buildRecoloring(selection: Selection, tool: InkTool, color: string): SelectionEdit {
  const strokes = selection.strokes.map((stroke) =>
    stroke.tool === tool && stroke.color !== color ? { ...stroke, color } : stroke
  )
  const isChanged = (_: unknown, index: number): boolean =>
    strokes[index] !== selection.strokes[index]
  const edit = {
    pageId: selection.pageId,
    removed: { strokes: selection.strokes.filter(isChanged), images: [] },
    added: { strokes: strokes.filter(isChanged), images: [] },
  }
  return { edits: [edit], selection: { ...selection, strokes } }
}

/** Copies seek to the same audio as their originals, and add no idea marker. */
export function buildDuplication(
  selection: Selection,
  frame: PageFrame,
  editor: InkEditor
): SelectionEdit {
  const { pageId } = selection
  const offset = createTranslation(DUPLICATE_OFFSET, DUPLICATE_OFFSET)
  const transform = clampToPage(selection, offset, frame)
  let zOrder = editor.getPage(pageId).maxZOrder
  const added = {
    strokes: transformStrokes(selection.strokes, transform).map((stroke) => ({
      ...stroke,
      ...editor.createStrokeIdentity(),
      zOrder: ++zOrder,
      isIdeaStart: false,
    })),
    images: transformImages(selection.images, transform).map((image) => ({
      ...image,
      ...editor.createImageIdentity(),
      zOrder: ++zOrder,
    })),
  }
  return {
    edits: [{ pageId, removed: NO_ITEMS, added }],
    selection: createSelection(pageId, added),
  }
}

export function buildDeletion(selection: Selection): SelectionEdit {
  return {
    edits: [{ pageId: selection.pageId, removed: selection, added: NO_ITEMS }],
    selection: null,
  }
}
