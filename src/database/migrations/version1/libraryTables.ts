export const libraryTables: readonly string[] = [
  `CREATE TABLE assets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('image', 'pdf', 'audio')),
    file_path TEXT NOT NULL UNIQUE,
    byte_size INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE notebooks (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    created_at INTEGER NOT NULL,
    sort_order INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE notes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL UNIQUE,
    notebook_id INTEGER NOT NULL REFERENCES notebooks ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (length(title) <= 120),
    title_rank INTEGER,
    created_at INTEGER NOT NULL,
    modified_at INTEGER NOT NULL,
    recording_bar_hidden INTEGER CHECK (recording_bar_hidden IN (0, 1)),
    page_list_collapsed INTEGER CHECK (page_list_collapsed IN (0, 1)),
    transcript_collapsed INTEGER CHECK (transcript_collapsed IN (0, 1)),
    page_list_width REAL NOT NULL DEFAULT 160 CHECK (page_list_width BETWEEN 160 AND 400),
    transcript_width REAL NOT NULL DEFAULT 300 CHECK (transcript_width BETWEEN 240 AND 520),
    last_page_index INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'CREATE INDEX notes_by_notebook ON notes (notebook_id, modified_at)',
  'CREATE INDEX notes_by_modified_at ON notes (modified_at)',
  'CREATE INDEX notes_by_notebook_and_title ON notes (notebook_id, title_rank)',
  'CREATE INDEX notes_by_title ON notes (title_rank)',
  'CREATE TABLE title_collation (locale TEXT) STRICT',
  'INSERT INTO title_collation DEFAULT VALUES',
  'CREATE TABLE pending_purges (id INTEGER PRIMARY KEY, deleted_note_id INTEGER) STRICT',
]
