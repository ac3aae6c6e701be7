import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { TITLE_GROUP_ID } from '@/database/search/entryIds'
import { renameNote } from '@/features/notes/api/renameNote'
import { addPageChangeEvent } from '@/features/recordings/api/pageChangeEvents'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import {
  createSearchableNote,
  LABEL_OFFSET_MS,
} from '../../../../test/support/createSearchableNote'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import {
  createTestTranscript,
  createTimedWords,
} from '../../../../test/support/createTestTranscript'
import { getFuzzRunCount } from '../../../../test/support/getFuzzRunCount'
import { parseQuery } from '../utils/parseQuery'
import { readGroup } from './readGroup'
import { searchLibrary } from './searchLibrary'

const WORD_INTERVAL_MS = 400

/** Follows every page and expands every group, as a user can. */
async function findAllMatches({ database }, queryText) {
  const query = parseQuery(queryText)
  const matches = []
  let cursor = null
  do {
    const page = await searchLibrary(database, query, { cursor })
    for (let group of page.groups) {
      matches.push(...group.matches)
      while (group.remainingKeys.length > 0) {
        group = await readGroup(
          database,
          query,
          { id: group.id, entryKeys: group.remainingKeys },
          500
        )
        expect(group.matches).not.toEqual([])
        matches.push(...group.matches)
      }
    }
    cursor = page.nextCursor
  } while (cursor !== null)
  return matches
}

function formatSnippet({ snippet }) {
  return snippet.map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text)).join('')
}

async function findSnippets(runtime, queryText) {
  return (await findAllMatches(runtime, queryText)).map(formatSnippet)
}

/** Word times continue across the segments. */
function createSegments(texts) {
  const words = createTimedWords(texts.join(' '), { intervalMs: WORD_INTERVAL_MS })
  return texts.map((text) => words.splice(0, text.split(' ').length))
}

test('titles come first, then labels, slides and speech, grouped by note from the newest', async () => {
  const { runtime } = await createTestRuntime()
  const olderNote = await createSearchableNote(runtime, {
    title: 'Budget review',
    label: 'New budget',
    slideText: 'Agenda\n  Budgets for 2027',
    transcript: 'we cut the budget today',
  })
  const newerNote = await createSearchableNote(runtime, { transcript: 'budget again' })
  await createSearchableNote(runtime, { title: 'Biology', transcript: 'cells divide' })

  const { groups, nextCursor } = await searchLibrary(runtime.database, parseQuery('budg'))
  expect(nextCursor).toBeNull()
  expect(groups.map(({ id, matches }) => [id, ...matches.map(formatSnippet)])).toEqual([
    [TITLE_GROUP_ID, '[Budget] review'],
    [newerNote.noteId, '[budget] again'],
    [olderNote.noteId, 'New [budget]', 'Agenda [Budgets] for 2027', 'we cut the [budget] today'],
  ])
  const { recordingId } = olderNote
  const page = { id: olderNote.pageId, number: 1 }
  expect(groups[2].matches).toMatchObject([
    { source: 'label', page, audioPosition: { recordingId, audioOffsetMs: LABEL_OFFSET_MS } },
    {
      source: 'slide',
      page,
      audioPosition: null,
      note: { title: 'Budget review', notebookTitle: 'My notes' },
    },
    {
      source: 'transcript',
      page,
      audioPosition: { recordingId, audioOffsetMs: 1200 },
      recordingNumber: null,
    },
  ])
})

test('a spoken match names its recording and the page that was open at its time', async () => {
  const { runtime } = await createTestRuntime()
  const { database } = runtime
  const { noteId, pageId } = await createSearchableNote(runtime, { transcript: 'hello' })
  const secondPageId = database.allocateId('pages')
  await database.commitBatch([
    database.query.insertInto('pages').values({
      id: secondPageId,
      uuid: 'page',
      note_id: noteId,
      page_index: 1,
      background: 'grid',
      width: 1,
      height: 1,
    }),
  ])
  const recordingId = await createTestRecording(runtime, noteId)
  addPageChangeEvent(runtime, pageId, { recordingId, audioOffsetMs: 0 })
  addPageChangeEvent(runtime, secondPageId, { recordingId, audioOffsetMs: 500 })
  await createTestTranscript(runtime, recordingId, 'alpha beta gamma')

  expect(await findAllMatches(runtime, 'beta')).toMatchObject([
    { page: { number: 1 }, recordingNumber: 2 },
  ])
  expect(await findAllMatches(runtime, 'gamma')).toMatchObject([
    { page: { id: secondPageId, number: 2 } },
  ])
})

