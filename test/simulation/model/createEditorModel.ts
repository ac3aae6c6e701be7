import { expect } from 'vitest'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { getPages } from '../../support/noteEditing'
import { describeItem, describePaper, serializePages } from './readStoredLibrary'

const describePage = (page) => describePaper(page, page.pdf?.pageNumber)

/**
 * Follows what an open note shows. A new edit is observed on screen, never in the database; the
 * result of an undo, a redo or a reopening is predicted from the model's own snapshots.
 */
export function createEditorModel(model, session) {
  const contents = getPageContents(session.runtime)
  const versions = model.contents.get(session.noteId)
  const snapshots = [versions.at(-1).pages]
  let snapshotIndex = 0
  let itemsByPageId
  let isRunningHistoryStep = false

  function restoreSnapshot() {
    itemsByPageId = new Map(snapshots[snapshotIndex].map(({ id, items }) => [id, items]))
  }

  function addVersion() {
    versions.push({ pages: snapshots[snapshotIndex], shownAtMs: Date.now() })
  }

  function checkScreen() {
    const recordingIds = new Set(
      model.listIds('recording').filter((id) => model.recordings.get(id).getAudio())
    )
    const shownPages = getPages(session).map((page) => {
      const content = contents.getPage(page.id)
      const { strokes, images } = content.listItems()
      const items = content.isLoaded
        ? [...strokes, ...images].map(describeItem)
        : (itemsByPageId.get(page.id) ?? [])
      return { paper: describePage(page), items }
    })
    expect(serializePages(shownPages, recordingIds), `screen of note ${session.noteId}`).toBe(
      serializePages(snapshots[snapshotIndex], recordingIds)
    )
  }

  restoreSnapshot()
  contents.subscribeToChanges(({ pageId, removed, added }) => {
    const items = new Map(itemsByPageId.get(pageId))
    for (const item of [...removed.strokes, ...removed.images]) items.delete(item.uuid)
    for (const item of [...added.strokes, ...added.images]) items.set(item.uuid, describeItem(item))
    itemsByPageId.set(pageId, items)
  })
  session.history.store.subscribe(() => {
    if (isRunningHistoryStep) return
    const pages = getPages(session).map((page) => ({
      id: page.id,
      paper: describePage(page),
      items: itemsByPageId.get(page.id) ?? new Map(),
    }))
    snapshots.splice(++snapshotIndex, Infinity, pages)
    addVersion()
  })

  return {
    checkScreen,
    getPages: () => snapshots[snapshotIndex],
    /** `direction` is -1 for undo and 1 for redo. */
    runHistoryStep(direction: -1 | 1) {
      isRunningHistoryStep = true
      if (direction < 0) session.history.undoCommand()
      else session.history.redoCommand()
      isRunningHistoryStep = false
      if (snapshots[snapshotIndex + direction]) snapshotIndex += direction
      restoreSnapshot()
      addVersion()
      checkScreen()
    },
    /** Accepts each result of `predictPages` while `operation`, which saves before it shows, is running. */
    allowPagesDuring(predictPages, operation) {
      model.pendingImport = { noteId: session.noteId, predictPages }
      return operation().finally(() => (model.pendingImport = null))
    },
  }
}
