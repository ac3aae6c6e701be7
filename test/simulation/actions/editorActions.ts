import { expect } from 'vitest'
import { getPageSnapshots } from '@/features/canvas/stores/pageSnapshots'
import { setWritingMargin } from '@/features/documents/api/setWritingMargin'
import { getWritingMarginWidth, hasWritingMargin } from '@/features/documents/utils/writingMargin'
import { exportPdf } from '@/features/exports/pdf/exportPdf'
import { addPage, movePage } from '@/features/pages/commands/editPageList'
import { findPageIndex, getPageList } from '@/features/pages/stores/pageList'
import { getSettings } from '@/features/settings/stores/settings'
import { decodeStrokePoints } from '@/ink/codec/strokeCodec'
import { getPageLayout } from '@/ink/layout/pageLayout'
import { closeNote } from '@/workflows/closeNote'
import { deleteLoadedPage } from '@/workflows/deleteLoadedPage'
import { insertPicture } from '@/workflows/insertPicture'
import { createOperationRunner, getPages, importPdfBytes } from '../../support/noteEditing'
import { PICTURE, SLIDE_DECK, SLIDE_SIZES } from '../inputs'
import { describePaper } from '../model/readStoredLibrary'
import type { ActionTable } from './ActionTable'

function getCurrentFrame(session) {
  const { pages, currentPageId } = getPageList(session).store.getState()
  return getPageLayout(pages).framesByPageId.get(currentPageId)
}

/** Paths share a small area of the current page, so that the eraser and the lasso hit ink. */
function createPath({ random, editor }, pointCount: number) {
  const { x, y } = getCurrentFrame(editor.session)
  return Array.from({ length: pointCount }, (_, index) => [
    Math.round(x) + 40 + 60 * index + random.getInteger(0, 40),
    Math.round(y) + random.getInteger(40, 300),
  ]).flat()
}

/** An import replaces a sole empty page, or inserts after the current one. */
function predictImportedPages({ session, model }) {
  const { pages, currentPageId } = getPageList(session).store.getState()
  const slides = SLIDE_SIZES.map((size, index) => {
    const marginWidth = hasWritingMargin(pages) ? getWritingMarginWidth(size) : 0
    const paper = describePaper({ background: 'pdf', ...size, marginWidth }, index + 1)
    return { paper, items: [] }
  })
  const shownPages = model.getPages()
  const insertion = shownPages.toSpliced(findPageIndex(pages, currentPageId) + 1, 0, ...slides)
  const isEmpty = shownPages.length === 1 && shownPages[0].items.size === 0
  return isEmpty ? [insertion, slides] : [insertion]
}

/** The system copies a picked file after its picker has closed, so the user can act meanwhile. */
async function runPicker({ app }, operation) {
  if (app.hasPendingPick) return
  app.hasPendingPick = true
  await operation()
  app.hasPendingPick = false
}

