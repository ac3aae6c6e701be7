import {
  TextReader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  TextWriter,
} from '@zip.js/zip.js'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readNoteContent } from '@/features/backups/api/readNoteContent'
import { CHUNK_ROW_COUNT } from '@/features/backups/format/tableFormats'
import { createNotebook } from '@/features/notebooks/api/createNotebook'
import { renameNote } from '@/features/notes/api/renameNote'
import { searchLibrary } from '@/features/search/api/searchLibrary'
import { parseQuery } from '@/features/search/utils/parseQuery'
import { getSettings } from '@/features/settings/stores/settings'
import { CancellationError } from '@/utils/cancellation'
import { createPopulatedNote } from '../../test/fixtures/createPopulatedNote'
import { restoreFromBytes, saveBackup } from '../../test/support/backupOperations'
import { createTestRuntime } from '../../test/support/createTestRuntime'
import { dumpLibrary } from '../../test/support/dumpLibrary'
import { runStartupRecovery } from './runStartupRecovery'

async function createLibrary() {
  const app = await createTestRuntime()
  const noteIds = [
    await createPopulatedNote(app.runtime),
    await createPopulatedNote(app.runtime, { title: 'Budget' }),
  ]
  return { ...app, noteIds }
}

async function listMatches({ database }, text) {
  const { groups } = await searchLibrary(database, parseQuery(text))
  return groups.flatMap((group) =>
    group.matches.map((match) => [
      match.source,
      match.note.title,
      match.page?.number,
      match.audioPosition?.audioOffsetMs,
      match.snippet,
    ])
  )
}

function listDataFiles({ fileStore }) {
  return fileStore.listAllPaths().filter((path) => /^(assets|temporary)\//.test(path))
}

/** `editEntries` changes an object of entry names and their text. */
async function editArchive(bytes, editEntries) {
  const entries = {}
  for (const entry of await new ZipReader(new Uint8ArrayReader(bytes)).getEntries())
    entries[entry.filename] = await entry.getData(new TextWriter())
  const manifest = JSON.parse(entries['manifest.json'])
  editEntries(entries, manifest)
  if ('manifest.json' in entries) entries['manifest.json'] = JSON.stringify(manifest)
  const writer = new ZipWriter(new Uint8ArrayWriter(), { level: 0 })
  for (const [name, text] of Object.entries(entries)) await writer.add(name, new TextReader(text))
  return writer.close()
}

test('a backup restored into an empty app has the same notes, audio offsets and search results', async () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 20 })
  const noteArbitrary = fc.record({
    title: textArbitrary,
    label: textArbitrary.map((text) => `idea ${text}`),
    notebookId: fc.integer({ min: 1, max: 2 }),
    slideCount: fc.nat(3),
    strokeCount: fc.integer({ min: 1, max: 20 }),
    wordCounts: fc.array(fc.nat(60), { maxLength: 3 }),
  })
  const multiChunkNote = { title: 'Long', slideCount: 1, wordCounts: [CHUNK_ROW_COUNT + 5] }
  await fc.assert(
    fc.asyncProperty(fc.array(noteArbitrary, { maxLength: 3 }), async (notes) => {
      const source = await createTestRuntime()
      const target = await createTestRuntime()
      for (const title of ['Biology', 'Biology', 'Empty'])
        await createNotebook(source.runtime, title)
      for (const note of notes) await createPopulatedNote(source.runtime, note)
      // Equal ids on both sides would hide a reference that is not mapped.
      for (const table of ['assets', 'pages', 'recordings', 'notebooks'])
        target.runtime.database.allocateId(table)

      await restoreFromBytes(target.runtime, await saveBackup(source.runtime))

      expect(await dumpLibrary(target.services)).toEqual(await dumpLibrary(source.services))
      for (const text of ['energy', 'idea', 'slide 2', ...notes.map((note) => note.title)]) {
        expect(await listMatches(target.runtime, text)).toEqual(
          await listMatches(source.runtime, text)
        )
      }
    }),
    { seed: 7, numRuns: 12, examples: [[[multiChunkNote]]] }
  )
})

