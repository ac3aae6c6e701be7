export const restoreTables: readonly string[] = [
  `CREATE TABLE restore_journal (
    notebook_id INTEGER,
    note_id INTEGER,
    modified_at INTEGER
  ) STRICT`,
]
