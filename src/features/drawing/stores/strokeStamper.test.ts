import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { listIdeas } from '@/features/ideas/api/listIdeas'
import { getPlayer } from '@/features/playback/stores/player'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getSettings } from '@/features/settings/stores/settings'
import { deleteLoadedPage } from '@/workflows/deleteLoadedPage'
import { createInkTestSession } from '../../../../test/support/createInkTestSession'
import { getPageContents } from './pageContents'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

async function createRecordingSession(pageCount = 1) {
  const context = await createInkTestSession(pageCount)
  const { runtime, session, ink } = context
  const recorder = getRecorder(runtime)
  await recorder.startRecording(session.noteId)
  const seeks = []
  ink.controller.subscribeToSeeks((position) => seeks.push(position))
  return {
    ...context,
    recorder,
    seeks,
    recordingId: recorder.store.getState().openRecording.id,
    getIdeaStarts: () => ink.getStrokes().map((stroke) => stroke.isIdeaStart),
    /** Waits `pauseMs`, then draws a horizontal line in 10 ms. */
    async drawLine(y, pauseMs) {
      await vi.advanceTimersByTimeAsync(pauseMs)
      ink.dragTool('pen', [100, y, 200, y])
      await vi.advanceTimersByTimeAsync(10)
    },
  }
}

describe('ideas', () => {
  test('the first stroke, and one more than 1.5 s after pen-up, start an idea', async () => {
    const { ink, drawLine, getIdeaStarts } = await createRecordingSession()
    for (const pauseMs of [200, 1500, 1501]) await drawLine(100, pauseMs)
    expect(getIdeaStarts()).toEqual([true, false, true])
    expect(ink.getStrokes().map((stroke) => stroke.audioOffsetMs)).toEqual([200, 1710, 3221])
  })

  test('the offset is taken at pen-down, and a new recording starts a new idea', async () => {
    const { ink, session, recorder, recordingId, drawLine } = await createRecordingSession()
    await vi.advanceTimersByTimeAsync(1000)
    ink.sendBatch('down', [10, 10])
    await recorder.stopRecording()
    ink.sendBatch('up', [20, 20])
    await drawLine(100, 100)
    await recorder.startRecording(session.noteId)
    await drawLine(200, 100)
    expect(ink.getStrokes()).toMatchObject([
      { recordingId, audioOffsetMs: 1000, isIdeaStart: true },
      { recordingId: null, audioOffsetMs: null, isIdeaStart: false },
      { recordingId: recordingId + 1, audioOffsetMs: 100, isIdeaStart: true },
    ])
  })

  test('erasing a first stroke reassigns its marker, and undo restores order and offsets', async () => {
    const { ink, session, drawLine, readStoredPages } = await createRecordingSession()
    await drawLine(100, 1000)
    await drawLine(200, 300)
    const initialPages = await readStoredPages()
    ink.dragTool('eraser', [150, 100])
    expect((await readStoredPages())[0].strokes).toMatchObject([
      { audioOffsetMs: 1310, isIdeaStart: true },
    ])
    session.history.undoCommand()
    expect(await readStoredPages()).toEqual(initialPages)
    expect([ink.getItems()]).toEqual(initialPages)
  })

  test('pieces keep their offsets, and the earliest has the marker', async () => {
    const { ink, runtime, drawLine } = await createRecordingSession()
    await drawLine(100, 1000)
    getSettings(runtime).updateSettings({ eraserMode: 'partial' })
    ink.dragTool('eraser', [151, 100])
    expect(ink.getStrokes()).toMatchObject([
      { audioOffsetMs: 1000, isIdeaStart: true },
      { audioOffsetMs: 1006, isIdeaStart: false },
    ])
  })

  test('a stroke that follows an undone or cancelled first stroke starts the idea', async () => {
    const { ink, session, drawLine, getIdeaStarts } = await createRecordingSession()
    await drawLine(100, 1000)
    session.history.undoCommand()
    await drawLine(100, 300)
    await vi.advanceTimersByTimeAsync(2000)
    ink.sendBatch('down', [10, 10])
    ink.sendBatch('cancel', [])
    await drawLine(200, 100)
    expect(getIdeaStarts()).toEqual([true, true])
  })

  test('a stroke starts the idea if the page with its first stroke was just deleted', async () => {
    const { ink, session, drawLine, getIdeaStarts } = await createRecordingSession()
    await drawLine(100, 1000)
    await deleteLoadedPage(session, ink.getPageIds()[0])
    await drawLine(100, 300)
    expect(getIdeaStarts()).toEqual([true])
  })

  test('deleting a page reassigns its marker to an unloaded page that continues the idea', async () => {
    const { ink, runtime, session, drawLine, readStoredPages } = await createRecordingSession(2)
    await drawLine(100, 1000)
    await drawLine(200, 2000)
    await drawLine(1300, 300)
    await drawLine(1400, 300)
    const [firstPageId, secondPageId] = ink.getPageIds()
    const initialPages = await readStoredPages()
    getPageContents(runtime).forgetPage(secondPageId)
    const executeBatch = vi.spyOn(runtime.services.sqlDatabase, 'executeBatch')

    await deleteLoadedPage(session, firstPageId)
    const remainingPages = await readStoredPages()
    expect(await listIdeas(runtime, session.noteId)).toMatchObject([
      { pageId: secondPageId, audioOffsetMs: 3320 },
    ])
    session.history.undoCommand()
    expect(await readStoredPages()).toEqual(initialPages)
    expect(await ink.loadPages()).toEqual(initialPages)
    session.history.redoCommand()
    expect(await readStoredPages()).toEqual(remainingPages)
    // One batch for each step, so a kill cannot separate the marker from the deletion.
    expect(executeBatch).toHaveBeenCalledTimes(3)
  })

  test('a duplicate adds no marker', async () => {
    const { ink, drawLine, getIdeaStarts } = await createRecordingSession()
    await drawLine(100, 1000)
    ink.actions.selectAllItems()
    ink.actions.duplicateSelection()
    expect(getIdeaStarts()).toEqual([true, false])
  })
})

