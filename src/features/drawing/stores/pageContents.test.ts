import { describe, expect, test } from 'vitest'
import { createStatement } from '@/database/statements'
import { decodeStrokePoints } from '@/ink/codec/strokeCodec'
import { closeNote } from '@/workflows/closeNote'
import { openNote } from '@/workflows/openNote'
import { createInkNote } from '../../../../test/fixtures/createInkNote'
import { generateInkDocument } from '../../../../test/fixtures/generateHandwriting'
import { createInkHarness } from '../../../../test/support/createInkHarness'
import { createInkTestSession } from '../../../../test/support/createInkTestSession'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { listNotices } from '../../../../test/support/listNotices'
import { getPageContents, MAX_IDLE_PAGE_COUNT } from './pageContents'

/** The page has not started loading. */
async function openHandwrittenNote(strokeCount) {
  const { runtime, services } = await createTestRuntime()
  const noteId = await createInkNote(runtime, generateInkDocument(strokeCount))
  const session = await openNote(runtime, { noteId })
  return { runtime, services, session, ink: createInkHarness(session) }
}

async function loadStrokesAfterRelaunch({ services, session }) {
  const { runtime } = await createTestRuntime(services)
  const [page] = await createInkHarness(
    await openNote(runtime, { noteId: session.noteId })
  ).loadPages()
  return page.strokes
}

async function fillPageCache(runtime) {
  for (let index = 0; index <= MAX_IDLE_PAGE_COUNT; index++) {
    await getPageContents(runtime).loadPage(runtime.database.allocateId('pages'))
  }
}

describe('saving', () => {
  test('a kill while the fourth stroke is being written leaves three complete strokes', async () => {
    const context = await createInkTestSession()
    const { ink, runtime, services } = context
    for (const y of [10, 20, 30]) ink.dragTool('pen', [10, y, 50, y, 90, y])
    await runtime.database.flushWrites()
    const { executeBatch } = services.sqlDatabase
    services.sqlDatabase.executeBatch = ([strokeWrite]) =>
      executeBatch([strokeWrite, createStatement('SELECT simulate_kill()')])
    ink.dragTool('pen', [10, 40, 50, 40, 90, 40])
    await runtime.database.flushWrites()
    services.sqlDatabase.executeBatch = executeBatch

    const strokes = await loadStrokesAfterRelaunch(context)
    expect(strokes.map((stroke) => decodeStrokePoints(stroke.points).x)).toEqual(
      Array(3).fill([10, 50, 90])
    )
  })

  test('leaving at once keeps every stroke, including one in progress', async () => {
    const context = await createInkTestSession()
    context.ink.dragTool('pen', [10, 10, 90, 10])
    context.ink.sendBatch('down', [10, 20, 90, 20])
    await closeNote(context.session)
    expect(await loadStrokesAfterRelaunch(context)).toHaveLength(2)
  })

  test('a stroke drawn before the page has loaded is kept once, above the stored ink', async () => {
    const context = await openHandwrittenNote(2000)
    context.ink.dragTool('highlighter', [10, 10, 90, 10])
    await closeNote(context.session)
    const [{ strokes }] = await context.ink.loadPages()
    expect(strokes).toHaveLength(2001)
    expect(strokes.at(-1).tool).toBe('highlighter')
    const storedStrokes = await loadStrokesAfterRelaunch(context)
    expect(storedStrokes.map(({ uuid }) => uuid)).toEqual(strokes.map(({ uuid }) => uuid))
  })

  test('on a full disk ink stays in memory, and is saved once there is space', async () => {
    const { ink, runtime, services, readStoredPages } = await createInkTestSession()
    ink.dragTool('pen', [10, 10, 90, 10])
    await runtime.database.flushWrites()
    services.disk.isFull = true
    ink.dragTool('pen', [10, 20, 90, 20])
    await fillPageCache(runtime)
    expect((await readStoredPages())[0].strokes).toHaveLength(1)
    expect(runtime.database.writeStatus.getState().failure).toBe('storageFull')
    expect(ink.getStrokes()).toHaveLength(2)

    services.disk.isFull = false
    expect(await readStoredPages()).toEqual([ink.getItems()])
    expect(getPageContents(runtime).hasUnsavedEdits(ink.getPageIds()[0])).toBe(false)
  })

  test('a stroke added to 20,000 writes one row, also after erase, undo and lasso', async () => {
    const { ink, runtime, services, session } = await openHandwrittenNote(20_000)
    await ink.loadPages()
    const executeSql = (sql) => services.sqlDatabase.executeStatement(createStatement(sql))
    await executeSql('CREATE TABLE stroke_writes (operation TEXT)')
    for (const operation of ['INSERT', 'UPDATE', 'DELETE']) {
      await executeSql(`CREATE TRIGGER log_${operation} AFTER ${operation} ON strokes
        BEGIN INSERT INTO stroke_writes VALUES ('${operation}'); END`)
    }
    async function countRowWrites(applyEdit) {
      applyEdit()
      await runtime.database.flushWrites()
      return (await executeSql('DELETE FROM stroke_writes RETURNING operation')).length
    }
    const drawStroke = () => ink.dragTool('pen', [300, 300, 340, 320])
    const eraseStrokes = () => ink.dragTool('eraser', [100, 100, 140, 100])
    function moveStrokes() {
      ink.selectRectangle(400, 400, 450, 450)
      ink.actions.moveSelection(30, 30)
    }

    expect(await countRowWrites(drawStroke)).toBe(1)
    for (const applyEdit of [eraseStrokes, session.history.undoCommand, moveStrokes]) {
      expect(await countRowWrites(applyEdit)).toSatisfy(
        (rowCount) => rowCount > 0 && rowCount < 100
      )
      expect(await countRowWrites(drawStroke)).toBe(1)
    }
  })
})

