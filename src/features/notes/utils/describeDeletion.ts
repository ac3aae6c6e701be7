import type { TFunction } from 'i18next'
import type { ContentCounts, NoteScope } from '../api/countContent'

/** Says what a deletion removes, such as "This deletes its 3 pages and 1 recording…". */
export function describeDeletion(scope: NoteScope, counts: ContentCounts, t: TFunction): string {
  if (counts.noteCount === 0) return t('library.deleteEmptyNotebook')
  const items = (['pageCount', 'pictureCount', 'recordingCount'] as const)
    .filter((key) => counts[key] > 0)
    .map((key) => t(`library.${key}`, { count: counts[key] }))
  const content =
    items.length > 1
      ? t('library.list', { items: items.slice(0, -1).join(', '), lastItem: items.at(-1) })
      : items[0]
  return 'noteId' in scope
    ? t('library.deleteNoteMessage', { content })
    : t('library.deleteNotebookMessage', { content, count: counts.noteCount })
}
