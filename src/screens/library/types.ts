import type { Notebook } from '@/features/notebooks/api/listNotebooks'
import type { NoteSummary } from '@/features/notes/api/listNotes'
import type { Page } from '@/types/entities'

export interface LibraryNote extends NoteSummary {
  firstPage: Page
}

/** The screen hosts every dialog, since the lists unmount their rows. */
export type DialogRequest =
  | { type: 'createNotebook' }
  | { type: 'renameNotebook' | 'deleteNotebook'; notebook: Notebook }
  | { type: 'renameNote' | 'moveNote' | 'deleteNote'; note: NoteSummary }
  | { type: 'backUpNote'; note: NoteSummary }
