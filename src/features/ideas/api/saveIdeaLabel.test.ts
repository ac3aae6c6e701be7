import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { getToolController } from '@/features/drawing/stores/toolController'
import { StorageFullError } from '@/services/StorageFullError'
import { createAudioTestSession } from '../../../../test/support/createAudioTestSession'
import { listNotices } from '../../../../test/support/listNotices'
import { getLabelEditor } from '../stores/labelEditor'
import { listIdeas } from './listIdeas'
import { saveIdeaLabel } from './saveIdeaLabel'

/** A running recording with one idea of two strokes, at 2,000 and 2,200 ms. */
async function recordOneIdea() {
  const audio = await createAudioTestSession()
  const { runtime, session } = audio
  await audio.recordAudio(2000)
  await audio.drawLine(100, 100)
  await audio.drawLine(300, 100)
  return {
    ...audio,
    labelEditor: getLabelEditor(session),
    listIdeas: () => listIdeas(runtime, session.noteId),
    async listIndexedLabels() {
      const query = sql`SELECT tokens FROM search_entries WHERE label_id IS NOT NULL`
      return (await query.execute(runtime.database.query)).rows.map(({ tokens }) => tokens)
    },
  }
}

test('a label gets the time at which it was asked for, during or after the recording', async () => {
  const { session, recorder, player, labelEditor, advanceTime, listIdeas } = await recordOneIdea()
  await advanceTime(2600)
  labelEditor.addLabel()
  await advanceTime(8000)
  await recorder.stopRecording()
  await saveIdeaLabel(session, labelEditor.store.getState().target, 'During')
  await advanceTime(0)
  await player.seekToOffset(1000.4)
  labelEditor.addLabel()
  await saveIdeaLabel(session, labelEditor.store.getState().target, 'After')

  expect(await listIdeas()).toMatchObject([
    { audioOffsetMs: 1000, label: 'After', ideaIndex: null },
    { audioOffsetMs: 2000, label: null, ideaIndex: 0 },
    { audioOffsetMs: 5000, label: 'During', ideaIndex: null },
  ])
})

test('adding, editing, removing and restoring a label keep the search index consistent', async () => {
  const { runtime, session, labelEditor, advanceTime, listIdeas, listIndexedLabels } =
    await recordOneIdea()
  await saveIdeaLabel(session, (await listIdeas())[0], 'Budget')
  expect(await listIndexedLabels()).toEqual(['budget'])

  await saveIdeaLabel(session, (await listIdeas())[0], '  "Hiring"\n\\ plan 🙂 ')
  expect(await listIdeas()).toMatchObject([{ label: '"Hiring" \\ plan 🙂' }])
  expect(await listIndexedLabels()).toEqual([expect.stringMatching(/^hiring plan/)])

  await labelEditor.removeLabel((await listIdeas())[0])
  expect(await listIdeas()).toMatchObject([{ label: null, audioOffsetMs: 2000 }])
  expect(await listIndexedLabels()).toEqual([])

  listNotices(runtime)[0].action.onPress()
  await advanceTime(0)
  expect(await listIdeas()).toMatchObject([{ label: '"Hiring" \\ plan 🙂' }])
  expect(await listIndexedLabels()).toHaveLength(1)
})

test('a label follows its idea when the first stroke is erased, and outlives all of its ink', async () => {
  const { session, drawLine, listIdeas } = await recordOneIdea()
  await saveIdeaLabel(session, (await listIdeas())[0], 'Budget')
  getToolController(session).selectTool('eraser')
  await drawLine(100, 100)
  expect(await listIdeas()).toMatchObject([{ label: 'Budget', audioOffsetMs: 2200, ideaIndex: 0 }])
  await drawLine(300, 100)
  expect(await listIdeas()).toMatchObject([
    { label: 'Budget', audioOffsetMs: 2000, ideaIndex: null },
  ])
})

test('on a full disk, saving rejects so that the dialog keeps the text', async () => {
  const { session, services, listIdeas } = await recordOneIdea()
  const [idea] = await listIdeas()
  services.disk.isFull = true
  await expect(saveIdeaLabel(session, idea, 'Budget')).rejects.toThrow(StorageFullError)
})
