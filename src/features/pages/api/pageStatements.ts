import { buildInsertStatements, createStatement, type Statement } from '@/database/statements'
import type { Page } from '@/types/entities'
import { createUuid } from '@/utils/uuid'

export function buildPageInserts(pages: readonly Page[], startIndex: number): Statement[] {
  return buildInsertStatements(
    'pages',
    pages.map((page, offset) => ({
      id: page.id,
      uuid: createUuid(),
      note_id: page.noteId,
      page_index: startIndex + offset,
      background: page.background,
      pdf_asset_id: page.pdf?.assetId,
      pdf_page_number: page.pdf?.pageNumber,
      width: page.width,
      height: page.height,
      margin_width: page.marginWidth,
    }))
  )
}

/** Adds `delta` to the index of every page from `startIndex` on. */
export function buildIndexShift(noteId: number, startIndex: number, delta: number): Statement {
  return createStatement(
    'UPDATE pages SET page_index = page_index + ? WHERE note_id = ? AND page_index >= ?',
    [delta, noteId, startIndex]
  )
}

export function buildPageMove(noteId: number, fromIndex: number, toIndex: number): Statement {
  return createStatement(
    `UPDATE pages SET page_index = CASE page_index WHEN ? THEN ? ELSE page_index + ? END
     WHERE note_id = ? AND page_index BETWEEN ? AND ?`,
    [
      fromIndex,
      toIndex,
      Math.sign(fromIndex - toIndex),
      noteId,
      Math.min(fromIndex, toIndex),
      Math.max(fromIndex, toIndex),
    ]
  )
}
