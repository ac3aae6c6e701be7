import type { Runtime } from '@/runtime/Runtime'
import type { Page } from '@/types/entities'

async function selectPages(
  { database }: Runtime,
  noteIds: readonly number[],
  { isFirstOnly }: { isFirstOnly: boolean }
): Promise<Page[]> {
  const rows = await database.query
    .selectFrom('pages')
    .leftJoin('assets', 'assets.id', 'pages.pdf_asset_id')
    .select([
      'pages.id',
      'note_id',
      'background',
      'width',
      'height',
      'margin_width',
      'pdf_asset_id',
      'pdf_page_number',
      'file_path',
    ])
    .where('note_id', 'in', noteIds)
    .$if(isFirstOnly, (query) => query.where('page_index', '=', 0))
    .orderBy('page_index')
    .execute()
  return rows.map((row) => ({
    id: row.id,
    noteId: row.note_id,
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

/** Returns the note's pages in order. */
export function listPages(runtime: Runtime, noteId: number): Promise<Page[]> {
  return selectPages(runtime, [noteId], { isFirstOnly: false })
}

export function listFirstPages(runtime: Runtime, noteIds: readonly number[]): Promise<Page[]> {
  return selectPages(runtime, noteIds, { isFirstOnly: true })
}
