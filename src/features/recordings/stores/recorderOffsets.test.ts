import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { createAudioTestSession } from '../../../../test/support/createAudioTestSession'
import { createAudioClock } from '../utils/createAudioClock'

async function listStrokeOffsets({ database }) {
  const rows = await database.query
    .selectFrom('strokes')
    .select('audio_offset_ms')
    .orderBy('id')
    .execute()
  return rows.map((row) => row.audio_offset_ms)
}

test('an offset excludes pauses, and is null outside a recording', async () => {
  const { runtime, recorder, recordAudio, advanceTime, drawLine } = await createAudioTestSession()
  await drawLine(100, 100)
  await recordAudio(30_000)
  await recorder.pauseRecording()
  await advanceTime(5000)
  await drawLine(100, 200)
  await advanceTime(4800)
  await recorder.resumeRecording()
  await advanceTime(1000)
  await drawLine(100, 300)
  await recorder.stopRecording()
  await drawLine(100, 400)

  expect(await listStrokeOffsets(runtime)).toEqual([null, 30_000, 31_000, null])
})

test('ink in another note gets no position', async () => {
  const { session, recorder, recordAudio } = await createAudioTestSession()
  await recordAudio(1000)
  expect(recorder.getAudioPosition(session.noteId + 1, performance.now())).toBeNull()
})

test('the last marker is accurate after 90 minutes, 20 pauses, clock drift and a wall clock change', async () => {
  const { runtime, engine, recorder, recordAudio, advanceTime, drawLine, listRecordings } =
    await createAudioTestSession()
  // Offsets from the monotonic clock alone would be 2.7 s off at the end.
  engine.clockRate = 0.9995
  engine.progressIntervalMs = 1000
  await recordAudio(0)
  for (let pauseIndex = 0; pauseIndex < 20; pauseIndex++) {
    await advanceTime(pauseIndex === 0 ? 71 * 60_000 : 60_000)
    await recorder.pauseRecording()
    if (pauseIndex === 10) vi.setSystemTime(Date.now() - 3_600_000)
    await advanceTime(7331)
    await recorder.resumeRecording()
  }
  await advanceTime(2500)
  const stroke = drawLine(100, 100)
  await recorder.stopRecording()
  await stroke

  const [{ durationMs }] = await listRecordings()
  const [offsetMs] = await listStrokeOffsets(runtime)
  expect(durationMs).toBeGreaterThan(89 * 60_000)
  expect(Math.abs(offsetMs - durationMs)).toBeLessThanOrEqual(100)
})

test('after any pauses and wall clock changes, the offset is the captured duration', async () => {
  const { runtime, session, recorder, unbindAudio, advanceTime } = await createAudioTestSession()
  unbindAudio()
  const step = fc.record({
    command: fc.constantFrom('pauseRecording', 'pauseForPlayback', 'resumeRecording'),
    durationMs: fc.integer({ min: 0, max: 2500 }),
    wallClockShiftMs: fc.integer({ min: -1e7, max: 1e7 }),
  })

  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    await recorder.stopRecording()
    await runtime.database.commitBatch([runtime.database.query.deleteFrom('recordings')])
    await recorder.startRecording(session.noteId)
    let capturedMs = 0
    let previousOffsetMs = 0
    for (const { command, durationMs, wallClockShiftMs } of steps) {
      await recorder[command]()
      vi.setSystemTime(Date.now() + wallClockShiftMs)
      await advanceTime(durationMs)
      if (command === 'resumeRecording') capturedMs += durationMs

      const { audioOffsetMs } = recorder.getAudioPosition(session.noteId, performance.now())
      // After a resume, the offset stays at the pause until the first report.
      const toleranceMs = command === 'resumeRecording' && durationMs < 100 ? 100 : 0
      expect(audioOffsetMs).toBeLessThanOrEqual(capturedMs)
      expect(audioOffsetMs).toBeGreaterThanOrEqual(
        Math.max(previousOffsetMs, capturedMs - toleranceMs)
      )
      previousOffsetMs = audioOffsetMs
    }
  })
  await fc.assert(property, { seed: 5, numRuns: 50 })
})

test('late reports do not move the audio clock once one undelayed report has arrived', () => {
  const delays = fc.array(fc.integer({ min: 0, max: 3000 }), { maxLength: 9 })
  const property = fc.property(delays, delays, (earlierDelaysMs, laterDelaysMs) => {
    const clock = createAudioClock()
    const delaysMs = [...earlierDelaysMs, 0, ...laterDelaysMs]
    delaysMs.forEach((delayMs, index) => clock.addReport(index * 100, 5000 + index * 100 + delayMs))
    expect(clock.getPositionMs(9000)).toBe(4000)
  })
  fc.assert(property, { seed: 5 })
})
