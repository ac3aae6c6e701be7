export const recoveryTables: readonly string[] = [
  `CREATE TABLE recovery_journal (
    notebook_id INTEGER,
    note_id INTEGER,
    modified_at INTEGER
  ) STRICT`,
]
