import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createNotebook } from '@/features/notebooks/api/createNotebook'
import { listNotebooks } from '@/features/notebooks/api/listNotebooks'
import { createSearchableNote } from '../../../../test/support/createSearchableNote'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { commitNoteEdit } from './commitNoteEdit'
import { getNote } from './getNote'
import { listNotes } from './listNotes'
import { moveNote } from './moveNote'
import { renameNote } from './renameNote'
import { updateNoteLayout } from './updateNoteLayout'

async function createLibrary(titles) {
  const { runtime, services } = await createTestRuntime()
  let wallTimeMs = 0
  services.clock = { ...services.clock, getWallTimeMs: () => ++wallTimeMs }
  const noteIds = []
  for (const title of titles) noteIds.push((await createSearchableNote(runtime, { title })).noteId)
  async function listTitles(sort, notebookId = null) {
    const notes = await listNotes(runtime, { notebookId, sort }, { offset: 0, limit: 100 })
    return notes.map((note) => note.title)
  }
  return { runtime, services, noteIds, listTitles }
}

test('an edit puts a note first; moving it or changing its layout does not', async () => {
  const { runtime, noteIds, listTitles } = await createLibrary(['A', 'B', 'C'])
  const notebookId = await createNotebook(runtime, 'Biology')
  await commitNoteEdit(runtime, noteIds[1], [])
  await moveNote(runtime, noteIds[0], notebookId)
  await updateNoteLayout(runtime, noteIds[0], { pageListWidth: 9000, isPageListCollapsed: false })

  expect(await listTitles('modified')).toEqual(['B', 'C', 'A'])
  expect(await listTitles('modified', notebookId)).toEqual(['A'])
  expect(await listNotebooks(runtime)).toMatchObject([{ noteCount: 2 }, { noteCount: 1 }])
  expect(await getNote(runtime, noteIds[0])).toMatchObject({
    pageListWidth: 400,
    isPageListCollapsed: false,
    isTranscriptCollapsed: null,
  })
})

test('titles sort in the user’s locale, with numbers by value, and follow a change of locale', async () => {
  const { services, listTitles } = await createLibrary([
    'Zoo',
    'week 10',
    '',
    'Été',
    'Week 2',
    'Ära',
  ])
  expect(await listTitles('title')).toEqual(['Ära', 'Été', '', 'Week 2', 'week 10', 'Zoo'])
  services.appLifecycle.getLanguageTags = () => ['sv-SE']
  expect(await listTitles('title')).toEqual(['Été', '', 'Week 2', 'week 10', 'Zoo', 'Ära'])
})

test('the title order holds after any sequence of renames', async () => {
  const titles = Array(12).fill('a')
  const { runtime, noteIds, listTitles } = await createLibrary(titles)
  const title = fc.string({ unit: fc.constantFrom(...'aAéz19'), minLength: 1, maxLength: 3 })
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(11), title), { maxLength: 3 }), async (renames) => {
      for (const [index, newTitle] of renames) {
        titles[index] = newTitle
        await renameNote(runtime, noteIds[index], newTitle)
      }
      expect(await listTitles('title')).toEqual(
        titles.toSorted(new Intl.Collator('en', { numeric: true }).compare)
      )
    }),
    { seed: 1, numRuns: 50 }
  )
})

test('the title order holds when no rank is left between two titles', async () => {
  const { runtime, listTitles } = await createLibrary(['A', 'Z'])
  const insertedTitles = []
  for (let number = 40; number > 0; number--) {
    insertedTitles.unshift(`Week ${number}`)
    await createSearchableNote(runtime, { title: insertedTitles[0] })
    expect(await listTitles('title')).toEqual(['A', ...insertedTitles, 'Z'])
  }
})

test('the list opens by title on a full disk', async () => {
  const { runtime, services, listTitles } = await createLibrary(['B', 'A'])
  await listTitles('title')
  await createSearchableNote(runtime, { title: 'C' })
  services.disk.isFull = true
  expect(await listTitles('title')).toEqual(['C', 'A', 'B'])
})
