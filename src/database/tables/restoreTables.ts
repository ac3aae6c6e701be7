export interface RestoreTables {
  /** One row for each notebook or note that an unfinished restore has added. */
  restore_journal: {
    notebook_id: number | null
    note_id: number | null
    /** The note's modification time in the backup. */
    modified_at: number | null
  }
}
