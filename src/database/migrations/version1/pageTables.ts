export const pageTables: readonly string[] = [
  `CREATE TABLE pages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    uuid TEXT NOT NULL,
    note_id INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    background TEXT NOT NULL CHECK (background IN ('grid', 'blank', 'pdf')),
    pdf_asset_id INTEGER REFERENCES assets,
    pdf_page_number INTEGER,
    width REAL NOT NULL CHECK (width > 0),
    height REAL NOT NULL CHECK (height > 0),
    margin_width REAL NOT NULL DEFAULT 0 CHECK (margin_width >= 0),
    revision INTEGER NOT NULL DEFAULT 0,
    pdf_text TEXT,
    CHECK ((background = 'pdf') = (pdf_asset_id IS NOT NULL AND pdf_page_number IS NOT NULL))
  ) STRICT`,
  'CREATE INDEX pages_by_note ON pages (note_id, page_index)',
  'CREATE INDEX pages_by_pdf_asset ON pages (pdf_asset_id) WHERE pdf_asset_id IS NOT NULL',
  'CREATE INDEX pages_to_index ON pages (id) WHERE pdf_asset_id IS NOT NULL AND pdf_text IS NULL',
]
