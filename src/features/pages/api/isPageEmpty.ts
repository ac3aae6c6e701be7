import type { Runtime } from '@/runtime/Runtime'

/** Whether the page has no ink, picture or typed label in the database. */
export async function isPageEmpty({ database }: Runtime, pageId: number): Promise<boolean> {
  for (const table of ['strokes', 'image_items', 'idea_labels'] as const) {
    const row = await database.query
      .selectFrom(table)
      .select('id')
      .where('page_id', '=', pageId)
      .limit(1)
      .executeTakeFirst()
    if (row) return false
  }
  return true
}
