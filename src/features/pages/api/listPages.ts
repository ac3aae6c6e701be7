import type { Runtime } from '@/runtime/Runtime'
import type { Page } from '@/types/entities'

/** Returns the note's pages in order. */
export async function listPages({ database }: Runtime, noteId: number): Promise<Page[]> {
  const rows = await database.query
    .selectFrom('pages')
    .leftJoin('assets', 'assets.id', 'pages.pdf_asset_id')
    .select([
      'pages.id',
      'background',
      'width',
      'height',
      'margin_width',
      'pdf_asset_id',
      'pdf_page_number',
      'file_path',
    ])
    .where('note_id', '=', noteId)
    .orderBy('page_index')
    .execute()
  return rows.map((row) => ({
    id: row.id,
    noteId,
    background: row.background,
    width: row.width,
    height: row.height,
    marginWidth: row.margin_width,
    pdf:
      row.pdf_asset_id && row.pdf_page_number && row.file_path
        ? { assetId: row.pdf_asset_id, filePath: row.file_path, pageNumber: row.pdf_page_number }
        : null,
  }))
}
