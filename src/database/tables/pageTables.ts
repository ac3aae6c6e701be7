import type { Generated } from 'kysely'
import type { PageBackground } from '@/types/entities'

export interface PageTables {
  pages: {
    id: number
    uuid: string
    note_id: number
    /** Zero-based and contiguous within a note. */
    page_index: number
    background: PageBackground
    pdf_asset_id: number | null
    /** One-based. */
    pdf_page_number: number | null
    width: number
    height: number
    margin_width: Generated<number>
    /** Increases with each change to the page's appearance. */
    revision: Generated<number>
    /** Null until the text has been extracted. */
    pdf_text: string | null
  }
}
