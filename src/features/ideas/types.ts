import type { AudioPosition } from '@/types/entities'

/** What a typed label is attached to. */
export interface LabelTarget extends AudioPosition {
  pageId: number
  /** The stroke group, or null for a label without handwriting. */
  ideaIndex: number | null
  labelId: number | null
  label: string | null
}

/** A group of strokes, a typed label, or both. */
export interface Idea extends LabelTarget {
  key: string
  /** The centre of the first stroke, in page coordinates. 0 without handwriting. */
  x: number
  y: number
}