test.each([
  ["don't", 'I don’t know', 'I [don’t] know'],
  ['donʼt', "I don't know", "I [don't] know"],
  ['follow-up', 'a follow up call', 'a [follow up] call'],
  ['follow up', 'a follow-up call', 'a [follow-up] call'],
  ['C++', 'C# and C++ compilers', 'C# and [C++] compilers'],
  ['NOT', 'it is not so', 'it is [not] so'],
  ['tea OR', 'tea or coffee', '[tea or] coffee'],
  ['tokens:x NEAR(', 'tokens x near', '[tokens x near]'],
  ['"', 'say "hi"', null],
  ['*', 'star', null],
  ['"hi', 'say "hi"', 'say "[hi]"'],
  ['“tea or” cof', 'or tea coffee', null],
  ['cof tea', 'tea or coffee', null],
  ['coffee te', 'tea or coffee', '[tea] or [coffee]'],
  ['velmi', 'to je veľmi dobré', 'to je [veľmi] dobré'],
  ['velmi', 'vel\u030Cmi', '[vel\u030Cmi]'],
  ['vel\u030Cmi', 'veľmi', '[veľmi]'],
  ['strasse', 'die Straße hier', 'die [Straße] hier'],
  ['STRAẞE', 'die Strasse', 'die [Strasse]'],
  ['oeuvre', 'l’Œuvre', 'l’[Œuvre]'],
  ['istanbul', 'İSTANBUL', '[İSTANBUL]'],
  ['οδοσ', 'ΟΔΌΣ', '[ΟΔΌΣ]'],
  ['final', 'the ﬁ\u00ADnal', 'the [ﬁ\u00ADnal]'],
  ['37°C', 'at 37℃', 'at [37℃]'],
  ['1/2', 'add ½ cup', 'add [½] cup'],
  ['Ｑ３', 'in q3', 'in [q3]'],
  ['كتب', 'كَتَبَ', '[كَتَبَ]'],
  ['कल', 'काल', null],
  ['예산'.normalize('NFD'), '내년예산은', '내년[예산]은'],
  ['ﾃﾞｰﾀ', 'このデータを', 'この[データ]を'],
  ['ประมาณ', 'งบประมาณปี', 'งบ[ประมาณ]ปี'],
  ['🎉', 'done🎉', 'done[🎉]'],
])('the query %j finds %j as %j', async (queryText, text, expectedSnippet) => {
  const { runtime } = await createTestRuntime()
  await createSearchableNote(runtime, { label: text, transcript: text })
  expect(await findSnippets(runtime, queryText)).toEqual(
    expectedSnippet ? [expectedSnippet, expectedSnippet] : []
  )
})

test('a Chinese word is found at its own time', async () => {
  const { runtime } = await createTestRuntime()
  await createSearchableNote(runtime, { transcript: '我们 讨论 预算 问题' })
  const [match] = await findAllMatches(runtime, '预算')
  expect(formatSnippet(match)).toBe('我们讨论[预算]问题')
  expect(match.audioPosition.audioOffsetMs).toBe(2 * WORD_INTERVAL_MS)
})

test('a corrected word that is empty or holds several words keeps later times right', async () => {
  const { runtime } = await createTestRuntime()
  const words = ['', 'one two', '', 'three'].map((text, index) => ({
    text,
    startMs: index * 100,
    endMs: index * 100 + 50,
  }))
  await createSearchableNote(runtime, { transcript: [words] })
  expect(await findAllMatches(runtime, 'two three')).toMatchObject([
    { audioPosition: { audioOffsetMs: 100 } },
  ])
  expect(await findAllMatches(runtime, 'three')).toMatchObject([
    { audioPosition: { audioOffsetMs: 300 } },
  ])
})

test('a long text is cut between words around its first match', async () => {
  const { runtime } = await createTestRuntime()
  await createSearchableNote(runtime, {
    slideText: `${'before '.repeat(500)}target${' after'.repeat(500)}`,
  })
  const [snippet] = await findSnippets(runtime, 'target')
  expect(snippet).toMatch(/^…(before ){5,8}\[target\]( after){15,25}…$/)
})

test('a renamed note is found by its new title only', async () => {
  const { runtime } = await createTestRuntime()
  const { noteId } = await createSearchableNote(runtime, { title: 'Mitosis' })
  await renameNote(runtime, noteId, 'Meiosis')
  expect(await findSnippets(runtime, 'm')).toEqual(['[Meiosis]'])
  expect(await findSnippets(runtime, 'mitosis')).toEqual([])
})

