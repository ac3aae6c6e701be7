import { expect, test } from 'vitest'
import { getToolController } from '@/features/drawing/stores/toolController'
import { getListenPrompt } from '@/features/playback/stores/listenPrompt'
import { waitForDuration } from '../../../../dev/utils/waitForDuration'
import { createAudioTestSession } from '../../../../test/support/createAudioTestSession'
import { listIdeas } from './listIdeas'
import { playIdea } from './playIdea'

/** A running recording at 0:45, with ideas written at 0:10 and 0:40. */
async function recordTwoIdeas() {
  const audio = await createAudioTestSession()
  await audio.recordAudio(10_000)
  await audio.drawLine(100, 100)
  await audio.drawLine(150, 100)
  await audio.advanceTime(29_600)
  await audio.drawLine(100, 300)
  await audio.advanceTime(4800)
  const ideas = await listIdeas(audio.runtime, audio.session.noteId)
  return { ...audio, ideas, getStatus: () => audio.recorder.store.getState().status }
}

test('a tap on the marker written at 0:40 pauses the recording and plays from 0:40', async () => {
  const { session, engine, ideas, getStatus } = await recordTwoIdeas()
  expect(ideas.map(({ audioOffsetMs }) => audioOffsetMs)).toEqual([10_000, 40_000])
  await playIdea(session, ideas[1])

  expect(engine.playback.positionMs).toBe(40_000)
  expect(engine.isCapturing()).toBe(false)
  expect(getStatus()).toBe('paused')
})

test.each([
  { cause: 'playback reaches the end', endPlayback: (audio) => audio.advanceTime(4000) },
  { cause: 'playback is paused', endPlayback: (audio) => audio.player.pausePlayback() },
  { cause: 'the pen goes down', endPlayback: (audio) => audio.drawLine(100, 500) },
  {
    cause: 'the app becomes inactive',
    endPlayback: (audio) => audio.services.appLifecycle.setAppState('inactive'),
  },
  { cause: 'the note is closed', endPlayback: (audio) => audio.unbindAudio() },
  {
    cause: 'the user leaves the app',
    endPlayback: (audio) => audio.services.appLifecycle.setAppState('background'),
  },
])('the same recording resumes when $cause', async ({ endPlayback }) => {
  const audio = await recordTwoIdeas()
  await playIdea(audio.session, audio.ideas[1])
  await audio.advanceTime(1000)
  await endPlayback(audio)
  await audio.advanceTime(200)

  expect(audio.engine.playback).toBeNull()
  expect(audio.engine.isCapturing()).toBe(true)
  expect(await audio.listRecordings()).toMatchObject([{ state: 'recording' }])
})

test('the recording resumes if playback cannot start', async () => {
  const { session, engine, ideas, getStatus, advanceTime } = await recordTwoIdeas()
  engine.startPlayback = () => Promise.reject(new Error('The decoder rejected the file'))
  await playIdea(session, ideas[0])
  await advanceTime(200)
  expect(getStatus()).toBe('recording')
})

test('of two quick taps, the later marker plays and the recording stays paused', async () => {
  const { session, engine, ideas, getStatus, advanceTime } = await recordTwoIdeas()
  const { pauseRecording } = engine
  engine.pauseRecording = () => waitForDuration(50).then(pauseRecording)
  void playIdea(session, ideas[1])
  await advanceTime(20)
  void playIdea(session, ideas[0])
  await advanceTime(500)

  expect(engine.playback?.positionMs).toBe(10_000)
  expect(getStatus()).toBe('paused')
})

test('a pause that the user made outlasts playback and writing', async () => {
  const { session, recorder, ideas, getStatus, drawLine, advanceTime } = await recordTwoIdeas()
  await recorder.pauseRecording()
  await playIdea(session, ideas[1])
  await drawLine(100, 500)
  await advanceTime(10_000)
  expect(getStatus()).toBe('paused')
})

test('the Seek tool asks before it pauses a recording', async () => {
  const { session, engine, getStatus, drawLine } = await recordTwoIdeas()
  const prompt = getListenPrompt(session)
  getToolController(session).selectTool('seek')
  await drawLine(120, 300)
  prompt.dismissPrompt()
  expect(getStatus()).toBe('recording')
  expect(engine.playback).toBeNull()

  await drawLine(120, 300)
  await prompt.confirmPrompt()
  expect(getStatus()).toBe('paused')
  expect(engine.playback.positionMs).toBe(40_000)
})

test('the Seek tool plays the recording that the ink belongs to', async () => {
  const { session, recorder, engine, recordAudio, drawLine, listRecordings } =
    await recordTwoIdeas()
  await recorder.stopRecording()
  await recordAudio(2000)
  await recorder.stopRecording()
  getToolController(session).selectTool('seek')
  await drawLine(120, 100)

  const [firstRecording] = await listRecordings()
  expect(engine.playback).toMatchObject({ path: firstRecording.filePath, positionMs: 10_000 })
})
