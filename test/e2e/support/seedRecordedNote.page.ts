import { createNote } from '@/features/notes/api/createNote'
import { listPages } from '@/features/pages/api/listPages'
import { buildPageInserts } from '@/features/pages/api/pageStatements'
import { addPageChangeEvent } from '@/features/recordings/api/pageChangeEvents'
import type { Runtime } from '@/runtime/Runtime'
import { splitIntoChunks } from '@/utils/splitIntoChunks'
import { createWavBlob, SAMPLE_RATE_HZ } from '../../../dev/audio/wavFormat'
import { writeInkStrokes } from '../../fixtures/createInkNote'
import { generateHandwriting } from '../../fixtures/generateHandwriting'
import { insertRecording } from '../../fixtures/insertRecording'

const IDEA_TEXTS = ['Budget', 'Hiring', 'Q3 risk', 'Costs', 'Goals', 'Next']
const PAGE_IDEA_COUNT = 16
const LINE_HEIGHT = 64

export interface RecordedNoteInput {
  durationSeconds: number
  /** The first idea starts after one interval. Each needs about 4 s, with the pause after it. */
  ideaIntervalMs: number
}

async function insertSilentRecording(runtime: Runtime, noteId: number, durationSeconds: number) {
  const second = new Blob([new Int16Array(SAMPLE_RATE_HZ)])
  const audio = createWavBlob(new Blob(Array(durationSeconds).fill(second)))
  return insertRecording(runtime, noteId, new Uint8Array(await audio.arrayBuffer()), {
    duration_ms: durationSeconds * 1000,
    transcript_state: 'done',
  })
}

/** Creates a note with one recording and evenly timed handwritten ideas, and returns its ids. */
export default async function seedRecordedNote(
  runtime: Runtime,
  { durationSeconds, ideaIntervalMs }: RecordedNoteInput
) {
  const noteId = await createNote(runtime)
  const recordingId = await insertSilentRecording(runtime, noteId, durationSeconds)
  const ideaCount = Math.floor((durationSeconds * 1000) / ideaIntervalMs) - 1
  const offsetsMs = Array.from({ length: ideaCount }, (_, index) => (index + 1) * ideaIntervalMs)
  const [firstPage] = await listPages(runtime, noteId)
  const lines = Array.from({ length: PAGE_IDEA_COUNT }, (_, index) =>
    generateHandwriting(IDEA_TEXTS[index % IDEA_TEXTS.length], {
      x: 60,
      y: (index + 1.5) * LINE_HEIGHT,
    })
  )

  for (const [pageIndex, pageOffsetsMs] of splitIntoChunks(offsetsMs, PAGE_IDEA_COUNT).entries()) {
    const pageId = pageIndex === 0 ? firstPage.id : runtime.database.allocateId('pages')
    if (pageIndex > 0) {
      await runtime.database.commitBatch(
        buildPageInserts([{ ...firstPage, id: pageId }], pageIndex)
      )
    }
    const audioOffsetMs = pageIndex === 0 ? 0 : pageOffsetsMs[0] - 500
    addPageChangeEvent(runtime, pageId, { recordingId, audioOffsetMs })
    const strokes = pageOffsetsMs.flatMap((startTimeMs, index) =>
      lines[index].map((stroke) => ({
        ...stroke,
        points: stroke.points.map((sample) => sample.with(3, sample[3] + startTimeMs)),
      }))
    )
    await writeInkStrokes(runtime, { noteId, pageId, recordingId }, strokes)
  }
  return { noteId, recordingId }
}
