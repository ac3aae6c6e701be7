import { getPageContents } from '@/features/drawing/stores/pageContents'
import { getSelectionActions } from '@/features/drawing/stores/selectionActions'
import { getToolController } from '@/features/drawing/stores/toolController'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'
import type { ToolName } from '@/ink/tools/Tool'
import type { StylusBatch } from '@/services/StylusInputView'
import { splitIntoChunks } from '@/utils/splitIntoChunks'

/** `[x0, y0, x1, y1, ...]` in document coordinates. */
export type PenPath = readonly number[]

const SAMPLE_INTERVAL_MS = 10

/** Drives the tools of an open note, as the canvas does. */
export function createInkHarness(session: NoteSession) {
  const controller = getToolController(session)
  const contents = getPageContents(session.runtime)
  const getPageIds = () =>
    getPageList(session)
      .store.getState()
      .pages.map((page) => page.id)
  const getItems = (pageIndex = 0) => contents.getPage(getPageIds()[pageIndex]).listItems()
  let nextTimeMs = 0

  function sendBatch(
    phase: StylusBatch['phase'],
    path: PenPath,
    { zoom = 1, isEraser = false } = {}
  ) {
    if (phase === 'down') nextTimeMs = session.runtime.services.clock.getMonotonicTimeMs()
    const samples = []
    for (let index = 0; index < path.length; index += 2, nextTimeMs += SAMPLE_INTERVAL_MS) {
      samples.push({ x: path[index], y: path[index + 1], pressure: 0.5, timeMs: nextTimeMs })
    }
    controller.handleBatch({ phase, samples, isEraser }, zoom)
  }

  /** Sends each position as its own batch. One position is a tap. */
  function dragTool(tool: ToolName, path: PenPath, options = {}) {
    controller.selectTool(tool)
    sendBatch('down', path.slice(0, 2), options)
    for (const position of splitIntoChunks(path.slice(2, -2), 2))
      sendBatch('move', position, options)
    sendBatch('up', path.slice(-2), options)
  }

  return {
    controller,
    actions: getSelectionActions(session),
    getPageIds,
    getItems,
    sendBatch,
    dragTool,
    getStrokes: (pageIndex = 0) => getItems(pageIndex).strokes,
    getSelection: () => controller.overlay.getState().selection,
    /** Resolves to the items of every page. */
    loadPages: () =>
      Promise.all(
        getPageIds().map(async (pageId) => (await contents.loadPage(pageId)).listItems())
      ),
    selectRectangle(minX: number, minY: number, maxX: number, maxY: number, options = {}) {
      controller.clearSelection()
      dragTool('lasso', [minX, minY, maxX, minY, maxX, maxY, minX, maxY], options)
    },
  }
}
