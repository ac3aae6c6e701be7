import type { Generated } from 'kysely'
import type { AssetKind } from '@/types/entities'

export interface LibraryTables {
  assets: {
    id: number
    uuid: string
    kind: AssetKind
    file_path: string
    byte_size: number
    created_at: number
  }
  notebooks: {
    id: number
    uuid: string
    title: string
    created_at: number
    sort_order: number
  }
  notes: {
    id: number
    uuid: string
    notebook_id: number
    title: string
    /** Orders titles for `title_collation.locale`. Null until the title has been ranked. */
    title_rank: number | null
    created_at: number
    modified_at: number
    recording_bar_hidden: 0 | 1 | null
    page_list_collapsed: 0 | 1 | null
    transcript_collapsed: 0 | 1 | null
    page_list_width: Generated<number>
    transcript_width: Generated<number>
    last_page_index: Generated<number>
  }
  /** Has exactly one row. */
  title_collation: {
    locale: string | null
  }
  /** Deletions whose words can still be in the search index or the write-ahead log. */
  pending_purges: {
    id: Generated<number>
    /** Null for the deletion of a recording. */
    deleted_note_id: number | null
  }
  /** Exactly one of the four references is set. `id` is omitted, since it does not fit a number. */
  search_entries: {
    note_id: number | null
    label_id: number | null
    page_id: number | null
    recording_id: number | null
    segment_index: number | null
    /** The last tokens of a transcript segment. */
    overlap_tokens: string | null
    tokens: string
  }
}
