export const searchTables: readonly string[] = [
  `CREATE TABLE search_entries (
    id INTEGER PRIMARY KEY,
    note_id INTEGER REFERENCES notes ON DELETE CASCADE,
    label_id INTEGER REFERENCES idea_labels ON DELETE CASCADE,
    page_id INTEGER REFERENCES pages ON DELETE CASCADE,
    recording_id INTEGER REFERENCES recordings ON DELETE CASCADE,
    segment_index INTEGER,
    overlap_tokens TEXT,
    tokens TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX search_entries_by_note ON search_entries (note_id) WHERE note_id IS NOT NULL',
  'CREATE INDEX search_entries_by_label ON search_entries (label_id) WHERE label_id IS NOT NULL',
  'CREATE INDEX search_entries_by_page ON search_entries (page_id) WHERE page_id IS NOT NULL',
  'CREATE INDEX search_entries_by_recording ON search_entries (recording_id) WHERE recording_id IS NOT NULL',
  // Tokens arrive normalized and space-separated, so the ascii tokenizer only splits them.
  `CREATE VIRTUAL TABLE search_index USING fts5(
    tokens,
    content = '',
    contentless_delete = 1,
    prefix = '1 2 3',
    tokenize = 'ascii tokenchars ''#$%&+<=>@|~'''
  )`,
  // Rewrites the row of the next transcript segment too, which starts with this entry's last tokens.
  `CREATE TRIGGER search_entries_after_insert AFTER INSERT ON search_entries BEGIN
    DELETE FROM search_index
    WHERE rowid IN (SELECT id FROM search_entries WHERE id = NEW.id + 1 AND segment_index IS NOT NULL);
    INSERT INTO search_index (rowid, tokens)
    SELECT entry.id, concat_ws(' ', previous.overlap_tokens, entry.tokens)
    FROM search_entries AS entry LEFT JOIN search_entries AS previous ON previous.id = entry.id - 1
    WHERE entry.id BETWEEN NEW.id AND NEW.id + (NEW.segment_index IS NOT NULL);
  END`,
  `CREATE TRIGGER search_entries_after_delete AFTER DELETE ON search_entries BEGIN
    DELETE FROM search_index WHERE rowid = OLD.id;
  END`,
]
