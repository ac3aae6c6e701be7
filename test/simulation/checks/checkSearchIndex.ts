import { expect } from 'vitest'
import { SEGMENT_OVERLAP_TOKEN_COUNT } from '@/database/search/entryIds'

const SOURCE_QUERY = `
  SELECT 'title ' || id AS source, NULL AS previousSource, title AS text FROM notes
  UNION ALL SELECT 'label ' || id, NULL, text FROM idea_labels
  UNION ALL SELECT 'page ' || id, NULL, pdf_text FROM pages
  UNION ALL SELECT 'segment ' || recording_id || ' ' || segment_index,
    'segment ' || recording_id || ' ' || (segment_index - 1), group_concat(text, ' ' ORDER BY start_ms)
    FROM transcript_words GROUP BY recording_id, segment_index`

/** Reads the terms from FTS5 itself, so a stale or missing index row shows. */
const INDEX_QUERY = `
  SELECT coalesce('title ' || note_id, 'label ' || label_id, 'page ' || page_id,
    'segment ' || recording_id || ' ' || segment_index, 'row without entry') || ': ' || terms AS line
  FROM (SELECT doc, group_concat(term, ' ' ORDER BY offset) AS terms FROM index_terms GROUP BY doc)
  LEFT JOIN search_entries ON id = doc`

/** All simulated text is ASCII. */
const listTerms = (text) => text?.toLowerCase().match(/[a-z0-9]+/g) ?? []

export async function checkSearchIndex({ selectRows }) {
  const sources = await selectRows(SOURCE_QUERY)
  const textsBySource = new Map(sources.map(({ source, text }) => [source, text]))
  const expectedLines = sources.flatMap(({ source, previousSource, text }) => {
    const overlap = listTerms(textsBySource.get(previousSource)).slice(-SEGMENT_OVERLAP_TOKEN_COUNT)
    const terms = [...overlap, ...listTerms(text)]
    return terms.length > 0 ? `${source}: ${terms.join(' ')}` : []
  })
  await selectRows(
    'CREATE VIRTUAL TABLE IF NOT EXISTS temp.index_terms USING fts5vocab(main, search_index, instance)'
  )
  const lines = (await selectRows(INDEX_QUERY)).map((row) => row.line)
  expect(lines.sort().join('\n'), 'search index').toBe(expectedLines.sort().join('\n'))
}
