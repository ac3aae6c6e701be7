export const snapshotTables: readonly string[] = [
  'CREATE TABLE page_deletions (page_id INTEGER PRIMARY KEY, note_id INTEGER NOT NULL) STRICT',
  // Deleting a note deletes all its snapshots, so its cascade needs no rows.
  `CREATE TRIGGER pages_after_delete AFTER DELETE ON pages BEGIN
    INSERT OR IGNORE INTO page_deletions SELECT OLD.id, id FROM notes WHERE id = OLD.note_id;
  END`,
]