describe('Seek', () => {
  test('ink dragged from page 2 to page 1 is stored there and still seeks', async () => {
    const { ink, recordingId, seeks, drawLine, readStoredPages } = await createRecordingSession(2)
    await drawLine(1300, 4000)
    ink.selectRectangle(50, 1250, 250, 1350)
    ink.dragTool('lasso', [150, 1300, 150, 1000])
    const position = { recordingId, audioOffsetMs: 4000 }
    expect(await readStoredPages()).toMatchObject([
      { strokes: [{ ...position, minY: 998, isIdeaStart: true }] },
      { strokes: [] },
    ])
    ink.dragTool('seek', [150, 1010])
    expect(seeks).toEqual([position])
  })

  test('a tap prefers ink with audio, explains ink without it, and a drag does nothing', async () => {
    const { ink, recorder, seeks, drawLine, getNotices } = await createRecordingSession()
    await drawLine(100, 1000)
    await recorder.stopRecording()
    await drawLine(110, 0)
    await drawLine(500, 0)
    ink.dragTool('seek', [150, 110])
    ink.dragTool('seek', [150, 100, 190, 100])
    ink.dragTool('seek', [150, 500])
    expect(seeks).toMatchObject([{ audioOffsetMs: 1000 }])
    expect(getNotices().at(-1).message).toContain('no audio')
  })
})

test('the eraser ignores ink that Replay has not drawn yet', async () => {
  const { ink, runtime, recorder, recordingId, drawLine } = await createRecordingSession()
  await drawLine(100, 1000)
  await drawLine(200, 4000)
  await recorder.stopRecording()
  await getPlayer(runtime).seekTo({ recordingId, audioOffsetMs: 2000 })
  getPlayer(runtime).setReplayEnabled(true)
  ink.dragTool('eraser', [150, 0, 150, 300])
  expect(ink.getStrokes()).toMatchObject([{ audioOffsetMs: 5010 }])
})

test('undo after a recording was deleted restores its ink without audio', async () => {
  const { ink, runtime, session, recorder, recordingId, drawLine, readStoredPages } =
    await createRecordingSession()
  await drawLine(100, 1000)
  await drawLine(200, 2000)
  await recorder.stopRecording()
  ink.dragTool('eraser', [150, 100])
  await runtime.database.commitBatch(
    [runtime.database.query.deleteFrom('recordings').where('id', '=', recordingId)],
    { topics: ['recordings'] }
  )
  await vi.advanceTimersByTimeAsync(0)
  session.history.undoCommand()

  const noAudio = { recordingId: null, audioOffsetMs: null, isIdeaStart: false }
  expect(ink.getStrokes()).toMatchObject([noAudio, noAudio])
  expect(await readStoredPages()).toEqual([ink.getItems()])
})

test('ink loses its link when its recording is discarded for having no audio', async () => {
  const { ink, recorder } = await createRecordingSession()
  ink.dragTool('pen', [10, 10])
  await recorder.stopRecording()
  await vi.advanceTimersByTimeAsync(0)
  expect(ink.getStrokes()).toMatchObject([{ recordingId: null, isIdeaStart: false }])
})
