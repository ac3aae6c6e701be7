import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { addPage, movePage } from '@/features/pages/commands/editPageList'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getSettings } from '@/features/settings/stores/settings'
import { getIdeaKey } from '@/ink/model/createIdeaIndex'
import { deleteLoadedPage } from '@/workflows/deleteLoadedPage'
import { insertPicture } from '@/workflows/insertPicture'
import { createPicture } from '../../../../test/fixtures/createPicture'
import { createInkTestSession } from '../../../../test/support/createInkTestSession'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

/** Around the gap between the first two pages, so that gestures often meet and cross it. */
const pathArbitrary = fc
  .array(fc.tuple(fc.nat(200), fc.integer({ min: 1040, max: 1260 })), {
    minLength: 1,
    maxLength: 5,
  })
  .map((positions) => positions.flat())

function createSelectionAction(editSelection) {
  return ({ ink }, input) => {
    ink.selectRectangle(-50, 900, 100 + input.path[0], 1400)
    if (!ink.getSelection()) ink.actions.selectAllItems()
    editSelection(ink, input)
  }
}

const ACTIONS = {
  drawWithPen: ({ ink }, { path }) => ink.dragTool('pen', path),
  drawWithHighlighter: ({ ink }, { path }) => ink.dragTool('highlighter', path),
  advanceTime: () => vi.advanceTimersByTimeAsync(1600),
  eraseInk({ ink, runtime }, { path, value }) {
    getSettings(runtime).updateSettings({ eraserMode: value % 3 ? 'partial' : 'stroke' })
    ink.dragTool('eraser', path)
  },
  undoWhileErasing({ ink, session }, { path }) {
    ink.sendBatch('down', path, { isEraser: true })
    session.history.undoCommand()
    ink.sendBatch('up', path.slice(-2))
  },
  dragSelection: createSelectionAction((ink, { path }) => ink.dragTool('lasso', path)),
  scaleSelection: createSelectionAction((ink, { value }) =>
    ink.actions.scaleSelection(0.3 + value / 7)
  ),
  rotateSelection: createSelectionAction((ink, { value }) => ink.actions.rotateSelection(value)),
  recolorSelection: createSelectionAction((ink) => ink.actions.recolorSelection('pen', '#DC2626')),
  duplicateSelection: createSelectionAction((ink) => ink.actions.duplicateSelection()),
  deleteSelection: createSelectionAction((ink) => ink.actions.deleteSelection()),
  moveSelectionToPage: createSelectionAction((ink, { value }) =>
    ink.actions.moveSelectionToPage(value % 2 ? 1 : -1)
  ),
  insertPicture: ({ session }) => insertPicture(session),
  addPage: ({ session }) => addPage(session, 'grid'),
  movePage: ({ ink, session }, { value }) => movePage(session, 0, value % ink.getPageIds().length),
  deletePage: ({ ink, session }, { value }) =>
    deleteLoadedPage(session, ink.getPageIds().at(value % ink.getPageIds().length)),
  undoCommand: ({ session }) => session.history.undoCommand(),
  redoCommand: ({ session }) => session.history.redoCommand(),
}

const actionArbitrary = fc.record({
  name: fc.oneof(
    { weight: 1, arbitrary: fc.constant('drawWithPen') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) }
  ),
  path: pathArbitrary,
  value: fc.nat(12),
})

/** Deleting a page deletes its markers, even if their ideas continue on another page. */
function expectOneStartForEachIdea(pages, canLackStart) {
  const strokes = pages.flatMap((page) => page.strokes)
  const startKeys = strokes.filter((stroke) => stroke.isIdeaStart).map(getIdeaKey)
  const expectedKeys = new Set(canLackStart ? startKeys : strokes.map(getIdeaKey))
  expect(startKeys.sort()).toEqual([...expectedKeys].sort())
}

test('any edit sequence reloads to the state in memory, undoes to the start, and redoes to the end', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
    async (actions) => {
      const context = await createInkTestSession()
      const { ink, runtime, services, session, readStoredPages, getNotices } = context
      services.filePicker.nextFile = { fileName: 'photo.jpg', bytes: createPicture() }
      await getRecorder(runtime).startRecording(session.noteId)

      async function readVerifiedState() {
        const pages = await ink.loadPages()
        expect(await readStoredPages()).toEqual(pages)
        expectOneStartForEachIdea(
          pages,
          actions.some(({ name }) => name === 'deletePage')
        )
        return { pageIds: ink.getPageIds(), pages }
      }

      const initialState = await readVerifiedState()
      let finalState = initialState
      for (const action of actions) {
        await ACTIONS[action.name](context, action)
        finalState = await readVerifiedState()
      }
      await ACTIONS.advanceTime()
      await getRecorder(runtime).stopRecording()

      let undoCount = 0
      for (; session.history.store.getState().canUndo; undoCount++) session.history.undoCommand()
      expect(await readVerifiedState()).toEqual(initialState)
      for (; undoCount > 0; undoCount--) session.history.redoCommand()
      expect(await readVerifiedState()).toEqual(finalState)
      expect(getNotices().filter(({ tone }) => tone === 'error')).toEqual([])
    }
  )
  await fc.assert(property, { seed: 1, numRuns: Number(process.env.EDIT_RUN_COUNT ?? 40) })
})
