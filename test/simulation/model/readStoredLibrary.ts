const toHex = (bytes) => Buffer.from(bytes).toString('hex')

/** The fields of a stroke or picture that must survive, as they are on screen or in a row. */
export function describeItem(item) {
  const fields = item.points
    ? [item.tool, item.color, item.width, item.startTime, item.minX, item.maxY, toHex(item.points)]
    : [item.filePath, item.x, item.y, item.w, item.h, item.rotation]
  return {
    text: [item.uuid, item.zOrder, ...fields].join(),
    recordingId: item.recordingId,
    audioLink: [item.audioOffsetMs, item.ideaIndex, Boolean(item.isIdeaStart)].join(),
  }
}

export function describePaper({ background, width, height, marginWidth }, pdfPageNumber) {
  return [background, width, height, marginWidth, pdfPageNumber].join()
}

/** Omits the links to recordings outside `recordingIds`, since deleting a recording clears them. */
export function serializePages(pages, recordingIds: ReadonlySet<number>) {
  return pages
    .flatMap(({ paper, items }) => [
      paper,
      ...[...items.values()]
        .map(({ text, recordingId, audioLink }) =>
          recordingIds.has(recordingId)
            ? `  ${text} audio ${recordingId},${audioLink}`
            : `  ${text}`
        )
        .sort(),
    ])
    .join('\n')
}

const ITEM_COLUMNS = `page_id, uuid, z_order AS zOrder, recording_id AS recordingId,
  audio_offset_ms AS audioOffsetMs`

/** Each row is a fact: a key, its value, and the keys of the facts without which it cannot exist. */
const FACT_QUERY = `
  SELECT 'notebook ' || id AS key, title AS value, json_array() AS parentKeys FROM notebooks
  UNION ALL SELECT 'note ' || id, 'exists', json_array() FROM notes
  UNION ALL SELECT 'title ' || id, title, json_array('note ' || id) FROM notes
  UNION ALL SELECT 'location ' || id, notebook_id, json_array('note ' || id) FROM notes
  UNION ALL SELECT 'recording ' || id, 'exists', json_array('note ' || note_id) FROM recordings
  UNION ALL SELECT 'label ' || recording_id || ' ' || text, concat_ws(',', recording_id, page_id, audio_offset_ms, idea_index),
    json_array('note ' || note_id, 'recording ' || recording_id, 'page ' || page_id)
    FROM idea_labels JOIN pages ON pages.id = page_id
  UNION ALL SELECT 'correction ' || recording_id || ' ' || segment_index,
    group_concat(text, ' ' ORDER BY start_ms), json_array('note ' || note_id, 'recording ' || recording_id)
    FROM transcript_words JOIN recordings ON recordings.id = recording_id
    GROUP BY recording_id, segment_index HAVING count(recognized_text) > 0`

/** Reads the device's rows and files without any of the app's code. */
export async function readStoredLibrary({ selectRows, fileStore, settingsStore }) {
  const facts = new Map()
  for (const { key, value, parentKeys } of await selectRows(FACT_QUERY))
    facts.set(key, { value, parentKeys: JSON.parse(parentKeys) })
  const settings = JSON.parse(settingsStore.serializedSettings)
  facts.set('lock', { value: settings?.appLockEnabled ?? false, parentKeys: [] })

  const notes = new Map((await selectRows('SELECT id FROM notes')).map(({ id }) => [id, []]))
  const pages = new Map()
  for (const row of await selectRows(`SELECT id, note_id, background, width, height,
    margin_width AS marginWidth, pdf_page_number FROM pages ORDER BY page_index`)) {
    const page = { id: row.id, paper: describePaper(row, row.pdf_page_number), items: new Map() }
    pages.set(page.id, page)
    notes.get(row.note_id).push(page)
  }
  const strokes = await selectRows(`SELECT ${ITEM_COLUMNS}, tool, color, width, points,
    start_time AS startTime, min_x AS minX, max_y AS maxY, idea_index AS ideaIndex,
    is_idea_start AS isIdeaStart FROM strokes`)
  const images = await selectRows(`SELECT ${ITEM_COLUMNS}, x, y, w, h, rotation,
    (SELECT file_path FROM assets WHERE id = asset_id) AS filePath FROM image_items`)
  for (const stroke of strokes) stroke.uuid = toHex(stroke.uuid)
  for (const item of [...strokes, ...images])
    pages.get(item.page_id).items.set(item.uuid, describeItem(item))

  const recordings = new Map()
  for (const row of await selectRows(`SELECT recordings.*, file_path
    FROM recordings JOIN assets ON assets.id = asset_id`)) {
    const audio = toHex(await fileStore.readBytes(row.file_path).catch(() => []))
    recordings.set(row.id, { ...row, audio })
  }
  const journalRows = await selectRows(
    "SELECT ifnull('note ' || note_id, 'notebook ' || notebook_id) AS key FROM recovery_journal"
  )
  const keys = new Set([...facts.keys(), ...[...pages.keys()].map((id) => `page ${id}`)])
  return { facts, keys, notes, recordings, journalKeys: new Set(journalRows.map((row) => row.key)) }
}
