import { importPdf } from '@/features/documents/api/importPdf'
import { createNotebook } from '@/features/notebooks/api/createNotebook'
import { createNote } from '@/features/notes/api/createNote'
import { renameNote } from '@/features/notes/api/renameNote'
import { listPages } from '@/features/pages/api/listPages'
import type { Runtime } from '@/runtime/Runtime'
import { createTemporaryPath } from '@/services/temporaryFiles'
import { closeNote } from '@/workflows/closeNote'
import { openNote } from '@/workflows/openNote'
import { writeInkStrokes } from '../../test/fixtures/createInkNote'
import type { InkDocumentStroke } from '../../test/fixtures/InkDocument'
import { getPcmDurationMs } from '../audio/wavFormat'
import { addRecording } from './addRecording'
import { createSampleDeck } from './createSampleDeck'
import { writeSections, writeSlideAnnotation, writeTalkNotes } from './sampleInk'
import { loadSampleTalkSamples } from './sampleTalk'

const LECTURES = [
  [
    { heading: 'Cell respiration', body: 'glucose + oxygen → energy' },
    { heading: '1. Glycolysis', body: 'In the cytoplasm, no oxygen needed\n→ 2 ATP' },
    { heading: '2. Krebs cycle', body: 'In the mitochondria\nLoads the electron carriers' },
    { heading: '3. Electron transport', body: 'The gradient drives the enzyme\nlike a turbine' },
  ],
  [
    { heading: 'Photosynthesis', body: 'light + water + CO2 → sugar' },
    { heading: 'Light reactions', body: 'Split water, release oxygen' },
    { heading: 'Calvin cycle', body: 'Fixes carbon in the stroma\nWhy is rubisco so slow?' },
  ],
]

async function createTitledNote(
  runtime: Runtime,
  notebookId: number,
  title: string
): Promise<number> {
  const noteId = await createNote(runtime, notebookId)
  await renameNote(runtime, noteId, title)
  return noteId
}

async function writeFirstPage(
  runtime: Runtime,
  target: { noteId: number; recordingId?: number },
  strokes: InkDocumentStroke[]
): Promise<void> {
  const [page] = await listPages(runtime, target.noteId)
  await writeInkStrokes(runtime, { ...target, pageId: page.id }, strokes)
}

async function createDeckNote(runtime: Runtime, notebookId: number): Promise<void> {
  const noteId = await createTitledNote(runtime, notebookId, 'Architect’s slides')
  const sourcePath = createTemporaryPath()
  await runtime.services.fileStore.writeBytes(sourcePath, await createSampleDeck())
  const session = await openNote(runtime, { noteId })
  await importPdf(session, sourcePath).finally(() => closeNote(session))
  await writeFirstPage(runtime, { noteId }, writeSlideAnnotation())
}

async function createTalkNote(runtime: Runtime, notebookId: number): Promise<void> {
  const noteId = await createTitledNote(runtime, notebookId, 'Library planning')
  const pcm = new Blob([await loadSampleTalkSamples()])
  const recordingId = await addRecording(runtime, noteId, pcm)
  await writeFirstPage(runtime, { noteId, recordingId }, writeTalkNotes(getPcmDurationMs(pcm)))
}

export async function createSampleNotes(runtime: Runtime): Promise<void> {
  const biologyId = await createNotebook(runtime, 'Biology')
  for (const sections of LECTURES) {
    const noteId = await createTitledNote(runtime, biologyId, sections[0].heading)
    await writeFirstPage(runtime, { noteId }, writeSections(sections).flat())
  }
  const meetingsId = await createNotebook(runtime, 'Meetings')
  await createDeckNote(runtime, meetingsId)
  await createTalkNote(runtime, meetingsId)
}
