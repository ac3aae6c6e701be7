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
    created_at: number
    modified_at: number
    recording_bar_hidden: 0 | 1 | null
    page_list_width: Generated<number>
    transcript_width: Generated<number>
    last_page_index: Generated<number>
  }
}
