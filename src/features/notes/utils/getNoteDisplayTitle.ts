import type { TFunction } from 'i18next'

export function getNoteDisplayTitle(note: { title: string }, t: TFunction): string {
  return note.title || t('common.untitledNote')
}