test('identical notes are skipped, and a differing note is added once as a copy', async () => {
  const { runtime, services, noteIds } = await createLibrary()
  const bytes = await saveBackup(runtime)
  expect(await restoreFromBytes(runtime, bytes)).toEqual({
    addedCount: 0,
    copyCount: 0,
    skippedCount: 2,
  })

  await runtime.database.commitBatch([
    runtime.database.query.updateTable('strokes').set({ color: '#FF0000' }).where('id', '=', 1),
  ])
  await renameNote(runtime, noteIds[1], 'Renamed')
  const { strokes } = await dumpLibrary(services)
  expect(await restoreFromBytes(runtime, bytes)).toMatchObject({ copyCount: 2 })
  expect(await restoreFromBytes(runtime, bytes)).toMatchObject({ skippedCount: 2 })

  const dump = await dumpLibrary(services)
  expect(dump.notes.map((note) => note.title).sort()).toEqual([
    'Budget (restored)',
    'Renamed',
    'Respiration',
    'Respiration (restored)',
  ])
  expect(dump.strokes.slice(0, strokes.length)).toEqual(strokes)
  expect(dump.notebooks).toHaveLength(1)
})

test('an encrypted backup of one note has numbered entries and opens only with its password, in either Unicode form', async () => {
  const source = await createLibrary()
  const password = 'café crème brûlée'
  const bytes = await saveBackup(source.runtime, {
    noteId: source.noteIds[1],
    password: password.normalize('NFD'),
  })
  for (const entry of await new ZipReader(new Uint8ArrayReader(bytes)).getEntries()) {
    expect(entry).toMatchObject({
      filename: expect.stringMatching(/^(\d+|manifest\.json)$/),
      encrypted: true,
    })
  }

  const { runtime, services } = await createTestRuntime()
  await expect(restoreFromBytes(runtime, bytes, { passwords: ['wrong'] })).rejects.toThrow(
    CancellationError
  )
  expect(listDataFiles(services)).toEqual([])
  await restoreFromBytes(runtime, bytes, { passwords: ['wrong', password] })
  expect((await dumpLibrary(services)).notes).toMatchObject([{ title: 'Budget' }])
})

test.each([
  ['a truncated file', 'damaged', (bytes) => bytes.slice(0, -200)],
  ['an empty file', 'damaged', () => new Uint8Array()],
  [
    'another zip file',
    'notBackup',
    (bytes) => editArchive(bytes, (entries) => delete entries['manifest.json']),
  ],
  [
    'a newer version',
    'newerVersion',
    (bytes) =>
      editArchive(bytes, (_entries, manifest) =>
        Object.assign(manifest, { version: 2, notes: null })
      ),
  ],
  [
    'a path outside the archive',
    'unsafePath',
    (bytes) => editArchive(bytes, (entries) => (entries['../../assets/outside'] = 'text')),
  ],
  [
    'a path in the manifest',
    'damaged',
    (bytes) =>
      editArchive(
        bytes,
        (_entries, { notes }) => (notes[1].assets[0].extension = 'x/../../inkcue.db')
      ),
  ],
  [
    'a missing entry',
    'damaged',
    (bytes) => editArchive(bytes, (entries, { notes }) => delete entries[notes[1].assets[0].entry]),
  ],
  [
    'a last note without pages',
    'damaged',
    (bytes) => editArchive(bytes, (_entries, { notes }) => (notes[1].chunks = [])),
  ],
  [
    'a wrong type in the last chunk',
    'damaged',
    (bytes) =>
      editArchive(
        bytes,
        (entries, { notes }) =>
          (entries[notes[1].chunks.at(-1).entry] = '[["",0,"a",null,"soon",1,0]]')
      ),
  ],
])('%s is refused as %s and changes nothing', async (_name, reason, damageBytes) => {
  const bytes = await damageBytes(await saveBackup((await createLibrary()).runtime))
  const { runtime, services } = await createTestRuntime()
  const emptyDump = await dumpLibrary(services)
  await expect(restoreFromBytes(runtime, bytes)).rejects.toMatchObject({ failure: { reason } })
  expect(await dumpLibrary(services)).toEqual(emptyDump)
  expect(listDataFiles(services)).toEqual([])
})

test('too little space is refused before a backup or a restore writes anything', async () => {
  const { runtime, services } = await createLibrary()
  const bytes = await saveBackup(runtime)
  services.disk.freeByteCount = 100
  const expectedError = { failure: { reason: 'insufficientSpace' } }
  await expect(restoreFromBytes(runtime, bytes)).rejects.toMatchObject(expectedError)
  await expect(saveBackup(runtime)).rejects.toMatchObject(expectedError)
  expect(await services.fileStore.listFiles('temporary')).toEqual([])
})

