import { createStatement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { getNoteDisplayTitle } from '../utils/getNoteDisplayTitle'

/** Up to this many titles are ranked by binary search; more are cheaper to rank by one sort. */
const MAX_BINARY_SEARCH_COUNT = 32

/** Leaves room for 32 successive insertions between two titles. */
const RANK_GAP = 2 ** 32

interface TitledNote {
  id: number
  title: string
}

interface RankedNote extends TitledNote {
  rank: number
}

type TitleComparator = (first: TitledNote, second: TitledNote) => number

const getRankingQueue = memoizeByScope((_runtime: Runtime) => createSerialQueue())

function saveRanks(
  { database }: Runtime,
  notes: readonly RankedNote[],
  locale: string
): Promise<void> {
  const rows = notes.map(({ id, title, rank }) => [id, title, rank])
  return database.commitBatch(
    [
      // A note that was renamed meanwhile stays unranked.
      createStatement(
        `UPDATE notes SET title_rank = ranked.value ->> 2 FROM json_each(?) AS ranked
         WHERE notes.id = ranked.value ->> 0 AND title = ranked.value ->> 1`,
        [JSON.stringify(rows)]
      ),
      database.query.updateTable('title_collation').set({ locale }),
    ],
    { mode: 'once' }
  )
}

/** Returns a rank between those of the note's neighbours, or null if they are too close for one. */
async function findRank(
  { database }: Runtime,
  note: TitledNote,
  compareTitles: TitleComparator
): Promise<number | null> {
  const rankedNotes = database.query.selectFrom('notes').where('title_rank', 'is not', null)
  const { rankedCount } = await rankedNotes
    .select(({ fn }) => fn.countAll<number>().as('rankedCount'))
    .executeTakeFirstOrThrow()
  let lowerRank: number | undefined
  let upperRank: number | undefined
  for (let low = 0, high = rankedCount; low < high;) {
    const middle = (low + high) >>> 1
    const middleNote = await rankedNotes
      .select(['id', 'title', 'title_rank as rank'])
      .$narrowType<{ rank: number }>()
      .orderBy('title_rank')
      .limit(1)
      .offset(middle)
      .executeTakeFirstOrThrow()
    const order = compareTitles(note, middleNote)
    if (order === 0) return middleNote.rank
    if (order > 0) [low, lowerRank] = [middle + 1, middleNote.rank]
    else [high, upperRank] = [middle, middleNote.rank]
  }
  if (lowerRank === undefined) return (upperRank ?? 0) - RANK_GAP
  if (upperRank === undefined) return lowerRank + RANK_GAP
  return upperRank - lowerRank > 1 ? Math.floor((lowerRank + upperRank) / 2) : null
}

/** Equal titles get equal ranks, so that the id orders them. */
async function rankAllNotes(
  { database }: Runtime,
  compareTitles: TitleComparator
): Promise<RankedNote[]> {
  const notes = await database.query.selectFrom('notes').select(['id', 'title']).execute()
  let rank = 0
  return notes.sort(compareTitles).map((note, index) => {
    if (index > 0 && compareTitles(notes[index - 1], note) !== 0) rank += RANK_GAP
    return { ...note, rank }
  })
}

/**
 * Brings `notes.title_rank` up to date. SQLite has no locale collation, and sorting every title at
 * each launch would take time in proportion to the library, so the order is stored.
 */
export function rankTitles(runtime: Runtime): Promise<void> {
  const { database, services, i18n } = runtime
  const [languageTag] = services.appLifecycle.getLanguageTags()
  const collator = new Intl.Collator(languageTag, { numeric: true })
  const compareTitles: TitleComparator = (first, second) =>
    collator.compare(getNoteDisplayTitle(first, i18n.t), getNoteDisplayTitle(second, i18n.t))

  async function rankIncrementally(): Promise<boolean> {
    const { locale } = await database.query
      .selectFrom('title_collation')
      .select('locale')
      .executeTakeFirstOrThrow()
    const unrankedNotes = await database.query
      .selectFrom('notes')
      .select(['id', 'title'])
      .where('title_rank', 'is', null)
      .limit(MAX_BINARY_SEARCH_COUNT + 1)
      .execute()
    if (locale !== languageTag || unrankedNotes.length > MAX_BINARY_SEARCH_COUNT) return false
    for (const note of unrankedNotes) {
      const rank = await findRank(runtime, note, compareTitles)
      if (rank === null) return false
      await saveRanks(runtime, [{ ...note, rank }], languageTag)
    }
    return true
  }

  return getRankingQueue(runtime)(async () => {
    if (await rankIncrementally()) return
    await saveRanks(runtime, await rankAllNotes(runtime, compareTitles), languageTag)
  })
}