export const EDITOR_ACTIONS: ActionTable = {
  drawStroke: {
    weight: 20,
    run(context) {
      const { ink, session } = context.editor
      const frame = getCurrentFrame(session)
      const path = createPath(context, context.random.getInteger(1, 5))
      ink.controller.clearSelection()
      ink.dragTool(context.random.pickElement(['pen', 'highlighter']), path)
      const stroke = ink.getStrokes(ink.getPageIds().indexOf(frame.page.id)).at(-1)
      const { x, y } = decodeStrokePoints(stroke.points)
      expect([x.at(-1) + frame.x, y.at(-1) + frame.y], 'end of new stroke').toEqual(path.slice(-2))
    },
  },
  startStroke: {
    weight: 1,
    run(context) {
      const { ink } = context.editor
      ink.controller.clearSelection()
      ink.controller.selectTool('pen')
      ink.sendBatch('down', createPath(context, 3))
    },
  },
  eraseInk: {
    weight: 4,
    run(context) {
      const eraserMode = context.random.pickElement(['stroke', 'partial'])
      getSettings(context.runtime).updateSettings({ eraserMode })
      context.editor.ink.dragTool('eraser', createPath(context, 2))
    },
  },
  editSelection: {
    weight: 5,
    run({ editor: { ink, session }, random }) {
      const { x, y } = getCurrentFrame(session)
      if (random.getBoolean()) ink.actions.selectAllItems()
      else ink.selectRectangle(x + 10, y + 10, x + 400, y + random.getInteger(150, 350))
      random.pickElement([
        () => ink.dragTool('lasso', [x + 120, y + 170, x + 150, y + 190]),
        () => ink.actions.moveSelection(8, -8),
        () => ink.actions.moveSelectionToPage(random.pickElement([-1, 1])),
        () => ink.actions.scaleSelection(random.pickElement([0.8, 1.25])),
        () => ink.actions.rotateSelection(Math.PI / 2),
        () => ink.actions.recolorSelection('pen', '#DC2626'),
        ink.actions.duplicateSelection,
        ink.actions.deleteSelection,
      ])()
    },
  },
  undoEdits: {
    weight: 6,
    run({ editor, random }) {
      for (let count = random.getInteger(1, 3); count > 0; count--) editor.model.runHistoryStep(-1)
      if (random.getBoolean(0.3)) editor.model.runHistoryStep(1)
    },
  },
  redoEdit: { weight: 3, run: ({ editor }) => editor.model.runHistoryStep(1) },
  addPage: {
    weight: 3,
    run: ({ editor, random }) => addPage(editor.session, random.pickElement(['grid', 'blank'])),
  },
  deletePage: {
    weight: 3,
    run: ({ editor, random }) =>
      deleteLoadedPage(editor.session, random.pickElement(editor.ink.getPageIds())),
  },
  movePage: {
    weight: 2,
    run({ editor: { session }, random }) {
      const lastIndex = getPages(session).length - 1
      movePage(session, random.getInteger(0, lastIndex), random.getInteger(0, lastIndex))
    },
  },
  showPage: {
    weight: 3,
    run: ({ editor, random }) =>
      getPageList(editor.session).showPage({ pageId: random.pickElement(editor.ink.getPageIds()) }),
  },
  showThumbnail: {
    weight: 0.2,
    run({ editor: { session }, runtime }) {
      const { page } = getCurrentFrame(session)
      const unsubscribe = getPageSnapshots(runtime).subscribeToSnapshot(page, (path) => {
        if (path) unsubscribe()
      })
      session.onClose(unsubscribe)
    },
  },
  setMargin: {
    weight: 1,
    run: ({ editor, random }) => setWritingMargin(editor.session, random.getBoolean()),
  },
  insertPicture: {
    weight: 3,
    run: (context) =>
      runPicker(context, () => {
        context.runtime.services.filePicker.nextFile = { fileName: 'Photo.jpg', bytes: PICTURE }
        return insertPicture(context.editor.session)
      }),
  },
  importDocument: {
    weight: 2,
    run(context) {
      const { app, editor } = context
      const runOperation = (title, operation) => {
        async function runImport() {
          await createOperationRunner()(title, operation)
          // An untitled note then takes the name of the file.
          context.model.allowValue(`title ${editor.session.noteId}`, 'Slides')
        }
        // The progress dialog belongs to the Editor, so it blocks the user only while that is open.
        if (app.editor !== editor) return runImport()
        return app.blockUserDuring(
          editor.model.allowPagesDuring(() => predictImportedPages(editor), runImport)
        )
      }
      return runPicker(context, () => importPdfBytes(editor.session, SLIDE_DECK, runOperation))
    },
  },
  exportPdf: {
    weight: 0.3,
    isBlocking: true,
    run: ({ editor }) => exportPdf(editor.session, createOperationRunner()),
  },
  closeNote: {
    weight: 5,
    run({ app, editor }) {
      app.editor = null
      editor.unbindAudio()
      return closeNote(editor.session)
    },
  },
}
