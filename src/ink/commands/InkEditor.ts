import type { PageContent } from '../model/createPageContent'
import type { PageEdit } from '../model/PageEdit'
import type { PageItem } from '../model/pageItems'

export type ItemIdentity = Pick<PageItem, 'id' | 'uuid'>

/** Edits that are shown one by one, then saved as one batch and one undo step. */
export interface EditTransaction {
  applyEdit(edit: PageEdit): void
  commitEdits(): void
  rollBackEdits(): void
}

/** What tools need from the open note. */
export interface InkEditor {
  getPage(pageId: number): PageContent
  createStrokeIdentity(): ItemIdentity
  createImageIdentity(): ItemIdentity
  beginTransaction(): EditTransaction
  /** Applies and commits `edits` in one transaction. */
  executeEdits(edits: readonly PageEdit[]): void
}
