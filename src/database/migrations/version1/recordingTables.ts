export const recordingTables: readonly string[] = [
  `CREATE TABLE recordings (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL,
    note_id INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    asset_id INTEGER NOT NULL UNIQUE REFERENCES assets,
    started_at INTEGER NOT NULL,
    duration_ms INTEGER NOT NULL DEFAULT 0,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished', 'failed')),
    failure_reason TEXT,
    needs_finalization INTEGER NOT NULL DEFAULT 0 CHECK (needs_finalization IN (0, 1)),
    language TEXT NOT NULL,
    transcript_state TEXT NOT NULL DEFAULT 'pending'
      CHECK (transcript_state IN ('pending', 'running', 'done', 'failed', 'unavailable')),
    transcript_failure_reason TEXT,
    transcript_checkpoint TEXT
  ) STRICT`,
  'CREATE INDEX recordings_by_note ON recordings (note_id)',
  'CREATE INDEX recordings_to_finalize ON recordings (id) WHERE needs_finalization = 1',
  `CREATE TABLE idea_labels (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL,
    recording_id INTEGER NOT NULL REFERENCES recordings ON DELETE CASCADE,
    page_id INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    audio_offset_ms INTEGER NOT NULL,
    idea_index INTEGER,
    text TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX idea_labels_by_recording ON idea_labels (recording_id, audio_offset_ms)',
  'CREATE INDEX idea_labels_by_idea ON idea_labels (recording_id, idea_index)',
  'CREATE INDEX idea_labels_by_page ON idea_labels (page_id)',
  `CREATE TABLE page_change_events (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    recording_id INTEGER NOT NULL REFERENCES recordings ON DELETE CASCADE,
    page_id INTEGER NOT NULL REFERENCES pages ON DELETE CASCADE,
    audio_offset_ms INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX page_change_events_by_recording ON page_change_events (recording_id, audio_offset_ms)',
  'CREATE INDEX page_change_events_by_page ON page_change_events (page_id)',
]
