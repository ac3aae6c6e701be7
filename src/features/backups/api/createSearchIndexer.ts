import type { Selectable } from 'kysely'
import {
  buildLabelIndexStatements,
  buildPageIndexStatements,
  buildSegmentIndexStatements,
} from '@/database/search/indexStatements'
import type { Statement } from '@/database/statements'
import type { Tables } from '@/database/tables/Tables'
import type { SqlRow } from '@/services/SqlDatabase'
import { splitIntoGroups } from '@/utils/splitIntoGroups'
import type { ContentTable } from '../format/tableFormats'

type IndexedWord = Pick<
  Selectable<Tables['transcript_words']>,
  'recording_id' | 'segment_index' | 'start_ms' | 'text'
>

interface SearchIndexer {
  /** Takes rows that SQLite has accepted. */
  addRows(table: ContentTable, rows: readonly SqlRow[]): void
  buildBatches(): Statement[][]
}

/** Collects one restored note's text. A transcript segment can span chunks, so it is indexed last. */
export function createSearchIndexer(): SearchIndexer {
  const statements: Statement[] = []
  const words: IndexedWord[] = []
  return {
    addRows(table, rows) {
      for (const row of rows) {
        if (table === 'pages' && row.pdf_text)
          statements.push(...buildPageIndexStatements(Number(row.id), String(row.pdf_text)))
        if (table === 'idea_labels')
          statements.push(...buildLabelIndexStatements(Number(row.id), String(row.text)))
        if (table === 'transcript_words') {
          const { recording_id, segment_index, start_ms, text } = row as IndexedWord
          words.push({ recording_id, segment_index, start_ms, text })
        }
      }
    },
    buildBatches() {
      words.sort(
        (first, second) =>
          first.recording_id - second.recording_id ||
          first.segment_index - second.segment_index ||
          first.start_ms - second.start_ms
      )
      const transcripts = splitIntoGroups(
        words,
        ([first], word) => first.recording_id !== word.recording_id
      )
      return [
        statements,
        ...transcripts.map((transcript) =>
          buildSegmentIndexStatements(
            transcript[0].recording_id,
            splitIntoGroups(
              transcript,
              (group, word) => group[0].segment_index !== word.segment_index
            ).map((segment) => ({ segmentIndex: segment[0].segment_index, words: segment }))
          )
        ),
      ]
    },
  }
}