test('every match is reachable once, also past the limit of one index scan', async () => {
  const { runtime } = await createTestRuntime()
  const segmentCounts = [2, 4100, 1, 1, 1, 1, 1, 1, 4]
  for (const segmentCount of segmentCounts) {
    const transcript = createSegments(Array(segmentCount).fill('budget'))
    await createSearchableNote(runtime, { title: 'Budget', transcript })
  }
  const matches = await findAllMatches(runtime, 'budget')
  const expectedCount = segmentCounts.reduce((sum, count) => sum + count + 1, 0)
  expect(matches).toHaveLength(expectedCount)
  expect(new Set(matches.map((match) => match.entryKey)).size).toBe(expectedCount)
})

describe('properties', () => {
  test('a phrase that crosses a segment boundary is found once, at its first word', async () => {
    const { runtime } = await createTestRuntime()
    const words = Array.from({ length: 40 }, (_, index) => `w${index}x`)
    const transcript = createSegments([
      words.slice(0, 20).join(' '),
      words.slice(20).join(' '),
      'end',
    ])
    await createSearchableNote(runtime, { transcript })
    await fc.assert(
      fc.asyncProperty(fc.nat(39), fc.nat(39), fc.boolean(), async (first, second, isQuoted) => {
        const start = Math.min(first, second)
        const phrase = words.slice(start, Math.max(first, second) + 1).join(' ')
        const matches = await findAllMatches(runtime, isQuoted ? `"${phrase}"` : phrase)
        expect(matches).toMatchObject([
          { audioPosition: { audioOffsetMs: start * WORD_INTERVAL_MS } },
        ])
        expect(formatSnippet(matches[0])).toContain(`[${phrase}]`)
      }),
      { seed: 1, numRuns: 150 }
    )
  })

  test('the matches equal those of a linear scan of the segments', async () => {
    const word = fc.constantFrom('a', 'ab', 'abc', 'abcd', 'abcde', 'b', 'c')
    const texts = fc
      .sample(fc.array(word, { minLength: 1, maxLength: 8 }), { seed: 2, numRuns: 40 })
      .map((words) => words.join(' '))
    const { runtime } = await createTestRuntime()
    await createSearchableNote(runtime, { transcript: createSegments(texts) })
    await fc.assert(
      fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 7 }), async (terms) => {
        const phrase = ` ${terms.join(' ')}`
        const expectedTexts = texts.filter((text, index) => {
          const previousWords = (texts[index - 1] ?? '').split(' ')
          const overlap = previousWords.slice(Math.max(0, previousWords.length - terms.length + 1))
          return (
            ` ${[...overlap, text].join(' ')}`.includes(phrase) ||
            terms.every((term, termIndex) =>
              ` ${text} `.includes(termIndex < terms.length - 1 ? ` ${term} ` : ` ${term}`)
            )
          )
        })
        expect(await findAllMatches(runtime, phrase)).toHaveLength(expectedTexts.length)
      }),
      { seed: 3, numRuns: 120 }
    )
  })

  test('fuzzed text is a valid query, and finds the note that has it as its title', async () => {
    const { runtime } = await createTestRuntime()
    const { noteId } = await createSearchableNote(runtime, {})
    const unit = fc.oneof(
      fc.constantFrom(
        ...'"\'*^:-+(){},\\% \0',
        ' AND ',
        ' NOT ',
        'NEAR(',
        '\uD83D',
        '\u0301',
        '＂',
        '½',
        'ﷺ'
      ),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 2 }),
      fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit))
    )
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 12 }), async (text) => {
        await renameNote(runtime, noteId, text)
        await findAllMatches(runtime, text)
        const title = normalizeSingleLine(text)
        const matches = await findAllMatches(runtime, title)
        const shownTitles = matches.map(({ snippet }) => snippet.map((part) => part.text).join(''))
        expect(shownTitles).toEqual(parseQuery(title).length > 0 ? [title] : [])
      }),
      { seed: 4, numRuns: getFuzzRunCount(400) }
    )
  })
})

test('a note starts with 12 matches if no other note matches, and otherwise with 3', async () => {
  const { runtime } = await createTestRuntime()
  const transcript = Array.from({ length: 15 }, (_, index) =>
    createTimedWords('the budget', { startMs: index * 5000 })
  )
  for (const expectedCounts of [[12], [3, 3]]) {
    await createSearchableNote(runtime, { transcript })
    const { groups } = await searchLibrary(runtime.database, parseQuery('budget'))
    expect(groups.map((group) => group.matches.length)).toEqual(expectedCounts)
  }
})
