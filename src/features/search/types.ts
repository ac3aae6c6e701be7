import type { AudioPosition, Note } from '@/types/entities'

export interface SnippetPart {
  text: string
  isHighlighted: boolean
}

export interface SearchMatch {
  entryKey: number
  source: 'title' | 'label' | 'slide' | 'transcript'
  note: Pick<Note, 'id' | 'title' | 'modifiedAt'> & { notebookTitle: string }
  /** Null for a title. `number` is one-based. */
  page: { id: number; number: number } | null
  /** The time of the matching word or label. */
  audioPosition: AudioPosition | null
  /** One-based. Null unless the note has several recordings. */
  recordingNumber: number | null
  snippet: SnippetPart[]
}

/** The matches in one note, or all matching titles. */
export interface SearchGroup {
  /** A note id, or `TITLE_GROUP_ID`. */
  id: number
  matches: SearchMatch[]
  /** Entries that have not been read yet. The first is known to match. */
  remainingKeys: number[]
}