describe('loading', () => {
  test('undo works on a page that has left memory', async () => {
    const { ink, runtime, session, readStoredPages } = await createInkTestSession()
    ink.dragTool('pen', [10, 10, 90, 10])
    ink.dragTool('pen', [10, 100, 90, 100])
    const initialPages = await readStoredPages()
    ink.selectRectangle(0, 0, 100, 50)
    ink.actions.moveSelection(300, 300)
    await runtime.database.flushWrites()
    await fillPageCache(runtime)
    session.history.undoCommand()
    expect(getPageContents(runtime).getPage(ink.getPageIds()[0]).isLoaded).toBe(false)
    expect(await ink.loadPages()).toEqual(initialPages)
  })

  test('a failed read is shown, and the next attempt loads each stroke once', async () => {
    const { ink, runtime, services } = await openHandwrittenNote(1500)
    const { executeStatement } = services.sqlDatabase
    services.sqlDatabase.executeStatement = (statement) =>
      statement.parameters[1] > 0
        ? Promise.reject(new Error('disk I/O error'))
        : executeStatement(statement)
    await expect(ink.loadPages()).rejects.toThrow('disk I/O error')
    expect(listNotices(runtime)).toMatchObject([{ message: "Couldn't load this page" }])
    services.sqlDatabase.executeStatement = executeStatement
    expect((await ink.loadPages())[0].strokes).toHaveLength(1500)
  })

  test('damaged strokes leave the rest of their page readable and editable', async () => {
    const context = await openHandwrittenNote(30)
    const { ink, runtime } = context
    await runtime.database.commitBatch([
      createStatement("UPDATE strokes SET points = x'' WHERE id = 1"),
      createStatement("UPDATE strokes SET points = x'01ffffffffff' WHERE id = 2"),
      createStatement('UPDATE strokes SET points = substr(points, 1, 12) WHERE id = 3'),
    ])
    const countReadableStrokes = (strokes) =>
      strokes.filter(({ points }) => decodeStrokePoints(points)).length
    expect(countReadableStrokes((await ink.loadPages())[0].strokes)).toBe(27)
    ink.dragTool('seek', [30, 35])
    ink.actions.selectAllItems()
    ink.actions.moveSelection(5, 5)
    ink.actions.scaleSelection(0.9)
    await runtime.database.flushWrites()
    expect(countReadableStrokes(await loadStrokesAfterRelaunch(context))).toBe(27)
    ink.dragTool('eraser', [0, 40, 820, 40], { zoom: 0.2 })
    expect(ink.getStrokes()).toEqual([])
    expect(listNotices(runtime).filter(({ tone }) => tone === 'error')).toEqual([])
  })
})
