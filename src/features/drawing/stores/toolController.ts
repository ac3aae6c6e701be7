import { createStore } from 'zustand/vanilla'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getSettings } from '@/features/settings/stores/settings'
import { buildTransformation, type SelectionEdit } from '@/ink/commands/selectionEdits'
import type { Transform } from '@/ink/geometry/transform'
import { getPageLayout, type PageFrame } from '@/ink/layout/pageLayout'
import { startEraserGesture } from '@/ink/tools/eraserTool'
import { interceptTap } from '@/ink/tools/interceptTap'
import { startLassoGesture } from '@/ink/tools/lassoTool'
import { startPenGesture } from '@/ink/tools/penTool'
import { startSeekGesture } from '@/ink/tools/seekTool'
import type { Selection } from '@/ink/tools/selection'
import { startSelectionGesture } from '@/ink/tools/selectionTool'
import type { Gesture, ToolContext, ToolName } from '@/ink/tools/Tool'
import type { ToolOverlay } from '@/ink/tools/ToolOverlay'
import type { StylusBatch, StylusSample } from '@/services/StylusInputView'
import type { AudioPosition, InkTool } from '@/types/entities'
import type { Point } from '@/types/geometry'
import { createEmitter } from '@/utils/createEmitter'
import { createIncrementalRunner } from '@/utils/createIncrementalRunner'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { createVisibilityPredicate } from '../utils/createVisibilityPredicate'
import { getInkEditor } from './inkEditor'
import { getPageContents } from './pageContents'
import { getStrokeStamper } from './strokeStamper'

function isFiniteSample({ x, y, timeMs }: StylusSample): boolean {
  return Number.isFinite(x + y + timeMs)
}

/** Routes pointer input to the active tool. */
export const getToolController = memoizeByScope((session: NoteSession) => {
  const { runtime } = session
  const editor = getInkEditor(session)
  const pageStore = getPageList(session).store
  const settingsStore = getSettings(runtime).store
  const store = createStore<{ activeTool: ToolName }>(() => ({ activeTool: 'pen' }))
  const overlay = createStore<ToolOverlay>(() => ({
    liveStroke: null,
    eraser: null,
    lassoPath: null,
    selection: null,
    selectionTransform: null,
  }))
  const seeks = createEmitter<AudioPosition>()
  const transformRunner = createIncrementalRunner(runtime.scheduler, runtime.notices.reportError)
  let gesture: Gesture | null = null

  function commitSelectionEdit({ edits, selection }: SelectionEdit): void {
    editor.executeEdits(edits)
    overlay.setState({ selection, selectionTransform: null })
  }

  function transformSelection(selection: Selection, transform: Transform, frame: PageFrame): void {
    function* runTransformation(): Generator<void, void> {
      commitSelectionEdit(yield* buildTransformation(selection, transform, frame))
    }
    transformRunner.startTask(runTransformation())
  }

  function endGesture(outcome: 'finishGesture' | 'cancelGesture'): void {
    const endedGesture = gesture
    gesture = null
    endedGesture?.[outcome]()
  }

  function finishGesture(): void {
    endGesture('finishGesture')
    transformRunner.flushTask()
  }

  function discardSelection(): void {
    if (!overlay.getState().selection) return
    endGesture('cancelGesture')
    transformRunner.cancelTask()
    overlay.setState({ selection: null, selectionTransform: null })
  }

  function clearSelection(): void {
    transformRunner.flushTask()
    discardSelection()
  }

  function resetTool(): void {
    endGesture('cancelGesture')
    discardSelection()
  }

  function createContext(zoom: number): ToolContext {
    const layout = getPageLayout(pageStore.getState().pages)
    const isItemVisible = createVisibilityPredicate(session)
    return { editor, overlay, layout, zoom, isItemVisible, transformSelection }
  }

  function startInkGesture(context: ToolContext, origin: StylusSample, tool: InkTool): Gesture {
    const stamper = getStrokeStamper(runtime)
    getRecorder(runtime).notifyPenDown()
    return startPenGesture(context, origin, {
      style: { tool, ...settingsStore.getState()[`${tool}Style`] },
      stamp: stamper.createStamp(session, origin.timeMs),
      onStrokeAdded: (stroke) => stamper.registerStroke(stroke, origin.timeMs),
    })
  }

  function handleSeekHit(position: AudioPosition | null): void {
    if (position) seeks.emitEvent(position)
    else runtime.notices.showNotice({ tone: 'info', message: runtime.i18n.t('drawing.noAudio') })
  }

  function startToolGesture(context: ToolContext, origin: StylusSample, tool: ToolName): Gesture {
    switch (tool) {
      case 'pen':
      case 'highlighter':
        return startInkGesture(context, origin, tool)
      case 'eraser': {
        const { eraserMode, eraserWidth } = settingsStore.getState()
        return startEraserGesture(context, origin, { mode: eraserMode, width: eraserWidth })
      }
      case 'lasso':
        return startLassoGesture(context, origin)
      case 'seek':
        return startSeekGesture(context, origin, handleSeekHit)
    }
  }

  function startGesture(origin: StylusSample, isEraser: boolean, zoom: number): Gesture {
    const context = createContext(zoom)
    const selectionGesture = isEraser ? null : startSelectionGesture(context, origin)
    if (selectionGesture) return selectionGesture
    const tool = isEraser ? 'eraser' : store.getState().activeTool
    const isDismissingSelection = overlay.getState().selection !== null && tool !== 'lasso'
    clearSelection()
    const toolGesture = startToolGesture(context, origin, tool)
    return isDismissingSelection ? interceptTap(toolGesture, zoom) : toolGesture
  }

  session.history.subscribeToStepRequests(transformRunner.flushTask)
  editor.subscribeToHistorySteps(resetTool)
  pageStore.subscribe(({ pages }, previous) => {
    if (pages === previous.pages) return
    const { framesByPageId } = getPageLayout(pages)
    if (previous.pages.some((page) => !framesByPageId.has(page.id))) resetTool()
  })
  session.onClose(
    // Items are immutable, so an edit outdates the selection. Edits of the selection then set a new one.
    getPageContents(runtime).subscribeToChanges(({ pageId }) => {
      if (pageId === overlay.getState().selection?.pageId) discardSelection()
    })
  )
  session.onClose(finishGesture)

  return {
    store,
    overlay,
    clearSelection,
    commitSelectionEdit,
    transformSelection,
    subscribeToSeeks: seeks.addListener,
    selectTool(activeTool: ToolName): void {
      if (activeTool === store.getState().activeTool) return
      if (activeTool !== 'lasso') clearSelection()
      store.setState({ activeTool })
    },
    /** Call this before an edit that does not come from the pointer. */
    finishGesture,
    /** Whether a drag from `documentPoint` would move, resize or rotate the selection. */
    isSelectionAt: (documentPoint: Point, zoom: number): boolean =>
      startSelectionGesture(createContext(zoom), documentPoint) !== null,
    /** The samples of `batch` are in document coordinates. `zoom` is screen points for each of those. */
    handleBatch({ phase, samples, isEraser }: StylusBatch, zoom: number): void {
      if (phase === 'cancel') return endGesture('cancelGesture')
      const finiteSamples = samples.filter(isFiniteSample)
      // If a pen-up was never delivered, its ink is kept.
      if (phase === 'down') finishGesture()
      if (finiteSamples.length > 0) {
        if (phase === 'down') gesture = startGesture(finiteSamples[0], isEraser, zoom)
        gesture?.addSamples(finiteSamples)
      }
      if (phase === 'up') endGesture('finishGesture')
    },
  }
})
