import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'
import { buildDeletion, buildDuplication, buildRecoloring } from '@/ink/commands/selectionEdits'
import { getBoxBounds, getBoxCenter } from '@/ink/geometry/orientedBox'
import { createPivotTransform, createTranslation } from '@/ink/geometry/transform'
import { getPageFrame } from '@/ink/layout/pageFrames'
import { getPageLayout, type PageFrame, type PageLayout } from '@/ink/layout/pageLayout'
import { countItems, filterItems } from '@/ink/model/pageItems'
import { canRotateSelection, createSelection, type Selection } from '@/ink/tools/selection'
import { clampSelectionScale } from '@/ink/tools/selectionTool'
import type { InkTool } from '@/types/entities'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { createVisibilityPredicate } from '../utils/createVisibilityPredicate'
import { getInkEditor } from './inkEditor'
import { getToolController } from './toolController'

/** Edits of the selection that buttons make, including an alternative to each drag. */
export const getSelectionActions = memoizeByScope((session: NoteSession) => {
  const { notices, i18n } = session.runtime
  const editor = getInkEditor(session)
  const pageList = getPageList(session)
  const { overlay, finishGesture, commitSelectionEdit, transformSelection } =
    getToolController(session)

  function getLayout(): PageLayout {
    return getPageLayout(pageList.store.getState().pages)
  }

  function editSelection(runEdit: (selection: Selection, frame: PageFrame) => void): void {
    finishGesture()
    const { selection } = overlay.getState()
    if (selection) runEdit(selection, getPageFrame(getLayout(), selection.pageId))
  }

  return {
    /** Selects everything on the current page. */
    selectAllItems(): void {
      finishGesture()
      const page = editor.getPage(pageList.store.getState().currentPageId)
      const items = filterItems(page.listItems(), createVisibilityPredicate(session))
      if (page.isLoaded && countItems(items) > 0) {
        overlay.setState({ selection: createSelection(page.pageId, items) })
      } else {
        notices.showNotice({ tone: 'info', message: i18n.t('drawing.selection.empty') })
      }
    },
    deleteSelection: (): void =>
      editSelection((selection) => commitSelectionEdit(buildDeletion(selection))),
    duplicateSelection: (): void =>
      editSelection((selection, frame) =>
        commitSelectionEdit(buildDuplication(selection, frame, editor))
      ),
    recolorSelection: (tool: InkTool, color: string): void =>
      editSelection((selection) => commitSelectionEdit(buildRecoloring(selection, tool, color))),
    moveSelection: (deltaX: number, deltaY: number): void =>
      editSelection((selection, frame) =>
        transformSelection(selection, createTranslation(deltaX, deltaY), frame)
      ),
    /** `pageOffset` is 1 for the next page and -1 for the previous one. */
    moveSelectionToPage: (pageOffset: number): void =>
      editSelection((selection, frame) => {
        const { frames } = getLayout()
        const targetFrame: PageFrame | undefined = frames[frames.indexOf(frame) + pageOffset]
        if (!targetFrame) return
        transformSelection(selection, createTranslation(0, 0), targetFrame)
        const { pageId, box } = overlay.getState().selection ?? selection
        pageList.showPage({ pageId, bounds: getBoxBounds(box) })
      }),
    scaleSelection: (factor: number): void =>
      editSelection((selection, frame) => {
        const scale = clampSelectionScale(selection, frame, factor)
        const transform = createPivotTransform(getBoxCenter(selection.box), scale, 0)
        if (scale !== 1) transformSelection(selection, transform, frame)
      }),
    rotateSelection: (angle: number): void =>
      editSelection((selection, frame) => {
        const transform = createPivotTransform(getBoxCenter(selection.box), 1, angle)
        if (canRotateSelection(selection)) transformSelection(selection, transform, frame)
      }),
  }
})
