import { readdirSync, readFileSync } from 'node:fs'
import { expect, onTestFinished, test } from 'vitest'
import { createStatement } from '@/database/statements'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { listIdeas } from '@/features/ideas/api/listIdeas'
import { listNotebooks } from '@/features/notebooks/api/listNotebooks'
import { getNote } from '@/features/notes/api/getNote'
import { listNotes } from '@/features/notes/api/listNotes'
import { listPages } from '@/features/pages/api/listPages'
import { listRecordings } from '@/features/recordings/api/listRecordings'
import { listPageChangeEvents } from '@/features/recordings/api/pageChangeEvents'
import { searchLibrary } from '@/features/search/api/searchLibrary'
import { parseQuery } from '@/features/search/utils/parseQuery'
import { getSettings } from '@/features/settings/stores/settings'
import { getTranscriptStatus } from '@/features/transcripts/api/getTranscriptStatus'
import { listSegments } from '@/features/transcripts/api/listSegments'
import { createI18n } from '@/i18n/createI18n'
import { decodeStrokePoints } from '@/ink/codec/strokeCodec'
import { launchApp } from '@/workflows/launchApp'
import { createFakeServices } from '../fakes/createFakeServices'
import { restoreFromBytes } from '../support/backupOperations'
import { createTestRuntime } from '../support/createTestRuntime'
import { dumpLibrary } from '../support/dumpLibrary'
import { listNotices } from '../support/listNotices'

/** The app wrote these files, on the fake services. They represent users' data: never edit or regenerate them. */
const FIXTURE_DIRECTORY = `${import.meta.dirname}/version1`
const BACKUP_PASSWORD = 'café crème brûlée'
const ASSET_PATHS = readdirSync(`${FIXTURE_DIRECTORY}/assets`).map((name) => `assets/${name}`)

function readFixture(path) {
  return readFileSync(`${FIXTURE_DIRECTORY}/${path}`)
}

async function launchOnStoredData() {
  const services = createFakeServices()
  services.sqlDatabase.executeScript(readFixture('database.sql').toString())
  services.settingsStore.serializedSettings = readFixture('settings.json').toString()
  for (const path of ASSET_PATHS) await services.fileStore.writeBytes(path, readFixture(path))
  const runtime = await launchApp(services, createI18n(['en-US']))
  onTestFinished(() => runtime.dispose())
  return runtime
}

async function restoreStoredBackup() {
  const { runtime } = await createTestRuntime()
  await restoreFromBytes(runtime, readFixture('backup.zip'), { passwords: [BACKUP_PASSWORD] })
  return runtime
}

async function readPageItems(runtime, page) {
  const { strokes, images } = (await getPageContents(runtime).loadPage(page.id)).listItems()
  return {
    images,
    strokes: strokes.map((stroke) => ({ ...stroke, points: decodeStrokePoints(stroke.points) })),
  }
}

async function readSchema({ services }) {
  const rows = await services.sqlDatabase.executeStatement(
    createStatement('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name')
  )
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '))
}

test.each([
  ['database', launchOnStoredData],
  ['backup', restoreStoredBackup],
])('a version 1 %s opens with all of its content', async (_name, openLibrary) => {
  const runtime = await openLibrary()
  const [{ id: noteId }] = await listNotes(
    runtime,
    { notebookId: null, sort: 'title' },
    { offset: 0, limit: 1 }
  )
  const pages = await listPages(runtime, noteId)
  const recordings = await listRecordings(runtime, noteId)
  const recordingId = recordings[0].id

  expect(await listNotebooks(runtime)).toMatchObject([
    { title: 'My notes', noteCount: 1 },
    { title: 'Biology', noteCount: 0 },
  ])
  expect(await getNote(runtime, noteId)).toMatchObject({
    title: 'Budget d’été 预算',
    modifiedAt: 1_799_360_707_461,
    isPageListCollapsed: true,
    transcriptWidth: 400,
    lastPageIndex: 1,
  })
  expect(pages).toMatchObject([
    { background: 'grid', width: 820, height: 1160 },
    { background: 'pdf', width: 720, height: 405, marginWidth: 288, pdf: { pageNumber: 1 } },
  ])

  const { strokes, images } = await readPageItems(runtime, pages[0])
  const points = { x: [100, 140], y: [200, 200], pressure: [0.5, 0.5], timeMs: [0, 200] }
  expect(strokes).toMatchObject([
    { tool: 'pen', color: '#111827', width: 2, recordingId, audioOffsetMs: 1000, points },
  ])
  expect(images).toMatchObject([{ x: 362, y: 548, w: 96, h: 64, recordingId, audioOffsetMs: 2000 }])
  expect((await readPageItems(runtime, pages[1])).strokes).toMatchObject([
    { tool: 'highlighter', recordingId: null, points: { x: [40, 90.5, 90.5] } },
  ])

  expect(recordings).toMatchObject([{ durationMs: 4000 }, { durationMs: 46_000 }])
  expect(await listIdeas(runtime, noteId)).toMatchObject([
    { recordingId, audioOffsetMs: 1000, ideaIndex: 0, label: 'Budget label' },
  ])
  expect(await listPageChangeEvents(runtime, recordingId)).toEqual([
    { pageId: pages[0].id, audioOffsetMs: 0 },
    { pageId: pages[1].id, audioOffsetMs: 3000 },
  ])
  expect((await listSegments(runtime, recordingId, 0, 1))[0].words).toMatchObject([
    { text: 'The', startMs: 0 },
    { text: 'budget', startMs: 400 },
    { text: 'is', startMs: 800 },
    { text: 'fifteen.', startMs: 1200, endMs: 1600, recognizedText: 'fifty.' },
  ])
  expect(await getTranscriptStatus(runtime, recordings[1].id)).toMatchObject({
    state: 'failed',
    failureReason: 'unauthorized',
    progress: 40 / 46,
  })

  const { groups } = await searchLibrary(runtime.database, parseQuery('budg'))
  expect(groups.flatMap(({ matches }) => matches.map(({ source }) => source))).toEqual([
    'title',
    'label',
    'slide',
    'transcript',
  ])
  expect((await searchLibrary(runtime.database, parseQuery('ÉTÉ 预算'))).groups).toHaveLength(1)

  const assetContents = await Promise.all(
    [images[0], pages[1].pdf, ...recordings].map(async ({ filePath }) =>
      Buffer.from(await runtime.services.fileStore.readBytes(filePath))
    )
  )
  expect(new Set(assetContents)).toEqual(new Set(ASSET_PATHS.map(readFixture)))
  expect(listNotices(runtime)).toEqual([])
})

test('the version 1 database and its backup give the same rows', async () => {
  expect(await dumpLibrary((await restoreStoredBackup()).services)).toEqual(
    await dumpLibrary((await launchOnStoredData()).services)
  )
})

test('migrations give a version 1 database the schema of a new one', async () => {
  expect(await readSchema(await launchOnStoredData())).toEqual(
    await readSchema(await createTestRuntime())
  )
})

test('version 1 settings keep their values', async () => {
  expect(getSettings(await launchOnStoredData()).store.getState()).toMatchObject(
    JSON.parse(readFixture('settings.json').toString())
  )
})
