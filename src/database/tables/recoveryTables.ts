export interface RecoveryTables {
  /** One row for each notebook or note that an unfinished restore has added, and each partly deleted note. */
  recovery_journal: {
    notebook_id: number | null
    note_id: number | null
    /** The note's modification time when this row was inserted. */
    modified_at: number | null
  }
}
