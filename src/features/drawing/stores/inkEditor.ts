import type { QueryTopic } from '@/database/QueryTopic'
import type { Statement } from '@/database/statements'
import { commitNoteEdit } from '@/features/notes/api/commitNoteEdit'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import type { DependentEdit } from '@/features/pages/commands/splicePages'
import { getPageList } from '@/features/pages/stores/pageList'
import type { Command } from '@/history/createHistory'
import { buildIdeaReassignments } from '@/ink/commands/buildIdeaReassignments'
import type { EditTransaction, ItemIdentity } from '@/ink/commands/InkEditor'
import { invertEdit, mergeEdits } from '@/ink/commands/pageEdits'
import { getPageLayout } from '@/ink/layout/pageLayout'
import type { PageContent } from '@/ink/model/createPageContent'
import type { PageEdit } from '@/ink/model/PageEdit'
import { countItems, getItemBounds, NO_ITEMS } from '@/ink/model/pageItems'
import { createEmitter } from '@/utils/createEmitter'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { createUuid } from '@/utils/uuid'
import { createStrokeIdentity } from '../api/createStrokeIdentity'
import { buildEditStatements } from '../api/itemStatements'
import { getPageContents } from './pageContents'

function affectsIdeas({ removed, added }: PageEdit): boolean {
  return [removed, added].some(({ strokes }) => strokes.some((stroke) => stroke.isIdeaStart))
}

/** Connects ink and picture edits to memory, the database and the undo history. */
export const getInkEditor = memoizeByScope((session: NoteSession) => {
  const { runtime } = session
  const contents = getPageContents(runtime)
  const historySteps = createEmitter()

  /** Omits deleted pages, which stay in memory for undo. */
  function listCachedPages(): PageContent[] {
    const { framesByPageId } = getPageLayout(getPageList(session).store.getState().pages)
    return contents.listCachedPages().filter(({ pageId }) => framesByPageId.has(pageId))
  }

  function saveEdits(
    edits: readonly PageEdit[],
    prerequisites: readonly Statement[] = [],
    topics: readonly QueryTopic[] = []
  ): void {
    const releases = edits.map(({ pageId }) => contents.markUnsaved(pageId))
    commitNoteEdit(runtime, session.noteId, [...prerequisites, ...buildEditStatements(edits)], {
      topics: edits.some(affectsIdeas) ? [...new Set<QueryTopic>([...topics, 'ideas'])] : topics,
    })
      .finally(() => releases.forEach((releasePage) => releasePage()))
      .catch(runtime.notices.reportSaveError)
  }

  function applyAndSaveEdits(
    edits: readonly PageEdit[],
    prerequisites?: readonly Statement[],
    topics?: readonly QueryTopic[]
  ): void {
    historySteps.emitEvent()
    saveEdits(edits, prerequisites, topics)
    edits.forEach(contents.applyEdit)
  }

  function runHistoryStep(edits: readonly PageEdit[]): void {
    applyAndSaveEdits(edits)
    const { pageId, removed, added } = edits.find((edit) => countItems(edit.added) > 0) ?? edits[0]
    const bounds = getItemBounds(countItems(added) > 0 ? added : removed)
    getPageList(session).showPage({ pageId, bounds })
  }

  /** `edits` are already in memory when the command is first applied. */
  function createCommand(edits: readonly PageEdit[], prerequisites: readonly Statement[]): Command {
    let isRedo = false
    return {
      applyEdit() {
        if (isRedo) runHistoryStep(edits)
        else saveEdits(edits, prerequisites)
        isRedo = true
      },
      revertEdit: () => runHistoryStep(edits.map(invertEdit)),
    }
  }

  /** `prerequisites` are saved once, in the batch of the edits, and are not undone. */
  function beginTransaction(prerequisites: readonly Statement[] = []): EditTransaction {
    const edits: PageEdit[] = []
    const releases: (() => void)[] = []

    function applyEdit(edit: PageEdit): void {
      if (countItems(edit.removed) + countItems(edit.added) === 0) return
      releases.push(contents.markUnsaved(edit.pageId))
      edits.push(edit)
      contents.applyEdit(edit)
    }

    return {
      applyEdit,
      commitEdits() {
        if (edits.length === 0) return
        buildIdeaReassignments(edits, listCachedPages()).forEach(applyEdit)
        session.history.executeCommand(createCommand(mergeEdits(edits), prerequisites))
        releases.forEach((releasePage) => releasePage())
      },
      rollBackEdits() {
        mergeEdits(edits).map(invertEdit).forEach(contents.applyEdit)
        releases.forEach((releasePage) => releasePage())
      },
    }
  }

  return {
    getPage: contents.getPage,
    createStrokeIdentity: (): ItemIdentity => createStrokeIdentity(runtime.database),
    createImageIdentity: (): ItemIdentity => ({
      id: runtime.database.allocateId('image_items'),
      uuid: createUuid(),
    }),
    listCachedPages,
    beginTransaction,
    executeEdits(edits: readonly PageEdit[], prerequisites?: readonly Statement[]): void {
      const transaction = beginTransaction(prerequisites)
      edits.forEach(transaction.applyEdit)
      transaction.commitEdits()
    },
    /** Moves the markers of `deletedPage` to the cached pages on which their ideas continue, if any do. */
    createIdeaReassignment(deletedPage: PageContent): DependentEdit | undefined {
      const { pageId } = deletedPage
      const edits = mergeEdits(
        buildIdeaReassignments(
          [{ pageId, removed: deletedPage.listItems(), added: NO_ITEMS }],
          listCachedPages().filter((page) => page.pageId !== pageId)
        )
      )
      if (edits.length === 0) return undefined
      return {
        applyAndSave: (statements, topics) => applyAndSaveEdits(edits, statements, topics),
        revertAndSave: (statements, topics) =>
          applyAndSaveEdits(edits.map(invertEdit), statements, topics),
      }
    },
    /** Reports an undo or redo of ink or pictures before it changes anything. */
    subscribeToHistorySteps: historySteps.addListener,
  }
})