test.each(['cancelled', 'killed'])(
  'a restore that is %s during its last note leaves nothing',
  async (termination) => {
    const bytes = await saveBackup((await createLibrary()).runtime)
    const { runtime, services } = await createTestRuntime()
    const emptyDump = await dumpLibrary(services)
    function endRestore({ title, fraction, controller }) {
      if (title !== 'Restoring…' || fraction < 0.8) return
      if (termination === 'cancelled') return controller.abort()
      services.disk.beforeWrite = () => {
        throw new Error('The process was killed')
      }
    }
    await expect(restoreFromBytes(runtime, bytes, { onProgress: endRestore })).rejects.toThrow(
      termination
    )
    if (termination === 'killed') {
      services.disk.beforeWrite = () => {}
      expect((await dumpLibrary(services)).notes).toHaveLength(2)
      await runStartupRecovery((await createTestRuntime(services)).runtime)
    }
    expect(await dumpLibrary(services)).toEqual(emptyDump)
    expect(listDataFiles(services)).toEqual([])
  }
)

test('a backup omits the notes of a restore that could not be rolled back', async () => {
  const bytes = await saveBackup((await createLibrary()).runtime)
  const { runtime, services } = await createLibrary()
  function fillDisk({ title, fraction }) {
    if (title === 'Restoring…' && fraction >= 0.2) services.disk.isFull = true
  }
  await expect(restoreFromBytes(runtime, bytes, { onProgress: fillDisk })).rejects.toThrow('full')
  services.disk.isFull = false
  expect((await dumpLibrary(services)).notes).toHaveLength(3)

  const target = await createTestRuntime()
  const summary = await restoreFromBytes(target.runtime, await saveBackup(runtime))
  expect(summary.addedCount).toBe(2)
})

test('a recording that is open in the backup is restored as finished', async () => {
  const { runtime } = await createLibrary()
  const { query, commitBatch } = runtime.database
  await commitBatch([query.updateTable('recordings').set({ state: 'paused' })])
  const target = await createTestRuntime()
  await restoreFromBytes(target.runtime, await saveBackup(runtime))
  const { recordings } = await dumpLibrary(target.services)
  expect(recordings.map((recording) => recording.state)).toEqual(['finished', 'finished'])
})

test('a backup behind writes that wait on an I/O error reports that error, not a full disk', async () => {
  const { runtime, services } = await createLibrary()
  const { query, commitBatch } = runtime.database
  services.disk.beforeWrite = () => {
    throw new Error('disk I/O error')
  }
  void commitBatch([query.deleteFrom('strokes')])
  await expect(saveBackup(runtime)).rejects.toThrow('disk I/O error')
})

test('only a saved backup of the whole library sets the date of the last backup', async () => {
  const { runtime, services, noteIds } = await createLibrary()
  const getLastBackupAt = () => getSettings(runtime).store.getState().lastBackupAt
  await saveBackup(runtime, { noteId: noteIds[0] })
  await expect(
    saveBackup(runtime, { onProgress: ({ controller }) => controller.abort() })
  ).rejects.toThrow(CancellationError)
  services.filePicker.saveResult = 'cancelled'
  await saveBackup(runtime)
  expect(getLastBackupAt()).toBeNull()

  services.filePicker.saveResult = 'saved'
  await saveBackup(runtime)
  expect(getLastBackupAt()).toBeGreaterThan(0)
  expect(await services.fileStore.listFiles('temporary')).toEqual([])
})

test('a missing asset file is reported with its note at backup and at restore', async () => {
  const { runtime, services, noteIds } = await createLibrary()
  await saveBackup(runtime)
  expect(runtime.notices.store.getState().notices).toEqual([])

  const { assets } = await readNoteContent(runtime.database, noteIds[1])
  await services.fileStore.deletePath(assets[0].file_path)
  const target = await createTestRuntime()
  const summary = await restoreFromBytes(target.runtime, await saveBackup(runtime))
  expect(summary.addedCount).toBe(2)
  for (const { notices } of [runtime, target.runtime]) {
    expect(notices.store.getState().notices).toMatchObject([
      {
        tone: 'warning',
        message: '1 note in this backup is incomplete',
        detail: expect.stringContaining('from “Budget” when'),
      },
    ])
  }
})
