export const transcriptTables: readonly string[] = [
  `CREATE TABLE transcript_words (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid BLOB NOT NULL,
    recording_id INTEGER NOT NULL REFERENCES recordings ON DELETE CASCADE,
    text TEXT NOT NULL,
    recognized_text TEXT,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    segment_index INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX transcript_words_by_segment ON transcript_words (recording_id, segment_index)',
  'CREATE INDEX transcript_words_by_start ON transcript_words (recording_id, start_ms)',
]
